export const LOCALES = ['fr', 'en', 'ar', 'es', 'nl', 'ru'];
export const DEFAULT_LOCALE = 'fr';

/** The name of each language in that language. */
export const LANGUAGE_NAMES = {
  fr: 'Français',
  en: 'English',
  ar: 'العربية',
  es: 'Español',
  nl: 'Nederlands',
  ru: 'Русский',
};

export function isRightToLeftLocale(locale) {
  return locale === 'ar';
}

/** Returns the first supported entry of `languageCodes`, or DEFAULT_LOCALE. */
export function selectLocale(languageCodes) {
  return languageCodes.find((code) => LOCALES.includes(code)) ?? DEFAULT_LOCALE;
}

/** Wraps `text` in Unicode isolates, so that its direction does not reorder the adjacent text. */
export function isolateText(text) {
  return `\u2068${text}\u2069`;
}

/** Forces left-to-right order for an email, a phone number, a reference or an account number. */
export function isolateLeftToRight(text) {
  return `\u2066${text}\u2069`;
}
