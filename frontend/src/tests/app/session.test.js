import { screen, waitFor } from '@testing-library/react-native';
import { QUERY_CACHE_KEY } from '../../config/storageKeys';
import { createDeferred } from '../support/createDeferred';
import {
  buildUnit,
  createResidentAccount,
  updateAuthUser,
  updateDocument,
  writeDocuments,
} from '../support/emulators';
import {
  createAccountInArrears,
  expectArrearsBalance,
  launchSignedIn,
  pressText,
  signOut,
  submitSignIn,
  waitUntilCached,
} from '../support/userActions';

const OUTAGE_BODY = { error: { code: 503, message: 'The service is currently unavailable.' } };

let account;
let device;

beforeEach(async () => {
  account = await createAccountInArrears();
  device = await launchSignedIn(account);
  await waitUntilCached(device, 'Elevator works');
});

function getStoredText() {
  return [...device.storage.items.values()].join();
}

/** Makes Firebase Auth refuse the stored user at the next launch. */
async function expireSession() {
  const userId = account.resident.authUserId;
  await updateAuthUser(userId, { disabled: true });
  await device.launch();
  await screen.findByText(/Your session has expired/);
  await updateAuthUser(userId, { disabled: false });
}

/** Holds the check of the stored user until the resident has opened a charge. */
async function expireSessionOnChargeDetail() {
  const { promise: checkReleased, resolve: releaseCheck } = createDeferred();
  const removeRule = device.http.intercept(/accounts:lookup/, (send) => checkReleased.then(send));
  await updateAuthUser(account.resident.authUserId, { disabled: true });
  await device.launch();
  await pressText('Elevator works');
  releaseCheck();
  await screen.findByText(/Your session has expired/);
  removeRule();
  await updateAuthUser(account.resident.authUserId, { disabled: false });
}

test('an expired session returns to the same screen after sign-in', async () => {
  await expireSessionOnChargeDetail();

  await submitSignIn(account);

  expect(await screen.findByText('Amount paid')).toBeOnTheScreen();
});

test('an expired session keeps the cache', async () => {
  await expireSession();

  expect(device.storage.items.get(QUERY_CACHE_KEY)).toContain('Elevator works');
});

test('another resident gets neither the route nor the data of an expired session', async () => {
  await expireSessionOnChargeDetail();

  await submitSignIn(await createResidentAccount());

  expect(await screen.findByText('No charges yet')).toBeOnTheScreen();
  expect(getStoredText()).not.toContain('Elevator works');
});

test('a 503 from Firebase Auth at launch keeps the resident signed in', async () => {
  const endOutage = device.http.replyWith(/googleapis\.com/, 503, OUTAGE_BODY);
  device.http.requests.length = 0;
  await device.launch();
  await waitFor(() => expect(device.http.findRequests(/:8080\//)).not.toHaveLength(0));
  endOutage();

  await device.launch();

  await expectArrearsBalance();
  expect(getStoredText()).toContain('refreshToken');
});

/** Makes the stored ID token expired, so that the next launch has to refresh it. */
async function expireIdToken() {
  await device.stop();
  const userKey = [...device.storage.items.keys()].find((key) => key.includes('authUser'));
  const user = JSON.parse(device.storage.items.get(userKey));
  user.stsTokenManager.expirationTime = 1;
  device.storage.items.set(userKey, JSON.stringify(user));
}

test.each([
  ['stalls', (http) => http.stallRequests(/securetoken/)],
  ['returns 503', (http) => http.replyWith(/securetoken/, 503, OUTAGE_BODY)],
])('a token refresh that %s keeps the resident signed in', async (description, injectFault) => {
  await expireIdToken();
  injectFault(device.http);

  await device.launch();

  expect(await screen.findByText(/Offline – showing data from/)).toBeOnTheScreen();
  expect(getStoredText()).toContain('refreshToken');
});

test('a sign-out that the closing of the app interrupted completes at the next launch', async () => {
  device.http.stallRequests(/deviceTokens/);
  await signOut();

  await device.launch();

  await waitFor(() => expect(getStoredText()).not.toContain('refreshToken'));
});

test('signing out offline leaves nothing of the resident in storage', async () => {
  await device.goOffline();

  await signOut();

  await waitFor(() => expect(getStoredText()).not.toContain(account.email));
  expect(getStoredText()).not.toContain('Elevator works');
});

test('signing out clears the images and the PDFs', async () => {
  const clearCount = device.imageCache.clearCount;
  const deleteAllCount = device.files.deleteAllCount;

  await signOut();

  expect(device.imageCache.clearCount).toBe(clearCount + 1);
  expect(device.files.deleteAllCount).toBe(deleteAllCount + 1);
});

test('the next resident sees only their own data after an offline sign-out', async () => {
  await device.goOffline();
  await signOut();
  await device.goOnline();

  await submitSignIn(await createResidentAccount());

  expect(await screen.findByText('No charges yet')).toBeOnTheScreen();
  expect(getStoredText()).not.toContain('Elevator works');
});

test('revoked access signs out with an explanation and clears the cache', async () => {
  await updateDocument(`residents/${account.resident.id}`, { authUserId: null });

  await device.leaveAndReturn();

  expect(await screen.findByText(/This account is not a resident’s/)).toBeOnTheScreen();
  await waitFor(() => expect(getStoredText()).not.toContain('Elevator works'));
});

test('a resident who is moved to another unit sees that unit', async () => {
  const unit = buildUnit({ buildingId: account.building.id, label: 'C3' });
  await writeDocuments({ units: [unit] });
  await updateDocument(`residents/${account.resident.id}`, { unitId: unit.id });

  await device.leaveAndReturn();

  expect(await screen.findByRole('heading', { name: 'C3' })).toBeOnTheScreen();
  expect(await screen.findByText('No charges yet')).toBeOnTheScreen();
});
