import { screen } from '@testing-library/react-native';
import { createResidentAccount, writeDocuments } from '../support/emulators';
import {
  createAccountWithLedger,
  CURRENT_YEAR,
  downloadPdfText,
  launchOnStatement,
} from '../support/ledgerActions';
import { launchSignedIn, pressControl, waitUntilCached } from '../support/userActions';

const DOWNLOAD_LABEL = 'Download 2025 statement (PDF)';

/** 2024 closes with 800.00 owed, and 2025 with 300.00 in credit. */
const LEDGER = {
  charges: [
    { label: 'Elevator works', dueDate: '2024-11-05', amountCents: 80_000, paidCents: 80_000 },
    { label: 'Monthly charges', dueDate: '2025-02-05', amountCents: 120_000, paidCents: 120_000 },
  ],
  payments: [{ date: '2025-03-08', amountCents: 230_000, method: 'cash' }],
};

async function launchOnYear2025(ledger) {
  const device = await launchOnStatement(await createAccountWithLedger(ledger));
  await pressControl('2025', 'radio');
  return device;
}

const getEntries = () => screen.getAllByTestId('statement-entry');

test('the statement opens on the current year with the balance carried forward', async () => {
  await launchOnStatement(await createAccountWithLedger(LEDGER));

  expect(screen.getByRole('radio', { name: String(CURRENT_YEAR) })).toBeChecked();
  expect(screen.getByTestId('opening-balance')).toHaveTextContent(/300\.00 MADIn your favour/);
  expect(screen.getByText('No charges or payments in this year')).toBeOnTheScreen();
});

test('a year runs from its opening to its closing balance, in words and with no sign', async () => {
  await launchOnYear2025(LEDGER);

  const [chargeEntry, paymentEntry] = getEntries();
  expect(screen.getByTestId('opening-balance')).toHaveTextContent(/2025800\.00 MADTo pay/);
  expect(chargeEntry).toHaveTextContent(/5 Feb · Charge1,200\.00 MADBalance due 2,000\.00/);
  expect(paymentEntry).toHaveTextContent(/8 Mar · Cash2,300\.00 MADIn credit 300\.00/);
  expect(screen.getByTestId('closing-balance')).toHaveTextContent(/2025300\.00 MADIn your favour/);
});

test('a year shows the totals of its charges and payments', async () => {
  await launchOnYear2025(LEDGER);

  expect(screen.getByTestId('year-totals')).toHaveTextContent(
    'Charges in 20251,200.00 MADPayments in 20252,300.00 MAD',
  );
});

test.each([
  ['charge', /Monthly charges/, 'Linked payments'],
  ['payment', /8 Mar · Cash/, 'Paid on 8 March 2025'],
])('a %s entry opens its detail', async (_, entryName, expectedText) => {
  await launchOnYear2025(LEDGER);

  await pressControl(entryName);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a bounced cheque is added back on the date of its reversal', async () => {
  await launchOnYear2025({
    charges: [{ dueDate: '2025-02-05' }],
    payments: [{ date: '2025-02-10', reversedAt: new Date('2025-02-20T10:00:00Z') }],
  });

  const [, paymentEntry, reversalEntry] = getEntries();
  expect(paymentEntry).toHaveTextContent(/10 Feb · Later reversed.*Balance 0\.00/);
  expect(reversalEntry).toHaveTextContent(/Payment reversed20 Feb.*Balance due 1,200\.00/);
});

test('a year with only a reversal shows no negative payment total', async () => {
  await launchOnYear2025({
    payments: [{ date: '2024-12-28', reversedAt: new Date('2025-01-06T10:00:00Z') }],
  });

  expect(screen.getByTestId('year-totals')).toHaveTextContent(/reversed in 20251,200\.00 MAD/);
});

test('a cancelled charge is shown and counts for nothing', async () => {
  await launchOnYear2025({ charges: [{ dueDate: '2025-02-05', status: 'cancelled' }] });

  expect(getEntries()[0]).toHaveTextContent(/Cancelled, not counted1,200\.00 MADBalance 0\.00/);
});

test('missing payment history is a labelled line of the first opening balance', async () => {
  await launchOnYear2025({ charges: [{ dueDate: '2025-02-05', paidCents: 50_000 }] });

  expect(screen.getByTestId('opening-balance')).toHaveTextContent(/500\.00 MADIn your favour/);
  expect(screen.getByText(/^The opening balance counts 500\.00 MAD/)).toBeOnTheScreen();
});

test('a closing balance says when it includes future entries', async () => {
  await launchOnStatement(await createAccountWithLedger({ charges: [{ dueDate: '2099-02-05' }] }));

  await pressControl('2099', 'radio');

  expect(screen.getByTestId('closing-balance')).toHaveTextContent(/entries dated after today/);
});

test('an account with no entry shows the empty state', async () => {
  await launchOnStatement(await createResidentAccount());

  expect(screen.getByText('Nothing on your account yet')).toBeOnTheScreen();
});

test.each(['charges', 'payments'])('a malformed amount in %s hides every balance', async (name) => {
  const account = await createAccountWithLedger(LEDGER);
  const device = await launchOnStatement(account);

  await writeDocuments({ [name]: [{ ...account[name][0], amountCents: '1200' }] });
  await device.leaveAndReturn();

  expect(await screen.findByText('This total can’t be shown')).toBeOnTheScreen();
  expect(screen.queryByText(/MAD/)).toBeNull();
});

test('an offline start shows the cached statement under the banner', async () => {
  const device = await launchSignedIn(await createAccountWithLedger(LEDGER));
  await waitUntilCached(device, 'Elevator works');
  await device.goOffline();
  await device.launch();

  await pressControl('Statement');
  await pressControl('2025', 'radio');

  expect(screen.getByText(/^Offline – showing data from/)).toBeOnTheScreen();
  expect(getEntries()).toHaveLength(2);
});

test('the PDF is the statement of the selected year', async () => {
  const device = await launchOnYear2025(LEDGER);

  expect(await downloadPdfText(device, DOWNLOAD_LABEL)).toContain('Account statement 2025');
});

test('with Functions down the download fails with a message, and a retry succeeds', async () => {
  const device = await launchOnYear2025(LEDGER);
  const restoreRequests = device.http.failRequests(/getStatementPdf/);
  await pressControl(DOWNLOAD_LABEL);
  await screen.findByText('Statement unavailable, try again');

  restoreRequests();

  expect(await downloadPdfText(device, DOWNLOAD_LABEL)).toContain('Monthly charges');
});
