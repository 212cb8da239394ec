import { afterAll, expect, test, vi } from 'vitest';
import { buildPayment } from '../../../dev/testing/documentBuilders.js';
import { createPaymentNotifications } from '../../functions/createPaymentNotifications.js';
import { connectIsolatedProject, deleteAllDocuments } from '../isolatedProject.js';
import {
  createResident,
  EXCLUDED_RESIDENTS,
  readInbox,
  writeAndBuildEvent,
} from './notificationData.js';

vi.mock('firebase-functions/logger');

connectIsolatedProject();
afterAll(deleteAllDocuments);

async function recordPayment(resident, overrides) {
  const payment = buildPayment({ unitId: resident.unitId, ...overrides });
  const updatePayment = (fields) => writeAndBuildEvent(`payments/${payment.id}`, fields);
  return { payment, creationEvent: await updatePayment(payment), updatePayment };
}

async function deliverEvents(...events) {
  for (const event of events) await createPaymentNotifications.run(event);
}

async function readTitles(resident) {
  return (await readInbox(resident)).map((item) => item.title);
}

test('the item is unread, targets the payment and states its amount and date', async () => {
  const resident = await createResident();
  const { payment, creationEvent } = await recordPayment(resident);

  await deliverEvents(creationEvent);

  expect(await readInbox(resident)).toMatchObject([
    {
      type: 'payment_recorded',
      body: expect.stringContaining('1,200.00\u00A0MAD dated 4 January 2027'),
      targetType: 'payment',
      targetId: payment.id,
      readAt: null,
    },
  ]);
});

test('each resident of the unit gets an item in their own language', async () => {
  const resident = await createResident();
  const coOwner = await createResident({ unitId: resident.unitId, locale: 'fr' });

  await deliverEvents((await recordPayment(resident)).creationEvent);

  expect(await readTitles(resident)).toEqual(['Payment recorded']);
  expect(await readTitles(coOwner)).toEqual(['Paiement enregistré']);
});

test('the item is kept with notifyPayments off', async () => {
  const resident = await createResident({ notifyPayments: false });

  await deliverEvents((await recordPayment(resident)).creationEvent);

  expect(await readTitles(resident)).toEqual(['Payment recorded']);
});

test('repeated events in reverse order give one item each, in the order of the writes', async () => {
  const resident = await createResident();
  const { creationEvent, updatePayment } = await recordPayment(resident);
  const reversalEvent = await updatePayment({ reversedAt: new Date() });

  await deliverEvents(reversalEvent, creationEvent, reversalEvent, creationEvent);

  expect(await readTitles(resident)).toEqual(['Payment recorded', 'Payment reversed']);
});

test('a corrected reference creates no item', async () => {
  const resident = await createResident();
  const { updatePayment } = await recordPayment(resident);

  await deliverEvents(await updatePayment({ reference: 'VIR-42' }));

  expect(await readInbox(resident)).toEqual([]);
});

test('a payment moved to another unit notifies that unit', async () => {
  const resident = await createResident();
  const { updatePayment } = await recordPayment(await createResident());

  await deliverEvents(await updatePayment({ unitId: resident.unitId }));

  expect(await readTitles(resident)).toEqual(['Payment recorded']);
});

test('a malformed payment is notified only once it is corrected', async () => {
  const resident = await createResident();
  const { creationEvent, updatePayment } = await recordPayment(resident, { amountCents: '1200' });

  await deliverEvents(creationEvent, await updatePayment({ amountCents: 120_000 }));

  expect(await readTitles(resident)).toEqual(['Payment recorded']);
});

test('an imported payment creates no item', async () => {
  const resident = await createResident();

  await deliverEvents((await recordPayment(resident, { isImported: true })).creationEvent);

  expect(await readInbox(resident)).toEqual([]);
});

test.each(EXCLUDED_RESIDENTS)('a resident who %s gets no item', async (description, overrides) => {
  const resident = await createResident(overrides);

  await deliverEvents((await recordPayment(resident)).creationEvent);

  expect(await readInbox(resident)).toEqual([]);
});
