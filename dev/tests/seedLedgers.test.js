import {
  addDaysToDate,
  findNextDue,
  isPaymentReversed,
  sumBy,
  summarizeBalance,
} from '@dwira/domain';
import { expect, test } from 'vitest';
import { buildExpenses } from '../seed/expenses.js';
import { buildLargeLedger } from '../seed/largeLedger.js';
import {
  buildIngridLedger,
  buildKhadijaLedger,
  buildNadiaLedger,
  buildSalmaLedger,
  buildYoussefLedger,
} from '../seed/ledgers.js';

const LEAP_YEAR_DATES = Array.from({ length: 366 }, (_, index) =>
  addDaysToDate('2028-01-01', index),
);

const LEDGER_BUILDERS = Object.entries({
  salma: buildSalmaLedger,
  youssef: buildYoussefLedger,
  ingrid: buildIngridLedger,
  nadia: buildNadiaLedger,
  khadija: buildKhadijaLedger,
});

function findMisallocatedCharges({ charges, payments, allocations }) {
  const reversedIds = payments.filter(isPaymentReversed).map((payment) => payment.id);
  const validAllocations = allocations.filter(({ paymentId }) => !reversedIds.includes(paymentId));
  const sumAllocations = (charge) =>
    sumBy(validAllocations, ({ chargeId, amountCents }) =>
      chargeId === charge.id ? amountCents : 0,
    );
  return charges.filter((charge) => charge.paidCents !== sumAllocations(charge));
}

test.each([
  ['salma', buildSalmaLedger, { outstandingCents: 170_000, overdueCents: 50_000, creditCents: 0 }],
  ['youssef', buildYoussefLedger, { outstandingCents: 0, overdueCents: 0, creditCents: 0 }],
  ['ingrid', buildIngridLedger, { outstandingCents: 0, overdueCents: 0, creditCents: 480_000 }],
  [
    'khadija',
    buildKhadijaLedger,
    { outstandingCents: 130_000, overdueCents: 85_000, creditCents: 0 },
  ],
])('the balance of %s is the same on every day of the year', (_, buildLedger, expectedBalance) => {
  for (const today of LEAP_YEAR_DATES) {
    expect(summarizeBalance(buildLedger(today), today), today).toMatchObject(expectedBalance);
  }
});

test('salma has 1,200.00 due in 4 days on every day of the year', () => {
  for (const today of LEAP_YEAR_DATES) {
    expect(findNextDue(buildSalmaLedger(today).charges, today)).toMatchObject({
      dueDate: addDaysToDate(today, 4),
      remainingCents: 120_000,
    });
  }
});

test.each(LEDGER_BUILDERS)('paidCents equals the allocations for %s', (_, buildLedger) => {
  expect(findMisallocatedCharges(buildLedger('2027-01-11'))).toEqual([]);
});

test.each(LEDGER_BUILDERS)('every payment of %s precedes today', (_, buildLedger) => {
  const futurePayments = LEAP_YEAR_DATES.flatMap((today) =>
    buildLedger(today).payments.filter((payment) => payment.date >= today),
  );

  expect(futurePayments).toEqual([]);
});

test.each(['al-yasmine', 'al-andalous'])(
  '%s has expenses in 36 months on every day',
  (buildingId) => {
    for (const today of LEAP_YEAR_DATES) {
      const expenses = buildExpenses({ buildingId, today, attachmentsBaseUrl: '' });

      expect(new Set(expenses.map((expense) => expense.month)).size, today).toBe(36);
    }
  },
);

test('a large ledger grows with yearCount and multiplier', () => {
  const ledger = buildLargeLedger({
    unitId: 'unit',
    today: '2027-01-11',
    yearCount: 10,
    multiplier: 10,
  });

  expect(new Set(ledger.charges.map((charge) => charge.id)).size).toBe(3_600);
  expect(new Set(ledger.payments.map((payment) => payment.id)).size).toBe(1_190);
});

test('paidCents equals the allocations in a large ledger', () => {
  const ledger = buildLargeLedger({
    unitId: 'unit',
    today: '2027-01-11',
    yearCount: 2,
    multiplier: 3,
  });

  expect(findMisallocatedCharges(ledger)).toEqual([]);
});
