import { addMonthsToMonth } from '@dwira/domain';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { QUERY_CACHE_KEY } from '../../config/storageKeys';
import {
  APRIL,
  CURRENT_MONTH,
  findMonthTotal,
  launchOnExpenses,
  MARCH,
  PREVIOUS_YEAR,
} from '../support/expenseActions';
import { pressControl, waitUntilCached } from '../support/userActions';

const EXPENSES = [
  { month: MARCH, categoryKey: 'cleaning', description: 'March stairs', amountCents: 100_000 },
  { month: APRIL, categoryKey: 'cleaning', amountCents: 150_000 },
  { month: APRIL, categoryKey: 'security', amountCents: 750_000 },
  { month: `${PREVIOUS_YEAR - 1}-12`, amountCents: 999_900 },
];

async function launchOnPreviousYear(expenseOverrides = EXPENSES) {
  const { device } = await launchOnExpenses(expenseOverrides);
  await pressControl('See the year');
  await pressControl('Previous year');
  return device;
}

test('the year shows its total and the estimated share', async () => {
  await launchOnPreviousYear();

  expect(await screen.findByTestId('year-total')).toHaveTextContent(/10,000\.00 MAD/);
  expect(screen.getByTestId('share-estimate')).toHaveTextContent(/420\.00.*not an amount owed/);
});

test('the categories are ranked by their total for the year', async () => {
  await launchOnPreviousYear();

  const [firstRow, secondRow] = await screen.findAllByTestId('ranked-category');
  expect(firstRow).toHaveTextContent(/Security and caretaking.*75%.*7,500\.00/);
  expect(secondRow).toHaveTextContent(/Cleaning.*25%.*2,500\.00/);
});

test('the chart has twelve bars, and a list gives their amounts as text', async () => {
  await launchOnPreviousYear();

  expect(within(await screen.findByTestId('month-chart')).getAllByRole('button')).toHaveLength(12);
  expect(screen.getByTestId('month-list')).toHaveTextContent(/March1,000\.00.*April9,000\.00/);
});

test('a bar opens its month', async () => {
  await launchOnPreviousYear();
  const chart = within(await screen.findByTestId('month-chart'));

  await act(async () => fireEvent.press(chart.getByRole('button', { name: /March/ })));

  expect(await findMonthTotal('1,000.00 MAD')).toBeOnTheScreen();
  expect(screen.queryByText('The building’s year')).toBeNull();
});

test('a year takes one query', async () => {
  const device = await launchOnPreviousYear();

  await screen.findByTestId('year-total');

  const yearRequest = new RegExp(`"expenses".*"${PREVIOUS_YEAR}-(0[1-9]|1[01])"`);
  expect(device.http.findRequests(yearRequest)).toHaveLength(1);
});

test('the cache holds the totals of the year and none of its expenses', async () => {
  const device = await launchOnPreviousYear();

  await waitUntilCached(device, '"totalCents":1000000');

  expect(device.storage.items.get(QUERY_CACHE_KEY)).not.toContain('March stairs');
});

test('an expense of a future month is not in the total', async () => {
  await launchOnExpenses([
    { amountCents: 10_000 },
    { amountCents: 50_000, month: addMonthsToMonth(CURRENT_MONTH, 1) },
  ]);

  await pressControl('See the year');

  expect(await screen.findByTestId('year-total')).toHaveTextContent(/year100\.00 MAD/);
});

test('a malformed expense replaces the totals of the year', async () => {
  await launchOnPreviousYear([...EXPENSES, { month: MARCH, amountCents: '1200' }]);

  expect(await screen.findByText('This total can’t be shown')).toBeOnTheScreen();
  expect(screen.queryByTestId('year-total')).toBeNull();
});

test('a year without expenses says so', async () => {
  await launchOnPreviousYear([]);

  expect(await screen.findByText('No expenses recorded for this year')).toBeOnTheScreen();
});

test('offline, a year never fetched says "Needs a connection"', async () => {
  const { device } = await launchOnExpenses([{}]);
  await screen.findByTestId('month-total');
  await device.goOffline();

  await pressControl('See the year');

  expect(await screen.findByText('Needs a connection')).toBeOnTheScreen();
});
