import { screen, within } from '@testing-library/react-native';
import {
  buildPayment,
  deleteDocument,
  getDateFromToday,
  updateDocument,
  writeDocuments,
} from '../support/emulators';
import {
  createAccountWithCharges,
  launchSignedIn,
  pressControl,
  waitUntilCached,
} from '../support/userActions';

const BANK_ACCOUNT = {
  beneficiaryName: 'Syndicat Al Yasmine',
  bankName: 'Banque du Détroit',
  ribNumber: '999 640 0000123456789012 34',
  swiftCode: 'DEMOMAMC',
};
const DUE_CHARGE = { label: 'Quarter', period: '2027-01', dueDate: getDateFromToday(4) };
const OVERDUE_CHARGE = { amountCents: 50_000, period: '2026-11', dueDate: getDateFromToday(-40) };

async function launchWithLedger({ charges, creditCents, bankAccount = BANK_ACCOUNT }) {
  const account = await createAccountWithCharges(charges, { building: { bankAccount } });
  if (creditCents) {
    const payment = buildPayment({ unitId: account.unit.id, amountCents: creditCents });
    await writeDocuments({ payments: [payment] });
  }
  return { account, device: await launchSignedIn(account) };
}

async function openFromCharge() {
  await pressControl('All charges');
  await pressControl(/Quarter/);
  await pressControl('How to pay');
}

async function findAmountCard() {
  return within(await screen.findByTestId('amount-card'));
}

test('the amount is the balance less the credit, with the deduction shown', async () => {
  await launchWithLedger({ charges: [DUE_CHARGE, OVERDUE_CHARGE], creditCents: 20_000 });

  await pressControl('How to pay');

  expect(await screen.findByTestId('amount-card')).toHaveTextContent(
    /1,500\.00 MAD.*Outstanding balance1,700\.00 MADCredit deducted-200\.00 MAD/,
  );
});

test('with 1,200 due and 5,500 of credit it asks for nothing and says why', async () => {
  await launchWithLedger({ charges: [DUE_CHARGE], creditCents: 550_000 });

  await pressControl('How to pay');

  const amountCard = await findAmountCard();
  expect(amountCard.getByText('0.00 MAD')).toBeOnTheScreen();
  expect(amountCard.getByText(/Your credit covers this/)).toBeOnTheScreen();
  expect(amountCard.queryByRole('button')).toBeNull();
});

test('a resident without charges is told that they are up to date', async () => {
  await launchWithLedger({ charges: [] });

  await pressControl('How to pay');

  expect(await screen.findByText(/You are up to date/)).toBeOnTheScreen();
});

test('each field is copied in the form that a bank accepts', async () => {
  const { device } = await launchWithLedger({ charges: [DUE_CHARGE, OVERDUE_CHARGE] });
  await pressControl('How to pay');

  for (const label of ['Amount', 'Beneficiary', 'Bank', 'Account', 'SWIFT', 'Transfer']) {
    await pressControl(new RegExp(`^Copy ${label}`));
  }

  expect(device.clipboard.copiedTexts).toEqual([
    '1700',
    'Syndicat Al Yasmine',
    'Banque du Détroit',
    '999640000012345678901234',
    'DEMOMAMC',
    'B12 2026-11/2027-01',
  ]);
});

test('the RIB is grouped and isolated left-to-right', async () => {
  await launchWithLedger({ charges: [], bankAccount: { ribNumber: BANK_ACCOUNT.ribNumber } });

  await pressControl('How to pay');

  expect(await screen.findByText('\u2066999 640 0000 1234 5678 9012 34\u2069')).toBeOnTheScreen();
});

test('a charge gets the credit that an older charge leaves', async () => {
  await launchWithLedger({ charges: [DUE_CHARGE, OVERDUE_CHARGE], creditCents: 70_000 });

  await openFromCharge();

  expect((await findAmountCard()).getByText('1,000.00 MAD')).toBeOnTheScreen();
  expect(screen.getByText(/500\.00 MAD of your credit goes to other charges/)).toBeOnTheScreen();
});

