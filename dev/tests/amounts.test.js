import { expect, test } from 'vitest';
import { parseAmountCents } from '../manager/amounts.js';

test.each([
  ['1200', 120_000],
  ['1200.5', 120_050],
  ['1 200,50', 120_050],
  ['1\u202F200,50\u00A0MAD', 120_050],
  ['1,200.50', 120_050],
  ['1.200,50', 120_050],
  ['1,200,000', 120_000_000],
  ['19.99', 1_999],
  [' 350 dh ', 35_000],
  ['-450', -45_000],
])('"%s" is %i cents', (amountText, expectedCents) => {
  expect(parseAmountCents(amountText)).toBe(expectedCents);
});

test.each(['1,200', '1.200', '-12,500 MAD'])('"%s" is refused as ambiguous', (amountText) => {
  expect(() => parseAmountCents(amountText)).toThrow('is ambiguous');
});

test.each(['', 'abc', '1e3', '12 34', '0,125', '1200.505', '1,20,0', '1.200.50', '50 EUR'])(
  '"%s" is refused as malformed',
  (amountText) => {
    expect(() => parseAmountCents(amountText)).toThrow('at most two decimals');
  },
);

test('an amount above the limit is refused', () => {
  expect(() => parseAmountCents('9'.repeat(20))).toThrow('must be at most 1000000000');
});
