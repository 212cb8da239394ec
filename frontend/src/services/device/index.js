import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAppearanceService } from './appearance';
import { createAppStateService } from './appState';
import { createBiometricsService } from './biometrics';
import { createClipboardService } from './clipboard';
import { createClockService } from './clock';
import { createFilesService } from './files';
import { createIdsService } from './ids';
import { createImageCacheService } from './imageCache';
import { createLayoutDirectionService } from './layoutDirection';
import { createLinksService } from './links';
import { createLocalizationService } from './localization';
import { createNetworkService } from './network';
import { createPhotosService } from './photos';
import { createPushService } from './push';
import { createScreenPrivacyService } from './screenPrivacy';
import { createSecureStorageService } from './secureStorage';
import { createSplashScreenService } from './splashScreen';

/** Returns the phone's services. Call it once, before the first render. */
export function createDeviceServices() {
  return {
    appearance: createAppearanceService(),
    appState: createAppStateService(),
    biometrics: createBiometricsService(),
    clipboard: createClipboardService(),
    clock: createClockService(),
    files: createFilesService(),
    ids: createIdsService(),
    imageCache: createImageCacheService(),
    layoutDirection: createLayoutDirectionService(),
    links: createLinksService(),
    localization: createLocalizationService(),
    network: createNetworkService(),
    photos: createPhotosService(),
    push: createPushService(),
    screenPrivacy: createScreenPrivacyService(),
    secureStorage: createSecureStorageService(),
    splashScreen: createSplashScreenService(),
    storage: AsyncStorage,
  };
}
