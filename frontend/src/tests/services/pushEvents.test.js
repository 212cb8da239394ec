import * as Notifications from 'expo-notifications';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';
import { createPushService } from '../../services/device/push';
import { mockNativeNotifications } from '../support/expoNotificationsMock';

jest.mock('expo-secure-store', () => ({ getItem: jest.fn(), setItem: jest.fn() }));
jest.mock('expo-notifications', () => require('../support/expoNotificationsMock'));

const PAYLOAD = { targetType: 'payment', targetId: 'p1', notificationId: 'n1', residentId: 'r1' };

let native;

function buildNotification(data = PAYLOAD, identifier = 'push-1') {
  return { request: { identifier, content: { data } } };
}

function tapNotification(notification = buildNotification()) {
  native.lastResponse = { notification };
  native.emitResponse({ notification });
}

function subscribe(subscribeHandler) {
  const handler = jest.fn();
  return { handler, unsubscribe: subscribeHandler(handler) };
}

beforeEach(() => {
  jest.resetAllMocks();
  native = mockNativeNotifications();
  let storedValue = null;
  SecureStore.getItem.mockImplementation(() => storedValue);
  SecureStore.setItem.mockImplementation((key, value) => {
    storedValue = value;
  });
});

describe('onTokenChange and onReceive', () => {
  test('a refreshed token is delivered', () => {
    const { handler } = subscribe(createPushService().onTokenChange);

    native.emitToken({ type: Platform.OS, data: 'token-2' });

    expect(handler.mock.calls).toEqual([[{ token: 'token-2', platform: Platform.OS }]]);
  });

  test('a received push is delivered without the fields that FCM adds', () => {
    const { handler } = subscribe(createPushService().onReceive);

    native.emitNotification(buildNotification({ ...PAYLOAD, 'google.ttl': 60 }));

    expect(handler.mock.calls).toEqual([[PAYLOAD]]);
  });

  test('a push without data has a null target', () => {
    const { handler } = subscribe(createPushService().onReceive);

    native.emitNotification(buildNotification(null));

    expect(handler.mock.calls[0][0]).toMatchObject({ targetType: null, targetId: null });
  });

  test('an unsubscribed handler is not called', () => {
    const { handler, unsubscribe } = subscribe(createPushService().onReceive);

    unsubscribe();
    native.emitNotification(buildNotification());

    expect(handler).not.toHaveBeenCalled();
  });

  test.each([
    ["the resident's push shows a banner", PAYLOAD.residentId, true],
    ["another resident's push shows no banner", 'other-resident', false],
  ])('%s in the foreground', async (description, residentId, shouldShowBanner) => {
    createPushService().setResidentId(residentId);

    const [{ handleNotification }] = Notifications.setNotificationHandler.mock.calls[0];

    expect(await handleNotification(buildNotification())).toMatchObject({ shouldShowBanner });
  });
});

describe('onOpen', () => {
  test('a cold-start tap is delivered once, although the listener also reports it', () => {
    tapNotification();
    const { handler } = subscribe(createPushService().onOpen);

    tapNotification();

    expect(handler.mock.calls).toEqual([[PAYLOAD]]);
  });

  test('each tapped push is delivered', () => {
    const { handler } = subscribe(createPushService().onOpen);

    tapNotification(buildNotification(PAYLOAD, 'push-1'));
    tapNotification(buildNotification(PAYLOAD, 'push-2'));

    expect(handler).toHaveBeenCalledTimes(2);
  });

  test('a tap without a handler is held for the next one', () => {
    const push = createPushService();
    subscribe(push.onOpen).unsubscribe();

    tapNotification();

    expect(subscribe(push.onOpen).handler.mock.calls).toEqual([[PAYLOAD]]);
  });

  test('unregister discards a held tap', async () => {
    const push = createPushService();
    tapNotification();

    await push.unregister();

    expect(subscribe(push.onOpen).handler).not.toHaveBeenCalled();
  });

  test('a delivered tap is not replayed to a later handler', () => {
    const push = createPushService();
    const { unsubscribe } = subscribe(push.onOpen);
    tapNotification();

    unsubscribe();

    expect(subscribe(push.onOpen).handler).not.toHaveBeenCalled();
  });

  test('the launching tap is not replayed when Android restores the app', () => {
    tapNotification();
    subscribe(createPushService().onOpen);

    native.lastResponse = { notification: buildNotification() };

    expect(subscribe(createPushService().onOpen).handler).not.toHaveBeenCalled();
  });

  test('a tap is delivered when storage fails', () => {
    const throwStorageError = () => {
      throw new Error('keystore is unavailable');
    };
    SecureStore.getItem.mockImplementation(throwStorageError);
    SecureStore.setItem.mockImplementation(throwStorageError);

    tapNotification();

    expect(subscribe(createPushService().onOpen).handler).toHaveBeenCalledTimes(1);
  });
});
