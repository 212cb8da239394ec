import { addMonthsToMonth } from '@dwira/domain';

const MAX_VIEWED_MONTH_COUNT = 12;
const MONTH_QUERY_NAME = 'expenseMonth';

/** Months, last viewed first. As a query it is persisted and cleared with the rest of the cache. */
const VIEW_ORDER_QUERY_KEY = ['expenseMonthViewOrder'];

export function createMonthQueryKey(buildingId, month) {
  return [MONTH_QUERY_NAME, buildingId, month];
}

export function listPrefetchedMonths(currentMonth) {
  return [currentMonth, addMonthsToMonth(currentMonth, -1)];
}

export function recordMonthView(queryClient, month) {
  queryClient.setQueryData(VIEW_ORDER_QUERY_KEY, (months = []) => [...new Set([month, ...months])]);
}

/**
 * Removes every cached month except the 12 last viewed and the prefetched two. A month without
 * data does not count, so browsing offline evicts nothing.
 */
export function evictExpenseMonths(queryClient, buildingId, currentMonth) {
  const hasData = (month) =>
    queryClient.getQueryData(createMonthQueryKey(buildingId, month)) !== undefined;
  const viewedMonths = queryClient.getQueryData(VIEW_ORDER_QUERY_KEY) ?? [];
  const retainedMonths = [
    ...viewedMonths.filter(hasData).slice(0, MAX_VIEWED_MONTH_COUNT),
    ...listPrefetchedMonths(currentMonth),
  ];
  queryClient.removeQueries({
    queryKey: [MONTH_QUERY_NAME, buildingId],
    predicate: ({ queryKey: [, , month] }) => hasData(month) && !retainedMonths.includes(month),
  });
}