test('a charge links to the whole balance when other charges are unpaid', async () => {
  await launchWithLedger({ charges: [DUE_CHARGE, OVERDUE_CHARGE] });
  await openFromCharge();

  await pressControl('Pay the whole balance');

  expect((await findAmountCard()).getByText('1,700.00 MAD')).toBeOnTheScreen();
});

test('a charge due in 31 days can be paid, and is labelled as outside the balance', async () => {
  await launchWithLedger({ charges: [{ ...DUE_CHARGE, dueDate: getDateFromToday(31) }] });

  await openFromCharge();

  expect((await findAmountCard()).getByText('1,200.00 MAD')).toBeOnTheScreen();
  expect(screen.getByText(/not part of your balance yet/)).toBeOnTheScreen();
});

test('a charge that is paid while the screen is open asks for nothing', async () => {
  const { account, device } = await launchWithLedger({ charges: [DUE_CHARGE] });
  await openFromCharge();

  await updateDocument(`charges/${account.charges[0].id}`, { paidCents: 120_000 });
  await device.leaveAndReturn();

  expect(await screen.findByText('This charge is paid in full.')).toBeOnTheScreen();
});

test('a deleted charge is not found', async () => {
  const { account, device } = await launchWithLedger({ charges: [DUE_CHARGE] });
  await openFromCharge();

  await deleteDocument(`charges/${account.charges[0].id}`);
  await device.leaveAndReturn();

  expect(await screen.findByText('Not found')).toBeOnTheScreen();
});

test('a malformed payment replaces the amount with a notice', async () => {
  await launchWithLedger({ charges: [DUE_CHARGE], creditCents: '1200' });

  await pressControl('How to pay');

  await screen.findByText('Bank details');
  expect(screen.getByText('This total can’t be shown')).toBeOnTheScreen();
  expect(screen.queryByTestId('amount-card')).toBeNull();
});

test('a charge that becomes malformed shows the notice, not the balance', async () => {
  const { account, device } = await launchWithLedger({ charges: [DUE_CHARGE, OVERDUE_CHARGE] });
  await openFromCharge();

  await updateDocument(`charges/${account.charges[0].id}`, { amountCents: '1200' });
  await device.leaveAndReturn();

  expect(await screen.findByText('This total can’t be shown')).toBeOnTheScreen();
  expect(screen.queryByTestId('amount-card')).toBeNull();
});

test('without bank details it offers the contact of the manager', async () => {
  const { device } = await launchWithLedger({ charges: [DUE_CHARGE], bankAccount: null });
  await pressControl('How to pay');
  await screen.findByText('No bank details yet');

  await pressControl('Contact the manager');
  await pressControl('Call');

  expect(device.links.openedUrls).toEqual(['tel:+212600000000']);
});

test('after an offline start it shows the cached amount and bank details', async () => {
  const { device } = await launchWithLedger({ charges: [DUE_CHARGE] });
  await waitUntilCached(device, 'Quarter');
  await waitUntilCached(device, 'DEMOMAMC');
  await device.goOffline();
  await device.launch();

  await pressControl('How to pay');

  expect((await findAmountCard()).getByText('1,200.00 MAD')).toBeOnTheScreen();
  expect(screen.getByText('Syndicat Al Yasmine')).toBeOnTheScreen();
  expect(screen.getByText(/Offline – showing data from/)).toBeOnTheScreen();
});

test('the banner goes when Firestore answers again', async () => {
  const { account, device } = await launchWithLedger({ charges: [DUE_CHARGE] });
  await pressControl('How to pay');
  const restoreRequests = device.http.failRequests(/"collectionId":"charges"/);
  await device.leaveAndReturn();
  await screen.findByText(/Offline – showing data from/);

  await updateDocument(`charges/${account.charges[0].id}`, { amountCents: 90_000 });
  restoreRequests();
  await pressControl('Retry');

  expect(await (await findAmountCard()).findByText('900.00 MAD')).toBeOnTheScreen();
  expect(screen.queryByText(/Offline – showing data from/)).toBeNull();
});
