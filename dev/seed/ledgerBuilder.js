import {
  compareDates,
  getChargeStatus,
  getMonthOfDate,
  getRemainingCents,
  getYearOfDate,
  sumBy,
} from '@dwira/domain';
import { allocateAmount, formatReceiptNumber, getReceiptCounterId } from '../manager/allocation.js';
import { getInstant } from './calendar.js';

const REFERENCE_PREFIXES = { transfer: 'VIR-8', cheque: '447', card: 'TPE 2' };

function createReference(method, date) {
  const prefix = REFERENCE_PREFIXES[method];
  return prefix ? prefix + date.replaceAll('-', '').slice(3) : null;
}

/**
 * Returns a builder of the charges, payments and allocations of `unitId`, which keeps `paidCents`
 * and `status` (as of `today`) consistent. A document's id is `<unitId>-<key>`.
 */
export function createLedgerBuilder({ unitId, payerName = null, today }) {
  const ledger = { charges: [], payments: [], allocations: [] };

  function addCharge({ key, dueDate, ...fields }) {
    const period = getMonthOfDate(dueDate);
    const charge = { id: `${unitId}-${key}`, unitId, period, dueDate, paidCents: 0, ...fields };
    charge.status = getChargeStatus(charge, today);
    ledger.charges.push(charge);
    return charge;
  }

  /** `amountCents` defaults to what remains on `charges`. */
  function addPayment({ key, date, method, charges, amountCents, reversedAt = null }) {
    const payment = {
      id: `${unitId}-${key}`,
      unitId,
      date,
      amountCents: amountCents ?? sumBy(charges, getRemainingCents),
      method,
      reference: createReference(method, date),
      payerName,
      recordedAt: getInstant(date, 0, '10:30'),
      reversedAt,
      isImported: true,
    };
    ledger.payments.push(payment);
    for (const share of allocateAmount(charges, payment.amountCents).shares) {
      ledger.allocations.push({
        id: `${payment.id}_${share.charge.id}`,
        paymentId: payment.id,
        chargeId: share.charge.id,
        amountCents: share.amountCents,
      });
      if (reversedAt) continue;
      share.charge.paidCents += share.amountCents;
      share.charge.status = getChargeStatus(share.charge, today);
    }
  }

  return { ledger, addCharge, addPayment };
}

/** Merges the `ledgers` of `buildingId`, and numbers their receipts in date order per year. */
export function mergeLedgers(buildingId, ledgers) {
  const receiptCountsByYear = new Map();
  const payments = ledgers
    .flatMap((ledger) => ledger.payments)
    .sort((first, second) => compareDates(first.date, second.date))
    .map((payment) => {
      const year = getYearOfDate(payment.date);
      const receiptCount = (receiptCountsByYear.get(year) ?? 0) + 1;
      receiptCountsByYear.set(year, receiptCount);
      return { ...payment, receiptNumber: formatReceiptNumber(year, receiptCount) };
    });
  return {
    charges: ledgers.flatMap((ledger) => ledger.charges),
    payments,
    allocations: ledgers.flatMap((ledger) => ledger.allocations),
    receiptCounters: [...receiptCountsByYear].map(([year, receiptCount]) => ({
      id: getReceiptCounterId(buildingId, year),
      buildingId,
      receiptCount,
    })),
  };
}
