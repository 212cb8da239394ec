import { randomUUID } from 'node:crypto';
import { createInvitation } from '../../../dev/manager/index.js';
import { createResidentAccount } from '../../../dev/testing/emulatorData.js';
import { PREVIEW_URL } from '../../support/previewServer.js';

async function createInvitationLink() {
  const { resident } = await createResidentAccount({
    unit: { label: 'Appartement C7' },
    resident: { email: `nadia.${randomUUID().slice(0, 6)}@example.com` },
  });
  return `dwira://invite/${await createInvitation({ residentId: resident.id })}`;
}

function launchWithLink(app, link) {
  return app.page.goto(`${PREVIEW_URL}/?link=${encodeURIComponent(link)}`);
}

export const scenes = [
  {
    name: 'account-invitation',
    async run(app) {
      await app.pressControl('signIn.haveInvitation');
      await app.pressControl('account.paste.submit');
      await app.capture('invitation-paste');

      const heldRoute = new Promise((resolve) => app.interceptRequests(/getInvitation/, resolve));
      await app.fillField('account.paste.label', await createInvitationLink());
      await app.pressControl('account.paste.submit');
      await app.capture('invitation-loading');
      await (await heldRoute).abort();
      await app.waitForText(app.t('common.errors.offline'));
      await app.capture('invitation-needs-connection');

      await app.page.unrouteAll();
      await app.pressControl('common.retry');
      await app.waitForText(app.t('account.invitation.emailLabel'));
      await app.capture('invitation');
      await app.fillField('account.password.new', 'short');
      await app.pressControl('account.invitation.submit');
      await app.capture('invitation-invalid-fields');

      await launchWithLink(app, 'dwira://invite/truncated');
      await app.waitForText(app.t('account.invitation.invalid'));
      await app.capture('invitation-no-longer-valid');
    },
  },
  {
    name: 'account-signed-in',
    async run(app) {
      await app.signIn(app.login);
      await app.openTab('Settings');
      await app.pressControl('account.password.title');
      await app.capture('change-password');
      await app.pressControl('account.password.submit');
      await app.capture('change-password-invalid-fields');
      await app.pressControl('common.back');

      await app.pressControl('account.deletion.title');
      await app.capture('delete-data');
      await app.pressControl('account.deletion.submit');
      await app.capture('delete-data-confirmation');

      await launchWithLink(app, await createInvitationLink());
      await app.waitForText(app.t('account.switch.title'));
      await app.capture('invitation-switch-account');
    },
  },
];
