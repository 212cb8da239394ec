import { expect, test } from 'vitest';
import { createPushScenario, registerGatewayHooks } from './pushScenario.js';
import { createDeviceToken, EXCLUDED_RESIDENTS, readInbox } from './notificationData.js';

registerGatewayHooks();

test('an iOS push has a topic, and its payload under data.body', async ({ gateway }) => {
  const itemFields = { type: 'payment_recorded', targetType: 'payment', targetId: 'p1' };
  const { resident, token, item, runTrigger } = await createPushScenario({ itemFields });

  await runTrigger();

  const target = { targetType: 'payment', targetId: 'p1' };
  expect(gateway.getPushes(token)[0].request).toEqual({
    notif_id: `${item.id}:0`,
    tokens: [token],
    platform: 1,
    title: 'Payment recorded',
    message: 'Tap to see the payment and its receipt.',
    topic: 'ma.dwira.test',
    push_type: 'alert',
    sound: 'default',
    data: { body: { ...target, notificationId: item.id, residentId: resident.id } },
  });
});

test('an Android push has a channel, flat string data and no topic', async ({ gateway }) => {
  const { resident, token, item, runTrigger } = await createPushScenario({
    platform: 'android',
    itemFields: { targetType: null, targetId: null },
  });

  await runTrigger();

  expect(gateway.getPushes(token)[0].request).toEqual({
    notif_id: `${item.id}:0`,
    tokens: [token],
    platform: 2,
    title: 'New message',
    message: 'Your property manager has sent you a message.',
    android: { priority: 'high', notification: { channel_id: 'default' } },
    data: { targetType: '', targetId: '', notificationId: item.id, residentId: resident.id },
  });
});

test.for(['reminder', 'payment_recorded', 'incident_update', 'announcement', 'future_type'])(
  "a push of type %s has none of the inbox item's text",
  async (type, { gateway }) => {
    const itemFields = { type, title: 'Confidential title', body: 'Confidential body' };
    const { token, runTrigger } = await createPushScenario({ itemFields });

    await runTrigger();

    expect(gateway.getPushes(token)).toHaveLength(1);
    expect(JSON.stringify(gateway.getPushes(token))).not.toMatch(/Confidential|push\./);
  },
);

test("a push is in the resident's language", async ({ gateway }) => {
  const { token, runTrigger } = await createPushScenario({ residentFields: { locale: 'ar' } });

  await runTrigger();

  expect(gateway.getPushes(token)).toMatchObject([{ title: 'رسالة جديدة' }]);
});

test('more phones than one request allows each get one push', async ({ gateway }) => {
  const { resident, runTrigger } = await createPushScenario();
  const devices = await Promise.all(Array.from({ length: 101 }, () => createDeviceToken(resident)));

  await runTrigger();

  expect(devices.flatMap(({ token }) => gateway.getPushes(token))).toHaveLength(101);
});

test.for([
  ['notifyReminders', 'reminder', 0],
  ['notifyPayments', 'payment_recorded', 0],
  ['notifyIncidents', 'incident_update', 0],
  ['notifyPayments', 'incident_update', 1],
  ['notifyIncidents', 'announcement', 1],
])(
  'with %s off, an item of type %s gives %i pushes',
  async ([toggleName, type, expectedCount], { gateway }) => {
    const { token, runTrigger } = await createPushScenario({
      residentFields: { [toggleName]: false },
      itemFields: { type },
    });

    await runTrigger();

    expect(gateway.getPushes(token)).toHaveLength(expectedCount);
  },
);

test.for(EXCLUDED_RESIDENTS)(
  'a resident who %s gets no push',
  async ([, residentFields], { gateway }) => {
    const { token, runTrigger } = await createPushScenario({ residentFields });

    await runTrigger();

    expect(gateway.getPushes(token)).toEqual([]);
  },
);

test('a repeated event sends no second push', async ({ gateway }) => {
  const { token, runTrigger } = await createPushScenario();
  await runTrigger();

  await runTrigger();

  expect(gateway.getPushes(token)).toHaveLength(1);
});

test('an item that was read before its event stays read, without a push', async ({ gateway }) => {
  const readAt = new Date();
  const { resident, token, runTrigger } = await createPushScenario({ itemFields: { readAt } });

  await runTrigger();

  expect((await readInbox(resident))[0].readAt.toDate()).toEqual(readAt);
  expect(gateway.getPushes(token)).toEqual([]);
});

test('an item with a slash in its residentId is skipped without a retry', async () => {
  const { runTrigger } = await createPushScenario({ itemFields: { residentId: 'residents/r1' } });

  await expect(runTrigger()).resolves.toBeUndefined();
});
