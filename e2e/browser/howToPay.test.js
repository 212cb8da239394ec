import { expect } from 'vitest';
import { YASMINE_BUILDING } from '../../dev/seed/properties.js';
import { createResidentAccount } from '../../dev/testing/emulatorData.js';
import { test } from './previewTest.js';

test('a resident copies the RIB from How to pay', async ({ openApp }) => {
  const { bankAccount } = YASMINE_BUILDING;
  const app = await openApp();
  await app.page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await app.signIn(await createResidentAccount({ building: { bankAccount } }));

  await app.pressControl('common.howToPay');
  await app.page.getByRole('button', { name: 'Copy Account number (RIB)' }).click();
  await app.waitForText('Copied');

  expect(await app.page.evaluate('navigator.clipboard.readText()')).toBe(bankAccount.ribNumber);
});
