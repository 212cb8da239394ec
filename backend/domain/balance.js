import { addDaysToDate, compareDates } from './businessDate.js';
import { getRemainingCents, isChargeCancelled, isChargeUnpaid } from './chargeStatus.js';
import { BALANCE_WINDOW_DAYS } from './limits.js';
import { sumPayments } from './payments.js';
import { sumBy } from './sum.js';

/** Returns amountCents − paidCents over `charges`. An overpaid charge lowers the result. */
export function sumNetCents(charges) {
  return sumBy(charges, (charge) => charge.amountCents - charge.paidCents);
}

/** Returns the `charges` that enter the balance on `businessDate`. */
export function selectBalanceCharges(charges, businessDate) {
  const lastDueDate = addDaysToDate(businessDate, BALANCE_WINDOW_DAYS);
  return charges.filter((charge) => !isChargeCancelled(charge) && charge.dueDate <= lastDueDate);
}

/** `outstandingCents` is negative when overpaid charges exceed the unpaid ones. */
export function calculateBalance(charges, businessDate) {
  const balanceCharges = selectBalanceCharges(charges, businessDate);
  const pastDueCharges = balanceCharges.filter((charge) => charge.dueDate < businessDate);
  return {
    outstandingCents: sumNetCents(balanceCharges),
    overdueCents: Math.max(0, sumNetCents(pastDueCharges)),
    isOverdue: pastDueCharges.some(isChargeUnpaid),
  };
}

/** Returns the cents received less the cents applied; negative when payment history is missing. */
export function calculateUnappliedCents(charges, payments) {
  const appliedCents = sumBy(charges, (charge) =>
    isChargeCancelled(charge) ? 0 : charge.paidCents,
  );
  return sumPayments(payments) - appliedCents;
}

/** Returns the cents that were received and are not applied to a charge, at least 0. */
export function calculateUnappliedCredit(charges, payments) {
  return Math.max(0, calculateUnappliedCents(charges, payments));
}

/**
 * Returns the figures to display, none negative: a negative total becomes credit, and
 * overdueCents + dueSoonCents equals outstandingCents.
 */
export function summarizeBalance({ charges, payments }, businessDate) {
  const balance = calculateBalance(charges, businessDate);
  const outstandingCents = Math.max(0, balance.outstandingCents);
  const overpaidCents = Math.max(0, -balance.outstandingCents);
  const overdueCents = Math.min(balance.overdueCents, outstandingCents);
  return {
    outstandingCents,
    overdueCents,
    dueSoonCents: outstandingCents - overdueCents,
    creditCents: calculateUnappliedCredit(charges, payments) + overpaidCents,
    isOverdue: balance.isOverdue && outstandingCents > 0,
  };
}

/** Returns the earliest due date on or after `businessDate` that has unpaid charges, or null. */
export function findNextDue(charges, businessDate) {
  const unpaidCharges = charges.filter(
    (charge) => isChargeUnpaid(charge) && charge.dueDate >= businessDate,
  );
  if (unpaidCharges.length === 0) return null;
  const [dueDate] = unpaidCharges.map((charge) => charge.dueDate).sort(compareDates);
  const dueCharges = unpaidCharges.filter((charge) => charge.dueDate === dueDate);
  return { dueDate, remainingCents: sumBy(dueCharges, getRemainingCents), charges: dueCharges };
}
