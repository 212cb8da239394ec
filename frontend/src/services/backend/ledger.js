import {
  allocationSchema,
  calculateUnappliedCents,
  chargeSchema,
  compareDates,
  paymentSchema,
} from '@dwira/domain';
import { where } from 'firebase/firestore/lite';
import { RequestError } from '../../utils/requestErrors';
import { TRANSFER_TIMEOUT_MS } from './runRequest';

function getUnappliedCents(ledger) {
  return ledger ? calculateUnappliedCents(ledger.charges, ledger.payments) : 0;
}

function compareChargesNewestFirst(first, second) {
  return compareDates(second.dueDate, first.dueDate) || second.amountCents - first.amountCents;
}

function comparePaymentsNewestFirst(first, second) {
  return (
    compareDates(second.date, first.date) ||
    compareDates(second.recordedAt ?? '', first.recordedAt ?? '')
  );
}

/**
 * A ledger is `{ charges, payments, hasMalformedCharge, hasMalformedPayment }`, with both lists
 * sorted newest first.
 */
export function createLedgerService({ fetchDocuments, callFunction }) {
  async function readLedger(unitId) {
    const constraints = [where('unitId', '==', unitId)];
    const [charges, payments] = await Promise.all([
      fetchDocuments('charges', constraints, chargeSchema),
      fetchDocuments('payments', constraints, paymentSchema),
    ]);
    return {
      charges: charges.documents.sort(compareChargesNewestFirst),
      payments: payments.documents.sort(comparePaymentsNewestFirst),
      hasMalformedCharge: charges.malformedIds.length > 0,
      hasMalformedPayment: payments.malformedIds.length > 0,
    };
  }

  return {
    /**
     * The manager can commit a payment between the two reads, which would show the same money as
     * owed and as credit. Such a result changes the unapplied amount, so it is read again.
     */
    async fetchLedger(unitId, previousLedger) {
      const ledger = await readLedger(unitId);
      const isConsistent = getUnappliedCents(ledger) === getUnappliedCents(previousLedger);
      return isConsistent ? ledger : readLedger(unitId);
    },

    /** `fieldName` is "chargeId" or "paymentId". */
    async fetchAllocations(fieldName, documentId) {
      const constraints = [where(fieldName, '==', documentId)];
      const result = await fetchDocuments('allocations', constraints, allocationSchema);
      if (result.malformedIds.length > 0) throw new RequestError('malformed');
      return result.documents;
    },

    fetchReceiptPdf: ({ paymentId, locale }) =>
      callFunction('getReceiptPdf', { paymentId, locale }, TRANSFER_TIMEOUT_MS),

    fetchStatementPdf: ({ year, locale }) =>
      callFunction('getStatementPdf', { year, locale }, TRANSFER_TIMEOUT_MS),
  };
}
