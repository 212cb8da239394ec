import { getBusinessDate } from '@dwira/domain';
import { expect } from 'vitest';
import { LOOPBACK_HOST, PORTS } from '../../dev/addresses.js';
import { buildExpense } from '../../dev/testing/documentBuilders.js';
import { createResidentAccount, writeDocuments } from '../../dev/testing/emulatorData.js';
import { test } from './previewTest.js';

test('a resident opens an expense and zooms in on its invoice', async ({ openApp }) => {
  const account = await createResidentAccount();
  const expense = buildExpense({
    buildingId: account.building.id,
    date: getBusinessDate(Date.now()),
    attachmentUrl: `http://${LOOPBACK_HOST}:${PORTS.attachments}/door-sensor.jpg`,
  });
  await writeDocuments({ expenses: [expense] });
  const app = await openApp();
  await app.signIn(account);
  await app.openTab('Expenses');
  await app.pressText(expense.description);
  await app.pressControl('expenses.attachment.viewImage');
  const photo = app.page.getByRole('img', { name: 'Photo 1 of 1' }).locator('img');
  await photo.waitFor();
  await app.waitUntilLoaded();
  const { width: fittedWidth } = await photo.boundingBox();

  await app.page.mouse.dblclick(120, 300, { delay: 40 });

  await expect
    .poll(async () => (await photo.boundingBox()).width, { timeout: 10_000 })
    .toBeCloseTo(fittedWidth * 2.5);
});
