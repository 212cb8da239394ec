import {
  AuthenticationType,
  authenticateAsync,
  isEnrolledAsync,
  supportedAuthenticationTypesAsync,
} from 'expo-local-authentication';
import { AppState } from 'react-native';

// Android reports "not_enrolled" during a lockout, so no error may unlock the app.
const PASSWORD_REQUIRED_ERRORS = [
  'lockout',
  'user_fallback',
  'not_enrolled',
  'not_available',
  'passcode_not_set',
];
const INTERRUPTION_ERRORS = ['system_cancel', 'app_cancel'];

/**
 * Android never reports a wrong finger, so "user_cancel" is a failure. It also reports a system
 * interruption as "user_cancel", which only `hasEnteredBackground` distinguishes.
 */
function getPromptResult({ success, error }, hasEnteredBackground) {
  if (success) {
    return 'success';
  }
  if (PASSWORD_REQUIRED_ERRORS.includes(error)) {
    return 'password_required';
  }
  return hasEnteredBackground || INTERRUPTION_ERRORS.includes(error) ? 'interrupted' : 'failed';
}

export function createBiometricsService() {
  return {
    /** Returns `{isAvailable, kind}`. A device with both sensors has the kind "fingerprint". */
    async getAvailability() {
      const [isAvailable, types] = await Promise.all([
        isEnrolledAsync(),
        supportedAuthenticationTypesAsync(),
      ]);
      const hasOnlyFace =
        types.includes(AuthenticationType.FACIAL_RECOGNITION) &&
        !types.includes(AuthenticationType.FINGERPRINT);
      return { isAvailable, kind: hasOnlyFace ? 'face' : 'fingerprint' };
    },

    /** Shows one prompt. Returns "success", "failed", "interrupted" or "password_required". */
    async authenticate({ promptMessage, cancelLabel, fallbackLabel }) {
      // "inactive" is not an interruption: the Face ID prompt itself causes it.
      let hasEnteredBackground = AppState.currentState === 'background';
      const subscription = AppState.addEventListener('change', (state) => {
        hasEnteredBackground ||= state === 'background';
      });
      try {
        const response = await authenticateAsync({
          promptMessage,
          cancelLabel,
          fallbackLabel,
          disableDeviceFallback: true,
        });
        return getPromptResult(response, hasEnteredBackground);
      } finally {
        subscription.remove();
      }
    },
  };
}
