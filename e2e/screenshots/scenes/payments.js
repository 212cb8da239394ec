import { getBusinessDate, getYearOfDate } from '@dwira/domain';
import {
  buildAllocation,
  buildCharge,
  buildPayment,
} from '../../../dev/testing/documentBuilders.js';
import {
  createResidentAccount,
  deleteDocument,
  writeDocuments,
} from '../../../dev/testing/emulatorData.js';

const PAYMENTS_REQUEST = /"collectionId":"payments"/;
const LAST_YEAR = getYearOfDate(getBusinessDate(Date.now())) - 1;

/** Last year has a bounced cheque, a surplus and a cancelled charge. */
async function createIrregularAccount() {
  const account = await createResidentAccount();
  const unitId = account.unit.id;
  const createCharge = (label, monthDay, fields) =>
    buildCharge({ unitId, label, dueDate: `${LAST_YEAR}-${monthDay}`, ...fields });
  const createPayment = (reference, monthDay, fields) =>
    buildPayment({ unitId, reference, date: `${LAST_YEAR}-${monthDay}`, ...fields });
  const monthlyCharge = createCharge('Charges mensuelles', '03-05', { paidCents: 120_000 });
  const cancelledCharge = createCharge('Ravalement de façade', '03-20', {
    amountCents: 80_000,
    paidCents: 30_000,
    status: 'cancelled',
  });
  const cheque = createPayment('4471203', '03-08', {
    method: 'cheque',
    reversedAt: new Date(`${LAST_YEAR}-03-15T10:00:00Z`),
  });
  const transfer = createPayment('VIR-88213', '03-22', {
    amountCents: 200_000,
    payerName: 'Salma Bennani',
  });
  await writeDocuments({
    charges: [monthlyCharge, cancelledCharge],
    payments: [cheque, transfer],
    allocations: [
      buildAllocation({ paymentId: cheque.id, chargeId: monthlyCharge.id }),
      buildAllocation({ paymentId: transfer.id, chargeId: monthlyCharge.id }),
      buildAllocation({
        paymentId: transfer.id,
        chargeId: cancelledCharge.id,
        amountCents: 30_000,
      }),
    ],
  });
  return { ...account, transfer };
}

async function openStatement(app) {
  await app.openTab('Home');
  await app.pressControl('dashboard.statement');
}

function selectYear(app, year) {
  return app.page
    .getByRole('radio', { name: String(year) })
    .last()
    .click();
}

async function openPaymentRow(app, rowIndex) {
  await app.page.getByTestId('payment-row').filter({ visible: true }).nth(rowIndex).click();
  await app.page.getByTestId('payment-allocations').waitFor();
  await app.waitUntilLoaded();
}

export const scenes = [
  {
    name: 'payments-history',
    async run(app) {
      await app.signIn(app.login);
      await app.openTab('Payments');
      await app.capture('payments');
      await openPaymentRow(app, 0);
      await app.capture('payment-detail');
      await app.pressControl('common.back');

      await app.setOffline(true);
      await selectYear(app, LAST_YEAR);
      await app.capture('payments-offline');
      await openPaymentRow(app, 1);
      await app.pressControl('payments.downloadReceipt');
      await app.waitForText(app.t('payments.receiptUnavailable'));
      await app.scrollDown();
      await app.capture('payment-detail-offline');
    },
  },
  {
    name: 'statement-history',
    async run(app) {
      await app.signIn(app.login);
      await openStatement(app);
      await app.capture('statement');
      await app.scrollDown();
      await app.capture('statement-scrolled');

      await app.setOffline(true);
      await app.scrollDown(-2_000);
      await app.page.getByRole('button', { name: 'PDF' }).click();
      await app.waitForText(app.t('statement.unavailable'));
      await app.capture('statement-offline');
    },
  },
  {
    name: 'payments-irregular',
    async run(app) {
      const account = await createIrregularAccount();
      await app.signIn(account);
      await openStatement(app);
      await app.capture('statement-in-credit');
      await selectYear(app, LAST_YEAR);
      await app.scrollDown();
      await app.capture('statement-reversal');
      await app.pressControl('common.back');

      await app.openTab('Payments');
      await openPaymentRow(app, 1);
      await app.capture('payment-reversed');
      await app.pressControl('common.back');
      await openPaymentRow(app, 0);
      await app.scrollDown();
      await app.capture('payment-surplus');

      await deleteDocument(`payments/${account.transfer.id}`);
      await app.pressControl('payments.downloadReceipt');
      await app.waitForText(app.t('common.notFoundHint'));
      await app.capture('payment-not-found');
      await app.page
        .getByRole('button', { name: app.t('common.back') })
        .last()
        .click();

      await openStatement(app);
      await selectYear(app, LAST_YEAR);
      await app.scrollDown(300);
      await app.capture('statement-missing-history');
    },
  },
  {
    name: 'payments-empty',
    residentId: 'mehdi',
    async run(app) {
      await app.signIn(app.login);
      await app.openTab('Payments');
      await app.capture('payments-empty');
      await openStatement(app);
      await app.capture('statement-empty');
    },
  },
  {
    name: 'payments-malformed',
    async run(app) {
      const account = await createIrregularAccount();
      const payment = buildPayment({ unitId: account.unit.id, amountCents: '1200' });
      await writeDocuments({ payments: [payment] });
      await app.signIn(account);
      await app.openTab('Payments');
      await app.capture('payments-malformed');
      await openStatement(app);
      await app.capture('statement-malformed');
    },
  },
  {
    name: 'payments-without-data',
    async run(app) {
      const heldRoute = new Promise((resolve) => app.interceptRequests(PAYMENTS_REQUEST, resolve));
      await app.submitSignIn(app.login);
      await app.openTab('Payments');
      await app.capture('payments-loading');

      await app.interceptRequests(PAYMENTS_REQUEST, (route) => route.abort());
      await (await heldRoute).abort();
      await app.waitForText(app.t('common.errors.offline'));
      await app.capture('payments-needs-connection');
    },
  },
];
