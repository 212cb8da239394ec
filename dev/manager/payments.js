import {
  getBusinessDate,
  getChargeStatus,
  getYearOfDate,
  PAYMENT_METHODS,
  sumBy,
} from '@dwira/domain';
import { FieldValue } from 'firebase-admin/firestore';
import { connectAdmin } from '../admin.js';
import { allocateAmount, formatReceiptNumber, getReceiptCounterId } from './allocation.js';
import { findDocuments, getCollection, loadDocument } from './documents.js';
import { assertDate, assertOneOf, assertPositiveInteger } from './validation.js';

function addPaidCents(transaction, charge, amountCents) {
  const paidCents = charge.paidCents + amountCents;
  const status = getChargeStatus({ ...charge, paidCents }, getBusinessDate(Date.now()));
  transaction.update(getCollection('charges').doc(charge.id), { paidCents, status });
}

/**
 * Writes a payment, its allocations and the `paidCents` of its charges in one transaction.
 * Returns the payment with its `id`, `receiptNumber`, `allocations` and `unallocatedCents`.
 */
export async function recordPayment({
  unitId,
  amountCents,
  method = 'transfer',
  date = getBusinessDate(Date.now()),
  reference = null,
  payerName = null,
}) {
  assertPositiveInteger('amountCents', amountCents);
  assertOneOf('method', method, PAYMENT_METHODS);
  assertDate('date', date);
  const { buildingId } = await loadDocument('units', unitId);
  const year = getYearOfDate(date);
  const counterReference = getCollection('receiptCounters').doc(
    getReceiptCounterId(buildingId, year),
  );
  const paymentReference = getCollection('payments').doc();
  const paymentId = paymentReference.id;

  return connectAdmin().firestore.runTransaction(async (transaction) => {
    const counterSnapshot = await transaction.get(counterReference);
    const charges = await findDocuments('charges', 'unitId', unitId, transaction);
    const receiptCount = (counterSnapshot.get('receiptCount') ?? 0) + 1;
    const receiptNumber = formatReceiptNumber(year, receiptCount);
    const payment = { unitId, date, amountCents, method, reference, payerName, receiptNumber };
    const { shares, unallocatedCents } = allocateAmount(charges, amountCents);

    transaction.set(counterReference, { buildingId, receiptCount });
    transaction.create(paymentReference, { ...payment, recordedAt: FieldValue.serverTimestamp() });
    const allocations = [];
    for (const share of shares) {
      const allocation = { paymentId, chargeId: share.charge.id, amountCents: share.amountCents };
      transaction.create(getCollection('allocations').doc(), allocation);
      addPaidCents(transaction, share.charge, share.amountCents);
      allocations.push(allocation);
    }
    return { ...payment, id: paymentId, allocations, unallocatedCents };
  });
}

/** Sets `reversedAt` and reopens the charges in one transaction. The allocations stay as history. */
export function reversePayment({ paymentId }) {
  return connectAdmin().firestore.runTransaction(async (transaction) => {
    const payment = await loadDocument('payments', paymentId, transaction);
    if (payment.reversedAt) throw new Error(`payment "${paymentId}" is already reversed`);
    const allocations = await findDocuments('allocations', 'paymentId', paymentId, transaction);
    const chargeIds = [...new Set(allocations.map(({ chargeId }) => chargeId))];
    const charges = await Promise.all(
      chargeIds.map((chargeId) => loadDocument('charges', chargeId, transaction)),
    );

    for (const charge of charges) {
      // Applying credit can give one payment several allocations to the same charge.
      const chargeAllocations = allocations.filter(({ chargeId }) => chargeId === charge.id);
      const allocatedCents = sumBy(chargeAllocations, ({ amountCents }) => amountCents);
      addPaidCents(transaction, charge, -allocatedCents);
    }
    transaction.update(getCollection('payments').doc(paymentId), {
      reversedAt: FieldValue.serverTimestamp(),
    });
    return payment;
  });
}
