import { compareDates, getRemainingCents, isChargeUnpaid } from '@dwira/domain';

/** Returns the unpaid `charges`, earliest due date first. */
export function sortUnpaidCharges(charges) {
  return charges
    .filter(isChargeUnpaid)
    .sort((first, second) => compareDates(first.dueDate, second.dueDate));
}

/** Splits `amountCents` over the unpaid `charges`, oldest first. A surplus stays unallocated. */
export function allocateAmount(charges, amountCents) {
  const shares = [];
  let unallocatedCents = amountCents;
  for (const charge of sortUnpaidCharges(charges)) {
    if (unallocatedCents === 0) break;
    const shareCents = Math.min(unallocatedCents, getRemainingCents(charge));
    shares.push({ charge, amountCents: shareCents });
    unallocatedCents -= shareCents;
  }
  return { shares, unallocatedCents };
}

export function formatReceiptNumber(year, sequenceNumber) {
  return `REC-${year}-${String(sequenceNumber).padStart(4, '0')}`;
}

/** Receipts are numbered per building and year, in the `receiptCounters` collection. */
export function getReceiptCounterId(buildingId, year) {
  return `${buildingId}_${year}`;
}
