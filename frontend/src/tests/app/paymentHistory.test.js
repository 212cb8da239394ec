import { screen } from '@testing-library/react-native';
import { createResidentAccount, manager } from '../support/emulators';
import { createAccountWithLedger, launchOnPayments } from '../support/ledgerActions';
import { createTestDevice } from '../support/testDevice';
import { launchSignedIn, openTab, pressControl, waitUntilCached } from '../support/userActions';

const PAYMENTS_REQUEST = /"collectionId":"payments"/;

const PAYMENTS = [
  { date: '2024-11-10', amountCents: 135_000, method: 'cheque', reference: '4471203' },
  { date: '2025-03-08', amountCents: 30_000, method: 'cash' },
  { date: '2025-01-04', amountCents: 15_000, method: 'card', reference: 'TPE 20417' },
];

const getRows = () => screen.getAllByTestId('payment-row');

test('payments are listed newest first with their date, method, reference and amount', async () => {
  await launchOnPayments(await createAccountWithLedger({ payments: PAYMENTS }));

  const [firstRow, secondRow, thirdRow] = getRows();
  expect(firstRow).toHaveTextContent(/8 March.*Cash.*300\.00 MAD/);
  expect(secondRow).toHaveTextContent(/4 January.*Card.*TPE 20417.*150\.00 MAD/);
  expect(thirdRow).toHaveTextContent(/10 November.*Cheque.*4471203.*1,350\.00 MAD/);
});

test('each year shows its total', async () => {
  await launchOnPayments(await createAccountWithLedger({ payments: PAYMENTS }));

  expect(screen.getByLabelText(/Total paid in 2025/)).toHaveTextContent('450.00 MAD');
  expect(screen.getByLabelText(/Total paid in 2024/)).toHaveTextContent('1,350.00 MAD');
});

test('the year filter lists only the payments of that year', async () => {
  await launchOnPayments(await createAccountWithLedger({ payments: PAYMENTS }));

  await pressControl('2024', 'radio');

  expect(screen.getByTestId('payment-row')).toHaveTextContent(/10 November/);
});

test('a bounced cheque stays listed, marked reversed and outside the total', async () => {
  const account = await createAccountWithLedger({ payments: PAYMENTS });
  const device = await launchOnPayments(account);

  await manager.reversePayment({ paymentId: account.payments[0].id });
  await device.leaveAndReturn();

  expect(await screen.findByRole('button', { name: /Reversed/ })).toHaveTextContent(/4471203/);
  expect(screen.getByLabelText(/Total paid in 2024/)).toHaveTextContent('0.00 MAD');
});

test('a malformed amount replaces the totals with a message and keeps the valid rows', async () => {
  const payments = [...PAYMENTS, { date: '2025-05-01', amountCents: '1200' }];

  await launchOnPayments(await createAccountWithLedger({ payments }));

  expect(screen.getByText('This total can’t be shown')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/Total paid/)).toBeNull();
  expect(getRows()).toHaveLength(3);
});

test('a history of one malformed payment is not called empty', async () => {
  await launchOnPayments(await createAccountWithLedger({ payments: [{ amountCents: '1200' }] }));

  expect(screen.getByText('This total can’t be shown')).toBeOnTheScreen();
  expect(screen.queryByText('No payments recorded')).toBeNull();
});

test('a resident without payments sees "No payments recorded"', async () => {
  await launchOnPayments(await createResidentAccount());

  expect(screen.getByText('No payments recorded')).toBeOnTheScreen();
});

test('an offline start shows the cached payments under the banner', async () => {
  const device = await launchSignedIn(await createAccountWithLedger({ payments: PAYMENTS }));
  await waitUntilCached(device, 'TPE 20417');

  await device.goOffline();
  await device.launch();
  await openTab('Payments');

  expect(await screen.findByText(/^Offline – showing data from/)).toBeOnTheScreen();
  expect(getRows()).toHaveLength(3);
});

test('without cached payments the screen needs a connection, and Retry loads them', async () => {
  const device = createTestDevice();
  const restoreRequests = device.http.failRequests(PAYMENTS_REQUEST);
  await launchSignedIn(await createAccountWithLedger({ payments: PAYMENTS }), device);
  await openTab('Payments');
  await screen.findByText('Needs a connection');

  restoreRequests();
  await pressControl('Retry');

  expect(await screen.findAllByTestId('payment-row')).toHaveLength(3);
});
