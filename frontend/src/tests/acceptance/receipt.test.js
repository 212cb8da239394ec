import {
  createAccountWithPayment,
  downloadPdfText,
  launchOnPaymentDetail,
} from '../support/ledgerActions';

test('acceptance check 6: a PDF with the receipt number opens in the share sheet', async () => {
  const device = await launchOnPaymentDetail(await createAccountWithPayment());

  const pdfText = await downloadPdfText(device, 'Download receipt (PDF)');

  expect(pdfText).toContain('REC-2025-0412');
  expect(device.files.sharedDocuments[0].fileName).toMatch(/REC-2025-0412\.pdf$/);
});
