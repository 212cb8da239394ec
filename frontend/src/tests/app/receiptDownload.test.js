import { screen, waitFor } from '@testing-library/react-native';
import { manager, updateDocument } from '../support/emulators';
import {
  createAccountWithPayment,
  downloadPdfText,
  launchOnPaymentDetail,
} from '../support/ledgerActions';
import { pressControl } from '../support/userActions';

const DOWNLOAD_LABEL = 'Download receipt (PDF)';
const FAILURE_MESSAGE = 'Receipt unavailable, try again';
const RECEIPT_REQUEST = /getReceiptPdf/;

test('with Functions down the download fails with a message, and a retry succeeds', async () => {
  const device = await launchOnPaymentDetail(await createAccountWithPayment());
  const restoreRequests = device.http.failRequests(RECEIPT_REQUEST);
  await pressControl(DOWNLOAD_LABEL);
  await screen.findByText(FAILURE_MESSAGE);

  restoreRequests();
  const pdfText = await downloadPdfText(device, DOWNLOAD_LABEL);

  expect(pdfText).toContain('REC-2025-0412');
  expect(screen.queryByText(FAILURE_MESSAGE)).toBeNull();
});

test('a failure of the share sheet shows the message', async () => {
  const device = await launchOnPaymentDetail(await createAccountWithPayment());
  device.files.setShareFailure(true);

  await pressControl(DOWNLOAD_LABEL);

  expect(await screen.findByText(FAILURE_MESSAGE)).toBeOnTheScreen();
});

test('a second tap during the download sends no second request', async () => {
  const device = await launchOnPaymentDetail(await createAccountWithPayment());
  device.http.stallRequests(RECEIPT_REQUEST);
  await pressControl(DOWNLOAD_LABEL);
  await screen.findByRole('button', { name: DOWNLOAD_LABEL, busy: true });

  await pressControl(DOWNLOAD_LABEL);

  await waitFor(() => expect(device.http.findRequests(RECEIPT_REQUEST)).toHaveLength(1));
});

test('after the manager corrects a payment, the next receipt has the new amount', async () => {
  const account = await createAccountWithPayment();
  const device = await launchOnPaymentDetail(account);
  await downloadPdfText(device, DOWNLOAD_LABEL);
  await screen.findByRole('button', { name: DOWNLOAD_LABEL, busy: false });

  await updateDocument(`payments/${account.payments[0].id}`, { amountCents: 150_000 });

  expect(await downloadPdfText(device, DOWNLOAD_LABEL)).toContain('1,500.00 MAD');
});

test('a payment reversed while its detail is open gives the reason and no receipt', async () => {
  const account = await createAccountWithPayment();
  const device = await launchOnPaymentDetail(account);
  await manager.reversePayment({ paymentId: account.payments[0].id });

  await pressControl(DOWNLOAD_LABEL);

  expect(await screen.findByText(/so it has no receipt/)).toBeOnTheScreen();
  expect(device.files.sharedDocuments).toEqual([]);
});
