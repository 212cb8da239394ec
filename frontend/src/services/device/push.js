import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { raceWithTimeout } from '../../utils/raceWithTimeout';
import { loadOpenedPushIds } from './openedPushIds';

/** The server sends this id as `channel_id`. */
const ANDROID_CHANNEL_ID = 'default';
const TOKEN_TIMEOUT_MS = 10_000;

function getForegroundBehavior(isShown) {
  return {
    shouldShowBanner: isShown,
    shouldShowList: isShown,
    // Android shows no banner for a silent notification.
    shouldPlaySound: isShown,
    shouldSetBadge: false,
  };
}

function createRegistration(devicePushToken) {
  return { token: devicePushToken.data, platform: devicePushToken.type };
}

function getPayload(notification) {
  const data = notification.request.content.data ?? {};
  return {
    targetType: data.targetType || null,
    targetId: data.targetId || null,
    notificationId: data.notificationId || null,
    residentId: data.residentId || null,
  };
}

/** Returns the PushService of the phone. Each `on…` method returns an unsubscribe function. */
export function createPushService() {
  const openHandlers = new Set();
  const openedPushIds = loadOpenedPushIds();
  let residentId = null;
  let hasRequestedPermission = false;

  /** Without a handler, the library keeps `response` as its last response for `onOpen`. */
  function deliverResponse(response) {
    if (!response || openHandlers.size === 0) return;
    Notifications.clearLastNotificationResponse();
    const pushId = response.notification.request.identifier;
    if (openedPushIds.has(pushId)) return;
    openedPushIds.add(pushId);
    [...openHandlers].forEach((handler) => handler(getPayload(response.notification)));
  }

  async function getPermissionStatus() {
    const { status, canAskAgain } = await Notifications.getPermissionsAsync();
    // Android 13 and later report "denied" before the first request too.
    const canRequest = status === 'denied' && canAskAgain && !hasRequestedPermission;
    return canRequest ? 'undetermined' : status;
  }

  /** Resolves to `{token, platform}`, or to null when push is denied or unavailable. */
  async function register({ channelName }) {
    try {
      if (Platform.OS === 'android') {
        await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
          name: channelName,
          importance: Notifications.AndroidImportance.HIGH,
        });
      }
      if ((await getPermissionStatus()) === 'undetermined') {
        await Notifications.requestPermissionsAsync();
        hasRequestedPermission = true;
      }
      if ((await getPermissionStatus()) !== 'granted') return null;
      // On iOS this call stays pending while offline. A late token reaches onTokenChange.
      const registration = Notifications.getDevicePushTokenAsync().then(createRegistration);
      return await raceWithTimeout(registration, TOKEN_TIMEOUT_MS, () => null);
    } catch {
      // No Google Play services, no google-services.json or no push entitlement.
      return null;
    }
  }

  /** Never rejects: sign-out must complete offline, where Android cannot delete its token. */
  async function unregister() {
    Notifications.clearLastNotificationResponse();
    const cleanup = Promise.allSettled([
      Notifications.dismissAllNotificationsAsync(),
      Notifications.unregisterForNotificationsAsync(),
    ]);
    await raceWithTimeout(cleanup, TOKEN_TIMEOUT_MS, () => null);
  }

  Notifications.setNotificationHandler({
    handleNotification: async (notification) =>
      getForegroundBehavior(
        residentId !== null && getPayload(notification).residentId === residentId,
      ),
  });
  Notifications.addNotificationResponseReceivedListener(deliverResponse);

  return {
    getPermissionStatus,
    register,
    unregister,
    /** In the foreground, only a push for `nextResidentId` shows a banner; none does for null. */
    setResidentId(nextResidentId) {
      residentId = nextResidentId;
    },
    /** `handler` must not call `register`: the library emits this event for each token request. */
    onTokenChange(handler) {
      const subscription = Notifications.addPushTokenListener((devicePushToken) =>
        handler(createRegistration(devicePushToken)),
      );
      return () => subscription.remove();
    },
    onReceive(handler) {
      const subscription = Notifications.addNotificationReceivedListener((notification) =>
        handler(getPayload(notification)),
      );
      return () => subscription.remove();
    },
    onOpen(handler) {
      openHandlers.add(handler);
      deliverResponse(Notifications.getLastNotificationResponse());
      return () => {
        openHandlers.delete(handler);
      };
    },
  };
}
