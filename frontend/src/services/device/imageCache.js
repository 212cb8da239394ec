import { Image } from 'expo-image';

export function createImageCacheService() {
  return {
    async clear() {
      await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
    },
  };
}
