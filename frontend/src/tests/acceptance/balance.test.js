import { screen } from '@testing-library/react-native';
import { createResidentAccount } from '../support/emulators';
import { createAccountInArrears, findBalanceCard, launchSignedIn } from '../support/userActions';

test('acceptance check 3: the balance is 1,700.00 MAD, marked overdue', async () => {
  await launchSignedIn(await createAccountInArrears());

  const balanceCard = await findBalanceCard();
  expect(balanceCard.getByText('1,700.00 MAD')).toBeOnTheScreen();
  expect(balanceCard.getByText('Overdue')).toBeOnTheScreen();
});

test('acceptance check 4: a new resident sees "No charges yet" and a zero balance', async () => {
  await launchSignedIn(await createResidentAccount());

  expect(screen.getByText('No charges yet')).toBeOnTheScreen();
  expect((await findBalanceCard()).getByText('0.00 MAD')).toBeOnTheScreen();
});
