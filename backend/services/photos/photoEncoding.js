import { MAX_PHOTO_BYTES, MAX_PHOTO_PIXELS } from '@dwira/domain';
import sharp from 'sharp';
import { createCallableError } from '../callables.js';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);
const JPEG_QUALITIES = [85, 75, 60, 45, 30, 15];
const THUMBNAIL_PIXELS = 400;
/** With MAX_PHOTO_BYTES, this leaves 8 kB of a 1 MiB document for the other fields. */
const MAX_THUMBNAIL_BYTES = 40_000;

function createInvalidPhotoError() {
  return createCallableError(
    'invalid-argument',
    'photo_invalid',
    'jpegBase64 is not a complete JPEG image',
  );
}

function rejectInvalidPhoto() {
  throw createInvalidPhotoError();
}

function createTooLargeError(message) {
  return createCallableError('invalid-argument', 'photo_too_large', message);
}

/** Checks what needs no decoding, so that other formats and oversized images reach no decoder. */
async function assertJpegWithinLimits(uploadedBytes) {
  if (uploadedBytes.length > MAX_PHOTO_BYTES) {
    throw createTooLargeError(
      `byteLength must be at most ${MAX_PHOTO_BYTES}, received ${uploadedBytes.length}`,
    );
  }
  if (!JPEG_SIGNATURE.equals(uploadedBytes.subarray(0, JPEG_SIGNATURE.length))) {
    throw createInvalidPhotoError();
  }
  const { width, height } = await sharp(uploadedBytes, { limitInputPixels: false })
    .metadata()
    .catch(rejectInvalidPhoto);
  if (Math.max(width, height) > MAX_PHOTO_PIXELS) {
    throw createTooLargeError(
      `width and height must be at most ${MAX_PHOTO_PIXELS}, received ${width}x${height}`,
    );
  }
}

/** Re-encoding can enlarge a JPEG, so the quality drops until the result fits in `maxBytes`. */
async function encodeJpeg(image, maxBytes) {
  for (const quality of JPEG_QUALITIES) {
    const jpegBytes = await image.jpeg({ quality }).toBuffer();
    if (jpegBytes.length <= maxBytes) return jpegBytes;
  }
  throw createTooLargeError(`image exceeds ${maxBytes} bytes at every JPEG quality`);
}

/**
 * Returns `uploadedBytes` as an upright JPEG and its thumbnail. Both are encoded from raw pixels,
 * so neither has metadata. The full decode is also the only check that detects truncation.
 */
export async function encodePhoto(uploadedBytes) {
  await assertJpegWithinLimits(uploadedBytes);
  const { data: pixels, info } = await sharp(uploadedBytes)
    .autoOrient()
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(rejectInvalidPhoto);
  const { width, height, channels } = info;
  const image = sharp(pixels, { raw: { width, height, channels } });
  const thumbnail = image
    .clone()
    .resize(THUMBNAIL_PIXELS, THUMBNAIL_PIXELS, { fit: 'inside', withoutEnlargement: true });
  const [jpegBytes, thumbnailBytes] = await Promise.all([
    encodeJpeg(image, MAX_PHOTO_BYTES),
    encodeJpeg(thumbnail, MAX_THUMBNAIL_BYTES),
  ]);
  return { jpegBytes, thumbnailBytes, width, height };
}
