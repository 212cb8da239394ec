import * as LocalAuthentication from 'expo-local-authentication';
import { createBiometricsService } from '../../services/device/biometrics';
import { mockAppState } from '../support/mockAppState';

jest.mock('expo-local-authentication', () => ({
  ...jest.requireActual('expo-local-authentication'),
  authenticateAsync: jest.fn(),
  isEnrolledAsync: jest.fn(),
  supportedAuthenticationTypesAsync: jest.fn(),
}));

const { FACIAL_RECOGNITION, FINGERPRINT } = LocalAuthentication.AuthenticationType;
const PROMPT = { promptMessage: 'Unlock', cancelLabel: 'Cancel', fallbackLabel: 'Use password' };
const biometrics = createBiometricsService();
let appState;

function authenticateWith(response, statesDuringPrompt = []) {
  LocalAuthentication.authenticateAsync.mockImplementation(async () => {
    statesDuringPrompt.forEach(appState.emitState);
    return response;
  });
  return biometrics.authenticate(PROMPT);
}

beforeEach(() => {
  appState = mockAppState();
});

test.each([
  ['a face sensor', true, [FACIAL_RECOGNITION], 'face'],
  ['a fingerprint sensor', true, [FINGERPRINT], 'fingerprint'],
  ['both sensors', true, [FACIAL_RECOGNITION, FINGERPRINT], 'fingerprint'],
  ['nothing enrolled', false, [FACIAL_RECOGNITION], 'face'],
])('availability with %s', async (_, isEnrolled, types, kind) => {
  LocalAuthentication.isEnrolledAsync.mockResolvedValue(isEnrolled);
  LocalAuthentication.supportedAuthenticationTypesAsync.mockResolvedValue(types);

  expect(await biometrics.getAvailability()).toEqual({ isAvailable: isEnrolled, kind });
});

test('a recognised resident gives success', async () => {
  expect(await authenticateWith({ success: true })).toBe('success');
});

test('the prompt does not accept the device passcode', async () => {
  await authenticateWith({ success: true });

  expect(LocalAuthentication.authenticateAsync).toHaveBeenLastCalledWith({
    ...PROMPT,
    disableDeviceFallback: true,
  });
});

test.each([
  ['authentication_failed', 'failed'],
  ['user_cancel', 'failed'],
  ['timeout', 'failed'],
  ['unknown: -1004, Not interactive', 'failed'],
  ['system_cancel', 'interrupted'],
  ['app_cancel', 'interrupted'],
  ['lockout', 'password_required'],
  ['user_fallback', 'password_required'],
  ['not_enrolled', 'password_required'],
  ['not_available', 'password_required'],
  ['passcode_not_set', 'password_required'],
])('the error %s gives %s', async (error, expectedResult) => {
  expect(await authenticateWith({ success: false, error })).toBe(expectedResult);
});

test('user_cancel is an interruption when the app entered the background', async () => {
  const response = { success: false, error: 'user_cancel' };

  expect(await authenticateWith(response, ['background', 'active'])).toBe('interrupted');
});

test('the inactive state that Face ID causes is not an interruption', async () => {
  const response = { success: false, error: 'user_cancel' };

  expect(await authenticateWith(response, ['inactive', 'active'])).toBe('failed');
});

test('a lockout requires the password although the app entered the background', async () => {
  const response = { success: false, error: 'lockout' };

  expect(await authenticateWith(response, ['background'])).toBe('password_required');
});

test('a native error rejects and leaves no AppState listener', async () => {
  LocalAuthentication.authenticateAsync.mockRejectedValue(new Error('Missing activity'));

  await expect(biometrics.authenticate(PROMPT)).rejects.toThrow('Missing activity');

  expect(appState.listeners.size).toBe(0);
});
