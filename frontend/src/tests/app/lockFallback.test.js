import { screen } from '@testing-library/react-native';
import {
  answerPrompt,
  launchWithLockEnabled,
  lockByTimeout,
  OVER_LOCK_TIMEOUT_MS,
  PASSWORD_NOTICE,
} from '../support/lockActions';
import {
  findBalanceCard,
  findTab,
  openTab,
  pressControl,
  submitSignIn,
} from '../support/userActions';

async function launchAndFailPrompts(failureCount) {
  const { account, device } = await launchWithLockEnabled();
  await lockByTimeout(device);
  for (let index = 0; index < failureCount; index += 1) await answerPrompt(device, 'failed');
  return { account, device };
}

test('the password prompt still applies after a restart', async () => {
  const { device } = await launchAndFailPrompts(3);
  await screen.findByText(PASSWORD_NOTICE);
  device.biometrics.queueResults('success');

  await device.launch();

  expect(await screen.findByText(PASSWORD_NOTICE)).toBeOnTheScreen();
});

test('the password prompt survives a restart when the session could not be stored', async () => {
  const { device } = await launchAndFailPrompts(2);
  device.storage.setWriteFailure(true);
  const storedItems = [...device.storage.items];
  await answerPrompt(device, 'failed');
  await screen.findByText(PASSWORD_NOTICE);
  device.storage.setWriteFailure(false);
  await device.storage.multiSet(storedItems);

  await device.launch();

  expect(await screen.findByText(PASSWORD_NOTICE)).toBeOnTheScreen();
});

test('failed prompts add up across a restart', async () => {
  const { device } = await launchAndFailPrompts(2);
  await device.launch();

  await answerPrompt(device, 'failed');

  expect(await screen.findByText(PASSWORD_NOTICE)).toBeOnTheScreen();
});

test('a successful prompt resets the count', async () => {
  const { device } = await launchAndFailPrompts(2);
  await answerPrompt(device, 'success');
  await lockByTimeout(device);

  await answerPrompt(device, 'failed');

  expect(await screen.findByText(/Attempts left.*: 2/)).toBeOnTheScreen();
});

test('a password sign-in resets the count', async () => {
  const { account, device } = await launchAndFailPrompts(3);
  await submitSignIn(account);
  await findBalanceCard();
  await device.launch();

  await answerPrompt(device, 'failed');

  expect(await screen.findByText(/Attempts left.*: 2/)).toBeOnTheScreen();
});

test('an interrupted prompt does not count', async () => {
  const { device } = await launchAndFailPrompts(2);

  await answerPrompt(device, 'interrupted');

  expect(screen.getByText(/Attempts left.*: 1/)).toBeOnTheScreen();
});

test('a prompt that rejects counts as a failure', async () => {
  const { device } = await launchWithLockEnabled();
  device.biometrics.setPromptHandler(() => Promise.reject(new Error('activity is missing')));

  await lockByTimeout(device);

  expect(await screen.findByText(/Attempts left.*: 2/)).toBeOnTheScreen();
});

test('a lockout leads to the password at once', async () => {
  const { device } = await launchAndFailPrompts(0);

  await answerPrompt(device, 'password_required');

  expect(await screen.findByText(PASSWORD_NOTICE)).toBeOnTheScreen();
});

test('the password is required when biometrics have disappeared', async () => {
  const { device } = await launchWithLockEnabled();
  device.biometrics.setAvailability({ isAvailable: false });

  await device.leaveAndReturn(OVER_LOCK_TIMEOUT_MS);

  expect(await screen.findByText(PASSWORD_NOTICE)).toBeOnTheScreen();
});

test('"Use my password" returns to the same screen after the sign-in', async () => {
  const { account, device } = await launchWithLockEnabled();
  await openTab('Settings');
  await lockByTimeout(device);

  await pressControl('Use my password');
  await submitSignIn(account);

  expect(await findTab('Settings')).toBeSelected();
});

test('the password is not offered offline, where it could not be checked', async () => {
  const { device } = await launchWithLockEnabled();
  await device.goOffline();

  await lockByTimeout(device);

  expect(screen.getByRole('button', { name: 'Use my password' })).toBeDisabled();
});
