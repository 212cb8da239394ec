// A model of expo-image-manipulator over expoFileSystemMock. A source entry has the decoded, upright
// `width` and `height`, and `bytesPerPixel` at quality 1. An entry without a width is undecodable.
import { fileEntries } from './expoFileSystemMock';

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png' };

/** The contexts and images that have not been released. */
export const retainedObjects = new Set();
let savedImageCount = 0;

function retainObject(object) {
  retainedObjects.add(object);
  return Object.assign(object, { release: () => retainedObjects.delete(object) });
}

function createImage({ width, height, bytesPerPixel }) {
  return retainObject({
    width,
    height,
    async saveAsync({ format, compress }) {
      savedImageCount += 1;
      const uri = `file:///cache/manipulated-${savedImageCount}.${format}`;
      const size = Math.round(width * height * bytesPerPixel * compress);
      fileEntries.set(uri, { width, height, format, size, content: Buffer.from(format) });
      return { uri, width, height };
    },
  });
}

export const ImageManipulator = {
  manipulate(uri) {
    const source = { ...fileEntries.get(uri) };
    const context = retainObject({
      resize({ width, height }) {
        const scale = width ? width / source.width : height / source.height;
        source.width = Math.round(source.width * scale);
        source.height = Math.round(source.height * scale);
        return context;
      },
      async renderAsync() {
        if (!source.width) {
          throw new Error(`Cannot decode ${uri}`);
        }
        return createImage(source);
      },
    });
    return context;
  },
};
