import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

const MAX_BLUR_INTENSITY = 1;

export function createScreenPrivacyService() {
  return {
    /** Hides or shows the app's preview in the app switcher. */
    async setEnabled(isEnabled) {
      if (Platform.OS === 'ios') {
        await (isEnabled
          ? ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
          : ScreenCapture.disableAppSwitcherProtectionAsync());
      } else {
        // Android hides the preview with FLAG_SECURE, which also blocks screenshots.
        await (isEnabled
          ? ScreenCapture.preventScreenCaptureAsync()
          : ScreenCapture.allowScreenCaptureAsync());
      }
    },
  };
}
