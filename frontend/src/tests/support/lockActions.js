import { screen, waitFor } from '@testing-library/react-native';
import { createTestDevice } from './testDevice';
import { createAccountInArrears, findBalanceCard, pressControl, submitSignIn } from './userActions';

export const OVER_LOCK_TIMEOUT_MS = 5 * 60_000 + 1_000;
export const LOCK_TITLE = 'Dwira is locked';
export const PASSWORD_NOTICE = 'Enter your password to unlock Dwira.';

/** Signs a new account in on a phone that has biometrics. Resolves to `{ account, device }`. */
export async function launchOnOptIn(kind = 'fingerprint', device = createTestDevice()) {
  const account = await createAccountInArrears();
  device.biometrics.setAvailability({ isAvailable: true, kind });
  await device.launch();
  await submitSignIn(account);
  await screen.findByRole('button', { name: 'Turn on' });
  return { account, device };
}

/** Like launchOnOptIn, and accepts. Later prompts are interrupted unless a result is queued. */
export async function launchWithLockEnabled() {
  const { account, device } = await launchOnOptIn();
  await pressControl('Turn on');
  await findBalanceCard();
  device.biometrics.setPromptHandler(() => 'interrupted');
  return { account, device };
}

/** Waits for the lock screen with no prompt open. */
export async function waitUntilLocked() {
  await screen.findByText(LOCK_TITLE);
  await waitFor(() => expect(screen.getByRole('button', { name: 'Unlock' })).not.toBeBusy());
}

export async function lockByTimeout(device) {
  await device.leaveAndReturn(OVER_LOCK_TIMEOUT_MS);
  await waitUntilLocked();
}

/** Presses Unlock, and answers the prompt with `result`. */
export async function answerPrompt(device, result) {
  await waitUntilLocked();
  device.biometrics.queueResults(result);
  await pressControl('Unlock');
}
