import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  estimateShareCents,
  getExpenseMonthRange,
  listMonthsOfYear,
  resolveExpenseMonth,
  summarizeExpenses,
  summarizeExpenseYear,
} from '../expenses.js';
import { sumBy } from '../sum.js';

const createExpense = (categoryKey, amountCents) => ({ categoryKey, amountCents });

test.each([
  ['2024-05', '2024-05'],
  ['2028-01', '2027-03'],
  [null, '2017-03'],
])('with startMonth %s the month range is %s to the current month', (startMonth, firstMonth) => {
  expect(getExpenseMonthRange(startMonth, '2027-03-10')).toEqual({
    firstMonth,
    lastMonth: '2027-03',
  });
});

test.each([
  ['2026-03', '2026-03'],
  ['2020-01', '2024-05'],
  ['2027-04', '2027-03'],
  ['2026-13', '2027-03'],
  ['2026-3', '2027-03'],
  [202603, '2027-03'],
  [undefined, '2027-03'],
])('the requested month %j resolves to %s', (value, expected) => {
  const monthRange = { firstMonth: '2024-05', lastMonth: '2027-03' };

  expect(resolveExpenseMonth(value, monthRange)).toBe(expected);
});

test('categories are summed and ranked, largest first', () => {
  const expenses = [
    createExpense('water', 250),
    createExpense('cleaning', 500),
    createExpense('cleaning', 250),
  ];

  expect(summarizeExpenses(expenses)).toEqual({
    totalCents: 1000,
    categoryTotals: [
      { key: 'cleaning', totalCents: 750, ratio: 0.75 },
      { key: 'water', totalCents: 250, ratio: 0.25 },
    ],
  });
});

test('a category with a negative total lowers the total and has no part of the bar', () => {
  const expenses = [createExpense('water', -300), createExpense('cleaning', 1000)];

  expect(summarizeExpenses(expenses)).toEqual({
    totalCents: 700,
    categoryTotals: [
      { key: 'cleaning', totalCents: 1000, ratio: 1 },
      { key: 'water', totalCents: -300, ratio: 0 },
    ],
  });
});

test('a refund that cancels the only expense gives a ratio of 0', () => {
  const { categoryTotals } = summarizeExpenses([
    createExpense('water', 300),
    createExpense('water', -300),
  ]);

  expect(categoryTotals).toEqual([{ key: 'water', totalCents: 0, ratio: 0 }]);
});

test('an expense counts in its month, not in the month of its date', () => {
  const expense = { ...createExpense('water', 300), date: '2027-01-04', month: '2026-12' };

  const { monthTotals } = summarizeExpenseYear([expense], 2026);

  expect(monthTotals.at(-1)).toEqual({ month: '2026-12', totalCents: 300 });
});

test('the months and the categories of any year each add up to its total', () => {
  const expenseArbitrary = fc.record({
    month: fc.constantFrom(...listMonthsOfYear(2026)),
    categoryKey: fc.constantFrom('water', 'cleaning', '', '__proto__'),
    amountCents: fc.integer({ min: -1_000_000, max: 10_000_000 }),
  });
  const sumTotals = (totals) => sumBy(totals, ({ totalCents }) => totalCents);

  fc.assert(
    fc.property(fc.array(expenseArbitrary), (expenses) => {
      const { totalCents, monthTotals, categoryTotals } = summarizeExpenseYear(expenses, 2026);

      expect(sumTotals(monthTotals)).toBe(totalCents);
      expect(sumTotals(categoryTotals)).toBe(totalCents);
    }),
    { seed: 2027 },
  );
});

test.each([
  [1_840_000, 42, 77_280],
  [1_250, 42, 53],
  [-1_250, 42, -53],
  [1_840_000, 1000, 1_840_000],
])('the share of %i cents at %i permille is %i cents', (totalCents, sharePermille, expected) => {
  expect(estimateShareCents(totalCents, sharePermille)).toBe(expected);
});
