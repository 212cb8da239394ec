import * as Linking from 'expo-linking';

/**
 * Delivers each URL once. expo-linking keeps the latest URL in native memory, which survives the
 * reload that changes the layout direction, so it is cleared on delivery. `Linking.getInitialURL`
 * is not used: it returns the launch URL after every reload and cannot be cleared.
 */
export function createLinksService() {
  return {
    /** Returns the undelivered URL that opened the app, or null. */
    async getInitialUrl() {
      const url = Linking.getLinkingURL();
      Linking.clearInitialURL();
      return url ?? null;
    },

    subscribe(listener) {
      const subscription = Linking.addEventListener('url', ({ url }) => {
        Linking.clearInitialURL();
        listener(url);
      });
      return () => subscription.remove();
    },

    /** Rejects when no installed app can open `url`. */
    async openUrl(url) {
      await Linking.openURL(url);
    },

    openSystemSettings: () => Linking.openSettings(),
  };
}
