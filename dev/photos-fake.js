import { createUuid } from './ids-fake.js';

/** A 64 × 48 JPEG of one colour. */
const SAMPLE_JPEG_BASE64 =
  '/9j/2wBDAA0JCgsKCA0LCgsODg0PEyAVExISEyccHhcgLikxMC4pLSwzOko+MzZGNywtQFdBRkxOUlNSMj5aYVpQYEpRUk//2wBDAQ4ODhMREyYVFSZPNS01T09PT09PT09PT09PT09PT09PT09PT09PT09PT09PT09PT09PT09PT09PT09PT09PT0//wAARCAAwAEADASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAT/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/8QAFQEBAQAAAAAAAAAAAAAAAAAAAAP/xAAUEQEAAAAAAAAAAAAAAAAAAAAA/9oADAMBAAIRAxEAPwC8BdEAAAAAAAAAAAAAAAAAAAAAB//Z';

/** Returns the methods of the photos service that use stored photos. `store` maps photoId to base64. */
export function createStoredPhotoMethods(store) {
  return {
    getPhotoUri: (photoId) => `data:image/jpeg;base64,${store.get(photoId) ?? ''}`,
    hasPhoto: (photoId) => store.has(photoId),
    async readPhotoBase64(photoId) {
      if (!store.has(photoId)) {
        throw new Error(`No photo is stored for photoId "${photoId}"`);
      }
      return store.get(photoId);
    },
    async deletePhoto(photoId) {
      store.delete(photoId);
    },
    deleteAllPhotos: async () => store.clear(),
  };
}

/** The camera and the gallery return the next queued selection, else one sample photo. */
export function createPhotosFake() {
  const storedPhotos = new Map();
  const queuedSelections = [];
  const pickerCalls = [];
  let pendingPhotoCount = 0;

  function storePhotos(photoCount, jpegBase64 = SAMPLE_JPEG_BASE64) {
    const photoIds = Array.from({ length: photoCount }, createUuid);
    photoIds.forEach((photoId) => storedPhotos.set(photoId, jpegBase64));
    return photoIds;
  }

  async function openPicker(source, maxCount) {
    if (maxCount < 1) {
      throw new RangeError(`maxCount must be at least 1, received ${maxCount}`);
    }
    pickerCalls.push({ source, maxCount });
    const {
      status = 'selected',
      photoCount = 1,
      jpegBase64,
      error,
    } = queuedSelections.shift() ?? {};
    if (error) {
      throw error;
    }
    const selectedCount = status === 'selected' ? Math.min(photoCount, maxCount) : 0;
    return { status, photoIds: storePhotos(selectedCount, jpegBase64) };
  }

  return {
    ...createStoredPhotoMethods(storedPhotos),
    capturePhoto: () => openPicker('camera', 1),
    selectPhotos: (maxCount) => openPicker('gallery', maxCount),
    async recoverPendingPhotos() {
      const photoIds = storePhotos(pendingPhotoCount);
      pendingPhotoCount = 0;
      return photoIds;
    },

    storedPhotos,
    pickerCalls,
    /** `selection` is `{status, photoCount, jpegBase64, error}`, each optional. `error` rejects the call. */
    queueSelection(selection = {}) {
      queuedSelections.push(selection);
    },
    /** Simulates photos taken while Android had killed the app. */
    setPendingPhotoCount(photoCount) {
      pendingPhotoCount = photoCount;
    },
  };
}
