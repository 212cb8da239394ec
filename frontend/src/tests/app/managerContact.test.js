import { screen } from '@testing-library/react-native';
import {
  buildExpense,
  buildIncident,
  buildPayment,
  createResidentAccount,
  getDateFromToday,
  writeDocuments,
} from '../support/emulators';
import {
  createAccountWithCharges,
  launchOnSettings,
  launchSignedIn,
  openTab,
  pressControl,
} from '../support/userActions';

const MANAGER_EMAIL = 'karim@example.com';

async function openContactSheet(buildingOverrides) {
  const building = { managerEmail: MANAGER_EMAIL, ...buildingOverrides };
  const device = await launchOnSettings(await createResidentAccount({ building }));
  await pressControl(/Karim Alaoui/);
  return device;
}

async function openCharge(label, locale = 'en') {
  const account = await createAccountWithCharges([{ label, dueDate: getDateFromToday(4) }], {
    building: { managerEmail: MANAGER_EMAIL },
    resident: { locale },
  });
  const device = await launchSignedIn(account);
  await pressControl(/Roof/);
  return device;
}

function parseOpenedEmail(device) {
  const [recipient, query] = device.links.openedUrls[0].split('?');
  const fields = query.split('&').map((field) => field.split('=').map(decodeURIComponent));
  return { recipient, ...Object.fromEntries(fields) };
}

test.each(['06 12 34 56 78', '+212 (0)6 12 34 56 78', '00212612345678'])(
  'the number stored as %s is dialled with its country code',
  async (managerPhone) => {
    const device = await openContactSheet({ managerPhone });

    await pressControl('Call');

    expect(device.links.openedUrls).toEqual(['tel:+212612345678']);
  },
);

test('an email from Settings names the unit', async () => {
  const device = await openContactSheet();

  await pressControl('Send an email');

  expect(parseOpenedEmail(device)).toMatchObject({
    recipient: `mailto:${MANAGER_EMAIL}`,
    subject: 'B12, Résidence Al Yasmine',
  });
});

test('the phone number and the address are copied as plain text', async () => {
  const device = await openContactSheet({ managerPhone: '0612345678' });

  await pressControl('Copy Phone');
  await pressControl('Copy Email');

  expect(device.clipboard.copiedTexts).toEqual(['+212 6 12 34 56 78', MANAGER_EMAIL]);
});

test('a copy is confirmed on its button, inside the sheet', async () => {
  await openContactSheet();

  await pressControl('Copy Phone');

  expect(screen.getByRole('button', { name: 'Copy Phone' })).toHaveTextContent(/Copied/);
});

test('a phone without an email app is told to copy the address', async () => {
  const device = await openContactSheet();
  device.links.setOpenFailure(true);

  await pressControl('Send an email');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Copy the address instead/);
});

test('an undialable number has an explanation and no Call button', async () => {
  await openContactSheet({ managerPhone: '06 12 34' });

  expect(screen.getByText(/This number looks incomplete/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Call' })).toBeNull();
});

test('a manager without an email can only be called', async () => {
  await openContactSheet({ managerEmail: null });

  expect(screen.getByRole('button', { name: 'Call' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Send an email' })).toBeNull();
});

test('a manager without any contact details gets an explanation', async () => {
  await openContactSheet({ managerPhone: '', managerEmail: null });

  expect(screen.getByText(/hasn’t added a phone number or an email/)).toBeOnTheScreen();
});

test('a question about a charge prefills the unit and the label as typed', async () => {
  const label = 'Roof &bcc=x@example.com <b>50%</b> {{topic}} $t(common.back)';
  const device = await openCharge(label);

  await pressControl('Ask the manager about this');
  await pressControl('Send an email');

  expect(parseOpenedEmail(device)).toEqual({
    recipient: `mailto:${MANAGER_EMAIL}`,
    subject: 'Question about a charge – B12, Résidence Al Yasmine',
    body: expect.stringContaining(`Question about a charge: ${label}, `),
  });
});

test.each([
  ['a payment', 'Payments', /Bank transfer/, 'REC-2027-0001'],
  ['an expense', 'Expenses', /Stairwell cleaning/, 'Stairwell cleaning'],
  ['an incident', 'Incidents', /Elevator stops/, 'Elevator stops between floors'],
])('a question about %s names it', async (topic, tabName, rowName, expectedLabel) => {
  const account = await createResidentAccount();
  const buildingId = account.building.id;
  await writeDocuments({
    payments: [buildPayment({ unitId: account.unit.id, isImported: true })],
    expenses: [buildExpense({ buildingId, date: getDateFromToday(0) })],
    incidents: [buildIncident({ buildingId, residentId: account.resident.id })],
  });
  const device = await launchSignedIn(account);
  await openTab(tabName);
  await pressControl(rowName);

  await pressControl('Ask the manager about this');
  await pressControl('Send an email');

  expect(parseOpenedEmail(device).body).toContain(`Question about ${topic}: ${expectedLabel}, `);
});

test('a question in Arabic has no isolate characters', async () => {
  const device = await openCharge('Roof', 'ar');

  await pressControl('اسأل السنديك عن هذا');
  await pressControl('إرسال رسالة');

  const { subject, body } = parseOpenedEmail(device);
  expect(body).toContain('سؤال عن أحد الواجبات: Roof');
  expect(subject + body).not.toMatch(/[\u2066-\u2069]/);
});
