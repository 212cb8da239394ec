import { expect } from 'vitest';
import { buildPayment } from '../../dev/testing/documentBuilders.js';
import { createResidentAccount, writeDocuments } from '../../dev/testing/emulatorData.js';
import { test } from './previewTest.js';

test('a resident opens a payment from the statement and downloads its receipt', async ({
  openApp,
}) => {
  const account = await createResidentAccount();
  const payment = buildPayment({
    unitId: account.unit.id,
    date: '2025-12-12',
    receiptNumber: 'REC-2025-0412',
  });
  await writeDocuments({ payments: [payment] });
  const app = await openApp();
  await app.signIn(account);
  await app.pressControl('dashboard.statement');
  await app.page.getByRole('radio', { name: '2025' }).click();
  await app.page.getByTestId('statement-entry').click();

  const download = app.page.waitForEvent('download');
  await app.pressControl('payments.downloadReceipt');

  expect((await download).suggestedFilename()).toMatch(/REC-2025-0412\.pdf$/);
});
