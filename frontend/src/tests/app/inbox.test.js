import { screen } from '@testing-library/react-native';
import { createPushFake } from '../../../../dev/push-fake';
import {
  buildExpense,
  buildIncident,
  createResidentAccount,
  writeDocuments,
} from '../support/emulators';
import {
  addInboxItems,
  createAccountWithInbox,
  findBell,
  INBOX_REQUEST,
  MARK_READ_REQUEST,
  openInbox,
  waitUntilRead,
} from '../support/notificationActions';
import { createTestDevice } from '../support/testDevice';
import {
  createAccountWithCharges,
  launchSignedIn,
  pressControl,
  pressText,
  waitUntilCached,
} from '../support/userActions';

const getDateHoursAgo = (hourCount) => new Date(Date.now() - hourCount * 3_600_000);

async function createAccountWithReminder() {
  const account = await createAccountWithCharges([{ label: 'Roof works' }]);
  const [item] = await addInboxItems(account, [
    { title: 'Due soon', type: 'reminder', targetType: 'charge', targetId: account.charges[0].id },
  ]);
  return { ...account, item };
}

test('unread items come first, and each group is newest first', async () => {
  const account = await createAccountWithInbox([
    { title: 'Item read', createdAt: getDateHoursAgo(1), readAt: new Date() },
    { title: 'Item older', createdAt: getDateHoursAgo(3) },
    { title: 'Item newer', createdAt: getDateHoursAgo(2) },
  ]);
  await launchSignedIn(account);

  await openInbox();

  const titles = (await screen.findAllByText(/^Item /)).map((title) => title.props.children);
  expect(titles).toEqual(['Item newer', 'Item older', 'Item read']);
});

test('the age of an item follows the clock', async () => {
  const account = await createAccountWithInbox([{ createdAt: getDateHoursAgo(2) }]);
  const device = await launchSignedIn(account);
  await openInbox();
  await screen.findByText('2 hours ago');

  await device.leaveAndReturn(3_600_000);

  expect(await screen.findByText('3 hours ago')).toBeOnTheScreen();
});

test('an item with a malformed date is neither listed nor counted', async () => {
  await launchSignedIn(
    await createAccountWithInbox([{ title: 'Valid' }, { title: 'Malformed', createdAt: 'today' }]),
  );
  await findBell(1);

  await openInbox();

  expect(await screen.findByText('Valid')).toBeOnTheScreen();
  expect(screen.queryByText('Malformed')).toBeNull();
});

test('an empty inbox says what will appear in it', async () => {
  await launchSignedIn(await createResidentAccount());

  await openInbox();

  expect(await screen.findByText('No notifications yet')).toBeOnTheScreen();
});

test('a tap opens the target and marks the item read, with push permission denied', async () => {
  const account = await createAccountWithReminder();
  const push = createPushFake({ permissionStatus: 'denied' });
  await launchSignedIn(account, createTestDevice({ push }));
  await openInbox();

  await pressControl(/^Unread, Due soon/);

  expect(await screen.findByText('Amount paid')).toBeOnTheScreen();
  await waitUntilRead(account.item);
});

test('a tap on an incident update opens the incident', async () => {
  const account = await createResidentAccount();
  const incident = buildIncident({ residentId: account.resident.id, description: 'Third floor' });
  await writeDocuments({ incidents: [incident] });
  await addInboxItems(account, [
    { title: 'Update', targetType: 'incident', targetId: incident.id },
  ]);
  await launchSignedIn(account);
  await openInbox();

  await pressText('Update');

  expect(await screen.findByText('Third floor')).toBeOnTheScreen();
});

test('a tap on an item about an expense month opens that month', async () => {
  const account = await createAccountWithInbox([
    { title: 'Published', targetType: 'expense_month', targetId: '2024-03' },
  ]);
  const expense = buildExpense({ buildingId: account.building.id, date: '2024-03-05' });
  await writeDocuments({ expenses: [expense] });
  await launchSignedIn(account);
  await openInbox();

  await pressText('Published');

  expect(await screen.findByText(expense.description)).toBeOnTheScreen();
});

test('after a tap, the inbox shows the item as read and the count is lower', async () => {
  await launchSignedIn(await createAccountWithInbox([{ title: 'First' }, { title: 'Second' }]));
  await openInbox();

  await pressText('First');
  await pressControl('Back');

  expect(await screen.findByRole('button', { name: /^First, / })).toBeOnTheScreen();
  expect(await screen.findByText('1 unread')).toBeOnTheScreen();
});

test('a tap opens the target when marking the item read fails', async () => {
  const device = await launchSignedIn(await createAccountWithReminder());
  device.http.failRequests(MARK_READ_REQUEST);
  await openInbox();

  await pressText('Due soon');

  expect(await screen.findByText('Amount paid')).toBeOnTheScreen();
});

test('offline after a restart, the inbox and the text of an announcement are available', async () => {
  const account = await createAccountWithInbox([{ title: 'Meeting', body: 'Agenda\n\nBudget' }]);
  const device = await launchSignedIn(account);
  await waitUntilCached(device, 'Meeting');
  await device.goOffline();
  await device.launch();

  await openInbox();
  await pressText('Meeting');

  expect(await screen.findByRole('heading', { name: 'Announcement' })).toBeOnTheScreen();
  expect(screen.getByText(/Agenda/)).toHaveTextContent('Agenda Budget');
  expect(screen.getByText(/^Offline – showing data from/)).toBeOnTheScreen();
});

test('an inbox that failed to load needs a connection, and Retry loads it', async () => {
  const device = createTestDevice();
  const restoreRequests = device.http.failRequests(INBOX_REQUEST);
  await launchSignedIn(await createAccountWithInbox([{ title: 'Meeting' }]), device);
  await openInbox();
  await screen.findByText('Needs a connection');
  restoreRequests();

  await pressControl('Retry');

  expect(await screen.findByText('Meeting')).toBeOnTheScreen();
});

test('a failed Mark all read says why and leaves the items unread', async () => {
  const device = await launchSignedIn(await createAccountWithInbox([{ title: 'Meeting' }]));
  device.http.failRequests(MARK_READ_REQUEST);
  await openInbox();

  await pressControl('Mark all read');

  expect(await screen.findByText('Not saved: Needs a connection')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Unread, Meeting/ })).toBeOnTheScreen();
});
