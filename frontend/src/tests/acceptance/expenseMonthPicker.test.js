import { screen } from '@testing-library/react-native';
import {
  APRIL,
  createAccountWithExpenses,
  findMonthTotal,
  MARCH,
  PREVIOUS_YEAR,
} from '../support/expenseActions';
import { createTestDevice } from '../support/testDevice';
import { openTab, pressControl, submitSignIn } from '../support/userActions';

test('acceptance check 7: the March total is the sum of its items, with translated categories', async () => {
  const account = await createAccountWithExpenses(
    [
      { month: MARCH, categoryKey: 'security', description: 'Guards', amountCents: 900_000 },
      { month: MARCH, categoryKey: 'cleaning', description: 'Stairs', amountCents: 420_050 },
      { month: APRIL, categoryKey: 'water', description: 'Meter', amountCents: 88_700 },
    ],
    { resident: { locale: 'nl' } },
  );
  await createTestDevice().launch();
  await submitSignIn(account);
  await openTab('Uitgaven');

  await pressControl(/kies een maand/);
  await pressControl('Vorig jaar');
  await pressControl(`Maart ${PREVIOUS_YEAR}`, 'radio');

  expect(await findMonthTotal('13.200,50 MAD')).toBeOnTheScreen();
  const [guardsRow, stairsRow, ...otherRows] = screen.getAllByTestId('expense-row');
  expect(guardsRow).toHaveTextContent(/Bewaking en huismeester.*9\.000,00/);
  expect(stairsRow).toHaveTextContent(/Schoonmaak.*4\.200,50/);
  expect(otherRows).toEqual([]);
});
