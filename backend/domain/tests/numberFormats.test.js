import fc from 'fast-check';
import { expect, test } from 'vitest';
import { LOCALES } from '../locales.js';
import { formatAmount, formatInteger, formatMoney, formatPercent } from '../numberFormats.js';

test.each([
  ['en', '1,700.00\u00A0MAD'],
  ['fr', '1\u202F700,00\u00A0MAD'],
  ['ar', '1.700,00\u00A0د.م.'],
  ['es', '1700,00\u00A0MAD'],
  ['nl', '1.700,00\u00A0MAD'],
  ['ru', '1\u00A0700,00\u00A0MAD'],
])('170000 cents in %s is "%s"', (locale, expected) => {
  expect(formatMoney(170_000, locale, 'MAD')).toBe(expected);
});

test('a currency other than MAD keeps its code in Arabic', () => {
  expect(formatMoney(500, 'ar', 'EUR')).toBe('5,00\u00A0EUR');
});

test.each([
  [-0, '0.00'],
  [5, '0.05'],
  [-20_000, '-200.00'],
])('%d cents is "%s"', (amountCents, expected) => {
  expect(formatAmount(amountCents, 'en')).toBe(expected);
});

test('in every locale the Western digits of an amount are its cents', () => {
  const amountArbitrary = fc.integer({ min: 0, max: 1e13 });
  fc.assert(
    fc.property(amountArbitrary, fc.constantFrom(...LOCALES), (amountCents, locale) => {
      const digits = formatAmount(amountCents, locale).replace(/\D/g, '');

      expect(digits).toBe(String(amountCents).padStart(3, '0'));
    }),
    { seed: 20270310, numRuns: 1000 },
  );
});

test('an Arabic integer has Western digits', () => {
  expect(formatInteger(42, 'ar')).toBe('42');
});

test('a ratio is rounded to a whole percentage', () => {
  expect(formatPercent(0.426, 'en')).toBe('43%');
});
