import { DEFAULT_LOCALE } from './locales.js';

/** Returns the label in `locale`, else in French, else the key. A blank label counts as missing. */
export function getCategoryLabel(category, locale) {
  const labels = category.labels ?? {};
  return labels[locale]?.trim() || labels[DEFAULT_LOCALE]?.trim() || category.key;
}
