import { randomUUID } from 'node:crypto';
import { formatMonth } from '@dwira/domain';
import { screen, within } from '@testing-library/react-native';
import { deleteDocument, writeDocuments } from '../support/emulators';
import {
  CURRENT_MONTH,
  findMonthTotal,
  launchOnExpenses,
  MARCH,
  pickMonth,
  PREVIOUS_MONTH,
  PREVIOUS_YEAR,
} from '../support/expenseActions';
import { pressControl } from '../support/userActions';

const GUARDS = { categoryKey: 'security', description: 'Guards', amountCents: 900_000 };
const STAIRS = { categoryKey: 'cleaning', description: 'Stairs', amountCents: 300_000 };

async function findSegmentColors() {
  const bar = await screen.findByRole('img', { name: /Spending by category/ });
  return bar.children.map((segment) => segment.props.style[1].backgroundColor);
}

test('the category bar has a text equivalent', async () => {
  await launchOnExpenses([GUARDS, STAIRS]);

  const name = 'Spending by category: Security and caretaking 75%, Cleaning 25%';
  expect(await screen.findByRole('img', { name })).toBeOnTheScreen();
});

test('the share of the month is called an estimate', async () => {
  await launchOnExpenses([GUARDS, STAIRS], { unit: { sharePermille: 42 } });

  expect(await screen.findByTestId('share-estimate')).toHaveTextContent(
    /Your estimated share.*504\.00.MAD.*not an amount owed/,
  );
});

test('a unit without a share has no estimate', async () => {
  await launchOnExpenses([GUARDS], { unit: { sharePermille: null } });

  await findMonthTotal('9,000.00 MAD');
  expect(screen.queryByText('Your estimated share')).toBeNull();
});

test('a refund lowers the total and has no segment in the bar', async () => {
  await launchOnExpenses([GUARDS, { ...STAIRS, amountCents: -45_000 }]);

  expect(await findMonthTotal('8,550.00 MAD')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Stairs.*Refund, -450\.00/ })).toBeOnTheScreen();
  expect(await findSegmentColors()).toHaveLength(1);
});

test('a malformed expense replaces the totals with a message, and the others stay', async () => {
  await launchOnExpenses([GUARDS, { ...STAIRS, amountCents: '1200' }]);

  expect(await screen.findByText('This total can’t be shown')).toBeOnTheScreen();
  expect(screen.queryByTestId('month-total')).toBeNull();
  expect(screen.getByText('Guards')).toBeOnTheScreen();
});

test('a month whose only expense is malformed is not called empty', async () => {
  await launchOnExpenses([{ date: '31/02' }]);

  await screen.findByText('This total can’t be shown');
  expect(screen.queryByText('No expenses recorded for this month')).toBeNull();
});

test('a month without expenses says so', async () => {
  await launchOnExpenses([]);

  expect(await screen.findByText('No expenses recorded for this month')).toBeOnTheScreen();
});

test('a label falls back to French, then to the key', async () => {
  const category = { id: randomUUID(), labels: { fr: 'Chauffage', en: '' } };
  await writeDocuments({ expenseCategories: [category] });

  await launchOnExpenses([{ categoryKey: category.id }, { categoryKey: 'solar_panels' }]);

  const legend = within(await screen.findByTestId('category-legend'));
  expect(legend.getByText('Chauffage')).toBeOnTheScreen();
  expect(legend.getByText('solar_panels')).toBeOnTheScreen();
  await deleteDocument(`expenseCategories/${category.id}`);
});

test('a category keeps its colour when its rank changes', async () => {
  await launchOnExpenses([
    { categoryKey: 'heating', amountCents: 900 },
    { categoryKey: 'water', amountCents: 100 },
    { categoryKey: 'heating', amountCents: 200, month: PREVIOUS_MONTH },
    { categoryKey: 'water', amountCents: 900, month: PREVIOUS_MONTH },
  ]);
  const [heatingColor, waterColor] = await findSegmentColors();

  await pressControl('Previous month');

  await findMonthTotal('11.00 MAD');
  expect(await findSegmentColors()).toEqual([waterColor, heatingColor]);
});

describe('the category filter', () => {
  test('lists only the selected category', async () => {
    await launchOnExpenses([GUARDS, STAIRS]);

    await pressControl(/Cleaning/, 'checkbox');

    expect(screen.getByText('1 expense')).toBeOnTheScreen();
    expect(screen.getByTestId('expense-row')).toHaveTextContent(/Stairs/);
  });

  test('is cleared by "Show all"', async () => {
    await launchOnExpenses([GUARDS, STAIRS]);
    await pressControl(/Cleaning/, 'checkbox');

    await pressControl('Show all');

    expect(screen.getAllByTestId('expense-row')).toHaveLength(2);
  });

  test('is cleared when a refresh removes its category', async () => {
    const { device, account } = await launchOnExpenses([GUARDS, STAIRS]);
    await pressControl(/Cleaning/, 'checkbox');
    await deleteDocument(`expenses/${account.expenses[1].id}`);

    await device.leaveAndReturn();

    expect(await screen.findByText('Guards')).toBeOnTheScreen();
  });

  test('offers the smaller categories after "All categories"', async () => {
    await launchOnExpenses([...'abcdefg'].map((categoryKey) => ({ categoryKey })));

    await pressControl('All categories (7)');

    expect(screen.getAllByRole('checkbox')).toHaveLength(7);
  });
});

describe('the month range', () => {
  test('disables both arrows in the first month of a building', async () => {
    await launchOnExpenses([], { building: { startMonth: CURRENT_MONTH } });

    expect(await screen.findByRole('button', { name: 'Previous month' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Next month' })).toBeDisabled();
  });

  test('disables the picker before the start month', async () => {
    await launchOnExpenses([], { building: { startMonth: MARCH } });

    await pressControl(/choose a month/);
    await pressControl('Previous year');

    expect(screen.getByRole('radio', { name: `February ${PREVIOUS_YEAR}` })).toBeDisabled();
    expect(screen.getByRole('radio', { name: `March ${PREVIOUS_YEAR}` })).toBeEnabled();
    expect(screen.getByRole('button', { name: 'Previous year' })).toBeDisabled();
  });

  test('"This month" returns to the current month', async () => {
    await launchOnExpenses([]);
    await pickMonth(MARCH);

    await pressControl(/choose a month/);
    await pressControl('This month');

    expect(screen.getByTestId('month-button')).toHaveTextContent(formatMonth(CURRENT_MONTH, 'en'), {
      exact: false,
    });
  });
});

test('a month of 1,000 expenses renders only the initial window of rows', async () => {
  await launchOnExpenses(Array.from({ length: 1000 }, () => ({ amountCents: 100 })));

  await screen.findByText('1000 expenses');
  expect(screen.getAllByTestId('expense-row').length).toBeLessThanOrEqual(15);
});
