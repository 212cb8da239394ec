import { describe, expect, test } from 'vitest';
import { formatPhoneNumber, getDialablePhoneNumber } from '../index.js';

describe('getDialablePhoneNumber', () => {
  test.each([
    '06 12 34 56 78',
    '06.12.34.56.78',
    '0612-345678',
    '612345678',
    '+212 6 12 34 56 78',
    '+212 (0)6 12 34 56 78',
    '+212 06 12 34 56 78',
    '(+212) 612 345 678',
    '00212612345678',
    '212612345678',
    '٠٦١٢٣٤٥٦٧٨',
    '۰۶۱۲۳۴۵۶۷۸',
    '\u202A+212\u00A0612\u2011345678\u202C',
    'Tél : 06 12 34 56 78 poste 12',
    '06 12 34 56 78 / 05 39 00 00 00',
  ])('converts the Moroccan number "%s"', (text) => {
    expect(getDialablePhoneNumber(text)).toBe('+212612345678');
  });

  test.each([
    ['+33 (0)6 12 34 56 78', '+33612345678'],
    ['0034 612 34 56 78', '+34612345678'],
    ['+39 06 1234 5678', '+390612345678'],
  ])('keeps the country of "%s"', (text, expectedNumber) => {
    expect(getDialablePhoneNumber(text)).toBe(expectedNumber);
  });

  test.each([null, '', 'ask the caretaker', '06 12 34', '+212 6 12 34 56', '+1234567890123456'])(
    'returns null for "%s"',
    (text) => {
      expect(getDialablePhoneNumber(text)).toBeNull();
    },
  );
});

describe('formatPhoneNumber', () => {
  test.each(['0612345678', '+212 (0)612-345678', '٠٦١٢٣٤٥٦٧٨'])('groups "%s" in pairs', (text) => {
    expect(formatPhoneNumber(text)).toBe('+212 6 12 34 56 78');
  });

  test.each(['+34 612 34 56 78', '05 39 00 00 00 poste 12'])('keeps "%s" as stored', (text) => {
    expect(formatPhoneNumber(text)).toBe(text);
  });
});
