import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { createResidentAccount, findDocuments } from '../support/emulators';
import { findBell, INBOX_REQUEST, openInbox } from '../support/notificationActions';
import { launchSignedIn, pressControl, waitUntilCached } from '../support/userActions';

const { writeSimultaneousItems } = globalThis.loadDevModule('testing/inboxData.js');

async function createAccountWithItems({ unreadCount, readCount = 0 }) {
  const account = await createResidentAccount();
  const writeItems = async (itemCount, readAt) =>
    Array.from(
      await writeSimultaneousItems({ residentId: account.resident.id, itemCount, readAt }),
    );
  const unreadIds = await writeItems(unreadCount, null);
  const readIds = await writeItems(readCount, new Date());
  return { ...account, unreadIds, readIds };
}

/** Returns the sorted ids of each section. Without a layout the list renders its first rows only. */
function getListedIds() {
  const sections = screen.getByTestId('inbox-list').props.data;
  return sections.map((section) => section.data.map(({ id }) => id).sort());
}

function waitUntilListed(itemCount) {
  return waitFor(() => expect(getListedIds().flat()).toHaveLength(itemCount));
}

async function openFirstPage() {
  await openInbox();
  await screen.findByRole('button', { name: 'Show more', busy: false });
}

function scrollToEnd() {
  return act(async () => fireEvent(screen.getByTestId('inbox-list'), 'endReached'));
}

test('paging lists each item once when all have the same timestamp', async () => {
  const account = await createAccountWithItems({ unreadCount: 22, readCount: 3 });
  await launchSignedIn(account);
  await openFirstPage();
  await waitUntilListed(20);

  await scrollToEnd();

  await waitUntilListed(25);
  expect(getListedIds()).toEqual([account.unreadIds.sort(), account.readIds.sort()]);
  expect(screen.queryByRole('button', { name: 'Show more' })).toBeNull();
});

test('the cursor of the stored cache loads the next page after a restart', async () => {
  const account = await createAccountWithItems({ unreadCount: 22 });
  const device = await launchSignedIn(account);
  await waitUntilCached(device, 'nextCursor');
  const restoreRequests = device.http.failRequests(INBOX_REQUEST);
  await device.launch();
  await openFirstPage();
  await screen.findByText(/^Offline – showing data from/);
  restoreRequests();

  await pressControl('Show more');

  await waitUntilListed(22);
  expect(getListedIds()).toEqual([account.unreadIds.sort()]);
});

test('a failed page keeps the loaded items, and Show more requests it again', async () => {
  const device = await launchSignedIn(await createAccountWithItems({ unreadCount: 22 }));
  await openFirstPage();
  const restoreRequests = device.http.failRequests(INBOX_REQUEST);
  await scrollToEnd();
  await screen.findByText(/^Offline – showing data from/);
  await waitUntilListed(20);
  restoreRequests();

  await pressControl('Show more');

  await waitUntilListed(22);
});

test('Mark all read includes the items beyond the loaded pages and the write batch', async () => {
  const account = await createAccountWithItems({ unreadCount: 101 });
  await launchSignedIn(account);
  expect(within(await findBell(101)).getByText('99+')).toBeOnTheScreen();
  await openFirstPage();

  await pressControl('Mark all read');

  await screen.findByRole('heading', { name: 'Earlier' });
  const items = await findDocuments('notifications', 'residentId', account.resident.id);
  expect(items.filter((item) => item.readAt === null)).toHaveLength(0);
  expect(screen.queryByText(/unread$/)).toBeNull();
});
