import { countDaysBetween } from './businessDate.js';
import { DUE_WINDOW_DAYS } from './limits.js';

export function isChargeCancelled(charge) {
  return charge.status === 'cancelled';
}

export function isChargeUnpaid(charge) {
  return !isChargeCancelled(charge) && charge.paidCents < charge.amountCents;
}

/** Returns the cents left to pay on `charge`: 0 when it is paid, overpaid or cancelled. */
export function getRemainingCents(charge) {
  return isChargeUnpaid(charge) ? charge.amountCents - charge.paidCents : 0;
}

/**
 * Returns the status of `charge` on `businessDate` (YYYY-MM-DD).
 * A stored status is used only when it is "cancelled".
 */
export function getChargeStatus(charge, businessDate) {
  if (isChargeCancelled(charge)) return 'cancelled';
  if (!isChargeUnpaid(charge)) return 'paid';
  if (charge.dueDate < businessDate) return 'overdue';
  return countDaysBetween(businessDate, charge.dueDate) <= DUE_WINDOW_DAYS ? 'due' : 'upcoming';
}
