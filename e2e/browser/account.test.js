import { expect } from 'vitest';
import { createInvitation } from '../../dev/manager/index.js';
import { createResidentAccount } from '../../dev/testing/emulatorData.js';
import { test } from './previewTest.js';

test('a resident joins from a link, enables the lock and unlocks', async ({ openApp }) => {
  const { resident } = await createResidentAccount();
  const link = `dwira://invite/${await createInvitation({ residentId: resident.id })}`;
  const app = await openApp({ search: `?biometrics=face&link=${encodeURIComponent(link)}` });
  const acceptNextPrompt = () => app.page.once('dialog', (prompt) => prompt.accept());

  await app.fillField('account.password.new', 'chosen-password');
  await app.fillField('account.password.repeated', 'chosen-password');
  await app.pressControl('account.invitation.submit');
  acceptNextPrompt();
  await app.pressControl('lock.optIn.accept');
  await app.openTab('Home');
  await app.page.reload();
  await app.waitForText('Not unlocked');
  expect(await app.page.getByRole('tab').count()).toBe(0);
  acceptNextPrompt();
  await app.pressControl('lock.unlock');

  expect(await app.page.getByRole('heading', { name: /B12/ }).innerText()).toContain('B12');
});
