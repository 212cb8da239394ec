import { buildNotification } from '../../../dev/testing/documentBuilders.js';
import { createResidentAccount, writeDocuments } from '../../../dev/testing/emulatorData.js';

const INBOX_REQUEST = /runQuery.*"collectionId":"notifications"/;
const SAVE_REQUEST = /:commit.*"notify/;
const ANNOUNCEMENT = {
  title: 'Coupure d’eau mardi matin',
  body: 'L’eau sera coupée de 9 h à 12 h dans les blocs A et B, pour le remplacement du surpresseur.\n\nPensez à prévoir une réserve. Merci de votre compréhension.',
};

const openInbox = (app) =>
  app.page.getByRole('button', { name: app.t('notifications.title') }).click();

const setPermissionStatus = (app, status) =>
  app.page.evaluate((value) => globalThis.previewServices.push.setPermissionStatus(value), status);

const createAccount = (app) => createResidentAccount({ resident: { locale: app.locale } });

export const scenes = [
  {
    name: 'notifications-inbox',
    async run(app) {
      await app.signIn(app.login);
      await app.capture('notifications-bell');
      await openInbox(app);
      await app.page.getByTestId('inbox-list').waitFor();
      await app.capture('notifications-inbox');
      await app.setOffline(true);
      await app.scrollDown();
      await app.capture('notifications-inbox-offline');
    },
  },
  {
    name: 'notifications-detail',
    async run(app) {
      const account = await createAccount(app);
      const residentId = account.resident.id;
      await app.signIn(account);
      await openInbox(app);
      await app.waitForText(app.t('notifications.empty.title'));
      await app.capture('notifications-empty');

      const item = buildNotification({ residentId, readAt: null, ...ANNOUNCEMENT });
      await writeDocuments({ notifications: [item] });
      await app.page.getByTestId('push-banner').waitFor();
      await app.capture('notifications-push-banner');
      await app.page.getByTestId('push-banner').click();
      await app.page.getByRole('heading', { name: item.title }).waitFor();
      await app.capture('notifications-detail');

      await app.page.evaluate((payload) => globalThis.previewServices.push.emitOpen(payload), {
        residentId,
        notificationId: 'deleted',
      });
      await app.waitForText(app.t('common.notFoundHint'));
      await app.capture('notifications-not-found');
    },
  },
  {
    name: 'notifications-without-data',
    async run(app) {
      const heldRoute = new Promise((resolve) => app.interceptRequests(INBOX_REQUEST, resolve));
      await app.signIn(app.login);
      await openInbox(app);
      await app.capture('notifications-loading');

      await app.interceptRequests(INBOX_REQUEST, (route) => route.abort());
      await (await heldRoute).abort();
      await app.waitForText(app.t('common.errors.offline'));
      await app.capture('notifications-needs-connection');

      await app.interceptRequests(INBOX_REQUEST, (route) =>
        route.fulfill({ status: 503, json: {} }),
      );
      await app.pressControl('common.retry');
      await app.waitForText(app.t('common.errors.unavailable'));
      await app.capture('notifications-error');
    },
  },
  {
    name: 'notifications-permission',
    async run(app) {
      await app.findControl('signIn.submit').waitFor();
      await setPermissionStatus(app, 'undetermined');
      await app.submitSignIn(await createAccount(app));
      await app.waitForText(app.t('notifications.prompt.title'));
      await app.capture('notifications-prompt');

      await app.page.evaluate(() =>
        globalThis.previewServices.push.setPermissionRequestResult('denied'),
      );
      await app.pressControl('notifications.turnOn');
      await app.openTab('Settings');
      await app.interceptRequests(SAVE_REQUEST, (route) => route.abort());
      await app.findControl('common.openSystemSettings').scrollIntoViewIfNeeded();
      await app.pressControl('notifications.toggles.notifyIncidents', 'switch');
      await app.capture('notifications-settings');
    },
  },
];
