import * as v from 'valibot';
import { addMonthsToMonth, getMonthOfDate } from './businessDate.js';
import { monthSchema } from './documentSchemas.js';
import { DEFAULT_LOCALE } from './locales.js';
import { sumBy } from './sum.js';

/** How far back a resident can browse when the building has no valid `startMonth`. */
const DEFAULT_HISTORY_MONTH_COUNT = 120;

/** Returns the label in `locale`, else in French, else the key. A blank label counts as missing. */
export function getCategoryLabel(category, locale) {
  const labels = category.labels ?? {};
  return labels[locale]?.trim() || labels[DEFAULT_LOCALE]?.trim() || category.key;
}

/** Returns `{ firstMonth, lastMonth }`: the building's `startMonth` to the current month. */
export function getExpenseMonthRange(startMonth, businessDate) {
  const lastMonth = getMonthOfDate(businessDate);
  const firstMonth = startMonth ?? addMonthsToMonth(lastMonth, -DEFAULT_HISTORY_MONTH_COUNT);
  return { firstMonth: firstMonth < lastMonth ? firstMonth : lastMonth, lastMonth };
}

export function isMonthInRange(month, { firstMonth, lastMonth }) {
  return month >= firstMonth && month <= lastMonth;
}

/** Returns the month of the range nearest to `value`, or `lastMonth` when it is not a YYYY-MM. */
export function resolveExpenseMonth(value, { firstMonth, lastMonth }) {
  if (!v.is(monthSchema, value) || value > lastMonth) return lastMonth;
  return value < firstMonth ? firstMonth : value;
}

export function listMonthsOfYear(year) {
  return Array.from({ length: 12 }, (_, index) => addMonthsToMonth(`${year}-01`, index));
}

function sumAmounts(expenses) {
  return sumBy(expenses, (expense) => expense.amountCents);
}

/**
 * Returns `{ totalCents, categoryTotals }`, the latter as `{ key, totalCents, ratio }`, largest
 * first. `ratio` is a part of the positive totals, and 0 for a category that refunds made negative.
 */
export function summarizeExpenses(expenses) {
  const centsByKey = new Map();
  for (const { categoryKey, amountCents } of expenses) {
    centsByKey.set(categoryKey, (centsByKey.get(categoryKey) ?? 0) + amountCents);
  }
  const positiveCents = sumBy([...centsByKey.values()], (cents) => Math.max(0, cents));
  const categoryTotals = [...centsByKey]
    .map(([key, totalCents]) => ({
      key,
      totalCents,
      ratio: totalCents > 0 ? totalCents / positiveCents : 0,
    }))
    .sort((first, second) => second.totalCents - first.totalCents);
  return { totalCents: sumAmounts(expenses), categoryTotals };
}

/** Returns the summary of the `expenses` of `year`, and twelve `{ month, totalCents }`. */
export function summarizeExpenseYear(expenses, year) {
  const monthTotals = listMonthsOfYear(year).map((month) => ({
    month,
    totalCents: sumAmounts(expenses.filter((expense) => expense.month === month)),
  }));
  return { ...summarizeExpenses(expenses), monthTotals };
}

/** Returns `sharePermille` thousandths of `totalCents`, with half a cent rounded away from zero. */
export function estimateShareCents(totalCents, sharePermille) {
  return Math.sign(totalCents) * Math.round((Math.abs(totalCents) * sharePermille) / 1000);
}
