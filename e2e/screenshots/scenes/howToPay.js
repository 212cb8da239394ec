import { addDaysToDate, getBusinessDate } from '@dwira/domain';
import { YASMINE_BUILDING } from '../../../dev/seed/properties.js';
import { buildCharge, buildPayment } from '../../../dev/testing/documentBuilders.js';
import {
  createResidentAccount,
  deleteDocument,
  updateDocument,
  writeDocuments,
} from '../../../dev/testing/emulatorData.js';

const getDateFromToday = (dayCount) => addDaysToDate(getBusinessDate(Date.now()), dayCount);

/** Signs in to a new account that owes 1,700.00 and has `creditCents` of unapplied credit. */
async function signInWithCredit(app, creditCents) {
  const account = await createResidentAccount({
    building: {
      bankAccount: YASMINE_BUILDING.bankAccount,
      managerEmail: YASMINE_BUILDING.managerEmail,
    },
    unit: { label: app.locale === 'ar' ? 'الشقة 7' : 'Appartement B12' },
    resident: { locale: app.locale },
  });
  const unitId = account.unit.id;
  const charges = [
    buildCharge({ unitId, label: 'Travaux', amountCents: 50_000, dueDate: getDateFromToday(-40) }),
    buildCharge({ unitId, label: 'Cotisation', dueDate: getDateFromToday(4) }),
  ];
  const payments = [buildPayment({ unitId, amountCents: creditCents })];
  await writeDocuments({ charges, payments });
  await app.signIn(account);
  return { ...account, charges };
}

async function openHowToPay(app) {
  await app.pressControl('common.howToPay');
  await app.findControl('contact.contactManager').waitFor();
}

async function reconnect(app) {
  await app.setOffline(true);
  await app.setOffline(false);
}

export const scenes = [
  {
    name: 'how-to-pay-balance',
    async run(app) {
      const { building } = await signInWithCredit(app, 20_000);
      await openHowToPay(app);
      await app.page.getByRole('button', { name: 'RIB' }).click();
      await app.capture('how-to-pay');
      await app.setOffline(true);
      await app.scrollDown();
      await app.capture('how-to-pay-offline');

      await updateDocument(`buildings/${building.id}`, { bankAccount: null });
      await app.setOffline(false);
      await app.waitForText(app.t('howToPay.noBankTitle'));
      await app.capture('how-to-pay-no-bank');
    },
  },
  {
    name: 'how-to-pay-charge',
    async run(app) {
      const { charges } = await signInWithCredit(app, 20_000);
      await app.page.getByRole('button', { name: 'Cotisation' }).last().click();
      await app.pressControl('contact.askManager');
      await app.capture('contact-question');
      await app.page.keyboard.press('Escape');

      await openHowToPay(app);
      await app.capture('how-to-pay-charge');

      await deleteDocument(`charges/${charges[1].id}`);
      await reconnect(app);
      await app.waitForText(app.t('common.notFoundHint'));
      await app.capture('how-to-pay-not-found');
    },
  },
  {
    name: 'how-to-pay-covered',
    async run(app) {
      await signInWithCredit(app, 550_000);
      await openHowToPay(app);
      await app.capture('how-to-pay-covered');
    },
  },
  {
    name: 'how-to-pay-malformed',
    async run(app) {
      await signInWithCredit(app, '1200');
      await openHowToPay(app);
      await app.capture('how-to-pay-malformed');
    },
  },
];
