import * as logger from 'firebase-functions/logger';
import { defineSecret } from 'firebase-functions/params';
import { isLoopbackUrl } from '../../config/loopback.js';
import { requireSetting } from '../../config/requiredSettings.js';

export const pushGatewayToken = defineSecret('PUSH_GATEWAY_TOKEN');

const MAX_NOTIFICATIONS_PER_REQUEST = 100;
const REQUEST_TIMEOUT_MS = 20_000;
const GORUSH_PLATFORM_CODES = { ios: 1, android: 2 };
const ANDROID_CHANNEL_ID = 'default';

// BadDeviceToken is not listed: APNs also returns it when the gateway uses the wrong environment.
const DEAD_TOKEN_ERRORS = [
  'Unregistered',
  'ExpiredToken',
  'Requested entity was not found.',
  'NotRegistered',
];

export function isPushGatewayConfigured() {
  return Boolean(process.env.PUSH_GATEWAY_URL);
}

/** Returns the push endpoint under `gatewayUrl`. Throws unless it uses TLS or is on loopback. */
export function getPushEndpoint(gatewayUrl) {
  const endpoint = new URL(`${gatewayUrl.replace(/\/$/, '')}/api/push`);
  if (endpoint.protocol !== 'https:' && !isLoopbackUrl(endpoint)) {
    throw new Error(`PUSH_GATEWAY_URL must use https, received ${endpoint.protocol}`);
  }
  return endpoint;
}

function buildPlatformFields(platform, payload) {
  if (platform === 'android') {
    // No `topic` here: FCM would broadcast to it.
    const android = { priority: 'high', notification: { channel_id: ANDROID_CHANNEL_ID } };
    return { android, data: payload };
  }
  // On iOS, expo-notifications passes only the `body` key to the app.
  const data = { body: payload };
  return { topic: requireSetting('APPLICATION_ID'), push_type: 'alert', sound: 'default', data };
}

/** Posts `notifications`, and returns the gateway's log entries for the failed deliveries. */
async function postNotifications(notifications) {
  const response = await fetch(getPushEndpoint(process.env.PUSH_GATEWAY_URL), {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${pushGatewayToken.value()}`,
      'Content-Type': 'application/json',
    },
    body: JSON.stringify({ notifications }),
    redirect: 'error',
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  if (!response.ok) throw new Error(`push gateway responded with status ${response.status}`);
  const { logs } = await response.json();
  return (logs ?? []).filter((entry) => entry.type === 'failed-push');
}

/**
 * Sends `{title, message, payload}` to each of `devices` (`{token, platform}`), and returns the
 * tokens that Apple or Google report as dead. Throws when the gateway does not accept the request.
 */
export async function sendPush(devices, { title, message, payload }) {
  const notifications = devices.map(({ token, platform }, index) => ({
    notif_id: `${payload.notificationId}:${index}`,
    tokens: [token],
    platform: GORUSH_PLATFORM_CODES[platform],
    title,
    message,
    ...buildPlatformFields(platform, payload),
  }));

  const failures = [];
  for (let offset = 0; offset < notifications.length; offset += MAX_NOTIFICATIONS_PER_REQUEST) {
    const batch = notifications.slice(offset, offset + MAX_NOTIFICATIONS_PER_REQUEST);
    failures.push(...(await postNotifications(batch)));
  }

  const deadTokens = [];
  for (const { notif_id: pushId, tokens } of notifications) {
    const [token] = tokens;
    const failure = failures.find((entry) => entry.notif_id === pushId);
    if (!failure) continue;
    if (DEAD_TOKEN_ERRORS.includes(failure.error)) {
      deadTokens.push(token);
    } else {
      // A network error quotes the APNs URL, which contains the token.
      const reason = String(failure.error).replaceAll(token, '<token>');
      logger.warn('Push was not delivered', { pushId, reason });
    }
  }
  return deadTokens;
}
