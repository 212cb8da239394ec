import { addMonthsToMonth, formatMonth, getBusinessDate, getMonthOfDate } from '@dwira/domain';
import { LOOPBACK_HOST, PORTS } from '../../../dev/addresses.js';
import { buildExpense } from '../../../dev/testing/documentBuilders.js';
import {
  createResidentAccount,
  deleteDocument,
  writeDocuments,
} from '../../../dev/testing/emulatorData.js';

const EXPENSES_REQUEST = /"collectionId":"expenses"/;
const ATTACHMENTS_URL = `http://${LOOPBACK_HOST}:${PORTS.attachments}`;
const TODAY = getBusinessDate(Date.now());

async function openExpenses(app, credentials) {
  await app.signIn(credentials);
  await app.openTab('Expenses');
  await app.waitUntilLoaded();
}

/** Opens the tab as a new resident with one expense per entry of `expenseOverrides`. */
async function openOwnExpenses(app, expenseOverrides) {
  const account = await createResidentAccount();
  const expenses = expenseOverrides.map((overrides) =>
    buildExpense({ buildingId: account.building.id, date: TODAY, ...overrides }),
  );
  await writeDocuments({ expenses });
  await openExpenses(app, account);
  return expenses;
}

async function captureDetail(app, description, imageName) {
  await app.pressText(description);
  await app.capture(imageName);
  await app.pressControl('common.back');
}

export const scenes = [
  {
    name: 'expenses-seeded',
    async run(app) {
      await openExpenses(app, app.login);
      await app.pressControl('expenses.previousMonth');
      await app.waitUntilLoaded();
      await app.capture('expenses');
      await app.scrollDown(480);
      await app.capture('expenses-scrolled');
      await app.page.getByTestId('category-legend').getByRole('checkbox').nth(1).click();
      await app.capture('expenses-filtered');

      await app.page.getByTestId('month-button').click();
      await app.capture('expenses-month-picker');
      const previousMonth = formatMonth(addMonthsToMonth(getMonthOfDate(TODAY), -1), app.locale);
      await app.page.getByRole('radio', { name: previousMonth }).click();

      await app.pressControl('expenses.seeYear');
      await app.waitUntilLoaded();
      await app.capture('expense-year');
      await app.scrollDown(700);
      await app.capture('expense-year-scrolled');

      await app.setOffline(true);
      await app.pressControl('expenses.previousYear');
      await app.waitForText(app.t('common.errors.offline'));
      await app.capture('expense-year-needs-connection');
      await app.pressControl('common.back');
      await app.capture('expenses-offline');
      await app.pressControl('expenses.previousMonth');
      await app.waitForText(app.t('common.errors.offline'));
      await app.capture('expenses-needs-connection');
    },
  },
  {
    name: 'expenses-details',
    async run(app) {
      const [image, document, broken, refund] = await openOwnExpenses(app, [
        {
          description: 'Capteur de porte',
          categoryKey: 'elevator',
          amountCents: 130_000,
          attachmentUrl: `${ATTACHMENTS_URL}/door-sensor.jpg`,
        },
        {
          description: 'Révision du surpresseur',
          categoryKey: 'repairs',
          amountCents: 215_000,
          attachmentUrl: `${ATTACHMENTS_URL}/water-pump.pdf`,
        },
        { description: 'Lavage des vitres', attachmentUrl: `${ATTACHMENTS_URL}/missing.jpg` },
        { description: 'Avoir du jardinier', categoryKey: 'garden', amountCents: -45_000 },
      ]);
      await app.scrollDown();
      await app.capture('expenses-refund');
      await captureDetail(app, document.description, 'expense-detail-document');
      await captureDetail(app, broken.description, 'expense-detail-broken');
      await captureDetail(app, refund.description, 'expense-detail-refund');

      await app.pressText(image.description);
      await app.capture('expense-detail-image');
      await app.pressControl('expenses.attachment.viewImage');
      await app.capture('photo-viewer');
      await app.page.mouse.dblclick(120, 300, { delay: 40 });
      await app.capture('photo-viewer-zoomed');
      await app.pressControl('common.close');

      await deleteDocument(`expenses/${image.id}`);
      await app.setOffline(true);
      await app.capture('expense-detail-offline');
      await app.setOffline(false);
      await app.waitForText(app.t('common.errors.not_found'));
      await app.capture('expense-detail-not-found');
    },
  },
  {
    name: 'expenses-without-totals',
    async run(app) {
      await openOwnExpenses(app, [{}, { amountCents: '1200' }]);
      await app.capture('expenses-malformed');
      await app.pressControl('expenses.previousMonth');
      await app.waitForText(app.t('expenses.emptyTitle'));
      await app.capture('expenses-empty');
      await app.pressControl('expenses.seeYear');
      await app.pressControl('expenses.previousYear');
      await app.waitForText(app.t('expenses.year.emptyTitle'));
      await app.capture('expense-year-empty');
      await app.pressControl('common.back');

      const heldRoute = new Promise((resolve) => app.interceptRequests(EXPENSES_REQUEST, resolve));
      await app.pressControl('expenses.previousMonth');
      await app.capture('expenses-loading');
      await (
        await heldRoute
      ).fulfill({
        status: 503,
        headers: { 'Access-Control-Allow-Origin': '*' },
        json: { error: { status: 'UNAVAILABLE' } },
      });
      await app.findControl('common.retry').waitFor();
      await app.capture('expenses-error');
    },
  },
];
