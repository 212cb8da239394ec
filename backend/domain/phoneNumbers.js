import { removeInvisibleCharacters } from './inputSchemas.js';

const MOROCCO_PREFIX = '+212';
const MOROCCAN_NUMBER = /^(?:\+212|00212|212)?0?([5-8]\d{8})$/;
const FOREIGN_NUMBER = /^(?:\+|00)(?!212)([1-9]\d{7,14})$/;

/** "(0)" is the national trunk prefix, which an international call omits. */
const SEPARATORS = /\(0\)|[().\u2010-\u2015-]/g;

/** In both Arabic-Indic ranges, the last hexadecimal digit of a code point is the digit's value. */
export function convertToWesternDigits(text) {
  return text.replace(/[\u0660-\u0669\u06F0-\u06F9]/g, (digit) => digit.charCodeAt(0) % 16);
}

function convertToE164(digits) {
  const moroccanMatch = digits.match(MOROCCAN_NUMBER);
  if (moroccanMatch) return `${MOROCCO_PREFIX}${moroccanMatch[1]}`;
  const foreignMatch = digits.match(FOREIGN_NUMBER);
  return foreignMatch ? `+${foreignMatch[1]}` : null;
}

/**
 * Returns the first phone number in `text` in E.164 format, or null when there is none. A number
 * without a country code is Moroccan.
 */
export function getDialablePhoneNumber(text) {
  const visibleText = removeInvisibleCharacters(convertToWesternDigits(text ?? ''));
  const candidates = visibleText.replace(SEPARATORS, '').match(/\+?\d+/g) ?? [];
  return candidates.map(convertToE164).find(Boolean) ?? null;
}

/**
 * Formats a Moroccan number as "+212 6 12 34 56 78". Other `text` keeps its stored form, which
 * may hold a foreign grouping, an extension or a second number.
 */
export function formatPhoneNumber(text) {
  const westernText = convertToWesternDigits(text ?? '').trim();
  const compactText = removeInvisibleCharacters(westernText).replace(SEPARATORS, '');
  const nationalNumber = compactText.match(MOROCCAN_NUMBER)?.[1];
  if (!nationalNumber) return westernText;
  const digitPairs = nationalNumber.slice(1).match(/\d\d/g);
  return [MOROCCO_PREFIX, nationalNumber[0], ...digitPairs].join(' ');
}
