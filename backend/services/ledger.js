import {
  allocationSchema,
  chargeSchema,
  documentIdSchema,
  compareDates,
  isPaymentReversed,
  parseSnapshots,
  paymentSchema,
  sumBy,
} from '@dwira/domain';
import * as logger from 'firebase-functions/logger';
import * as v from 'valibot';
import { getAdminFirestore } from './admin.js';
import { createCallableError } from './callables.js';

/** Logs `malformedIds` of `collection` for the operator, and throws `ledger_malformed`. */
function refuseLedger(collection, malformedIds, message) {
  logger.error('Refused a malformed ledger', { collection, malformedIds });
  throw createCallableError('failed-precondition', 'ledger_malformed', message);
}

/** Throws when one of `snapshots` is malformed, because a total without it would be wrong. */
function parseAll(schema, snapshots) {
  const { documents, malformedIds } = parseSnapshots(schema, snapshots);
  if (malformedIds.length > 0) {
    const collection = snapshots[0].ref.parent.id;
    refuseLedger(collection, malformedIds, `document ${malformedIds[0]} has a malformed field`);
  }
  return documents;
}

/** Gives `readDocuments` one consistent view of the database. */
function readConsistently(readDocuments) {
  const firestore = getAdminFirestore();
  return firestore.runTransaction((transaction) => readDocuments(firestore, transaction), {
    readOnly: true,
  });
}

/** Returns the `{ charges, payments }` of `unitId`. */
export function loadLedger(unitId) {
  return readConsistently(async (firestore, transaction) => {
    const queryUnit = (collectionName) =>
      transaction.get(firestore.collection(collectionName).where('unitId', '==', unitId));
    const [charges, payments] = await Promise.all([queryUnit('charges'), queryUnit('payments')]);
    return {
      charges: parseAll(chargeSchema, charges.docs),
      payments: parseAll(paymentSchema, payments.docs),
    };
  });
}

async function loadValidPayment(firestore, transaction, { paymentId, unitId }) {
  const snapshot = await transaction.get(firestore.collection('payments').doc(paymentId));
  if (snapshot.get('unitId') !== unitId) {
    throw createCallableError(
      'not-found',
      'payment_not_found',
      "paymentId does not name a payment of the resident's unit",
    );
  }
  const [payment] = parseAll(paymentSchema, [snapshot]);
  if (isPaymentReversed(payment)) {
    throw createCallableError(
      'failed-precondition',
      'payment_reversed',
      'payment.reversedAt is set',
    );
  }
  return payment;
}

async function loadAllocations(firestore, transaction, { paymentId, unitId }) {
  const query = firestore.collection('allocations').where('paymentId', '==', paymentId);
  const allocations = parseAll(allocationSchema, (await transaction.get(query)).docs);
  const chargeReferences = allocations
    .filter(({ chargeId }) => v.is(documentIdSchema, chargeId))
    .map(({ chargeId }) => firestore.collection('charges').doc(chargeId));
  const snapshots =
    chargeReferences.length > 0 ? await transaction.getAll(...chargeReferences) : [];
  const unitSnapshots = snapshots.filter((snapshot) => snapshot.get('unitId') === unitId);
  const charges = new Map(parseAll(chargeSchema, unitSnapshots).map((item) => [item.id, item]));
  return allocations
    .map(({ chargeId, amountCents }) => ({ amountCents, charge: charges.get(chargeId) ?? null }))
    .sort((first, second) =>
      compareDates(first.charge?.dueDate ?? '', second.charge?.dueDate ?? ''),
    );
}

/**
 * Returns `{ payment, allocations, unallocatedCents }` for a payment of `unitId`. The `charge` of
 * an allocation is null when the unit has no such charge.
 */
export function loadReceipt(paymentId, unitId) {
  return readConsistently(async (firestore, transaction) => {
    const payment = await loadValidPayment(firestore, transaction, { paymentId, unitId });
    const allocations = await loadAllocations(firestore, transaction, { paymentId, unitId });
    const unallocatedCents = payment.amountCents - sumBy(allocations, (item) => item.amountCents);
    if (unallocatedCents < 0) {
      refuseLedger(
        'payments',
        [paymentId],
        `allocations of payment ${paymentId} exceed its amountCents`,
      );
    }
    return { payment, allocations, unallocatedCents };
  });
}
