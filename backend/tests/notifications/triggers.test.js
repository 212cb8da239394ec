import { expect, test } from 'vitest';
import { LOOPBACK_HOST, PORTS } from '../../../dev/addresses.js';
import { connectAdmin } from '../../../dev/admin.js';
import {
  buildIncident,
  buildNotification,
  buildPayment,
} from '../../../dev/testing/documentBuilders.js';
import { writeDocuments } from '../../../dev/testing/emulatorData.js';
import { createDeviceToken, createResident, readInbox, readTokens } from './notificationData.js';

const POLL_OPTIONS = { timeout: 25_000, interval: 200 };
const { firestore } = connectAdmin();

async function fetchPushes(token) {
  const url = `http://${LOOPBACK_HOST}:${PORTS.pushGateway}/pushes?token=${token}`;
  return (await fetch(url)).json();
}

async function createResidentWithPhone() {
  const resident = await createResident();
  const { token } = await createDeviceToken(resident);
  return { resident, pollPushes: () => expect.poll(() => fetchPushes(token), POLL_OPTIONS) };
}

test('a recorded payment reaches the gateway', async () => {
  const { resident, pollPushes } = await createResidentWithPhone();
  const payment = buildPayment({ unitId: resident.unitId });

  await writeDocuments({ payments: [payment] });

  const payload = { targetType: 'payment', targetId: payment.id, residentId: resident.id };
  await pollPushes().toMatchObject([{ title: 'Payment recorded', payload }]);
});

test('a reversed payment reaches the gateway as a reversal', async () => {
  const { resident, pollPushes } = await createResidentWithPhone();
  const payment = buildPayment({ unitId: resident.unitId });
  await writeDocuments({ payments: [payment] });
  await pollPushes().toHaveLength(1);

  await firestore.doc(`payments/${payment.id}`).update({ reversedAt: new Date() });

  await pollPushes().toMatchObject([{ title: 'Payment recorded' }, { title: 'Payment reversed' }]);
});

test("an incident's status change reaches the gateway and the timeline", async () => {
  const { resident, pollPushes } = await createResidentWithPhone();
  const incident = buildIncident({ residentId: resident.id });
  await writeDocuments({ incidents: [incident] });
  const reference = firestore.doc(`incidents/${incident.id}`);

  const { writeTime } = await reference.update({ status: 'in_progress' });

  await pollPushes().toMatchObject([
    { payload: { targetType: 'incident', targetId: incident.id } },
  ]);
  expect((await reference.get()).get('statusHistory')).toEqual([
    { status: 'in_progress', changedAt: writeTime },
  ]);
});

test('status changes in quick succession each get one timeline entry', async () => {
  const { resident, pollPushes } = await createResidentWithPhone();
  const incident = buildIncident({ residentId: resident.id });
  await writeDocuments({ incidents: [incident] });
  const reference = firestore.doc(`incidents/${incident.id}`);

  for (const status of ['in_progress', 'resolved', 'in_progress']) {
    await reference.update({ status });
  }

  await pollPushes().toHaveLength(3);
  expect((await reference.get()).get('statusHistory')).toHaveLength(3);
});

test('an announcement without readAt reaches the gateway and is stored as unread', async () => {
  const { resident, pollPushes } = await createResidentWithPhone();
  const announcement = buildNotification({ residentId: resident.id });

  await writeDocuments({ notifications: [announcement] });

  await pollPushes().toMatchObject([{ payload: { notificationId: announcement.id } }]);
  expect(await readInbox(resident)).toMatchObject([{ readAt: null }]);
});

test("a phone's token moves to the resident who registers it last", async () => {
  const [previousResident, latestResident] = await Promise.all([
    createResident(),
    createResident(),
  ]);
  const { token } = await createDeviceToken(previousResident);

  await createDeviceToken(latestResident, { token });

  await expect.poll(() => readTokens(previousResident), POLL_OPTIONS).toEqual([]);
  expect(await readTokens(latestResident)).toEqual([token]);
});
