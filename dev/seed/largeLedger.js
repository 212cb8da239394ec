import { addDaysToDate, getMonthOfDate, PAYMENT_METHODS } from '@dwira/domain';
import { listDueDates } from './calendar.js';
import { createLedgerBuilder, mergeLedgers } from './ledgerBuilder.js';

const FEES = [
  { label: 'Cotisation mensuelle', amountCents: 120_000 },
  { label: 'Place de parking', amountCents: 15_000 },
  { label: 'Fonds de travaux', amountCents: 20_000 },
];

/**
 * Returns `{ charges, payments, allocations }` for `unitId`. Each month has 3 × `multiplier`
 * charges and `multiplier` payments; the last month, due 4 days after `today`, is unpaid.
 * A `yearCount` of 10 and a `multiplier` of 10 give 3,600 charges and 1,190 payments.
 */
export function buildLargeLedger({ unitId, today, yearCount, multiplier = 1 }) {
  const builder = createLedgerBuilder({ unitId, today });
  listDueDates(today, yearCount * 12).forEach((dueDate, monthIndex) => {
    for (let copyIndex = 0; copyIndex < multiplier; copyIndex += 1) {
      const keySuffix = `${getMonthOfDate(dueDate)}-${copyIndex}`;
      const charges = FEES.map((fee, feeIndex) =>
        builder.addCharge({ ...fee, key: `charge-${keySuffix}-${feeIndex}`, dueDate }),
      );
      if (dueDate > today) continue;
      builder.addPayment({
        key: `payment-${keySuffix}`,
        date: addDaysToDate(dueDate, -(copyIndex % 10)),
        method: PAYMENT_METHODS[(monthIndex + copyIndex) % PAYMENT_METHODS.length],
        charges,
      });
    }
  });
  const { charges, payments, allocations } = mergeLedgers(unitId, [builder.ledger]);
  return { charges, payments, allocations };
}
