import { getYearOfDate } from '@dwira/domain';
import { screen, waitFor } from '@testing-library/react-native';
import {
  buildAllocation,
  buildCharge,
  buildPayment,
  createResidentAccount,
  getDateFromToday,
  writeDocuments,
} from './emulators';
import { launchSignedIn, openTab, pressControl, waitUntilLoaded } from './userActions';

export const { extractPdfText } = globalThis.loadDevModule('testing/pdfText.js');

export const CURRENT_YEAR = getYearOfDate(getDateFromToday(0));

/**
 * Creates an account and its ledger. `charges` and `payments` are overrides of their builders, and
 * `allocations` are `{ paymentIndex, chargeIndex, amountCents }`.
 */
export async function createAccountWithLedger({ charges = [], payments = [], allocations = [] }) {
  const account = await createResidentAccount();
  const unitId = account.unit.id;
  const ledger = {
    charges: charges.map((overrides) => buildCharge({ unitId, ...overrides })),
    payments: payments.map((overrides) => buildPayment({ unitId, ...overrides })),
  };
  await writeDocuments({
    ...ledger,
    allocations: allocations.map(({ paymentIndex, chargeIndex, amountCents }) =>
      buildAllocation({
        paymentId: ledger.payments[paymentIndex].id,
        chargeId: ledger.charges[chargeIndex].id,
        amountCents,
      }),
    ),
  });
  return { ...account, ...ledger };
}

/** Creates an account whose payment REC-2025-0412 settles one charge of 1,200.00. */
export function createAccountWithPayment(paymentOverrides) {
  return createAccountWithLedger({
    charges: [{ dueDate: '2025-12-05', paidCents: 120_000 }],
    payments: [{ date: '2025-12-12', receiptNumber: 'REC-2025-0412', ...paymentOverrides }],
    allocations: [{ paymentIndex: 0, chargeIndex: 0, amountCents: 120_000 }],
  });
}

/** Signs `account` in, and resolves to the device on the Payments tab. */
export async function launchOnPayments(account) {
  const device = await launchSignedIn(account);
  await openTab('Payments');
  return device;
}

/** Opens the payment of 12 December, and waits for its allocations to load or fail. */
export async function openPaymentDetail() {
  await pressControl(/12 December/);
  await screen.findByTestId('payment-allocations');
  await waitUntilLoaded();
}

/** Signs `account` in, and resolves to the device on the payment of 12 December. */
export async function launchOnPaymentDetail(account) {
  const device = await launchOnPayments(account);
  await openPaymentDetail();
  return device;
}

/** Signs `account` in, and resolves to the device on the statement. */
export async function launchOnStatement(account) {
  const device = await launchSignedIn(account);
  await pressControl('Statement');
  await screen.findByText('Account statement');
  return device;
}

/** Presses the button `name`, and resolves to the text of the PDF that the share sheet receives. */
export async function downloadPdfText(device, name) {
  const { sharedDocuments } = device.files;
  const expectedCount = sharedDocuments.length + 1;
  await pressControl(name);
  await waitFor(() => expect(sharedDocuments).toHaveLength(expectedCount));
  return extractPdfText(sharedDocuments.at(-1).pdfBase64);
}
