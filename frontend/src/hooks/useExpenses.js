import { getCategoryLabel, getExpenseMonthRange } from '@dwira/domain';
import { queryOptions, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useBusinessDate } from '../context/BusinessDateProvider';
import { useLocale } from '../context/LocaleProvider';
import { useProfile } from '../context/ProfileContext';
import { useServices } from '../context/ServicesContext';
import {
  createMonthQueryKey,
  evictExpenseMonths,
  listPrefetchedMonths,
  recordMonthView,
} from '../state/expenseMonthCache';
import { ESSENTIAL_QUERY_META } from '../state/queryCache';
import { selectDocument } from '../utils/selectDocument';
import { useScreenQuery } from './useScreenQuery';

function createCategoriesQuery(services) {
  return queryOptions({
    queryKey: ['expenseCategories'],
    queryFn: () => services.expenses.fetchCategories(),
    meta: ESSENTIAL_QUERY_META,
  });
}

function createMonthQuery(services, buildingId, month) {
  return queryOptions({
    queryKey: createMonthQueryKey(buildingId, month),
    queryFn: () => services.expenses.fetchMonth(buildingId, month),
  });
}

/** Returns `{ firstMonth, lastMonth }`, the months that the resident can open. */
export function useExpenseMonthRange() {
  return getExpenseMonthRange(useProfile().building.startMonth, useBusinessDate());
}

/**
 * Returns `{ query, getLabel }`. `query` is `expenseQuery`, pending until the first categories
 * request settles so that no key flashes in place of its label. `getLabel` takes a category key.
 */
function useCategoryLabels(expenseQuery) {
  const { t } = useTranslation();
  const locale = useLocale();
  const categoriesQuery = useScreenQuery(createCategoriesQuery(useServices()));

  function getLabel(key) {
    const category = categoriesQuery.data?.find((candidate) => candidate.key === key) ?? { key };
    return getCategoryLabel(category, locale) || t('expenses.uncategorized');
  }

  return { query: categoriesQuery.isFetched ? expenseQuery : categoriesQuery, getLabel };
}

/** Returns `{ query, getLabel }`. See `fetchMonth` of createExpenseService for the data. */
export function useExpenseMonth(month) {
  const queryClient = useQueryClient();
  const buildingId = useProfile().building.id;
  const { lastMonth } = useExpenseMonthRange();
  const monthQuery = useScreenQuery(createMonthQuery(useServices(), buildingId, month));
  const hasData = monthQuery.data !== undefined;

  useEffect(() => {
    recordMonthView(queryClient, month);
    if (hasData) evictExpenseMonths(queryClient, buildingId, lastMonth);
  }, [queryClient, buildingId, month, lastMonth, hasData]);

  return useCategoryLabels(monthQuery);
}

/** Returns `{ query, getLabel }`. The data is the expense, or null when `month` does not have it. */
export function useExpense(expenseId, month) {
  const expenseQuery = useScreenQuery({
    ...createMonthQuery(useServices(), useProfile().building.id, month),
    select: ({ expenses, hasMalformedExpense }) =>
      selectDocument(expenses, expenseId, hasMalformedExpense),
  });
  return useCategoryLabels(expenseQuery);
}

/** Returns `{ query, getLabel }`. See `fetchYearTotals` of createExpenseService for the data. */
export function useExpenseYear(year) {
  const { expenses } = useServices();
  const buildingId = useProfile().building.id;
  const monthRange = useExpenseMonthRange();
  const yearQuery = useScreenQuery({
    queryKey: ['expenseYear', buildingId, year],
    queryFn: () => expenses.fetchYearTotals(buildingId, year, monthRange),
  });
  return useCategoryLabels(yearQuery);
}

/** Returns a function that loads the categories and the current and previous month. */
export function usePrefetchExpenses() {
  const services = useServices();
  const queryClient = useQueryClient();
  const buildingId = useProfile().building.id;
  const { lastMonth } = useExpenseMonthRange();

  return () => {
    queryClient.prefetchQuery(createCategoriesQuery(services));
    for (const month of listPrefetchedMonths(lastMonth)) {
      queryClient.prefetchQuery(createMonthQuery(services, buildingId, month));
    }
    evictExpenseMonths(queryClient, buildingId, lastMonth);
  };
}
