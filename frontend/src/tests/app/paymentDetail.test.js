import { screen, within } from '@testing-library/react-native';
import { deleteDocument, manager } from '../support/emulators';
import {
  createAccountWithLedger,
  createAccountWithPayment,
  launchOnPaymentDetail,
  launchOnPayments,
  openPaymentDetail,
} from '../support/ledgerActions';
import { pressControl } from '../support/userActions';

const getAllocations = () => screen.getByTestId('payment-allocations');

/** A payment of 1,000.00, of which 300.00 is allocated to a charge with `chargeOverrides`. */
function createAccountWithSurplus(chargeOverrides) {
  return createAccountWithLedger({
    charges: [{ label: 'Facade', dueDate: '2025-12-05', paidCents: 30_000, ...chargeOverrides }],
    payments: [{ date: '2025-12-12', amountCents: 100_000 }],
    allocations: [{ paymentIndex: 0, chargeIndex: 0, amountCents: 30_000 }],
  });
}

test('the detail shows the date, method, reference and payer', async () => {
  const overrides = { reference: 'VIR-88213', payerName: 'Omar Tazi' };

  await launchOnPaymentDetail(await createAccountWithPayment(overrides));

  expect(screen.getByText('Paid on 12 December 2025')).toBeOnTheScreen();
  expect(screen.getByText('Bank transfer')).toBeOnTheScreen();
  expect(screen.getByText(/VIR-88213/)).toBeOnTheScreen();
  expect(screen.getByText('Omar Tazi')).toBeOnTheScreen();
});

test('a post-dated cheque is not called paid', async () => {
  await launchOnPaymentDetail(await createAccountWithPayment({ date: '2099-12-12' }));

  expect(screen.getByText('Dated 12 December 2099')).toBeOnTheScreen();
});

test('an allocated charge opens its detail', async () => {
  await launchOnPaymentDetail(await createAccountWithPayment());

  await pressControl(/Monthly charges/);

  expect(await screen.findByText('Linked payments')).toBeOnTheScreen();
});

test('a payment linked to a charge opens from the charge detail', async () => {
  await launchOnPaymentDetail(await createAccountWithPayment());
  await pressControl(/Monthly charges/);

  await pressControl(/12 Dec 2025/);

  expect(await screen.findByText('Paid on 12 December 2025')).toBeOnTheScreen();
});

test('a surplus is shown as not yet applied', async () => {
  await launchOnPaymentDetail(await createAccountWithSurplus());

  expect(getAllocations()).toHaveTextContent(/Facade.*300\.00 MAD.*Not yet applied.*700\.00 MAD/);
});

test('the share of a cancelled charge is labelled as credit and counted once', async () => {
  await launchOnPaymentDetail(await createAccountWithSurplus({ status: 'cancelled' }));

  expect(getAllocations()).toHaveTextContent(
    /became credit300\.00 MAD.*Not yet applied.*700\.00 MAD/,
  );
});

test('the share of a missing charge keeps its row and is not added to the surplus', async () => {
  const account = await createAccountWithSurplus();
  await deleteDocument(`charges/${account.charges[0].id}`);

  await launchOnPaymentDetail(account);

  expect(getAllocations()).toHaveTextContent(
    /Charge unavailable.*300\.00 MAD.*Not yet applied.*700\.00 MAD/,
  );
});

test('a payment imported without allocations is not called credit', async () => {
  const account = await createAccountWithLedger({
    charges: [{ paidCents: 120_000 }],
    payments: [{ date: '2025-12-12' }],
  });

  await launchOnPaymentDetail(account);

  expect(getAllocations()).toHaveTextContent(/Not linked to a particular charge1,200\.00 MAD/);
});

test('allocations that exceed the payment give a message', async () => {
  await launchOnPaymentDetail(await createAccountWithPayment({ amountCents: 100_000 }));

  expect(within(getAllocations()).getByText('This total can’t be shown')).toBeOnTheScreen();
});

test('a reversed payment has no receipt button and says why', async () => {
  const reversedAt = new Date('2025-12-20T10:00:00Z');

  await launchOnPaymentDetail(await createAccountWithPayment({ reversedAt }));

  expect(screen.getByText('Reversed on 20 December 2025')).toBeOnTheScreen();
  expect(screen.getByText(/so it has no receipt/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Download receipt (PDF)' })).toBeNull();
});

test('a reversed payment has no amount waiting to be applied', async () => {
  const account = await createAccountWithSurplus();
  await manager.reversePayment({ paymentId: account.payments[0].id });

  await launchOnPaymentDetail(account);

  expect(getAllocations()).toHaveTextContent(/Was applied to.*Facade/);
  expect(getAllocations()).not.toHaveTextContent(/700\.00/);
});

test('offline, only the uncached allocations need a connection', async () => {
  const device = await launchOnPayments(await createAccountWithPayment());
  await device.goOffline();

  await openPaymentDetail();

  expect(screen.getByText('Paid on 12 December 2025')).toBeOnTheScreen();
  expect(within(getAllocations()).getByText('Needs a connection')).toBeOnTheScreen();
});

test('the allocations load when the connection returns', async () => {
  const device = await launchOnPayments(await createAccountWithPayment());
  await device.goOffline();
  await openPaymentDetail();

  await device.goOnline();

  expect(await screen.findByRole('button', { name: /Monthly charges/ })).toBeOnTheScreen();
});

test('a payment that the manager deletes becomes "Not found"', async () => {
  const account = await createAccountWithPayment();
  const device = await launchOnPaymentDetail(account);

  await deleteDocument(`payments/${account.payments[0].id}`);
  await device.leaveAndReturn();

  expect(await screen.findByText('Not found')).toBeOnTheScreen();
});

test('a question to the manager names the receipt number, date and amount', async () => {
  const device = await launchOnPaymentDetail(await createAccountWithPayment());

  await pressControl('Ask the manager about this');
  await pressControl('Send an email');

  expect(decodeURIComponent(device.links.openedUrls[0])).toMatch(
    /REC-2025-0412, 12 December 2025, 1,200\.00\sMAD/,
  );
});
