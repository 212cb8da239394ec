import { createBiometricsFake } from '../biometrics-fake.js';
import { consumeQueryParameter } from './consumeQueryParameter.js';

const STORAGE_KEY = 'preview.biometrics';

/** `?biometrics=face` or `fingerprint` enables a sensor, and any other value removes it. The value persists. */
export function createBrowserBiometrics() {
  const requestedKind = consumeQueryParameter('biometrics');
  if (requestedKind !== null) {
    localStorage.setItem(STORAGE_KEY, requestedKind);
  }
  const kind = localStorage.getItem(STORAGE_KEY);

  const biometrics = createBiometricsFake();
  if (kind === 'face' || kind === 'fingerprint') {
    biometrics.setAvailability({ isAvailable: true, kind });
  }
  biometrics.setPromptHandler(({ promptMessage }) =>
    window.confirm(`${promptMessage}\n\nPreview: OK succeeds, Cancel fails.`)
      ? 'success'
      : 'failed',
  );
  return biometrics;
}
