import { compareDates, getMonthOfDate, selectBalanceCharges } from '@dwira/domain';

function sortByDueDate(charges) {
  return charges.sort((first, second) => compareDates(first.dueDate, second.dueDate));
}

/**
 * Returns the charges that the Dashboard lists: those of the current month, and those of other
 * months that change the balance. The "currentMonth" section is present even when it is empty.
 */
export function createDashboardSections(charges, businessDate) {
  const month = getMonthOfDate(businessDate);
  const otherCharges = selectBalanceCharges(charges, businessDate).filter(
    (charge) => charge.period !== month && charge.paidCents !== charge.amountCents,
  );
  return [
    { key: 'earlier', items: otherCharges.filter((charge) => charge.dueDate < businessDate) },
    { key: 'currentMonth', items: charges.filter((charge) => charge.period === month) },
    { key: 'upcoming', items: otherCharges.filter((charge) => charge.dueDate >= businessDate) },
  ]
    .filter(({ key, items }) => key === 'currentMonth' || items.length > 0)
    .map(({ key, items }) => ({ key, items: sortByDueDate(items) }));
}
