import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createPushService } from '../../services/device/push';
import { mockNativeNotifications } from '../support/expoNotificationsMock';

jest.mock('expo-secure-store', () => ({ getItem: jest.fn(), setItem: jest.fn() }));
jest.mock('expo-notifications', () => require('../support/expoNotificationsMock'));

const OPTIONS = { channelName: 'Notifications' };
const GRANTED = { status: 'granted', canAskAgain: true };
const DENIED = { status: 'denied', canAskAgain: false };
const UNDETERMINED = { status: 'undetermined', canAskAgain: true };
const ANDROID_REQUESTABLE = { status: 'denied', canAskAgain: true };

let native;

beforeEach(() => {
  jest.resetAllMocks();
  native = mockNativeNotifications();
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

describe('unregister', () => {
  test('dismisses delivered notifications and invalidates the token', async () => {
    await createPushService().unregister();

    expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
    expect(Notifications.unregisterForNotificationsAsync).toHaveBeenCalled();
  });

  test('resolves offline', async () => {
    Notifications.unregisterForNotificationsAsync.mockRejectedValue(new Error('offline'));

    await expect(createPushService().unregister()).resolves.toBeUndefined();
  });
});
