import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Keyboard, Platform } from 'react-native';
import {
  answerPrompt,
  launchWithLockEnabled,
  LOCK_TITLE,
  lockByTimeout,
  waitUntilLocked,
} from '../support/lockActions';
import { fillField, openTab, pressControl, waitUntilCached } from '../support/userActions';

const findHiddenBalanceCard = () =>
  screen.findByTestId('balance-card', { includeHiddenElements: true });

afterEach(() => jest.restoreAllMocks());

test('a launch hides the Dashboard visually and from screen readers', async () => {
  const { device } = await launchWithLockEnabled();

  await device.launch();

  await waitUntilLocked();
  expect(await findHiddenBalanceCard()).not.toBeVisible();
  expect(screen.queryByText(/1,700\.00/)).toBeNull();
});

test('the Dashboard is hidden while the stored flag is being read', async () => {
  const { device } = await launchWithLockEnabled();
  jest.spyOn(device.secureStorage, 'getItem').mockReturnValue(new Promise(() => {}));

  await device.launch();

  expect(await findHiddenBalanceCard()).not.toBeVisible();
});

test('an unreadable flag locks the app', async () => {
  const { device } = await launchWithLockEnabled();
  jest.spyOn(device.secureStorage, 'getItem').mockRejectedValue(new Error('keychain failed'));

  await device.launch();

  expect(await screen.findByText(LOCK_TITLE)).toBeOnTheScreen();
});

test('the prompt opens without a tap and unlocks offline', async () => {
  const { device } = await launchWithLockEnabled();
  await waitUntilCached(device, 'Elevator works');
  await device.goOffline();
  device.biometrics.queueResults('success');

  await device.launch();

  expect(await screen.findByText('1,700.00 MAD')).toBeOnTheScreen();
});

test('the prompt waits until the app is active', async () => {
  const { device } = await launchWithLockEnabled();
  device.biometrics.prompts.length = 0;
  device.appState.setState('inactive');
  await device.launch();
  await waitUntilLocked();
  expect(device.biometrics.prompts).toHaveLength(0);

  await act(async () => device.appState.setState('active'));

  expect(device.biometrics.prompts).toHaveLength(1);
});

test('4 minutes in the background do not lock', async () => {
  const { device } = await launchWithLockEnabled();

  await device.leaveAndReturn(4 * 60_000);

  expect(screen.getByTestId('balance-card')).toBeVisible();
});

test('a clock that was set back locks', async () => {
  const { device } = await launchWithLockEnabled();

  await device.leaveAndReturn(-3_600_000);

  expect(await screen.findByText(LOCK_TITLE)).toBeOnTheScreen();
});

test('the screens are hidden in the background, before the timeout is checked', async () => {
  const { device } = await launchWithLockEnabled();

  await act(async () => device.appState.setState('background'));

  expect(await findHiddenBalanceCard()).not.toBeVisible();
});

test('a short absence does not unlock a locked app', async () => {
  const { device } = await launchWithLockEnabled();
  await lockByTimeout(device);

  await device.leaveAndReturn(1_000);

  expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
});

test('unlocking returns to the same screen with its form intact', async () => {
  const { device } = await launchWithLockEnabled();
  await openTab('Settings');
  await pressControl('Change password');
  await fillField('New password', 'half-typed');
  await lockByTimeout(device);

  await answerPrompt(device, 'success');

  expect(await screen.findByLabelText('New password')).toHaveDisplayValue('half-typed');
});

test('locking hides an open dialog', async () => {
  const { device } = await launchWithLockEnabled();
  await openTab('Settings');
  await pressControl('Sign out');
  await screen.findByTestId('dialog');

  await lockByTimeout(device);

  expect(screen.queryByTestId('dialog', { includeHiddenElements: true })).toBeNull();
});

test('locking dismisses the keyboard', async () => {
  const { device } = await launchWithLockEnabled();
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await lockByTimeout(device);

  expect(dismissKeyboard).toHaveBeenCalled();
});

if (Platform.OS === 'android') {
  test('the back button leaves a locked app', async () => {
    const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => {});
    const { device } = await launchWithLockEnabled();
    await lockByTimeout(device);

    fireEvent(screen.getByTestId('modal'), 'requestClose');

    expect(exitApp).toHaveBeenCalledTimes(1);
  });
}
