import {
  calculateUnappliedCredit,
  compareDates,
  getMonthOfDate,
  getRemainingCents,
  isChargeCancelled,
  isChargeUnpaid,
  selectBalanceCharges,
  sumBy,
  summarizeBalance,
} from '@dwira/domain';

function compareChargesOldestFirst(first, second) {
  return compareDates(first.dueDate, second.dueDate) || first.id.localeCompare(second.id);
}

/** The Dashboard's balance is net of these cents, so one charge must count them as credit. */
function sumOverpaidCents(balanceCharges) {
  return sumBy(balanceCharges, (charge) => Math.max(0, charge.paidCents - charge.amountCents));
}

/**
 * Spreads the credit over the unpaid charges, oldest first. Returns a map from each one's id to
 * `{ deductedCents, reservedCents }`, where `reservedCents` went to the charges before it.
 */
function allocateCredit({ charges, payments }, balanceCharges) {
  const creditCents =
    calculateUnappliedCredit(charges, payments) + sumOverpaidCents(balanceCharges);
  const allocationsByChargeId = new Map();
  let reservedCents = 0;
  for (const charge of charges.filter(isChargeUnpaid).sort(compareChargesOldestFirst)) {
    const deductedCents = Math.min(getRemainingCents(charge), creditCents - reservedCents);
    allocationsByChargeId.set(charge.id, { deductedCents, reservedCents });
    reservedCents += deductedCents;
  }
  return allocationsByChargeId;
}

/**
 * Returns the transfer that settles the Dashboard's balance: `amountCents` is `owedCents` less
 * `deductedCents` of credit, and `periods` are the months that it pays. `noPaymentReason` is null
 * unless `amountCents` is 0.
 */
export function calculateBalanceTransfer(ledger, businessDate) {
  const { outstandingCents: owedCents, creditCents } = summarizeBalance(ledger, businessDate);
  const deductedCents = Math.min(owedCents, creditCents);
  const amountCents = owedCents - deductedCents;

  const balanceCharges = selectBalanceCharges(ledger.charges, businessDate);
  const allocationsByChargeId = allocateCredit(ledger, balanceCharges);
  const periods = balanceCharges
    .filter(isChargeUnpaid)
    .filter(
      (charge) => allocationsByChargeId.get(charge.id).deductedCents < getRemainingCents(charge),
    )
    .map((charge) => charge.period);
  const settledReason = owedCents > 0 ? 'coveredByCredit' : 'upToDate';

  return {
    owedCents,
    deductedCents,
    amountCents,
    periods: periods.length > 0 ? periods : [getMonthOfDate(businessDate)],
    noPaymentReason: amountCents > 0 ? null : settledReason,
  };
}

function getSettledReason(charge) {
  if (isChargeCancelled(charge)) return 'chargeCancelled';
  return isChargeUnpaid(charge) ? 'coveredByCredit' : 'chargePaid';
}

/**
 * Returns the fields of calculateBalanceTransfer for one `charge` of `ledger`. The amounts of the
 * charges in the balance add up to the balance's amount. The other fields explain the figure:
 * `reservedCents` of credit go to older charges, `overpaidCents` of it come from overpaid charges,
 * and `otherChargesCents` of the balance remain to pay after this transfer.
 */
export function calculateChargeTransfer(ledger, charge, businessDate) {
  const balanceCharges = selectBalanceCharges(ledger.charges, businessDate);
  const isInBalance = balanceCharges.some(({ id }) => id === charge.id);
  const allocation = allocateCredit(ledger, balanceCharges).get(charge.id);
  const { deductedCents = 0, reservedCents = 0 } = allocation ?? {};
  const owedCents = getRemainingCents(charge);
  const amountCents = owedCents - deductedCents;
  const balanceAmountCents = calculateBalanceTransfer(ledger, businessDate).amountCents;

  return {
    owedCents,
    deductedCents,
    amountCents,
    periods: [charge.period],
    noPaymentReason: amountCents > 0 ? null : getSettledReason(charge),
    reservedCents,
    overpaidCents: sumOverpaidCents(balanceCharges),
    otherChargesCents: balanceAmountCents - (isInBalance ? amountCents : 0),
    isBeyondBalance: owedCents > 0 && !isInBalance,
  };
}
