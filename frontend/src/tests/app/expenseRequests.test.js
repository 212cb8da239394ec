import { screen } from '@testing-library/react-native';
import {
  APRIL,
  createAccountWithExpenses,
  createMonthRequestPattern,
  EXPENSES_REQUEST,
  findMonthTotal,
  launchOnExpenses,
  MARCH,
  pickMonth,
  PREVIOUS_MONTH,
} from '../support/expenseActions';
import { addInboxItems, createPushPayload, tapPush } from '../support/notificationActions';
import { createTestDevice } from '../support/testDevice';
import { launchSignedIn, openTab, pressControl, waitUntilCached } from '../support/userActions';

const EXPENSES = [
  { description: 'Current work', amountCents: 10_000 },
  { description: 'Previous work', amountCents: 20_000, month: PREVIOUS_MONTH },
  { description: 'March work', amountCents: 30_000, month: MARCH },
  { description: 'April work', amountCents: 40_000, month: APRIL },
];

/** Resolves to the device, once the current month shows. */
async function launchOnCurrentMonth() {
  const { device } = await launchOnExpenses(EXPENSES);
  await screen.findByText('Current work');
  return device;
}

test('opening a month makes one expenses query', async () => {
  const device = await launchOnCurrentMonth();
  await waitUntilCached(device, 'Previous work');
  const initialRequestCount = device.http.findRequests(EXPENSES_REQUEST).length;

  await pickMonth(MARCH);

  await screen.findByText('March work');
  expect(device.http.findRequests(EXPENSES_REQUEST)).toHaveLength(initialRequestCount + 1);
});

test('a fresh cached month shows at once, with no query', async () => {
  const device = await launchOnCurrentMonth();
  await pickMonth(MARCH);
  await screen.findByText('March work');
  await pressControl('Next month');
  await screen.findByText('April work');

  await pressControl('Previous month');

  expect(screen.getByText('March work')).toBeOnTheScreen();
  expect(device.http.findRequests(createMonthRequestPattern(MARCH))).toHaveLength(1);
});

test('a slow response for March that arrives after April’s leaves April on the screen', async () => {
  const device = await launchOnCurrentMonth();
  let releaseMarch;
  const marchRelease = new Promise((resolve) => {
    releaseMarch = resolve;
  });
  device.http.intercept(createMonthRequestPattern(MARCH), (send) => marchRelease.then(send));
  await pickMonth(MARCH);
  await pressControl('Next month');
  await screen.findByText('April work');

  releaseMarch();
  await waitUntilCached(device, 'March work');

  expect(await findMonthTotal('400.00 MAD')).toBeOnTheScreen();
  expect(screen.queryByText('March work')).toBeNull();
});

test('offline, a month never fetched says "Needs a connection"', async () => {
  const device = await launchOnCurrentMonth();
  await device.goOffline();

  await pickMonth(MARCH);

  expect(await screen.findByText('Needs a connection')).toBeOnTheScreen();
  expect(screen.queryByText('No expenses recorded for this month')).toBeNull();
});

test('the month loads when the connection returns', async () => {
  const device = await launchOnCurrentMonth();
  await device.goOffline();
  await pickMonth(MARCH);
  await screen.findByText('Needs a connection');

  await device.goOnline();

  expect(await screen.findByText('March work')).toBeOnTheScreen();
});

test('Retry loads the month after a Firestore outage', async () => {
  const device = await launchOnCurrentMonth();
  const endOutage = device.http.replyWith(EXPENSES_REQUEST, 503, {
    error: { status: 'UNAVAILABLE' },
  });
  await pickMonth(MARCH);
  await screen.findByText('The service is unavailable');
  endOutage();

  await pressControl('Retry');

  expect(await screen.findByText('March work')).toBeOnTheScreen();
});

test('the previous month is available after an offline start, though never opened', async () => {
  const device = await launchSignedIn(await createAccountWithExpenses(EXPENSES));
  await waitUntilCached(device, 'Previous work');
  await waitUntilCached(device, 'Elevator maintenance');
  await device.goOffline();
  await device.launch();

  await openTab('Expenses');
  await pressControl('Previous month');

  expect(await screen.findByRole('button', { name: /Previous work.*Cleaning/ })).toBeOnTheScreen();
  expect(screen.getByText(/Offline – showing data from/)).toBeOnTheScreen();
});

test('when the categories fail to load, the amounts show under their keys', async () => {
  const device = createTestDevice();
  device.http.failRequests(/"collectionId":"expenseCategories"/);
  await launchSignedIn(await createAccountWithExpenses(EXPENSES), device);

  await openTab('Expenses');

  expect(await screen.findByTestId('expense-row')).toHaveTextContent(/· cleaning100\.00/);
});

test('viewing a thirteenth month evicts the first from the cache', async () => {
  const device = await launchOnCurrentMonth();
  await pickMonth(MARCH);
  await screen.findByText('March work');
  for (let stepCount = 0; stepCount < 12; stepCount += 1) {
    await pressControl('Previous month');
    await screen.findByText('No expenses recorded for this month');
  }
  await device.goOffline();

  await pressControl(/choose a month/);
  await pressControl('Next year');
  await pressControl(/March/, 'radio');

  expect(await screen.findByText('Needs a connection')).toBeOnTheScreen();
});

test('a push for a month replaces the month that the tab shows', async () => {
  const { device, account } = await launchOnExpenses(EXPENSES);
  await pickMonth(APRIL);
  await openTab('Home');
  const [item] = await addInboxItems(account, [{ targetType: 'expense_month', targetId: MARCH }]);

  await tapPush(device, createPushPayload(item));

  expect(await findMonthTotal('300.00 MAD')).toBeOnTheScreen();
});
