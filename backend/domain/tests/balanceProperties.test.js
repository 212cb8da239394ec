import fc from 'fast-check';
import { expect, test } from 'vitest';
import { calculateBalance, summarizeBalance } from '../balance.js';
import { addDaysToDate } from '../businessDate.js';
import { getChargeStatus } from '../chargeStatus.js';
import { sumBy } from '../sum.js';

const TODAY = '2027-03-10';

fc.configureGlobal({ seed: 20270310, numRuns: 500 });

const centsArbitrary = fc.nat({ max: 1_000_000 });
const chargeArbitrary = fc.record({
  amountCents: centsArbitrary,
  paidCents: centsArbitrary,
  dueDate: fc.integer({ min: -40, max: 40 }).map((dayCount) => addDaysToDate(TODAY, dayCount)),
  status: fc.constantFrom('upcoming', 'overdue', 'paid', 'cancelled'),
});
const chargesArbitrary = fc.array(chargeArbitrary);
const ledgerArbitrary = fc.record({
  charges: chargesArbitrary,
  payments: fc.array(fc.record({ amountCents: centsArbitrary })),
});

test('isOverdue is true exactly when a charge has status overdue', () => {
  fc.assert(
    fc.property(chargesArbitrary, (charges) => {
      const statuses = charges.map((charge) => getChargeStatus(charge, TODAY));

      expect(calculateBalance(charges, TODAY).isOverdue).toBe(statuses.includes('overdue'));
    }),
  );
});

test('a cancelled charge never changes the summary', () => {
  fc.assert(
    fc.property(ledgerArbitrary, chargeArbitrary, (ledger, charge) => {
      const charges = [...ledger.charges, { ...charge, status: 'cancelled' }];

      expect(summarizeBalance({ ...ledger, charges }, TODAY)).toEqual(
        summarizeBalance(ledger, TODAY),
      );
    }),
  );
});

test('no displayed figure is negative', () => {
  fc.assert(
    fc.property(ledgerArbitrary, (ledger) => {
      const { isOverdue, ...figures } = summarizeBalance(ledger, TODAY);

      expect(Math.min(...Object.values(figures))).toBeGreaterThanOrEqual(0);
    }),
  );
});

test('the overdue and due-soon parts add up to the displayed balance', () => {
  fc.assert(
    fc.property(ledgerArbitrary, (ledger) => {
      const summary = summarizeBalance(ledger, TODAY);

      expect(summary.overdueCents + summary.dueSoonCents).toBe(summary.outstandingCents);
    }),
  );
});

test('the balance less the credit equals the amount charged less the amount received', () => {
  fc.assert(
    fc.property(chargesArbitrary, centsArbitrary, (allCharges, surplusCents) => {
      const charges = allCharges.filter(
        ({ status, dueDate }) => status !== 'cancelled' && dueDate <= '2027-04-09',
      );
      const chargedCents = sumBy(charges, (charge) => charge.amountCents);
      const receivedCents = sumBy(charges, (charge) => charge.paidCents) + surplusCents;

      const summary = summarizeBalance(
        { charges, payments: [{ amountCents: receivedCents }] },
        TODAY,
      );

      expect(summary.outstandingCents - summary.creditCents).toBe(chargedCents - receivedCents);
    }),
  );
});
