import { formatDate } from '@dwira/domain';
import { screen, waitFor } from '@testing-library/react-native';
import { QUERY_CACHE_KEY } from '../../config/storageKeys';
import { createResidentAccount, getDateFromToday, readDocument } from '../support/emulators';
import {
  launchOnSettings,
  launchSignedIn,
  pressControl,
  pressDialogButton,
  submitSignIn,
  waitUntilCached,
} from '../support/userActions';
import { createTestDevice } from '../support/testDevice';

const { createResidentClient } = globalThis.loadDevModule('testing/functionClient.js');

const PENDING_NOTICE = /The deletion of your data is pending/;

async function launchOnDeletion(account) {
  const device = await launchOnSettings(account);
  await pressControl('Delete my data');
  return device;
}

async function confirmDeletion() {
  await pressControl('Request deletion');
  await pressDialogButton('Delete my data');
}

async function deleteAccount(account) {
  await launchOnDeletion(account);
  await confirmDeletion();
  await screen.findByText(PENDING_NOTICE);
}

/** Resolves to a signed-in device with a cache, after another client has requested the deletion. */
async function launchAndDeleteElsewhere(account) {
  const device = await launchSignedIn(account);
  await waitUntilCached(device, account.unit.id);
  const otherClient = await createResidentClient(account);
  await otherClient.callFunction('requestDataDeletion');
  return device;
}

function waitUntilCacheCleared(device) {
  return waitFor(() => expect(device.storage.items.has(QUERY_CACHE_KEY)).toBe(false));
}

test('Settings opens the privacy notice in the current language', async () => {
  const device = await launchOnSettings(await createResidentAccount());

  await pressControl('Privacy notice', 'link');

  expect(device.links.openedUrls).toEqual([expect.stringMatching(/\/privacy\?lang=en$/)]);
});

test('the confirmation gives the erasure date and what the manager keeps', async () => {
  await launchOnDeletion(await createResidentAccount());

  await pressControl('Request deletion');

  const dialog = await screen.findByTestId('dialog');
  expect(dialog).toHaveTextContent(formatDate(getDateFromToday(30), 'en', 'full'), {
    exact: false,
  });
  expect(dialog).toHaveTextContent(/Your manager keeps the financial records/);
});

test('a cancelled confirmation sends no request', async () => {
  const device = await launchOnDeletion(await createResidentAccount());
  await pressControl('Request deletion');

  await pressDialogButton('Cancel');

  expect(screen.getByText('Erased after 30 days')).toBeOnTheScreen();
  expect(device.http.findRequests(/requestDataDeletion/)).toEqual([]);
});

test('a confirmed request is recorded and signs the resident out', async () => {
  const account = await createResidentAccount();

  await deleteAccount(account);

  expect(
    (await readDocument(`residents/${account.resident.id}`)).deletionRequestedAt,
  ).toBeDefined();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('');
});

test('a lost response still signs the resident out', async () => {
  const device = await launchOnDeletion(await createResidentAccount());
  device.http.loseResponses(/requestDataDeletion/);

  await confirmDeletion();

  expect(await screen.findByText(PENDING_NOTICE)).toBeOnTheScreen();
});

test('an offline request needs a connection, and succeeds once it returns', async () => {
  const device = await launchOnDeletion(await createResidentAccount());
  await device.goOffline();
  await confirmDeletion();
  await screen.findByText('Needs a connection');
  await device.goOnline();

  await confirmDeletion();

  expect(await screen.findByText(PENDING_NOTICE)).toBeOnTheScreen();
});

test('a later sign-in explains that the deletion is pending', async () => {
  const account = await createResidentAccount();
  await deleteAccount(account);
  await createTestDevice().launch();

  await submitSignIn(account);

  expect(await screen.findByText(PENDING_NOTICE)).toBeOnTheScreen();
});

test('a second device loses access and its cache at its next request', async () => {
  const device = await launchAndDeleteElsewhere(await createResidentAccount());

  await device.leaveAndReturn();

  expect(await screen.findByText(PENDING_NOTICE)).toBeOnTheScreen();
  await waitUntilCacheCleared(device);
});

// At launch Firebase Auth reports a revoked token as an expired one, without the cause.
test('a second device that restarts is signed out, and its next sign-in clears its cache', async () => {
  const account = await createResidentAccount();
  const device = await launchAndDeleteElsewhere(account);
  await device.launch();

  await submitSignIn(account);

  expect(await screen.findByText(PENDING_NOTICE)).toBeOnTheScreen();
  await waitUntilCacheCleared(device);
});
