import AsyncStorage from '@react-native-async-storage/async-storage';
import { createDeviceFakes } from '../device-fakes.js';
import { createBrowserBiometrics } from './browserBiometrics.js';
import {
  createBrowserAppState,
  createBrowserLocalization,
  createBrowserNetwork,
} from './browserDeviceState.js';
import { createBrowserLayoutDirection } from './browserLayoutDirection.js';
import { createBrowserLinks } from './browserLinks.js';
import { createBrowserPhotos } from './browserPhotos.js';
import { createBrowserClipboard, createBrowserFiles } from './browserSharing.js';

function createBrowserSecureStorage() {
  const getStorageKey = (key) => `preview.secure.${key}`;
  return {
    getItem: (key) => AsyncStorage.getItem(getStorageKey(key)),
    setItem: (key, value) => AsyncStorage.setItem(getStorageKey(key), value),
    removeItem: (key) => AsyncStorage.removeItem(getStorageKey(key)),
  };
}

/** Returns the device fakes, with browser behaviour where a person who previews the app needs it. */
export function createBrowserServices() {
  return createDeviceFakes({
    appState: createBrowserAppState(),
    biometrics: createBrowserBiometrics(),
    clipboard: createBrowserClipboard(),
    files: createBrowserFiles(),
    layoutDirection: createBrowserLayoutDirection(),
    links: createBrowserLinks(),
    localization: createBrowserLocalization(),
    network: createBrowserNetwork(),
    photos: createBrowserPhotos(),
    secureStorage: createBrowserSecureStorage(),
    storage: AsyncStorage,
  });
}
