import { createListenerSet } from './listenerSet.js';

/** Follows real time plus an offset. */
export function createClockFake() {
  let offsetMs = 0;
  return {
    getCurrentTime: () => Date.now() + offsetMs,

    setCurrentTime(epochMs) {
      offsetMs = epochMs - Date.now();
    },
    advanceTime(durationMs) {
      offsetMs += durationMs;
    },
  };
}

export function createNetworkFake() {
  const listeners = createListenerSet();
  let isConnected = true;
  return {
    subscribe(listener) {
      const unsubscribe = listeners.subscribe(listener);
      listener(isConnected);
      return unsubscribe;
    },

    setConnected(nextIsConnected) {
      isConnected = nextIsConnected;
      listeners.emit(isConnected);
    },
  };
}

export function createAppStateFake() {
  const listeners = createListenerSet();
  let state = 'active';
  return {
    getState: () => state,
    subscribe: listeners.subscribe,

    setState(nextState) {
      state = nextState;
      listeners.emit(state);
    },
  };
}

export function createLocalizationFake() {
  let languageCodes = ['en'];
  return {
    getLanguageCodes: () => languageCodes,

    setLanguageCodes(nextLanguageCodes) {
      languageCodes = nextLanguageCodes;
    },
  };
}
