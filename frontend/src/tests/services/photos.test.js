import { MAX_PHOTO_BYTES } from '@dwira/domain';
import * as ImagePicker from 'expo-image-picker';
import { createPhotosService } from '../../services/device/photos';
import { fileEntries, resetFileSystem } from '../support/expoFileSystemMock';
import { retainedObjects } from '../support/expoImageManipulatorMock';

jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-file-system', () => require('../support/expoFileSystemMock'));
jest.mock('expo-image-manipulator', () => require('../support/expoImageManipulatorMock'));
jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const UNDECODABLE_IMAGE = { width: 0 };
const photos = createPhotosService();

function createPickerResult(...images) {
  const assets = images.map(({ format = 'jpeg', ...image }, index) => {
    const uri = `file:///cache/picked-${index}.${format}`;
    fileEntries.set(uri, { width: 4000, height: 3000, bytesPerPixel: 0.3, format, ...image });
    // The picker reports 0 when the system does not provide the dimensions.
    return { uri, width: 0, height: 0 };
  });
  return { canceled: false, assets };
}

function selectImages(images, maxCount = 4) {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(createPickerResult(...images));
  return photos.selectPhotos(maxCount);
}

async function selectStoredImage(image) {
  const { photoIds } = await selectImages([image]);
  return fileEntries.get(photos.getPhotoUri(photoIds[0]));
}

beforeEach(() => {
  jest.resetAllMocks();
  resetFileSystem();
  retainedObjects.clear();
});

describe('compression', () => {
  test.each([
    ['a 48-megapixel portrait is reduced', [6000, 8000], [1200, 1600]],
    ['a landscape photo is reduced', [4000, 3000], [1600, 1200]],
    ['a photo at the limit keeps its size', [1600, 900], [1600, 900]],
  ])('%s', async (_, [width, height], expectedSize) => {
    const image = await selectStoredImage({ width, height });

    expect([image.width, image.height]).toEqual(expectedSize);
  });

  test('a 200 px PNG becomes a JPEG and is not enlarged', async () => {
    const image = await selectStoredImage({ format: 'png', width: 200, height: 200 });

    expect(image).toMatchObject({ format: 'jpeg', width: 200, height: 200 });
  });

  test('a HEIC photo becomes a JPEG', async () => {
    const image = await selectStoredImage({ format: 'heic' });

    expect(image.format).toBe('jpeg');
  });

  test('a detailed photo is saved at a quality that meets the byte limit', async () => {
    const image = await selectStoredImage({ bytesPerPixel: 1.2 });

    expect(image.size).toBeLessThanOrEqual(MAX_PHOTO_BYTES);
  });

  test('a photo that exceeds the byte limit at every quality is rejected', async () => {
    await expect(selectImages([{ bytesPerPixel: 10 }])).rejects.toThrow('exceeds 1000000 bytes');
  });

  test('only the stored photo remains, in the documents directory', async () => {
    const { photoIds } = await selectImages([{ bytesPerPixel: 1.2 }]);

    expect([...fileEntries.keys()]).toEqual([
      `file:///documents/incident-photos/${photoIds[0]}.jpg`,
    ]);
  });

  test('the native images are released', async () => {
    await selectImages([{}, { width: 200, height: 200 }]);

    expect(retainedObjects.size).toBe(0);
  });

  test('a selection with an undecodable image leaves no file', async () => {
    await expect(selectImages([{}, UNDECODABLE_IMAGE, {}])).rejects.toThrow('Cannot decode');

    expect(fileEntries.size).toBe(0);
  });
});

describe('gallery', () => {
  test('the picker is limited to maxCount', async () => {
    await selectImages([{}], 3);

    expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalledWith(
      expect.objectContaining({ allowsMultipleSelection: true, selectionLimit: 3 }),
    );
  });

  test('photos beyond maxCount are discarded when the picker ignores the limit', async () => {
    const { photoIds } = await selectImages([{}, {}, {}], 2);

    expect(photoIds).toHaveLength(2);
    expect(fileEntries.size).toBe(2);
  });

  test('a maxCount of 0 is rejected', async () => {
    await expect(photos.selectPhotos(0)).rejects.toThrow('maxCount must be at least 1');
  });

  test('a closed picker gives the status cancelled', async () => {
    ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await photos.selectPhotos(4)).toEqual({ status: 'cancelled', photoIds: [] });
  });
});

describe('camera', () => {
  test('a captured photo is stored', async () => {
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
    ImagePicker.launchCameraAsync.mockResolvedValue(createPickerResult({}));

    const { status, photoIds } = await photos.capturePhoto();

    expect(status).toBe('selected');
    expect(photoIds.map(photos.hasPhoto)).toEqual([true]);
  });

  test('a denied permission is reported without opening the camera', async () => {
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await photos.capturePhoto()).toEqual({ status: 'permission_denied', photoIds: [] });
    expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
  });

  test('a photo taken while Android had killed the app is recovered', async () => {
    ImagePicker.getPendingResultAsync.mockResolvedValue(createPickerResult({}));

    const photoIds = await photos.recoverPendingPhotos();

    expect(photoIds.map(photos.hasPhoto)).toEqual([true]);
  });

  test.each([null, { canceled: true, assets: null }, { code: 'ERR', message: 'Failed' }])(
    'the pending result %j recovers nothing',
    async (pendingResult) => {
      ImagePicker.getPendingResultAsync.mockResolvedValue(pendingResult);

      expect(await photos.recoverPendingPhotos()).toEqual([]);
    },
  );
});

describe('stored photos', () => {
  test('a photo is read as base64', async () => {
    const { photoIds } = await selectImages([{}]);

    expect(await photos.readPhotoBase64(photoIds[0])).toBe(Buffer.from('jpeg').toString('base64'));
  });

  test('deletePhoto keeps the other photos', async () => {
    const { photoIds } = await selectImages([{}, {}]);

    await photos.deletePhoto(photoIds[0]);

    expect(photoIds.map(photos.hasPhoto)).toEqual([false, true]);
  });

  test('deleteAllPhotos leaves no file', async () => {
    await selectImages([{}, {}]);

    await photos.deleteAllPhotos();

    expect(fileEntries.size).toBe(0);
  });

  test('deleting succeeds when nothing is stored', async () => {
    await expect(photos.deletePhoto('missing')).resolves.toBeUndefined();
    await expect(photos.deleteAllPhotos()).resolves.toBeUndefined();
  });
});
