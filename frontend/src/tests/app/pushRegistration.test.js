import { act, screen, waitFor } from '@testing-library/react-native';
import { createPushFake } from '../../../../dev/push-fake';
import { createResidentAccount } from '../support/emulators';
import { readDeviceTokens, waitUntilTokenSaved } from '../support/notificationActions';
import { createTestDevice } from '../support/testDevice';
import {
  launchSignedIn,
  openTab,
  pressControl,
  pressDialogButton,
  signOut,
  submitSignIn,
} from '../support/userActions';

const PROMPT_TITLE = 'Never miss a due date';
const PERMISSION_NOTICE = /^Notifications are off on this phone/;
const TOKEN_REQUEST = /\/deviceTokens\//;

async function launchWithPermission(permissionStatus) {
  const account = await createResidentAccount();
  const push = createPushFake({ permissionStatus });
  return { account, push, device: await launchSignedIn(account, createTestDevice({ push })) };
}

test('the explanation comes before the system prompt', async () => {
  const { push } = await launchWithPermission('undetermined');

  expect(await screen.findByText(PROMPT_TITLE)).toBeOnTheScreen();
  expect(push.getPermissionRequestCount()).toBe(0);
});

test('accepting the explanation requests permission and saves the token', async () => {
  const { account, push } = await launchWithPermission('undetermined');

  await pressDialogButton('Turn on notifications');

  await waitUntilTokenSaved(account, push.getToken());
  expect(push.getPermissionRequestCount()).toBe(1);
});

test('a declined explanation does not return after a restart', async () => {
  const { device, push } = await launchWithPermission('undetermined');
  await pressDialogButton('Not now');

  await device.launch();

  await openTab('Settings');
  await screen.findByText(PERMISSION_NOTICE);
  expect(screen.queryByText(PROMPT_TITLE)).toBeNull();
  expect(push.getPermissionRequestCount()).toBe(0);
});

test('permission can be granted later from Settings', async () => {
  const { account, push } = await launchWithPermission('undetermined');
  await pressDialogButton('Not now');
  await openTab('Settings');

  await pressControl('Turn on notifications');

  await waitUntilTokenSaved(account, push.getToken());
  expect(screen.queryByText(PERMISSION_NOTICE)).toBeNull();
});

test('with permission denied, Settings links to system settings', async () => {
  const { device } = await launchWithPermission('denied');
  await openTab('Settings');

  await pressControl('Open phone settings');

  expect(device.links.systemSettingsOpenCount).toBe(1);
});

test('permission granted in system settings removes the notice and saves the token', async () => {
  const { account, device, push } = await launchWithPermission('denied');
  await openTab('Settings');
  await screen.findByText(PERMISSION_NOTICE);
  push.setPermissionStatus('granted');

  await device.leaveAndReturn();

  await waitUntilTokenSaved(account, push.getToken());
  expect(screen.queryByText(PERMISSION_NOTICE)).toBeNull();
});

test('permission revoked in system settings shows the notice', async () => {
  const { device, push } = await launchWithPermission('granted');
  await openTab('Settings');
  push.setPermissionStatus('denied');

  await device.leaveAndReturn();

  expect(await screen.findByText(PERMISSION_NOTICE)).toBeOnTheScreen();
});

test('a refreshed token replaces the saved one', async () => {
  const { account, push } = await launchWithPermission('granted');
  await waitUntilTokenSaved(account, push.getToken());
  const refreshedToken = `${push.getToken()}-refreshed`;

  await act(async () => push.emitTokenChange(refreshedToken));

  await waitUntilTokenSaved(account, refreshedToken);
});

test('a failed token save is retried when the connection returns', async () => {
  const account = await createResidentAccount();
  const device = createTestDevice();
  const restoreRequests = device.http.failRequests(TOKEN_REQUEST);
  await launchSignedIn(account, device);
  await waitFor(() => expect(device.http.findRequests(TOKEN_REQUEST)).toHaveLength(1));
  await device.goOffline();
  restoreRequests();

  await device.goOnline();

  await waitUntilTokenSaved(account, device.push.getToken());
});

test('sign-out removes the token', async () => {
  const { account, push } = await launchWithPermission('granted');
  await waitUntilTokenSaved(account, push.getToken());

  await signOut();

  await waitFor(async () => expect(await readDeviceTokens(account)).toEqual([]));
});

test('after an offline sign-out, the token moves to the next resident', async () => {
  const { account, device, push } = await launchWithPermission('granted');
  const nextAccount = await createResidentAccount();
  await waitUntilTokenSaved(account, push.getToken());
  await device.goOffline();
  await signOut();
  await device.goOnline();

  await submitSignIn(nextAccount);

  await waitUntilTokenSaved(nextAccount, push.getToken());
  await waitFor(async () => expect(await readDeviceTokens(account)).toEqual([]));
});
