import * as Notifications from 'expo-notifications';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';
import { createPushService } from '../../services/device/push';

jest.mock('expo-secure-store', () => ({ getItem: jest.fn(), setItem: jest.fn() }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  addPushTokenListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
}));

const OPTIONS = { channelName: 'Notifications' };
const PAYLOAD = { targetType: 'payment', targetId: 'p1', notificationId: 'n1', residentId: 'r1' };
const GRANTED = { status: 'granted', canAskAgain: true };
const DENIED = { status: 'denied', canAskAgain: false };
const UNDETERMINED = { status: 'undetermined', canAskAgain: true };
const ANDROID_REQUESTABLE = { status: 'denied', canAskAgain: true };

let native;

/** Implements `addListener`, a mock, and returns a function that emits to its listeners. */
function mockEmitter(addListener) {
  const listeners = new Set();
  addListener.mockImplementation((listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return (event) => listeners.forEach((listener) => listener(event));
}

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
  native = {
    permission: GRANTED,
    permissionAfterRequest: GRANTED,
    lastResponse: null,
    storedValue: null,
    emitToken: mockEmitter(Notifications.addPushTokenListener),
    emitNotification: mockEmitter(Notifications.addNotificationReceivedListener),
    emitResponse: mockEmitter(Notifications.addNotificationResponseReceivedListener),
  };
  Notifications.getPermissionsAsync.mockImplementation(async () => native.permission);
  Notifications.requestPermissionsAsync.mockImplementation(async () => {
    native.permission = native.permissionAfterRequest;
    return native.permission;
  });
  Notifications.getDevicePushTokenAsync.mockResolvedValue({ type: Platform.OS, data: 'token-1' });
  Notifications.getLastNotificationResponse.mockImplementation(() => native.lastResponse);
  Notifications.clearLastNotificationResponse.mockImplementation(() => {
    native.lastResponse = null;
  });
  SecureStore.getItem.mockImplementation(() => native.storedValue);
  SecureStore.setItem.mockImplementation((key, value) => {
    native.storedValue = value;
  });
});

afterEach(() => jest.useRealTimers());

describe('getPermissionStatus', () => {
  test.each([
    [GRANTED, 'granted'],
    [DENIED, 'denied'],
    [UNDETERMINED, 'undetermined'],
    [ANDROID_REQUESTABLE, 'undetermined'],
  ])('%j is %s', async (permission, expectedStatus) => {
    native.permission = permission;

    expect(await createPushService().getPermissionStatus()).toBe(expectedStatus);
  });

  test('is denied after a refusal, although Android allows a second request', async () => {
    native.permission = ANDROID_REQUESTABLE;
    native.permissionAfterRequest = ANDROID_REQUESTABLE;
    const push = createPushService();

    await push.register(OPTIONS);

    expect(await push.getPermissionStatus()).toBe('denied');
  });
});

describe('register', () => {
  test('requests an undetermined permission and returns the token', async () => {
    native.permission = UNDETERMINED;

    const registration = await createPushService().register(OPTIONS);

    expect(registration).toEqual({ token: 'token-1', platform: Platform.OS });
  });

  test('creates the default channel on Android only', async () => {
    const channel = ['default', { name: 'Notifications', importance: 6 }];

    await createPushService().register(OPTIONS);

    const expectedCalls = Platform.select({ android: [channel], ios: [] });
    expect(Notifications.setNotificationChannelAsync.mock.calls).toEqual(expectedCalls);
  });

  test('returns null when the request is refused', async () => {
    native.permission = UNDETERMINED;
    native.permissionAfterRequest = DENIED;

    expect(await createPushService().register(OPTIONS)).toBeNull();
  });

  test('does not request a denied permission', async () => {
    native.permission = DENIED;

    await createPushService().register(OPTIONS);

    expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  });

  test('returns null when the device cannot issue a token', async () => {
    Notifications.getDevicePushTokenAsync.mockRejectedValue(new Error('SERVICE_NOT_AVAILABLE'));

    expect(await createPushService().register(OPTIONS)).toBeNull();
  });

  test('returns null when the token request times out', async () => {
    jest.useFakeTimers();
    Notifications.getDevicePushTokenAsync.mockReturnValue(new Promise(() => {}));

    const registration = createPushService().register(OPTIONS);
    await jest.advanceTimersByTimeAsync(10_000);

    expect(await registration).toBeNull();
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

describe('unregister', () => {
  test('dismisses delivered notifications and invalidates the token', async () => {
    await createPushService().unregister();

    expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
    expect(Notifications.unregisterForNotificationsAsync).toHaveBeenCalled();
  });

  test('discards a held tap', async () => {
    const push = createPushService();
    tapNotification();

    await push.unregister();

    expect(subscribe(push.onOpen).handler).not.toHaveBeenCalled();
  });

  test('resolves offline', async () => {
    Notifications.unregisterForNotificationsAsync.mockRejectedValue(new Error('offline'));

    await expect(createPushService().unregister()).resolves.toBeUndefined();
  });
});
