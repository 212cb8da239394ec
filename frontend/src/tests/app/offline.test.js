import { formatDate, MILLISECONDS_PER_DAY } from '@dwira/domain';
import { screen, waitFor } from '@testing-library/react-native';
import { QUERY_CACHE_KEY } from '../../config/storageKeys';
import { manager } from '../support/emulators';
import { createTestDevice } from '../support/testDevice';
import {
  createAccountInArrears,
  expectArrearsBalance,
  launchSignedIn,
  pressControl,
  submitSignIn,
  waitUntilCached,
} from '../support/userActions';

const OFFLINE_BANNER = /Offline – showing data from/;
const FIRESTORE_REQUEST = /:8080\//;
const CHARGES_REQUEST = /"collectionId":"charges"/;

afterEach(() => jest.restoreAllMocks());

describe('a returning resident', () => {
  let account;
  let device;

  beforeEach(async () => {
    account = await createAccountInArrears();
    device = await launchSignedIn(account);
    await waitUntilCached(device, 'Elevator works');
    await waitUntilCached(device, 'Résidence Al Yasmine');
  });

  test('sees the balance while every request is stalled', async () => {
    device.http.stallRequests();

    await device.launch();

    await expectArrearsBalance();
    expect(screen.queryByText(OFFLINE_BANNER)).toBeNull();
  });

  test('sees the banner once a stalled request times out', async () => {
    device.http.stallRequests();

    await device.launch();

    expect(await screen.findByText(OFFLINE_BANNER)).toBeOnTheScreen();
  });

  test('sees the balance and a dated banner on two offline starts a month later', async () => {
    const storedCache = JSON.parse(device.storage.items.get(QUERY_CACHE_KEY));
    const fetchTime = Date.now() - 30 * MILLISECONDS_PER_DAY;
    const fetchDay = formatDate(new Date(fetchTime).toISOString(), 'en', 'dayMonthShort');
    await device.goOffline();
    await device.stop();
    storedCache.timestamp = fetchTime;
    storedCache.clientState.queries.forEach(({ state }) => (state.dataUpdatedAt = fetchTime));
    device.storage.items.set(QUERY_CACHE_KEY, JSON.stringify(storedCache));

    await device.launch();
    await waitUntilCached(device, '"status":"error"');
    await device.launch();

    await expectArrearsBalance();
    expect(await screen.findByText(OFFLINE_BANNER)).toHaveTextContent(new RegExp(fetchDay));
  });

  test('gets fresh data and no banner when the connection returns', async () => {
    await device.goOffline();
    await screen.findByText(OFFLINE_BANNER);
    await manager.recordPayment({ unitId: account.unit.id, amountCents: 170_000 });

    await device.goOnline();

    expect(await screen.findByText('Up to date')).toBeOnTheScreen();
    expect(screen.queryByText(OFFLINE_BANNER)).toBeNull();
  });

  test('gets fresh data on return, although an earlier read is still pending', async () => {
    const endStall = device.http.stallRequests(CHARGES_REQUEST);
    const requestCount = device.http.findRequests(CHARGES_REQUEST).length;
    await device.leaveAndReturn();
    await waitFor(() =>
      expect(device.http.findRequests(CHARGES_REQUEST)).toHaveLength(requestCount + 1),
    );
    endStall();
    await manager.recordPayment({ unitId: account.unit.id, amountCents: 170_000 });

    await device.leaveAndReturn();

    expect(await screen.findByText('Up to date')).toBeOnTheScreen();
  });

  test('gets fresh data at each launch', async () => {
    await manager.recordPayment({ unitId: account.unit.id, amountCents: 170_000 });

    await device.launch();

    expect(await screen.findByText('Up to date')).toBeOnTheScreen();
  });

  test('clears the banner with Retry after a Firestore outage', async () => {
    const endOutage = device.http.replyWith(FIRESTORE_REQUEST, 503, {});
    await device.leaveAndReturn();
    await screen.findByText(OFFLINE_BANNER);
    endOutage();

    await pressControl('Retry');

    await waitFor(() => expect(screen.queryByText(OFFLINE_BANNER)).toBeNull());
  });

  test('gets the balance from the network when the cache is corrupt', async () => {
    // The persister logs the parse error and a warning before it discards the cache.
    jest.spyOn(console, 'error').mockImplementation(() => {});
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    await device.stop();
    device.storage.items.set(QUERY_CACHE_KEY, '{"clientState":');

    await device.launch();

    await expectArrearsBalance();
  });

  test('gets "Needs a connection" and no balance when offline without a cache', async () => {
    await device.goOffline();
    await device.stop();
    device.storage.items.delete(QUERY_CACHE_KEY);

    await device.launch();

    expect(await screen.findByText('Needs a connection')).toBeOnTheScreen();
    expect(screen.queryByTestId('balance-card')).toBeNull();
  });
});

test('the app works from the network when storage is full', async () => {
  const device = createTestDevice();
  device.storage.setWriteFailure(true);

  await launchSignedIn(await createAccountInArrears(), device);

  await expectArrearsBalance();
});

test('a failed first ledger read shows its cause, and Retry loads the balance', async () => {
  const device = createTestDevice();
  const endOutage = device.http.replyWith(CHARGES_REQUEST, 503, {});
  await launchSignedIn(await createAccountInArrears(), device);
  await screen.findByText('The service is unavailable');
  endOutage();

  await pressControl('Retry');

  await expectArrearsBalance();
});

test('with no cache, the Dashboard needs three sequential Firestore round trips', async () => {
  const device = createTestDevice();
  const heldRequests = new Map();
  // The longest case: these payments do not match the charges, so the ledger is read twice.
  const roundTrips = [
    ['residents'],
    ['charges', 'payments', 'units'],
    ['buildings', 'charges', 'payments'],
  ];
  for (const collectionName of new Set(roundTrips.flat())) {
    device.http.intercept(
      new RegExp(`:8080/.*${collectionName}`),
      (send) => new Promise((resolve) => heldRequests.set(collectionName, () => resolve(send()))),
    );
  }
  await device.launch();
  await submitSignIn(await createAccountInArrears());

  for (const collectionNames of roundTrips) {
    await waitFor(() => expect([...heldRequests.keys()].sort()).toEqual(collectionNames));
    heldRequests.forEach((releaseRequest) => releaseRequest());
    heldRequests.clear();
  }

  await expectArrearsBalance();
});
