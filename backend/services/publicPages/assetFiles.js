import { createRequire } from 'node:module';

const require = createRequire(import.meta.url);

const LATIN_FONTS = '@expo-google-fonts/ibm-plex-sans';
const ARABIC_FONTS = '@expo-google-fonts/ibm-plex-sans-arabic';

const ASSET_MODULES = {
  '/assets/styles.css': './assets/styles.css',
  '/assets/mark.svg': './assets/mark.svg',
  '/assets/plex-400.ttf': `${LATIN_FONTS}/400Regular/IBMPlexSans_400Regular.ttf`,
  '/assets/plex-600.ttf': `${LATIN_FONTS}/600SemiBold/IBMPlexSans_600SemiBold.ttf`,
  '/assets/plex-arabic-400.ttf': `${ARABIC_FONTS}/400Regular/IBMPlexSansArabic_400Regular.ttf`,
  '/assets/plex-arabic-600.ttf': `${ARABIC_FONTS}/600SemiBold/IBMPlexSansArabic_600SemiBold.ttf`,
};

/** Returns the absolute path of the file served at `requestPath`, or null. */
export function findAssetFile(requestPath) {
  return Object.hasOwn(ASSET_MODULES, requestPath)
    ? require.resolve(ASSET_MODULES[requestPath])
    : null;
}
