import { MAX_PHOTO_BYTES } from '@dwira/domain';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { createNoiseImage, createPlainImage } from '../../../dev/testing/photoBuilders.js';
import { encodePhoto } from '../../services/photos/photoEncoding.js';

const FIRESTORE_DOCUMENT_BYTES = 1_048_576;

async function getDimensions(jpegBytes) {
  const { width, height } = await sharp(jpegBytes).metadata();
  return [width, height];
}

async function padJpeg(byteLength) {
  return Buffer.concat([await createPlainImage(20, 20).jpeg().toBuffer()], byteLength);
}

test('EXIF orientation 6 turns the left edge into the top edge', async () => {
  const uploadedBytes = await createPlainImage(100, 100, 'white')
    .extend({ right: 100, background: 'black' })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();

  const { jpegBytes } = await encodePhoto(uploadedBytes);

  const pixels = await sharp(jpegBytes).greyscale().raw().toBuffer();
  expect(await getDimensions(jpegBytes)).toEqual([100, 200]);
  expect([pixels.at(0), pixels.at(-1)]).toEqual([255, 0]);
});

test.each(['jpegBytes', 'thumbnailBytes'])('%s has no GPS data', async (fieldName) => {
  const uploadedBytes = await createPlainImage(800, 600)
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '35/1 46/1 0/1' } })
    .jpeg()
    .toBuffer();

  const photo = await encodePhoto(uploadedBytes);

  expect((await sharp(uploadedBytes).metadata()).exif).toBeDefined();
  expect((await sharp(photo[fieldName]).metadata()).exif).toBeUndefined();
});

test('a 200 px photo and its thumbnail are not enlarged', async () => {
  const photo = await encodePhoto(await createPlainImage(200, 150).jpeg().toBuffer());

  expect(await getDimensions(photo.jpegBytes)).toEqual([200, 150]);
  expect(await getDimensions(photo.thumbnailBytes)).toEqual([200, 150]);
});

test('the thumbnail of a 1,600 px photo is 400 px with the same aspect ratio', async () => {
  const photo = await encodePhoto(await createPlainImage(1200, 1600).jpeg().toBuffer());

  expect(await getDimensions(photo.thumbnailBytes)).toEqual([300, 400]);
});

test('a photo that grows when re-encoded still fits in one document', async () => {
  const uploadedBytes = await createNoiseImage(1600, 1600).jpeg({ quality: 35 }).toBuffer();

  const { jpegBytes, thumbnailBytes } = await encodePhoto(uploadedBytes);

  expect(jpegBytes.length).toBeLessThanOrEqual(MAX_PHOTO_BYTES);
  expect(jpegBytes.length + thumbnailBytes.length).toBeLessThan(FIRESTORE_DOCUMENT_BYTES);
});

test.each(['b-w', 'cmyk'])('a JPEG in colour space %s is stored as sRGB', async (colourSpace) => {
  const uploadedBytes = await createPlainImage(40, 30).toColourspace(colourSpace).jpeg().toBuffer();

  const { jpegBytes } = await encodePhoto(uploadedBytes);

  expect(await sharp(jpegBytes).metadata()).toMatchObject({ space: 'srgb', width: 40 });
});

test('a JPEG of exactly 1,000,000 bytes is accepted', async () => {
  await expect(encodePhoto(await padJpeg(1_000_000))).resolves.toMatchObject({ width: 20 });
});

test.each([
  ['1,000,001 bytes', () => padJpeg(1_000_001)],
  ['1,601 px width', () => createPlainImage(1601, 10).jpeg().toBuffer()],
  ['1,601 px height', () => createPlainImage(10, 1601).jpeg().toBuffer()],
])('a JPEG of %s is too large', async (_, createBytes) => {
  await expect(encodePhoto(await createBytes())).rejects.toMatchObject({
    details: { reason: 'photo_too_large' },
  });
});

test.each([
  ['an empty file', () => Buffer.alloc(0)],
  ['a PNG', () => createPlainImage(20, 20).png().toBuffer()],
  ['an SVG', () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
  ['a JPEG signature without an image', () => Buffer.from([0xff, 0xd8, 0xff, 0xe0, 0, 0])],
  [
    'a truncated JPEG',
    async () => (await createNoiseImage(400, 400).jpeg().toBuffer()).subarray(0, 20_000),
  ],
])('%s is invalid', async (_, createBytes) => {
  await expect(encodePhoto(await createBytes())).rejects.toMatchObject({
    details: { reason: 'photo_invalid' },
  });
});
