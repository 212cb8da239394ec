import { sumBy } from './sum.js';

export function isPaymentReversed(payment) {
  return Boolean(payment.reversedAt);
}

/** Returns the total cents of the `payments` that are not reversed. */
export function sumPayments(payments) {
  return sumBy(payments, (payment) => (isPaymentReversed(payment) ? 0 : payment.amountCents));
}
