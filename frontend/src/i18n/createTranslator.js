import 'intl-pluralrules';
import { isolateText, isRightToLeftLocale } from '@dwira/domain';
import { createInstance } from 'i18next';
import { RESOURCES_BY_LOCALE } from './resources';

export function createTranslator(locale) {
  const translator = createInstance();
  translator.init({
    lng: locale,
    fallbackLng: false,
    resources: { [locale]: { translation: RESOURCES_BY_LOCALE[locale] } },
    initAsync: false,
    // Values need no HTML escaping. In a right-to-left sentence each one is isolated instead, so
    // that a Latin name or a reference keeps its order.
    interpolation: { escapeValue: isRightToLeftLocale(locale), escape: isolateText },
  });
  return translator;
}
