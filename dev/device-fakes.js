import { createBiometricsFake } from './biometrics-fake.js';
import {
  createAppStateFake,
  createClockFake,
  createLocalizationFake,
  createNetworkFake,
} from './device-state-fake.js';
import {
  createAppearanceFake,
  createImageCacheFake,
  createLayoutDirectionFake,
  createScreenPrivacyFake,
  createSplashScreenFake,
} from './display-fake.js';
import { createIdsFake } from './ids-fake.js';
import { createLinksFake } from './links-fake.js';
import { createPhotosFake } from './photos-fake.js';
import { createPushFake } from './push-fake.js';
import { createClipboardFake, createFilesFake } from './sharing-fake.js';
import { createStorageFake } from './storage-fake.js';

/**
 * Returns an in-memory stand-in for each entry of `createDeviceServices()`, replaced by `overrides`.
 * Each has the real service's methods, followed by its scripting methods and recorded calls.
 * Jest and the browser both load these files, so they use neither import.meta nor a Node API.
 */
export function createDeviceFakes(overrides) {
  return {
    appearance: createAppearanceFake(),
    appState: createAppStateFake(),
    biometrics: createBiometricsFake(),
    clipboard: createClipboardFake(),
    clock: createClockFake(),
    files: createFilesFake(),
    ids: createIdsFake(),
    imageCache: createImageCacheFake(),
    layoutDirection: createLayoutDirectionFake(),
    links: createLinksFake(),
    localization: createLocalizationFake(),
    network: createNetworkFake(),
    photos: createPhotosFake(),
    push: createPushFake(),
    screenPrivacy: createScreenPrivacyFake(),
    secureStorage: createStorageFake(),
    splashScreen: createSplashScreenFake(),
    storage: createStorageFake(),
    ...overrides,
  };
}
