import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildCharge, buildPayment } from '../../../dev/testing/documentBuilders.js';
import { summarizeBalance } from '../balance.js';
import { addDaysToDate } from '../businessDate.js';
import { buildStatement, listStatementYears, reconcileStatement } from '../statement.js';

const TODAY = '2027-03-10';

// The dates cover earlier years, the balance window, post-dated cheques and the next year.
const dateArbitrary = fc
  .oneof(fc.integer({ min: -1200, max: 600 }), fc.integer({ min: -2, max: 33 }))
  .map((dayCount) => addDaysToDate(TODAY, dayCount));
const centsArbitrary = fc.integer({ min: 1, max: 500_000 });

const chargeArbitrary = fc
  .record({
    dueDate: dateArbitrary,
    amountCents: centsArbitrary,
    paidRatio: fc.constantFrom(0, 0.4, 1, 1.5),
    status: fc.constantFrom('upcoming', 'paid', 'overdue', 'cancelled'),
  })
  .map(({ paidRatio, ...fields }) =>
    buildCharge({ ...fields, paidCents: Math.round(fields.amountCents * paidRatio) }),
  );

// Payments are independent of paidCents, which yields both missing history and unapplied credit.
const paymentArbitrary = fc
  .record({
    date: dateArbitrary,
    amountCents: centsArbitrary,
    reversedAt: fc.option(
      dateArbitrary.map((date) => `${date}T12:00:00.000Z`),
      { freq: 2 },
    ),
  })
  .map(buildPayment);

const ledgerArbitrary = fc.record({
  charges: fc.array(chargeArbitrary, { maxLength: 25 }),
  payments: fc.array(paymentArbitrary, { maxLength: 25 }),
});

function assertForAllLedgers(assertLedger) {
  fc.assert(fc.property(ledgerArbitrary, assertLedger), { seed: 20270310, numRuns: 500 });
}

function buildAllStatements(ledger) {
  return listStatementYears(ledger, TODAY).map((year) => buildStatement(ledger, year, TODAY));
}

test("each year's closing balance is the next year's opening balance", () => {
  assertForAllLedgers((ledger) => {
    const statements = buildAllStatements(ledger);

    expect(statements.slice(1).map((statement) => statement.openingCents)).toEqual(
      statements.slice(0, -1).map((statement) => statement.closingCents),
    );
  });
});

test("the last closing balance agrees with the Dashboard's figures to the cent", () => {
  assertForAllLedgers((ledger) => {
    const { outstandingCents, creditCents } = summarizeBalance(ledger, TODAY);
    const { closingCents } = buildAllStatements(ledger).at(-1);

    expect(reconcileStatement(ledger, TODAY)).toEqual({
      outstandingCents,
      creditCents,
      dueLaterCents: closingCents - outstandingCents + creditCents,
      finalBalanceCents: closingCents,
    });
  });
});

test("a year's totals lead from its opening balance to its closing balance", () => {
  assertForAllLedgers((ledger) => {
    for (const statement of buildAllStatements(ledger)) {
      const { openingCents, chargedCents, paidCents, closingCents } = statement;

      expect(openingCents + chargedCents - paidCents).toBe(closingCents);
    }
  });
});

test('the order of the documents does not change a statement', () => {
  assertForAllLedgers((ledger) => {
    const reversedLedger = {
      charges: [...ledger.charges].reverse(),
      payments: [...ledger.payments].reverse(),
    };

    expect(buildAllStatements(reversedLedger)).toEqual(buildAllStatements(ledger));
  });
});
