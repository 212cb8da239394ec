import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { expect } from 'vitest';
import { findDocuments } from '../../dev/manager/documents.js';
import { buildCharge } from '../../dev/testing/documentBuilders.js';
import { createResidentAccount, writeDocuments } from '../../dev/testing/emulatorData.js';
import { test } from './previewTest.js';

function runManagerCommand(...commandArguments) {
  return promisify(execFile)('npm', ['run', 'manager', '--', ...commandArguments]);
}

test('a payment from the manager CLI shows a banner that opens the payment', async ({
  openApp,
}) => {
  const account = await createResidentAccount();
  await writeDocuments({ charges: [buildCharge({ unitId: account.unit.id })] });
  const app = await openApp();
  await app.signIn(account);
  await expect
    .poll(() => findDocuments('deviceTokens', 'residentId', account.resident.id), {
      timeout: 20_000,
    })
    .toHaveLength(1);

  await runManagerCommand('record-payment', '--unit', account.unit.id);
  await app.page.getByTestId('push-banner').click();

  const allocations = app.page.getByTestId('payment-allocations');
  expect(await allocations.getByRole('button').innerText()).toContain('Monthly charges');
});
