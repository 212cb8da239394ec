import { MAX_PHOTO_BYTES, MAX_PHOTO_PIXELS } from '@dwira/domain';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const JPEG_QUALITIES = [0.8, 0.6, 0.4, 0.2];

async function renderWithinPixelLimit(context) {
  // The decoded image is upright. The picker's width and height can be 0 or ignore the orientation.
  const image = await context.renderAsync();
  const { width, height } = image;
  if (Math.max(width, height) <= MAX_PHOTO_PIXELS) {
    return image;
  }
  image.release();
  return context
    .resize(width >= height ? { width: MAX_PHOTO_PIXELS } : { height: MAX_PHOTO_PIXELS })
    .renderAsync();
}

async function saveWithinByteLimit(image) {
  for (const quality of JPEG_QUALITIES) {
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
    const file = new File(uri);
    if (file.size <= MAX_PHOTO_BYTES) {
      return file;
    }
    file.delete();
  }
  throw new RangeError(`The photo exceeds ${MAX_PHOTO_BYTES} bytes at every JPEG quality`);
}

/**
 * Returns a File in the cache directory that holds the image at `sourceUri` as an upright JPEG
 * within the photo limits. Re-encoding drops the metadata, including the location.
 */
export async function compressPhoto(sourceUri) {
  const context = ImageManipulator.manipulate(sourceUri);
  let image;
  try {
    image = await renderWithinPixelLimit(context);
    return await saveWithinByteLimit(image);
  } finally {
    // A decoded 48-megapixel photo holds 190 MB of native memory until it is released.
    image?.release();
    context.release();
  }
}
