import { expect } from 'vitest';
import { getBusinessDate } from '@dwira/domain';
import { buildCharge } from '../../dev/testing/documentBuilders.js';
import { createResidentAccount, writeDocuments } from '../../dev/testing/emulatorData.js';
import { test } from './previewTest.js';

test('a resident signs in and reads the balance', async ({ openApp }) => {
  const account = await createResidentAccount();
  const dueDate = getBusinessDate(Date.now());
  await writeDocuments({
    charges: [buildCharge({ unitId: account.unit.id, amountCents: 170_000, dueDate })],
  });
  const app = await openApp();

  await app.signIn(account);

  expect(await app.page.getByTestId('balance-card').innerText()).toContain('1,700.00 MAD');
});

test('choosing Arabic mirrors the tab bar', async ({ openApp }) => {
  const app = await openApp();
  await app.signIn(await createResidentAccount());
  await app.openTab('Settings');

  await app.pressText('Language');
  await app.pressText('العربية');

  const settingsTab = app.page.locator('html[dir=rtl]').getByRole('tab', { name: 'الإعدادات' });
  expect((await settingsTab.boundingBox()).x).toBeLessThan(40);
});
