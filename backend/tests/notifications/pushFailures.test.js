import * as logger from 'firebase-functions/logger';
import { expect, test, vi } from 'vitest';
import { getPushEndpoint } from '../../services/push/pushGateway.js';
import { createPushScenario, registerGatewayHooks } from './pushScenario.js';
import { createDeviceToken, readInbox, readTokens } from './notificationData.js';

vi.mock('firebase-functions/logger');

registerGatewayHooks();

test('an outage fails the event and keeps the unread inbox item', async ({ gateway }) => {
  const { resident, runTrigger } = await createPushScenario();
  gateway.setOutage(true);

  await expect(runTrigger()).rejects.toThrow('status 503');

  expect(await readInbox(resident)).toMatchObject([{ readAt: null }]);
});

test('the retry after an outage delivers the push', async ({ gateway }) => {
  const { token, runTrigger } = await createPushScenario();
  gateway.setOutage(true);
  await expect(runTrigger()).rejects.toThrow();
  gateway.setOutage(false);

  await runTrigger();

  expect(gateway.getPushes(token)).toHaveLength(1);
});

test('an incorrect bearer token fails the event', async () => {
  const { runTrigger } = await createPushScenario();
  vi.stubEnv('PUSH_GATEWAY_TOKEN', 'incorrect');

  await expect(runTrigger()).rejects.toThrow('status 401');
});

test.for([
  ['Unregistered', 'ios'],
  ['ExpiredToken', 'ios'],
  ['Requested entity was not found.', 'android'],
  ['NotRegistered', 'android'],
])('the error %s deletes that token only', async ([error, platform], { gateway }) => {
  const { resident, token, runTrigger } = await createPushScenario({ platform });
  const otherDevice = await createDeviceToken(resident);
  gateway.rejectToken(token, error);

  await runTrigger();

  expect(await readTokens(resident)).toEqual([otherDevice.token]);
});

test('BadDeviceToken keeps the token', async ({ gateway }) => {
  const { resident, token, runTrigger } = await createPushScenario();
  gateway.rejectToken(token, 'BadDeviceToken');

  await runTrigger();

  expect(await readTokens(resident)).toEqual([token]);
});

test('a delivery error is logged without the token', async ({ gateway }) => {
  const { token, item, runTrigger } = await createPushScenario();
  gateway.rejectToken(token, `Post "/3/device/${token}": timeout`);

  await runTrigger();

  expect(logger.warn).toHaveBeenCalledWith('Push was not delivered', {
    pushId: `${item.id}:0`,
    reason: 'Post "/3/device/<token>": timeout',
  });
});

test('without an address the item is unread and the log says that push is off', async () => {
  const { resident, runTrigger } = await createPushScenario();
  vi.stubEnv('PUSH_GATEWAY_URL', undefined);

  await runTrigger();

  expect(await readInbox(resident)).toMatchObject([{ readAt: null }]);
  expect(logger.info).toHaveBeenCalledWith('Push is off: PUSH_GATEWAY_URL is not set');
});

test.each(['http://push.example.com', 'http://localhost.example.com'])(
  'the address %s is refused because it has no TLS',
  (gatewayUrl) => {
    expect(() => getPushEndpoint(gatewayUrl)).toThrow('PUSH_GATEWAY_URL must use https');
  },
);

test.each([
  ['https://push.example.com/', 'https://push.example.com/api/push'],
  ['https://example.com/gorush', 'https://example.com/gorush/api/push'],
  ['http://localhost:8088', 'http://localhost:8088/api/push'],
])('the address %s has the endpoint %s', (gatewayUrl, expectedEndpoint) => {
  expect(getPushEndpoint(gatewayUrl).href).toBe(expectedEndpoint);
});
