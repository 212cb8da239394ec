import { createListenerSet } from './listenerSet.js';

/** Like the real service, `getInitialUrl` returns a URL once and null afterwards. */
export function createLinksFake() {
  const listeners = createListenerSet();
  let initialUrl = null;
  let hasOpenFailure = false;
  const fake = {
    async getInitialUrl() {
      const url = initialUrl;
      initialUrl = null;
      return url;
    },
    subscribe: listeners.subscribe,
    async openUrl(url) {
      if (hasOpenFailure) {
        throw new Error(`No app can open url "${url}"`);
      }
      fake.openedUrls.push(url);
    },
    async openSystemSettings() {
      fake.systemSettingsOpenCount += 1;
    },

    openedUrls: [],
    systemSettingsOpenCount: 0,
    emitUrl: listeners.emit,
    setInitialUrl(url) {
      initialUrl = url;
    },
    setOpenFailure(nextHasOpenFailure) {
      hasOpenFailure = nextHasOpenFailure;
    },
  };
  return fake;
}
