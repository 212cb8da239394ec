import { MAX_PHOTO_BYTES, MAX_PHOTO_PIXELS } from '@dwira/domain';
import { createUuid } from '../ids-fake.js';
import { createStoredPhotoMethods } from '../photos-fake.js';

const KEY_PREFIX = 'preview.photo.';
const JPEG_QUALITIES = [0.8, 0.6, 0.4, 0.2, 0.1];
// Limits the base64 text instead of the bytes, so that four photos fit in localStorage's 5 MB.
const MAX_BASE64_LENGTH = MAX_PHOTO_BYTES;

const photoStore = {
  get: (photoId) => localStorage.getItem(KEY_PREFIX + photoId),
  has: (photoId) => photoStore.get(photoId) !== null,
  set: (photoId, jpegBase64) => localStorage.setItem(KEY_PREFIX + photoId, jpegBase64),
  delete: (photoId) => localStorage.removeItem(KEY_PREFIX + photoId),
  clear: () =>
    Object.keys(localStorage)
      .filter((key) => key.startsWith(KEY_PREFIX))
      .forEach((key) => localStorage.removeItem(key)),
};

function selectImageFiles(maxCount) {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    Object.assign(input, { type: 'file', accept: 'image/*', multiple: maxCount > 1, hidden: true });
    function handleClose() {
      input.remove();
      resolve([...input.files].slice(0, maxCount));
    }
    input.addEventListener('change', handleClose);
    input.addEventListener('cancel', handleClose);
    document.body.append(input);
    input.click();
  });
}

async function encodeJpegBase64(file) {
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(1, MAX_PHOTO_PIXELS / Math.max(bitmap.width, bitmap.height));
  const canvas = document.createElement('canvas');
  canvas.width = Math.round(bitmap.width * scale);
  canvas.height = Math.round(bitmap.height * scale);
  canvas.getContext('2d').drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  bitmap.close();

  for (const quality of JPEG_QUALITIES) {
    const [, jpegBase64] = canvas.toDataURL('image/jpeg', quality).split(',');
    if (jpegBase64.length <= MAX_BASE64_LENGTH) {
      return jpegBase64;
    }
  }
  throw new RangeError(`File "${file.name}" exceeds ${MAX_BASE64_LENGTH} base64 characters`);
}

async function selectPhotos(maxCount) {
  const files = await selectImageFiles(maxCount);
  const photoIds = [];
  for (const jpegBase64 of await Promise.all(files.map(encodeJpegBase64))) {
    const photoId = createUuid();
    photoStore.set(photoId, jpegBase64);
    photoIds.push(photoId);
  }
  return { status: files.length > 0 ? 'selected' : 'cancelled', photoIds };
}

/** The camera and the gallery both open a file input. The photos survive a reload. */
export function createBrowserPhotos() {
  return {
    ...createStoredPhotoMethods(photoStore),
    capturePhoto: () => selectPhotos(1),
    selectPhotos,
    recoverPendingPhotos: async () => [],
  };
}
