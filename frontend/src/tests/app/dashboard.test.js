import { getMonthOfDate, MILLISECONDS_PER_DAY } from '@dwira/domain';
import { act, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { buildPayment, getDateFromToday, manager, writeDocuments } from '../support/emulators';
import { createTestDevice } from '../support/testDevice';
import {
  createAccountInArrears,
  createAccountWithCharges,
  findBalanceCard,
  launchSignedIn,
} from '../support/userActions';

async function writePayment(account, overrides) {
  const payment = buildPayment({ unitId: account.unit.id, isImported: true, ...overrides });
  await writeDocuments({ payments: [payment] });
}

test('the header names the unit and the building', async () => {
  await launchSignedIn(await createAccountInArrears());

  expect(screen.getByRole('heading', { name: 'B12' })).toBeOnTheScreen();
  expect(screen.getByText('Résidence Al Yasmine · Tanger')).toBeOnTheScreen();
});

test('the balance is split into overdue and due within 30 days', async () => {
  await launchSignedIn(await createAccountInArrears());

  expect(screen.getByTestId('balance-card')).toHaveTextContent(
    /Overdue amount500\.00 MADDue within 30 days1,200\.00 MAD/,
  );
});

test('the next due card gives the days and the amount', async () => {
  await launchSignedIn(await createAccountInArrears());

  expect(screen.getByRole('button', { name: /Next due/ })).toHaveTextContent(
    /In 4 days1,200\.00 MAD/,
  );
});

test('a partly paid charge shows what is left', async () => {
  await launchSignedIn(await createAccountInArrears());

  expect(screen.getByRole('button', { name: /Elevator works/ })).toHaveTextContent(
    /Left of 800\.00.*500\.00 MAD/,
  );
});

test("last year's unpaid charge is listed when this month has none", async () => {
  await launchSignedIn(
    await createAccountWithCharges([{ label: 'Roof works', dueDate: getDateFromToday(-400) }]),
  );

  expect(screen.getByText('Roof works')).toBeOnTheScreen();
  expect(screen.queryByText('No charges yet')).toBeNull();
});

test("another month's charge due in 26 days is in the balance and listed", async () => {
  const period = getMonthOfDate(getDateFromToday(62));
  await launchSignedIn(
    await createAccountWithCharges([{ label: 'Advance', period, dueDate: getDateFromToday(26) }]),
  );

  expect((await findBalanceCard()).getAllByText('1,200.00 MAD')).toHaveLength(2);
  expect(screen.getByText('Advance')).toBeOnTheScreen();
});

test('6,000 paid against 500 charged gives a zero balance and 5,500 in credit', async () => {
  const account = await createAccountWithCharges([
    { amountCents: 50_000, paidCents: 50_000, dueDate: getDateFromToday(-5) },
  ]);
  await writePayment(account, { amountCents: 600_000 });

  await launchSignedIn(account);

  expect(screen.getByTestId('balance-card')).toHaveTextContent(/e0\.00 MADIn credit5,500\.00 MAD/);
});

test('700 paid on a charge of 500 is 200 in credit, not a negative debt', async () => {
  await launchSignedIn(
    await createAccountWithCharges([
      { amountCents: 50_000, paidCents: 70_000, dueDate: getDateFromToday(-5) },
    ]),
  );

  expect(screen.getByTestId('balance-card')).toHaveTextContent(/e0\.00 MADIn credit200\.00 MAD/);
});

test('an amount stored as a string replaces the balance with a message', async () => {
  const dueDate = getDateFromToday(1);
  await launchSignedIn(
    await createAccountWithCharges([{ amountCents: '1200', dueDate }, { dueDate }]),
  );

  expect(screen.getByText('This total can’t be shown')).toBeOnTheScreen();
  expect(screen.queryByTestId('balance-card')).toBeNull();
});

test('a malformed payment replaces the credit with a message', async () => {
  const account = await createAccountWithCharges([]);
  await writePayment(account, { amountCents: 600_000 });
  await writePayment(account, { amountCents: '1200' });

  await launchSignedIn(account);

  expect(screen.getByText('This total can’t be shown')).toBeOnTheScreen();
  expect(screen.queryByText('In credit')).toBeNull();
});

test('a charge due today becomes overdue when the app stays open past midnight', async () => {
  const device = await launchSignedIn(
    await createAccountWithCharges([{ dueDate: getDateFromToday(0) }]),
  );
  const balanceCard = await findBalanceCard();
  expect(balanceCard.queryByText('Overdue')).toBeNull();

  device.clock.advanceTime(MILLISECONDS_PER_DAY);

  expect(await balanceCard.findByText('Overdue')).toBeOnTheScreen();
});

test('pulling to refresh shows a payment that the manager has recorded', async () => {
  const account = await createAccountInArrears();
  await launchSignedIn(account);
  await manager.recordPayment({ unitId: account.unit.id, amountCents: 170_000 });

  await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

  expect(await screen.findByText('Up to date')).toBeOnTheScreen();
});

test('a payment recorded between the two ledger reads is not both owed and credit', async () => {
  const account = await createAccountInArrears();
  const device = createTestDevice();
  let paymentRecorded;
  const removeChargeRule = device.http.intercept(/"collectionId":"charges"/, async (send) => {
    removeChargeRule();
    const staleCharges = send();
    paymentRecorded = staleCharges.then(() =>
      manager.recordPayment({ unitId: account.unit.id, amountCents: 170_000 }),
    );
    return staleCharges;
  });
  device.http.intercept(/"collectionId":"payments"/, async (send) => {
    await waitFor(() => expect(paymentRecorded).toBeDefined());
    await paymentRecorded;
    return send();
  });

  await launchSignedIn(account, device);

  expect(screen.getByText('Up to date')).toBeOnTheScreen();
  expect(screen.queryByText('In credit')).toBeNull();
});
