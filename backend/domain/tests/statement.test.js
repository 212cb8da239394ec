import { describe, expect, test } from 'vitest';
import { buildCharge, buildPayment } from '../../../dev/testing/documentBuilders.js';
import { buildStatement, listStatementYears, reconcileStatement } from '../statement.js';

const TODAY = '2027-03-10';

function buildLedger({ charges = [], payments = [] } = {}) {
  return { charges: charges.map(buildCharge), payments: payments.map(buildPayment) };
}

function listRows({ entries }) {
  return entries.map((entry) => [entry.date, entry.kind, entry.amountCents, entry.balanceCents]);
}

describe('listStatementYears', () => {
  test('an empty ledger has the current year', () => {
    expect(listStatementYears(buildLedger(), TODAY)).toEqual([2027]);
  });

  test('lists the years of charges, payments and reversals, earliest first', () => {
    const ledger = buildLedger({
      charges: [{ dueDate: '2028-01-15' }],
      payments: [{ date: '2024-12-30', reversedAt: '2025-01-03T09:00:00.000Z' }],
    });

    expect(listStatementYears(ledger, TODAY)).toEqual([2024, 2025, 2027, 2028]);
  });
});

describe('buildStatement', () => {
  test('lists entries in date order with a running balance', () => {
    const ledger = buildLedger({
      charges: [
        { dueDate: '2027-02-15', amountCents: 800 },
        { dueDate: '2027-01-15', amountCents: 500, paidCents: 300 },
      ],
      payments: [{ date: '2027-01-20', amountCents: 300 }],
    });

    expect(listRows(buildStatement(ledger, 2027, TODAY))).toEqual([
      ['2027-01-15', 'charge', 500, 500],
      ['2027-01-20', 'payment', -300, 200],
      ['2027-02-15', 'charge', 800, 1000],
    ]);
  });

  test('an entry names its document', () => {
    const ledger = buildLedger({
      charges: [{ id: 'charge-1', label: 'Parking', dueDate: '2027-01-01' }],
      payments: [{ id: 'payment-1', receiptNumber: 'R-7' }],
    });

    expect(buildStatement(ledger, 2027, TODAY).entries).toMatchObject([
      { documentId: 'charge-1', label: 'Parking' },
      { documentId: 'payment-1', label: 'R-7' },
    ]);
  });

  test('on one date, a charge precedes a payment, which precedes its reversal', () => {
    const ledger = buildLedger({
      charges: [{ dueDate: '2027-01-15' }],
      payments: [{ date: '2027-01-15', reversedAt: '2027-01-15T23:59:00.000Z' }],
    });

    const { entries } = buildStatement(ledger, 2027, TODAY);

    expect(entries.map((entry) => entry.kind)).toEqual(['charge', 'payment', 'reversal']);
  });

  test('a reversal belongs to the year of reversedAt', () => {
    const ledger = buildLedger({
      payments: [{ date: '2026-12-30', amountCents: 500, reversedAt: '2027-01-03T09:00:00.000Z' }],
    });

    expect(listRows(buildStatement(ledger, 2027, TODAY))).toEqual([
      ['2027-01-03', 'reversal', 500, 0],
    ]);
  });

  test('a post-dated cheque that is reversed before its date creates no debt', () => {
    const ledger = buildLedger({
      payments: [{ date: '2027-02-15', amountCents: 500, reversedAt: '2026-12-20T09:00:00.000Z' }],
    });

    expect(listRows(buildStatement(ledger, 2027, TODAY))).toEqual([
      ['2027-02-15', 'payment', -500, -500],
      ['2027-02-15', 'reversal', 500, 0],
    ]);
  });

  test('a cancelled charge is listed and counts for nothing', () => {
    const ledger = buildLedger({ charges: [{ dueDate: '2027-01-15', status: 'cancelled' }] });

    expect(listRows(buildStatement(ledger, 2027, TODAY))).toEqual([
      ['2027-01-15', 'cancelled_charge', 0, 0],
    ]);
  });

  test('a year without entries carries the balance forward', () => {
    const ledger = buildLedger({ charges: [{ dueDate: '2025-06-01', amountCents: 500 }] });

    expect(buildStatement(ledger, 2026, TODAY)).toMatchObject({
      openingCents: 500,
      entries: [],
      closingCents: 500,
    });
  });

  describe('when the charges record more paid than the payments add up to', () => {
    const ledger = buildLedger({
      charges: [{ dueDate: '2026-06-01', amountCents: 800, paidCents: 800 }],
      payments: [{ date: '2026-06-02', amountCents: 300 }],
    });

    test("the difference is labelled in the first year's opening balance", () => {
      expect(buildStatement(ledger, 2026, TODAY)).toMatchObject({
        missingHistoryCents: 500,
        openingCents: -500,
        closingCents: 0,
      });
    });

    test('a later year does not label it again', () => {
      expect(buildStatement(ledger, 2027, TODAY).missingHistoryCents).toBe(0);
    });
  });
});

describe('reconcileStatement', () => {
  test.each([
    {
      name: 'a charge due in 31 days is outside the outstanding balance',
      charges: [
        { dueDate: '2027-04-09', amountCents: 500 },
        { dueDate: '2027-04-10', amountCents: 800 },
      ],
      expected: [500, 800, 0, 1300],
    },
    {
      name: 'an unallocated surplus is credit',
      charges: [{ amountCents: 500, paidCents: 500 }],
      payments: [{ amountCents: 6000 }],
      expected: [0, 0, 5500, -5500],
    },
    {
      name: 'an overpaid charge is credit, not a negative outstanding balance',
      charges: [{ amountCents: 500, paidCents: 700 }],
      payments: [{ amountCents: 700 }],
      expected: [0, 0, 200, -200],
    },
    {
      name: 'an overpaid later charge leaves the Dashboard figures unchanged',
      charges: [{ dueDate: '2028-01-15', amountCents: 500, paidCents: 700 }],
      payments: [{ amountCents: 700 }],
      expected: [0, -200, 0, -200],
    },
    {
      name: 'the amount paid on a cancelled charge is credit',
      charges: [{ amountCents: 800, paidCents: 300, status: 'cancelled' }],
      payments: [{ amountCents: 300 }],
      expected: [0, 0, 300, -300],
    },
  ])('$name', ({ charges, payments, expected }) => {
    const [outstandingCents, dueLaterCents, creditCents, finalBalanceCents] = expected;

    expect(reconcileStatement(buildLedger({ charges, payments }), TODAY)).toEqual({
      outstandingCents,
      dueLaterCents,
      creditCents,
      finalBalanceCents,
    });
  });
});
