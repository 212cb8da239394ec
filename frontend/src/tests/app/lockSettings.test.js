import { screen, waitFor } from '@testing-library/react-native';
import { createResidentAccount } from '../support/emulators';
import { launchOnOptIn, launchWithLockEnabled, PASSWORD_NOTICE } from '../support/lockActions';
import {
  findBalanceCard,
  launchSignedIn,
  openTab,
  pressControl,
  signOut,
  submitSignIn,
} from '../support/userActions';

const TOGGLE_NAME = 'Unlock with fingerprint';

async function pressToggle(device, promptResult) {
  await openTab('Settings');
  device.biometrics.queueResults(promptResult);
  await pressControl(TOGGLE_NAME, 'switch');
}

test('the opt-in names the sensor and precedes the Dashboard', async () => {
  await launchOnOptIn('face');

  expect(screen.getByText('Unlock with face recognition')).toBeOnTheScreen();
  expect(screen.queryByTestId('tab-bar')).toBeNull();
});

test('a declined opt-in is not offered at the next sign-in', async () => {
  const { account } = await launchOnOptIn();
  await pressControl('Not now');
  await signOut();

  await submitSignIn(account);

  expect(await screen.findByTestId('balance-card')).toBeOnTheScreen();
});

test('another resident on the same phone gets an opt-in of their own', async () => {
  await launchWithLockEnabled();
  await signOut();

  await submitSignIn(await createResidentAccount());

  expect(await screen.findByRole('button', { name: 'Turn on' })).toBeOnTheScreen();
});

test('a failed prompt does not enable the lock', async () => {
  const { device } = await launchOnOptIn();
  device.biometrics.queueResults('failed');

  await pressControl('Turn on');

  expect(await screen.findByText(/couldn’t confirm that it’s you/)).toBeOnTheScreen();
  expect(device.secureStorage.items.size).toBe(0);
});

test('a flag that cannot be stored is reported', async () => {
  const { device } = await launchOnOptIn();
  device.secureStorage.setWriteFailure(true);

  await pressControl('Turn on');

  expect(await screen.findByText(/couldn’t be saved/)).toBeOnTheScreen();
});

test('the toggle is hidden on a phone without biometrics', async () => {
  await launchSignedIn(await createResidentAccount());

  await openTab('Settings');

  await screen.findByText('Change password');
  expect(screen.queryByRole('switch', { name: /Unlock/ })).toBeNull();
});

test('the toggle enables the lock', async () => {
  const { device } = await launchOnOptIn();
  await pressControl('Not now');

  await pressToggle(device, 'success');

  expect(await screen.findByRole('switch', { name: TOGGLE_NAME, checked: true })).toBeOnTheScreen();
});

test('a disabled lock does not appear at the next launch', async () => {
  const { device } = await launchWithLockEnabled();
  await pressToggle(device, 'success');
  await screen.findByRole('switch', { name: TOGGLE_NAME, checked: false });

  await device.launch();

  expect(await screen.findByTestId('balance-card')).toBeOnTheScreen();
});

test('a failed prompt does not disable the lock', async () => {
  const { device } = await launchWithLockEnabled();

  await pressToggle(device, 'failed');

  await screen.findByText(/couldn’t confirm that it’s you/);
  expect(screen.getByRole('switch', { name: TOGGLE_NAME })).toBeChecked();
});

test('the app switcher preview is covered only while the lock is enabled', async () => {
  const { device } = await launchWithLockEnabled();
  await waitFor(() => expect(device.screenPrivacy.isEnabled).toBe(true));

  await pressToggle(device, 'success');

  await waitFor(() => expect(device.screenPrivacy.isEnabled).toBe(false));
});

test('after biometrics are removed, a password sign-in allows turning the lock off', async () => {
  const { account, device } = await launchWithLockEnabled();
  device.biometrics.setAvailability({ isAvailable: false });
  await device.launch();
  await screen.findByText(PASSWORD_NOTICE);
  await submitSignIn(account);
  await findBalanceCard();

  await openTab('Settings');
  await pressControl(/Turn off the lock/);
  await device.launch();

  expect(await screen.findByTestId('balance-card')).toBeOnTheScreen();
});
