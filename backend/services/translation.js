import { readFileSync } from 'node:fs';
import { LOCALES } from '@dwira/domain';
import i18next from 'i18next';

/**
 * Loads `locales/<locale>/<namespace>.json` for every locale, and returns a function from a
 * locale to its `t`. Values are not escaped: a caller that writes HTML escapes the result.
 */
export function loadTranslations(namespace) {
  const readResources = (locale) =>
    JSON.parse(readFileSync(new URL(`../locales/${locale}/${namespace}.json`, import.meta.url)));
  const instance = i18next.createInstance();
  instance.init({
    resources: Object.fromEntries(
      LOCALES.map((locale) => [locale, { translation: readResources(locale) }]),
    ),
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return (locale) => instance.getFixedT(locale);
}
