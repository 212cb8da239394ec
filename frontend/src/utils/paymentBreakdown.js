import { calculateUnappliedCredit, compareDates, sumBy } from '@dwira/domain';

/**
 * Splits `payment` into `shares` and `remainderCents`, which add up to its amount as on the receipt.
 *
 * - `shares` are `{ id, amountCents, charge }`, earliest due first. `charge` is undefined when
 *   `ledger` lacks it.
 * - `remainderCents` is negative when `allocations` exceed the payment, which is malformed data.
 * - `isRemainderCredit` is false when the ledger holds less credit than the remainder, as for
 *   history that was imported without allocations.
 */
export function buildPaymentBreakdown(payment, allocations, ledger) {
  const shares = allocations
    .map(({ id, chargeId, amountCents }) => ({
      id,
      amountCents,
      charge: ledger.charges.find((charge) => charge.id === chargeId),
    }))
    .sort(compareShares);
  const remainderCents = payment.amountCents - sumBy(shares, (share) => share.amountCents);
  const isLedgerComplete = !ledger.hasMalformedCharge && !ledger.hasMalformedPayment;
  const creditCents = calculateUnappliedCredit(ledger.charges, ledger.payments);
  return {
    shares,
    remainderCents,
    isRemainderCredit: isLedgerComplete && remainderCents <= creditCents,
  };
}

function compareShares(first, second) {
  return (
    compareDates(first.charge?.dueDate ?? '', second.charge?.dueDate ?? '') ||
    second.amountCents - first.amountCents
  );
}
