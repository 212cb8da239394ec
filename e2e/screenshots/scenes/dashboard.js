import { buildCharge } from '../../../dev/testing/documentBuilders.js';
import { createResidentAccount, writeDocuments } from '../../../dev/testing/emulatorData.js';

const CHARGES_REQUEST = /"collectionId":"charges"/;

function createDashboardScene(name, residentId) {
  return {
    name,
    residentId,
    async run(app) {
      await app.signIn(app.login);
      await app.capture(name);
    },
  };
}

export const scenes = [
  {
    name: 'dashboard-in-arrears',
    async run(app) {
      await app.signIn(app.login);
      await app.capture('dashboard');
      await app.scrollDown();
      await app.capture('dashboard-scrolled');

      await app.pressControl('charges.title');
      await app.capture('charges');
      await app.pressControl('charges.filters.unpaid', 'radio');
      await app.page
        .getByRole('button', { name: app.t('charges.statuses.overdue') })
        .last()
        .click();
      await app.waitUntilLoaded();
      await app.capture('charge-detail');

      await app.pressControl('common.back');
      await app.setOffline(true);
      await app.page
        .getByRole('button', { name: app.t('charges.statuses.due') })
        .last()
        .click();
      await app.scrollDown();
      await app.capture('charge-detail-offline');
      await app.pressControl('common.back');
      await app.pressControl('common.back');
      await app.scrollDown(-2_000);
      await app.capture('dashboard-offline');
    },
  },
  createDashboardScene('dashboard-empty', 'mehdi'),
  createDashboardScene('dashboard-in-credit', 'ingrid'),
  {
    name: 'dashboard-without-data',
    async run(app) {
      const heldRoute = new Promise((resolve) => app.interceptRequests(CHARGES_REQUEST, resolve));
      await app.submitSignIn(app.login);
      await app.findControl('common.tabs.Home', 'tab').waitFor();
      await app.capture('dashboard-loading');

      await app.interceptRequests(CHARGES_REQUEST, (route) => route.abort());
      await (await heldRoute).abort();
      await app.waitForText(app.t('common.errors.offline'));
      await app.capture('dashboard-needs-connection');
    },
  },
  {
    name: 'dashboard-malformed',
    async run(app) {
      const account = await createResidentAccount();
      const charge = buildCharge({ unitId: account.unit.id, amountCents: '1200' });
      await writeDocuments({ charges: [charge] });
      await app.submitSignIn(account);
      await app.waitForText(app.t('common.malformedTitle'));
      await app.capture('dashboard-malformed');
    },
  },
];
