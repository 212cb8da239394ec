import { getLocales } from 'expo-localization';

export function createLocalizationService() {
  return {
    /** Returns the device's language codes, without regions, in order of preference. */
    getLanguageCodes: () =>
      getLocales()
        .map((locale) => locale.languageCode)
        .filter(Boolean),
  };
}
