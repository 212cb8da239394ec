import { listMonthsOfYear } from '@dwira/domain';
import { dehydrate, hydrate } from '@tanstack/react-query';
import {
  createMonthQueryKey,
  evictExpenseMonths,
  recordMonthView,
} from '../../state/expenseMonthCache';
import { createQueryClient } from '../../state/queryCache';

const BUILDING_ID = 'building';
const CURRENT_MONTH = '2027-03';

function cacheMonth(queryClient, month) {
  queryClient.setQueryData(createMonthQueryKey(BUILDING_ID, month), { expenses: [] });
}

function viewMonths(queryClient, months) {
  for (const month of months) {
    cacheMonth(queryClient, month);
    recordMonthView(queryClient, month);
    evictExpenseMonths(queryClient, BUILDING_ID, CURRENT_MONTH);
  }
}

function listEvictedMonths(queryClient, months) {
  return months.filter(
    (month) => !queryClient.getQueryData(createMonthQueryKey(BUILDING_ID, month)),
  );
}

test('a thirteenth month evicts the month viewed longest ago', () => {
  const queryClient = createQueryClient();
  const months = [...listMonthsOfYear(2025), '2025-01', '2024-06'];

  viewMonths(queryClient, months);

  expect(listEvictedMonths(queryClient, months)).toEqual(['2025-02']);
});

test('the current and the previous month are never evicted', () => {
  const queryClient = createQueryClient();
  cacheMonth(queryClient, '2027-03');
  cacheMonth(queryClient, '2027-02');

  viewMonths(queryClient, [...listMonthsOfYear(2024), ...listMonthsOfYear(2025)]);

  expect(listEvictedMonths(queryClient, ['2027-03', '2027-02'])).toEqual([]);
});

test('an older prefetched month that was never viewed is evicted', () => {
  const queryClient = createQueryClient();
  cacheMonth(queryClient, '2027-01');

  evictExpenseMonths(queryClient, BUILDING_ID, CURRENT_MONTH);

  expect(listEvictedMonths(queryClient, ['2027-01'])).toEqual(['2027-01']);
});

test('a month that failed to load evicts nothing', () => {
  const queryClient = createQueryClient();
  viewMonths(queryClient, listMonthsOfYear(2025));

  recordMonthView(queryClient, '2024-06');
  evictExpenseMonths(queryClient, BUILDING_ID, CURRENT_MONTH);

  expect(listEvictedMonths(queryClient, listMonthsOfYear(2025))).toEqual([]);
});

test('the view order is restored with the cache', () => {
  const previousClient = createQueryClient();
  viewMonths(previousClient, listMonthsOfYear(2025).reverse());
  const queryClient = createQueryClient();
  hydrate(queryClient, dehydrate(previousClient));

  viewMonths(queryClient, ['2024-06']);

  expect(listEvictedMonths(queryClient, listMonthsOfYear(2025))).toEqual(['2025-12']);
});
