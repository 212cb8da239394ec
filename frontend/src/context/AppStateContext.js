import { createContext, use } from 'react';
import { useStore } from 'zustand';

/** Holds the result of loadAppState. */
export const AppStateContext = createContext(null);

export function useAppStores() {
  return use(AppStateContext);
}

/** Returns the session operations of createSession. */
export function useSession() {
  return useAppStores().session;
}

export function useSessionState(selector) {
  return useStore(useAppStores().sessionStore, selector);
}

export function useSetting(settingName) {
  return useStore(useAppStores().settingsStore, (settings) => settings[settingName]);
}

export function useUpdateSettings() {
  return useAppStores().settingsStore.updateState;
}
