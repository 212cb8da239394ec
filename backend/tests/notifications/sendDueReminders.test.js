import { randomUUID } from 'node:crypto';
import { LOCALES } from '@dwira/domain';
import * as logger from 'firebase-functions/logger';
import { afterEach, expect, test, vi } from 'vitest';
import { buildCharge, buildResident } from '../../../dev/testing/documentBuilders.js';
import { writeDocuments } from '../../../dev/testing/emulatorData.js';
import { sendDueReminders } from '../../functions/sendDueReminders.js';
import { connectIsolatedProject, deleteAllDocuments } from '../isolatedProject.js';
import { createResident, EXCLUDED_RESIDENTS, readInbox } from './notificationData.js';

vi.mock('firebase-functions/logger');

const DUE_DATE = '2027-03-10';
const firestore = connectIsolatedProject();

afterEach(deleteAllDocuments);

function runJob(businessDate = DUE_DATE) {
  return sendDueReminders.run({ scheduleTime: `${businessDate}T09:00:00Z` });
}

async function createCharge(resident, overrides) {
  const charge = buildCharge({ unitId: resident.unitId, dueDate: DUE_DATE, ...overrides });
  await writeDocuments({ charges: [charge] });
  return charge;
}

test('a charge is reminded 3 days before its due date and on it, and on no other day', async () => {
  const resident = await createResident();
  await createCharge(resident);
  const itemCounts = [];

  for (const day of ['06', '07', '08', '09', '10', '11']) {
    await runJob(`2027-03-${day}`);
    itemCounts.push((await readInbox(resident)).length);
  }

  expect(itemCounts).toEqual([0, 1, 1, 1, 2, 2]);
});

test('a reminder is unread, targets its charge and states the remaining amount', async () => {
  const resident = await createResident();
  const charge = await createCharge(resident, { amountCents: 80_000, paidCents: 30_000 });

  await runJob('2027-03-07');

  expect(await readInbox(resident)).toMatchObject([
    {
      type: 'reminder',
      title: 'Payment due soon',
      body: '\u2068Monthly charges\u2069: 500.00\u00A0MAD left to pay, due on 10 March 2027.',
      targetType: 'charge',
      targetId: charge.id,
      readAt: null,
    },
  ]);
});

test('each resident of a unit is reminded in their own language', async () => {
  const { unitId } = await createResident();
  const residents = LOCALES.map((locale) => buildResident({ unitId, locale }));
  await writeDocuments({ residents });
  await createCharge(residents[0]);

  await runJob();

  const items = (await Promise.all(residents.map(readInbox))).flat();
  expect(items.map((item) => item.title)).toEqual([
    'Échéance aujourd’hui',
    'Payment due today',
    'تاريخ الاستحقاق اليوم',
    'La cuota vence hoy',
    'Vervaldatum is vandaag',
    'Срок оплаты сегодня',
  ]);
});

test("the amount is in the building's currency", async () => {
  const resident = await createResident({}, { currency: 'EUR' });
  await createCharge(resident);

  await runJob();

  expect((await readInbox(resident))[0].body).toContain('1,200.00\u00A0EUR');
});

test.each([
  ['paid', { paidCents: 120_000 }],
  ['cancelled', { status: 'cancelled' }],
  ["another unit's", { unitId: 'another-unit' }],
])('a charge that is %s has no reminder', async (description, overrides) => {
  const resident = await createResident();
  await createCharge(resident, overrides);

  await runJob();

  expect(await readInbox(resident)).toEqual([]);
});

test.each([...EXCLUDED_RESIDENTS, ['turned reminders off', { notifyReminders: false }]])(
  'a resident who %s has no reminder',
  async (description, overrides) => {
    const resident = await createResident(overrides);
    await createCharge(resident);

    await runJob();

    expect(await readInbox(resident)).toEqual([]);
  },
);

test('a second run leaves a read reminder as it is', async () => {
  const resident = await createResident();
  await createCharge(resident);
  await runJob();
  const [{ id: itemId }] = await readInbox(resident);
  await firestore.doc(`notifications/${itemId}`).update({ readAt: new Date() });
  const expectedInbox = await readInbox(resident);

  await runJob();

  expect(await readInbox(resident)).toEqual(expectedInbox);
});

test('a malformed charge is logged and skipped', async () => {
  const resident = await createResident();
  const malformedCharge = await createCharge(resident, { amountCents: '1200' });
  const validCharge = await createCharge(resident);

  await runJob();

  expect(await readInbox(resident)).toMatchObject([{ targetId: validCharge.id }]);
  expect(logger.error).toHaveBeenCalledWith('Skipped malformed documents', {
    collection: 'charges',
    malformedIds: [malformedCharge.id],
  });
});

test('a slash in the unitId of one resident does not stop the job', async () => {
  await createCharge(await createResident({ unitId: 'B/12' }));
  const resident = await createResident();
  const charge = await createCharge(resident);

  await runJob();

  expect(await readInbox(resident)).toMatchObject([{ targetId: charge.id }]);
});

test('residents and charges beyond the first page are reminded', async () => {
  const residents = Array.from({ length: 1001 }, () => buildResident({ unitId: randomUUID() }));
  const charges = residents.map(({ unitId }) => buildCharge({ unitId, dueDate: DUE_DATE }));
  await writeDocuments({ residents, charges });

  await runJob();

  expect((await firestore.collection('notifications').count().get()).data().count).toBe(1001);
});
