import { findTranslationProblems } from '../../../dev/testing/translationChecks';
import { createTranslator } from '../i18n/createTranslator';
import { RESOURCES_BY_LOCALE } from '../i18n/resources';

const ISOLATE_CHARACTERS = /[\u2066-\u2069]/g;

test('every language has the same keys and placeholders, and all of its plural forms', () => {
  expect(findTranslationProblems(RESOURCES_BY_LOCALE)).toEqual([]);
});

test.each([
  ['ru', 1, 'Через 1 день'],
  ['ru', 2, 'Через 2 дня'],
  ['ru', 5, 'Через 5 дней'],
  ['ru', 11, 'Через 11 дней'],
  ['ru', 21, 'Через 21 день'],
  ['ar', 1, 'بعد يوم واحد'],
  ['ar', 2, 'بعد يومين'],
  ['ar', 5, 'بعد 5 أيام'],
  ['ar', 11, 'بعد 11 يومًا'],
  ['ar', 21, 'بعد 21 يومًا'],
])('%s pluralises %i days as "%s"', (locale, count, expectedText) => {
  const text = createTranslator(locale).t('dashboard.inDays', { count });

  expect(text.replace(ISOLATE_CHARACTERS, '')).toBe(expectedText);
});

test.each(['<b>O’Neil & fils</b>', '$t(common.back)', '{{date}}'])(
  'the value %s is interpolated as plain text',
  (label) => {
    expect(createTranslator('en').t('common.copy', { label })).toBe(`Copy ${label}`);
  },
);

test('a value in an Arabic sentence is isolated', () => {
  expect(createTranslator('ar').t('common.copy', { label: 'B12' })).toBe('نسخ \u2068B12\u2069');
});
