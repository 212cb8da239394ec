const PLURAL_FORMS = {
  fr: ['one', 'many', 'other'],
  en: ['one', 'other'],
  ar: ['zero', 'one', 'two', 'few', 'many', 'other'],
  es: ['one', 'many', 'other'],
  nl: ['one', 'other'],
  ru: ['one', 'few', 'many', 'other'],
};
const REFERENCE_LOCALE = 'en';
const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

/** The forms that denote exactly one number, and so may spell it out instead of using {{count}}. */
const SINGLE_NUMBER_FORMS = {
  fr: ['one'],
  en: ['one'],
  ar: ['zero', 'one', 'two'],
  es: ['one'],
  nl: ['one'],
  ru: [],
};

function flattenResources(resources, prefix = '') {
  return Object.entries(resources).flatMap(([key, value]) =>
    value !== null && typeof value === 'object'
      ? flattenResources(value, `${prefix}${key}.`)
      : [[prefix + key, value]],
  );
}

function listPlaceholders(text) {
  const names = Array.from(String(text).matchAll(/{{-?\s*([\w.]+)/g), (match) => match[1]);
  return [...new Set(names)].sort();
}

/** Returns a map from each key that `locale` must have to `{ placeholders, isCountOptional }`. */
function listExpectedKeys(referenceTexts, locale) {
  const expectedKeys = new Map();
  for (const [key, text] of referenceTexts) {
    const placeholders = listPlaceholders(text);
    if (!PLURAL_SUFFIX.test(key)) {
      expectedKeys.set(key, { placeholders, isCountOptional: false });
    } else if (key.endsWith('_other')) {
      const baseKey = key.replace(PLURAL_SUFFIX, '');
      // A key such as "method_other" is an enum value, not a plural form.
      if (!referenceTexts.has(`${baseKey}_one`) && !placeholders.includes('count')) {
        expectedKeys.set(key, { placeholders, isCountOptional: false });
        continue;
      }
      for (const form of PLURAL_FORMS[locale]) {
        const isCountOptional = SINGLE_NUMBER_FORMS[locale].includes(form);
        expectedKeys.set(`${baseKey}_${form}`, { placeholders, isCountOptional });
      }
    }
  }
  return expectedKeys;
}

function findTextProblem(text, { placeholders, isCountOptional }) {
  if (text === undefined) return 'is missing';
  if (typeof text !== 'string' || text.trim() === '') return 'is not a non-empty string';
  const formatNames = (names) =>
    names.filter((name) => !(isCountOptional && name === 'count')).join(', ');
  const actualNames = formatNames(listPlaceholders(text));
  const expectedNames = formatNames(placeholders);
  if (actualNames === expectedNames) return null;
  return `has placeholders [${actualNames}], expected [${expectedNames}]`;
}

/**
 * Compares the i18next resources of the six locales with the English ones. Returns one message for
 * each missing or unexpected key or plural form, empty text and placeholder mismatch.
 */
export function findTranslationProblems(resourcesByLocale) {
  const getTexts = (locale) => new Map(flattenResources(resourcesByLocale[locale] ?? {}));
  const referenceTexts = getTexts(REFERENCE_LOCALE);
  const problems = [];
  for (const locale of Object.keys(PLURAL_FORMS)) {
    const texts = getTexts(locale);
    const expectedKeys = listExpectedKeys(referenceTexts, locale);
    for (const [key, expectation] of expectedKeys) {
      const problem = findTextProblem(texts.get(key), expectation);
      if (problem) problems.push(`${locale}: ${key} ${problem}`);
    }
    for (const key of texts.keys()) {
      if (!expectedKeys.has(key)) problems.push(`${locale}: ${key} is unexpected`);
    }
  }
  return problems;
}
