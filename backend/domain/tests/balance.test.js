import { describe, expect, test } from 'vitest';
import { buildCharge, buildPayment } from '../../../dev/testing/documentBuilders.js';
import {
  calculateBalance,
  calculateUnappliedCredit,
  findNextDue,
  summarizeBalance,
} from '../balance.js';

const TODAY = '2027-03-10';
const YESTERDAY = '2027-03-09';

describe('calculateBalance', () => {
  test('1,200 due and 800 overdue with 300 paid is 1,700, overdue', () => {
    const charges = [
      buildCharge({ amountCents: 120_000, dueDate: '2027-03-15' }),
      buildCharge({ amountCents: 80_000, paidCents: 30_000, dueDate: '2027-02-15' }),
    ];

    expect(calculateBalance(charges, TODAY)).toEqual({
      outstandingCents: 170_000,
      overdueCents: 50_000,
      isOverdue: true,
    });
  });

  test('no charges is a zero balance', () => {
    expect(calculateBalance([], TODAY)).toEqual({
      outstandingCents: 0,
      overdueCents: 0,
      isOverdue: false,
    });
  });

  test.each([
    ['last year', '2026-01-15', 100, 100],
    ['yesterday', YESTERDAY, 100, 100],
    ['today', TODAY, 100, 0],
    ['in 26 days', '2027-04-05', 100, 0],
    ['in 30 days', '2027-04-09', 100, 0],
    ['in 31 days', '2027-04-10', 0, 0],
  ])('100 cents due %s (%s): %d outstanding, %d overdue', (_, dueDate, outstanding, overdue) => {
    const balance = calculateBalance([buildCharge({ amountCents: 100, dueDate })], TODAY);

    expect(balance).toMatchObject({ outstandingCents: outstanding, overdueCents: overdue });
  });
});

test('calculateUnappliedCredit ignores a reversed payment', () => {
  const payments = [buildPayment({ reversedAt: '2027-03-01T00:00:00.000Z' })];

  expect(calculateUnappliedCredit([], payments)).toBe(0);
});

describe('summarizeBalance', () => {
  test.each([
    ['6,000 paid on a charge of 500', { paidCents: 50_000 }, 600_000, 550_000],
    ['300 paid on a cancelled charge', { paidCents: 30_000, status: 'cancelled' }, 30_000, 30_000],
    ['700 allocated to a charge of 500', { paidCents: 70_000 }, 70_000, 20_000],
  ])('%s is credit and no debt', (_, overrides, amountCents, creditCents) => {
    const ledger = {
      charges: [buildCharge({ amountCents: 50_000, dueDate: YESTERDAY, ...overrides })],
      payments: [buildPayment({ amountCents })],
    };

    expect(summarizeBalance(ledger, TODAY)).toEqual({
      outstandingCents: 0,
      overdueCents: 0,
      dueSoonCents: 0,
      creditCents,
      isOverdue: false,
    });
  });

  test('unapplied credit is not subtracted from the balance', () => {
    const ledger = {
      charges: [buildCharge({ amountCents: 120_000, dueDate: TODAY })],
      payments: [buildPayment({ amountCents: 550_000 })],
    };

    expect(summarizeBalance(ledger, TODAY)).toMatchObject({
      outstandingCents: 120_000,
      creditCents: 550_000,
    });
  });
});

describe('findNextDue', () => {
  test('sums what remains on the earliest date that has unpaid charges', () => {
    const charges = [
      buildCharge({ dueDate: '2027-04-15' }),
      buildCharge({ dueDate: '2027-03-15', amountCents: 80_000, paidCents: 30_000 }),
      buildCharge({ dueDate: '2027-03-15', amountCents: 10_000 }),
    ];

    expect(findNextDue(charges, TODAY)).toMatchObject({
      dueDate: '2027-03-15',
      remainingCents: 60_000,
    });
  });

  test('includes a charge due today', () => {
    expect(findNextDue([buildCharge({ dueDate: TODAY })], TODAY).dueDate).toBe(TODAY);
  });

  test.each([
    ['overdue', { dueDate: YESTERDAY }],
    ['paid', { dueDate: TODAY, amountCents: 100, paidCents: 100 }],
    ['cancelled', { dueDate: TODAY, status: 'cancelled' }],
  ])('is null when the only charge is %s', (_, overrides) => {
    expect(findNextDue([buildCharge(overrides)], TODAY)).toBeNull();
  });
});
