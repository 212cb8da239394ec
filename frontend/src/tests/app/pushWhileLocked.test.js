import { act, screen } from '@testing-library/react-native';
import {
  answerPrompt,
  launchOnOptIn,
  launchWithLockEnabled,
  OVER_LOCK_TIMEOUT_MS,
  waitUntilLocked,
} from '../support/lockActions';
import {
  addInboxItems,
  createPushPayload,
  MARK_READ_REQUEST,
  tapPush,
  waitUntilRead,
} from '../support/notificationActions';
import { createTestDevice } from '../support/testDevice';
import { pressControl, submitSignIn } from '../support/userActions';

const ITEM_BODY = 'Room 2, at 10:00';
const COVERED = { includeHiddenElements: true };

test('the permission explanation waits until the biometric opt-in is answered', async () => {
  const device = createTestDevice();
  device.push.setPermissionStatus('undetermined');
  await launchOnOptIn('fingerprint', device);
  await screen.findByTestId('balance-card', COVERED);
  expect(screen.queryByTestId('dialog', COVERED)).toBeNull();

  await pressControl('Not now');

  expect(await screen.findByText('Never miss a due date')).toBeOnTheScreen();
});

test('a tap that returns to a locked app takes effect once, after the unlock', async () => {
  const { account, device } = await launchWithLockEnabled();
  const [item] = await addInboxItems(account, [{ body: ITEM_BODY }]);
  await act(async () => device.appState.setState('background'));
  device.clock.advanceTime(OVER_LOCK_TIMEOUT_MS);
  await tapPush(device, createPushPayload(item));
  await act(async () => device.appState.setState('active'));
  await waitUntilLocked();
  expect(device.http.findRequests(MARK_READ_REQUEST)).toHaveLength(0);

  await answerPrompt(device, 'success');

  expect(await screen.findByText(ITEM_BODY)).toBeOnTheScreen();
  await waitUntilRead(item);
  expect(device.http.findRequests(MARK_READ_REQUEST)).toHaveLength(1);
});

test('a tap that starts a locked app opens its target after the password fallback', async () => {
  const { account, device } = await launchWithLockEnabled();
  const [item] = await addInboxItems(account, [{ body: ITEM_BODY }]);
  await device.stop();
  await tapPush(device, createPushPayload(item));
  await device.launch();
  await waitUntilLocked();
  await pressControl('Use my password');

  await submitSignIn(account);

  expect(await screen.findByText(ITEM_BODY)).toBeOnTheScreen();
});
