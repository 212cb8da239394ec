import { createListenerSet } from './listenerSet.js';

/** Gives `payload` the fields of the real service, with null for an empty or absent one. */
function normalizePayload({ targetType, targetId, notificationId, residentId }) {
  return {
    targetType: targetType || null,
    targetId: targetId || null,
    notificationId: notificationId || null,
    residentId: residentId || null,
  };
}

/**
 * Returns a scriptable stand-in for the PushService of frontend/src/services/device/push.js.
 * The default `token` is unique, because the server keeps a token for one resident only.
 * A null `token` simulates a device on which push is unavailable.
 */
export function createPushFake({
  permissionStatus = 'granted',
  token = `fake-push-token-${Math.random().toString(36).slice(2)}`,
  platform = 'ios',
} = {}) {
  const state = {
    permissionStatus,
    permissionRequestResult: 'granted',
    permissionRequestCount: 0,
    token,
    isRegistered: false,
    pendingOpenPayload: null,
  };
  const tokenHandlers = createListenerSet();
  const receiveHandlers = createListenerSet();
  const openHandlers = createListenerSet();

  function flushPendingOpen() {
    const payload = state.pendingOpenPayload;
    if (!payload || !openHandlers.hasListeners()) return;
    state.pendingOpenPayload = null;
    openHandlers.emit(payload);
  }

  return {
    getPermissionStatus: async () => state.permissionStatus,
    async register() {
      if (state.permissionStatus === 'undetermined') {
        state.permissionRequestCount += 1;
        state.permissionStatus = state.permissionRequestResult;
      }
      state.isRegistered = state.permissionStatus === 'granted' && state.token !== null;
      return state.isRegistered ? { token: state.token, platform } : null;
    },
    async unregister() {
      state.isRegistered = false;
      state.pendingOpenPayload = null;
    },
    /** The real service uses the id to filter system banners, which this fake does not show. */
    setResidentId() {},
    onTokenChange: tokenHandlers.subscribe,
    onReceive: receiveHandlers.subscribe,
    onOpen(handler) {
      const unsubscribe = openHandlers.subscribe(handler);
      flushPendingOpen();
      return unsubscribe;
    },

    // Scripting and inspection. The real service has none of these.
    getToken: () => state.token,
    isRegistered: () => state.isRegistered,
    getPermissionRequestCount: () => state.permissionRequestCount,
    setPermissionStatus(status) {
      state.permissionStatus = status;
    },
    /** Sets the `status` that the user selects in the permission prompt. */
    setPermissionRequestResult(status) {
      state.permissionRequestResult = status;
    },
    emitTokenChange(nextToken) {
      state.token = nextToken;
      tokenHandlers.emit({ token: nextToken, platform });
    },
    emitReceive(payload) {
      receiveHandlers.emit(normalizePayload(payload));
    },
    /** Simulates a tap. As in a cold start, `payload` is held until a handler subscribes. */
    emitOpen(payload) {
      state.pendingOpenPayload = normalizePayload(payload);
      flushPendingOpen();
    },
  };
}
