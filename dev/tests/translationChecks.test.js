import { LOCALES } from '@dwira/domain';
import { expect, test } from 'vitest';
import { findTranslationProblems } from '../testing/translationChecks.js';

/** Returns consistent resources, with `overrides` applied to those of `changedLocale`. */
function buildResources(changedLocale, overrides) {
  const buildLocaleEntry = (locale) => {
    const { pluralCategories } = new Intl.PluralRules(locale).resolvedOptions();
    const resources = {
      home: { greeting: 'Hello {{name}}' },
      method_other: 'Other',
      ...Object.fromEntries(pluralCategories.map((form) => [`days_${form}`, '{{count}} days'])),
      ...(locale === changedLocale && overrides),
    };
    return [locale, resources];
  };
  return Object.fromEntries(LOCALES.map(buildLocaleEntry));
}

test('consistent resources have no problems', () => {
  expect(findTranslationProblems(buildResources())).toEqual([]);
});

test('the Arabic dual may spell out the count', () => {
  expect(findTranslationProblems(buildResources('ar', { days_two: 'يومان' }))).toEqual([]);
});

test.each([
  ['nl', { home: {} }, 'nl: home.greeting is missing'],
  ['nl', { extra: 'Extra' }, 'nl: extra is unexpected'],
  ['es', { home: { greeting: ' ' } }, 'es: home.greeting is not a non-empty string'],
  [
    'fr',
    { home: { greeting: '{{nom}}' } },
    'fr: home.greeting has placeholders [nom], expected [name]',
  ],
  ['ru', { days_few: undefined }, 'ru: days_few is missing'],
  ['ru', { days_one: 'день' }, 'ru: days_one has placeholders [], expected [count]'],
  ['nl', { days_few: '{{count}}' }, 'nl: days_few is unexpected'],
])('reports %s resources with %j', (locale, overrides, expectedProblem) => {
  expect(findTranslationProblems(buildResources(locale, overrides))).toEqual([expectedProblem]);
});
