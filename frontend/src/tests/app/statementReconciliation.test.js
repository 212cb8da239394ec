import { MILLISECONDS_PER_DAY } from '@dwira/domain';
import { screen, waitFor } from '@testing-library/react-native';
import { getDateFromToday } from '../support/emulators';
import { createAccountWithLedger, launchOnStatement } from '../support/ledgerActions';
import { findBalanceCard, launchSignedIn, pressControl } from '../support/userActions';

const getCard = () => screen.getByTestId('reconciliation-card');

test('the final balance is the Dashboard balance, plus later charges, less credit', async () => {
  const account = await createAccountWithLedger({
    charges: [
      { dueDate: getDateFromToday(4), amountCents: 170_000 },
      { dueDate: getDateFromToday(60), amountCents: 120_000 },
    ],
    payments: [{ date: getDateFromToday(-1), amountCents: 50_000 }],
  });
  await launchSignedIn(account);
  expect((await findBalanceCard()).getAllByText('1,700.00 MAD')).not.toHaveLength(0);

  await pressControl('Statement');

  expect(getCard()).toHaveTextContent(/To pay2,400\.00 MAD/);
  expect(getCard()).toHaveTextContent(/on Home1,700\.00 MADPlus due after.*1,200\.00 MAD/);
  expect(getCard()).toHaveTextContent(/Less your credit500\.00 MAD/);
});

test.each([
  {
    scenario: '6,000 paid when 500 has been charged',
    charge: { amountCents: 50_000, paidCents: 50_000 },
    paymentCents: 600_000,
    expectedText: /In your favour5,500\.00 MAD/,
  },
  {
    scenario: 'a cancelled charge that had 300 paid',
    charge: { paidCents: 30_000, status: 'cancelled' },
    paymentCents: 30_000,
    expectedText: /In your favour300\.00 MAD/,
  },
  {
    scenario: '700 paid on a charge of 500',
    charge: { amountCents: 50_000, paidCents: 70_000 },
    paymentCents: 70_000,
    expectedText: /In your favour200\.00 MAD/,
  },
])('$scenario is shown as credit with no sign', async ({ charge, paymentCents, expectedText }) => {
  const account = await createAccountWithLedger({
    charges: [{ dueDate: '2025-02-05', ...charge }],
    payments: [{ date: '2025-02-10', amountCents: paymentCents }],
  });

  await launchOnStatement(account);

  expect(getCard()).toHaveTextContent(expectedText);
});

test('an overpaid later charge is a deduction, not a negative addition', async () => {
  const account = await createAccountWithLedger({
    charges: [{ dueDate: getDateFromToday(60), amountCents: 50_000, paidCents: 70_000 }],
    payments: [{ date: getDateFromToday(-1), amountCents: 70_000 }],
  });

  await launchOnStatement(account);

  expect(getCard()).toHaveTextContent(/Less overpaid on charges after [^-]*200\.00 MAD/);
});

test('a later charge enters the outstanding balance when the date advances', async () => {
  const account = await createAccountWithLedger({ charges: [{ dueDate: getDateFromToday(35) }] });
  const device = await launchOnStatement(account);
  expect(getCard()).toHaveTextContent(/on Home0\.00 MAD/);

  await device.leaveAndReturn(5 * MILLISECONDS_PER_DAY);

  await waitFor(() => expect(getCard()).toHaveTextContent(/on Home1,200\.00 MAD/));
});
