import { readdirSync, readFileSync } from 'node:fs';
import { LOCALES } from '@dwira/domain';
import { expect, test } from 'vitest';
import { findTranslationProblems } from '../../dev/testing/translationChecks.js';

function readNamespaces(locale) {
  const directoryUrl = new URL(`../locales/${locale}/`, import.meta.url);
  return Object.fromEntries(
    readdirSync(directoryUrl).map((fileName) => [
      fileName,
      JSON.parse(readFileSync(new URL(fileName, directoryUrl))),
    ]),
  );
}

test('every namespace has the same keys, placeholders and plural forms in six languages', () => {
  const resourcesByLocale = Object.fromEntries(
    LOCALES.map((locale) => [locale, readNamespaces(locale)]),
  );

  expect(findTranslationProblems(resourcesByLocale)).toEqual([]);
});
