import { Platform } from 'react-native';

// Replaces expo-notifications: jest.mock('expo-notifications', () => require(<this file>)).

const GRANTED = { status: 'granted', canAskAgain: true };

export const AndroidImportance = { HIGH: 6 };
export const addNotificationReceivedListener = jest.fn();
export const addNotificationResponseReceivedListener = jest.fn();
export const addPushTokenListener = jest.fn();
export const clearLastNotificationResponse = jest.fn();
export const dismissAllNotificationsAsync = jest.fn();
export const getDevicePushTokenAsync = jest.fn();
export const getLastNotificationResponse = jest.fn();
export const getPermissionsAsync = jest.fn();
export const requestPermissionsAsync = jest.fn();
export const setNotificationChannelAsync = jest.fn();
export const setNotificationHandler = jest.fn();
export const unregisterForNotificationsAsync = jest.fn();

/** Implements `addListener`, a mock, and returns a function that emits to its listeners. */
function mockEmitter(addListener) {
  const listeners = new Set();
  addListener.mockImplementation((listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return (event) => listeners.forEach((listener) => listener(event));
}

/** Implements the mocks over a new native state, and returns that state with its emitters. */
export function mockNativeNotifications() {
  const native = {
    permission: GRANTED,
    permissionAfterRequest: GRANTED,
    lastResponse: null,
    emitToken: mockEmitter(addPushTokenListener),
    emitNotification: mockEmitter(addNotificationReceivedListener),
    emitResponse: mockEmitter(addNotificationResponseReceivedListener),
  };
  getPermissionsAsync.mockImplementation(async () => native.permission);
  requestPermissionsAsync.mockImplementation(async () => {
    native.permission = native.permissionAfterRequest;
    return native.permission;
  });
  getDevicePushTokenAsync.mockResolvedValue({ type: Platform.OS, data: 'token-1' });
  getLastNotificationResponse.mockImplementation(() => native.lastResponse);
  clearLastNotificationResponse.mockImplementation(() => {
    native.lastResponse = null;
  });
  return native;
}
