import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { compressPhoto } from './compressPhoto';
import { deleteIfExists } from './deleteIfExists';

// Quality 1 makes the picker copy the original, so that the photo is compressed only once.
const PICKER_OPTIONS = { mediaTypes: ['images'], quality: 1 };

// The system may purge the cache directory, and a draft must keep its photos.
function getPhotoDirectory() {
  return new Directory(Paths.document, 'incident-photos');
}

function getPhotoFile(photoId) {
  return new File(getPhotoDirectory(), `${photoId}.jpg`);
}

/** Stores all of `assets` or none, deletes the picker's copies, and returns the photo ids. */
async function storeAssets(assets) {
  const photoIds = [];
  try {
    getPhotoDirectory().create({ idempotent: true });
    // Sequential, so that only one full-size image is in memory.
    for (const asset of assets) {
      const compressedFile = await compressPhoto(asset.uri);
      const photoId = randomUUID();
      await compressedFile.move(getPhotoFile(photoId));
      photoIds.push(photoId);
    }
    return photoIds;
  } catch (error) {
    photoIds.map(getPhotoFile).forEach(deleteIfExists);
    throw error;
  } finally {
    assets.forEach((asset) => deleteIfExists(new File(asset.uri)));
  }
}

async function storeSelection({ canceled, assets }, maxCount) {
  if (canceled) {
    return { status: 'cancelled', photoIds: [] };
  }
  // Android's fallback picker ignores `selectionLimit`.
  assets.slice(maxCount).forEach((asset) => deleteIfExists(new File(asset.uri)));
  return { status: 'selected', photoIds: await storeAssets(assets.slice(0, maxCount)) };
}

/** `capturePhoto` and `selectPhotos` return `{status, photoIds}`, and reject for an undecodable image. */
export function createPhotosService() {
  return {
    async capturePhoto() {
      const { granted } = await ImagePicker.requestCameraPermissionsAsync();
      if (!granted) {
        return { status: 'permission_denied', photoIds: [] };
      }
      return storeSelection(await ImagePicker.launchCameraAsync(PICKER_OPTIONS), 1);
    },

    /** Opens the system's photo picker, which needs no permission. */
    async selectPhotos(maxCount) {
      // The picker reads a `selectionLimit` of 0 as unlimited.
      if (maxCount < 1) {
        throw new RangeError(`maxCount must be at least 1, received ${maxCount}`);
      }
      const result = await ImagePicker.launchImageLibraryAsync({
        ...PICKER_OPTIONS,
        allowsMultipleSelection: maxCount > 1,
        selectionLimit: maxCount,
      });
      return storeSelection(result, maxCount);
    },

    /** Returns the ids of the photos picked while Android had destroyed the app's activity. */
    async recoverPendingPhotos() {
      const result = await ImagePicker.getPendingResultAsync();
      return result?.assets ? storeAssets(result.assets) : [];
    },

    /** Persist the id, not this URI: the path of the documents directory changes with an iOS update. */
    getPhotoUri: (photoId) => getPhotoFile(photoId).uri,
    hasPhoto: (photoId) => getPhotoFile(photoId).exists,
    readPhotoBase64: (photoId) => getPhotoFile(photoId).base64(),
    deletePhoto: async (photoId) => deleteIfExists(getPhotoFile(photoId)),
    deleteAllPhotos: async () => deleteIfExists(getPhotoDirectory()),
  };
}
