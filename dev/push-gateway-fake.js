import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

const MAX_NOTIFICATION_COUNT = 100;
const IOS_PLATFORM_CODE = 1;
const PLATFORMS_BY_CODE = { 1: 'ios', 2: 'android' };
const DEAD_TOKEN_ERRORS = { ios: 'Unregistered', android: 'Requested entity was not found.' };

function createErrorReply(status, message) {
  return { status, body: { code: status, message } };
}

function isValidNotification(notification) {
  return Array.isArray(notification?.tokens) && notification.platform in PLATFORMS_BY_CODE;
}

/** Returns the data that expo-notifications would pass to the app for `notification`. */
function getPayload(notification) {
  return notification.platform === IOS_PLATFORM_CODE ? notification.data?.body : notification.data;
}

/**
 * Starts a stand-in for gorush in sync mode, behind a proxy that checks `bearerToken`. It keeps
 * each push in memory, where `GET /pushes?token=<device token>` lists it. Port 0 is ephemeral.
 */
export async function startPushGatewayFake({ host, port, bearerToken }) {
  const pushes = [];
  const errorsByToken = new Map();
  let isUnavailable = false;

  function getPushes(token) {
    return pushes.filter((push) => push.token === token);
  }

  /** Stores the push for `token`, and returns the log entries of a failed delivery. */
  function deliverPush(notification, token) {
    const platform = PLATFORMS_BY_CODE[notification.platform];
    if (errorsByToken.has(token)) {
      const error = errorsByToken.get(token) ?? DEAD_TOKEN_ERRORS[platform];
      return [{ notif_id: notification.notif_id, type: 'failed-push', platform, error }];
    }
    pushes.push({
      id: randomUUID(),
      receivedAt: Date.now(),
      token,
      platform,
      title: notification.title,
      message: notification.message,
      payload: getPayload(notification),
      request: notification,
    });
    return [];
  }

  async function handlePushRequest(request) {
    if (isUnavailable) return createErrorReply(503, 'simulated outage');
    if (request.headers.authorization !== `Bearer ${bearerToken}`) {
      return createErrorReply(401, 'bearer token is missing or incorrect');
    }
    const notifications = (await json(request).catch(() => null))?.notifications;
    if (!Array.isArray(notifications) || !notifications.every(isValidNotification)) {
      return createErrorReply(400, 'notifications must be an array of {tokens, platform}');
    }
    if (notifications.length === 0 || notifications.length > MAX_NOTIFICATION_COUNT) {
      return createErrorReply(400, `notifications must have 1 to ${MAX_NOTIFICATION_COUNT} items`);
    }
    const logs = notifications.flatMap((notification) =>
      notification.tokens.flatMap((token) => deliverPush(notification, token)),
    );
    const counts = notifications.flatMap((notification) => notification.tokens).length;
    return { status: 200, body: { success: 'ok', counts, logs } };
  }

  async function routeRequest(request) {
    const [pathname, query] = request.url.split('?');
    const route = `${request.method} ${pathname}`;
    if (route === 'POST /api/push') return handlePushRequest(request);
    if (route === 'GET /pushes') {
      return { status: 200, body: getPushes(new URLSearchParams(query).get('token')) };
    }
    return createErrorReply(404, `no route for ${route}`);
  }

  const server = createServer(async (request, response) => {
    const { status, body } = await routeRequest(request);
    response.writeHead(status, {
      'Access-Control-Allow-Origin': '*',
      'Cache-Control': 'no-store',
      'Content-Type': 'application/json',
    });
    response.end(JSON.stringify(body));
  });
  await once(server.listen(port, host), 'listening');

  return {
    url: `http://${host}:${server.address().port}`,
    getPushes,
    /** Fails each push to `token` with `error`; by default, its platform's dead-token error. */
    rejectToken(token, error = null) {
      errorsByToken.set(token, error);
    },
    /** While `isOutage` is true, POST /api/push responds with status 503. */
    setOutage(isOutage) {
      isUnavailable = isOutage;
    },
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
