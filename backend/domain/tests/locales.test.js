import { expect, test } from 'vitest';
import {
  isolateLeftToRight,
  isolateText,
  isRightToLeftLocale,
  LANGUAGE_NAMES,
  LOCALES,
  selectLocale,
} from '../locales.js';

test.each([
  [['nl', 'en'], 'nl'],
  [['de', null, 'ar'], 'ar'],
  [['de'], 'fr'],
  [[], 'fr'],
])('the device languages %j select %s', (languageCodes, expected) => {
  expect(selectLocale(languageCodes)).toBe(expected);
});

test('only Arabic is right-to-left', () => {
  expect(LOCALES.filter(isRightToLeftLocale)).toEqual(['ar']);
});

test('every locale has a language name', () => {
  expect(Object.keys(LANGUAGE_NAMES)).toEqual(LOCALES);
});

test('isolateText takes the direction from the text', () => {
  expect(isolateText('B12')).toBe('\u2068B12\u2069');
});

test('isolateLeftToRight forces the direction', () => {
  expect(isolateLeftToRight('06 00')).toBe('\u206606 00\u2069');
});
