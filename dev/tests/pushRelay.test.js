import { setTimeout as delay } from 'node:timers/promises';
import { afterEach, beforeEach, expect, onTestFinished, test } from 'vitest';
import { LOOPBACK_HOST } from '../addresses.js';
import { startPushGatewayFake } from '../push-gateway-fake.js';
import { startPushRelay } from '../push-relay.js';

const POLL_OPTIONS = { timeout: 10_000 };

let gateway;

beforeEach(async () => {
  gateway = await startPushGatewayFake({ host: LOOPBACK_HOST, port: 0, bearerToken: 'secret' });
});

afterEach(() => gateway.close());

function postPush(token, title) {
  const data = { body: { targetId: 'p1' } };
  return fetch(`${gateway.url}/api/push`, {
    method: 'POST',
    headers: { Authorization: 'Bearer secret' },
    body: JSON.stringify({
      notifications: [{ tokens: [token], platform: 1, title, message: 'Message', data }],
    }),
  });
}

function collectPushes(token) {
  const pushes = [];
  const onPush = (push) => pushes.push(push);
  onTestFinished(startPushRelay({ gatewayUrl: gateway.url, token, onPush, intervalMs: 10 }));
  return pushes;
}

test('a push to the token is relayed, and a push to another token is not', async () => {
  const pushes = collectPushes('phone');

  await postPush('other-phone', 'Other');
  await postPush('phone', 'Title');

  await expect
    .poll(() => pushes, POLL_OPTIONS)
    .toEqual([{ title: 'Title', message: 'Message', payload: { targetId: 'p1' } }]);
});

test('each push is relayed once', async () => {
  const pushes = collectPushes('phone');
  await postPush('phone', 'First');
  await expect.poll(() => pushes, POLL_OPTIONS).toHaveLength(1);

  await postPush('phone', 'Second');

  await expect
    .poll(() => pushes, POLL_OPTIONS)
    .toMatchObject([{ title: 'First' }, { title: 'Second' }]);
});

test('a push from before the start is not relayed', async () => {
  await postPush('phone', 'Old');
  await delay(5);
  const pushes = collectPushes('phone');

  await postPush('phone', 'New');

  await expect.poll(() => pushes, POLL_OPTIONS).toMatchObject([{ title: 'New' }]);
});

test('the gateway fake allows the preview to poll from another origin', async () => {
  const response = await fetch(`${gateway.url}/pushes?token=phone`);

  expect(response.headers.get('Access-Control-Allow-Origin')).toBe('*');
});
