import { expect, test } from 'vitest';
import { buildCharge } from '../../../dev/testing/documentBuilders.js';
import { getChargeStatus, getRemainingCents } from '../chargeStatus.js';

const TODAY = '2027-03-10';

test.each([
  ['yesterday', 'overdue', '2027-03-09'],
  ['today', 'due', '2027-03-10'],
  ['in 7 days', 'due', '2027-03-17'],
  ['in 8 days', 'upcoming', '2027-03-18'],
  ['in 30 days', 'upcoming', '2027-04-09'],
  ['in 31 days', 'upcoming', '2027-04-10'],
])('an unpaid charge due %s is %s', (_, expected, dueDate) => {
  expect(getChargeStatus(buildCharge({ dueDate }), TODAY)).toBe(expected);
});

test.each(['upcoming', 'due', 'paid', ''])('the stored status "%s" is ignored', (status) => {
  expect(getChargeStatus(buildCharge({ status, dueDate: '2027-03-09' }), TODAY)).toBe('overdue');
});

test.each([
  [79_999, 'overdue'],
  [80_000, 'paid'],
  [90_000, 'paid'],
])('a past charge of 80000 cents with %d paid is %s', (paidCents, expected) => {
  const charge = buildCharge({ amountCents: 80_000, paidCents, dueDate: '2027-03-09' });

  expect(getChargeStatus(charge, TODAY)).toBe(expected);
});

test('a cancelled charge is cancelled even when it is paid', () => {
  const charge = buildCharge({ status: 'cancelled', amountCents: 80_000, paidCents: 80_000 });

  expect(getChargeStatus(charge, TODAY)).toBe('cancelled');
});

test.each([
  ['partly paid', 50_000, { paidCents: 30_000 }],
  ['overpaid', 0, { paidCents: 90_000 }],
  ['cancelled', 0, { status: 'cancelled' }],
])('a %s charge of 80000 cents has %d remaining', (_, expected, overrides) => {
  expect(getRemainingCents(buildCharge({ amountCents: 80_000, ...overrides }))).toBe(expected);
});
