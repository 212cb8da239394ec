import { addMonthsToMonth, formatMonth, getMonthOfDate, getYearOfDate } from '@dwira/domain';
import { screen, within } from '@testing-library/react-native';
import { buildExpense, createResidentAccount, getDateFromToday, writeDocuments } from './emulators';
import { launchSignedIn, openTab, pressControl } from './userActions';

export const EXPENSES_REQUEST = /"collectionId":"expenses"/;
export const CURRENT_MONTH = getMonthOfDate(getDateFromToday(0));
export const PREVIOUS_MONTH = addMonthsToMonth(CURRENT_MONTH, -1);
export const PREVIOUS_YEAR = getYearOfDate(CURRENT_MONTH) - 1;

/** Neither month is prefetched, whatever the date. */
export const MARCH = `${PREVIOUS_YEAR}-03`;
export const APRIL = `${PREVIOUS_YEAR}-04`;

export function createMonthRequestPattern(month) {
  return new RegExp(`${EXPENSES_REQUEST.source}.*"op":"EQUAL","value":{"stringValue":"${month}"`);
}

/** Creates an account and its building's `expenses`, each given as overrides of buildExpense. */
export async function createAccountWithExpenses(expenseOverrides, accountOverrides) {
  const account = await createResidentAccount(accountOverrides);
  const expenses = expenseOverrides.map(({ month = CURRENT_MONTH, ...overrides }) =>
    buildExpense({ buildingId: account.building.id, date: `${month}-01`, month, ...overrides }),
  );
  await writeDocuments({ expenses });
  return { ...account, expenses };
}

/** Signs a new account in, opens the Expenses tab, and resolves to `{ device, account }`. */
export async function launchOnExpenses(expenseOverrides, accountOverrides) {
  const account = await createAccountWithExpenses(expenseOverrides, accountOverrides);
  const device = await launchSignedIn(account);
  await openTab('Expenses');
  return { device, account };
}

/** Chooses `month` of the previous year in the English picker, starting from the current year. */
export async function pickMonth(month) {
  await pressControl(/choose a month/);
  await pressControl('Previous year');
  await pressControl(formatMonth(month, 'en'), 'radio');
}

export async function findMonthTotal(text) {
  return within(await screen.findByTestId('month-total')).findByText(text);
}
