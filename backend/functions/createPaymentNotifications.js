import { FUNCTIONS_REGION, isPaymentReversed, paymentSchema } from '@dwira/domain';
import { onDocumentWritten } from 'firebase-functions/v2/firestore';
import { createInboxItems } from '../services/notifications/inbox.js';
import { buildPaymentItem } from '../services/notifications/inboxItems.js';
import { loadUnitRecipients } from '../services/notifications/recipients.js';
import { loadUnitCurrencies } from '../services/notifications/unitCurrencies.js';
import { parseValidDocument } from '../services/notifications/validDocuments.js';

/** True when `payment` is new to its unit, or was reversed or reinstated by this write. */
function requiresNotification(previousPayment, payment) {
  if (!payment || payment.isImported) return false;
  if (previousPayment?.unitId !== payment.unitId) return true;
  return isPaymentReversed(previousPayment) !== isPaymentReversed(payment);
}

export const createPaymentNotifications = onDocumentWritten(
  { region: FUNCTIONS_REGION, document: 'payments/{paymentId}', retry: true },
  async ({ data: { before, after } }) => {
    const payment = parseValidDocument(paymentSchema, after);
    if (!requiresNotification(parseValidDocument(paymentSchema, before), payment)) return;

    const [recipients, currencies] = await Promise.all([
      loadUnitRecipients(payment.unitId),
      loadUnitCurrencies([payment.unitId]),
    ]);
    const change = {
      payment,
      currency: currencies.get(payment.unitId),
      changedAt: after.updateTime,
    };
    await createInboxItems(recipients.map((resident) => buildPaymentItem({ ...change, resident })));
  },
);
