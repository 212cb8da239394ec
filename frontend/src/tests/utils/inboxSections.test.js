import { createInboxSections } from '../../utils/inboxSections';

const EARLIER = '2027-01-04T10:00:00.000Z';
const LATER = '2027-01-05T10:00:00.000Z';

test('an item that was read between two page requests is listed once, as read', () => {
  const unreadItem = { id: 'a', createdAt: EARLIER, readAt: null };
  const readItem = { ...unreadItem, readAt: LATER };

  const sections = createInboxSections([{ items: [unreadItem] }, { items: [readItem] }]);

  expect(sections).toEqual([{ key: 'read', data: [readItem] }]);
});

test('an item that was marked read in the cache is sorted by date among the read ones', () => {
  const olderItem = { id: 'a', createdAt: EARLIER, readAt: LATER };
  const newerItem = { id: 'b', createdAt: LATER, readAt: LATER };

  const [section] = createInboxSections([{ items: [olderItem, newerItem] }]);

  expect(section.data).toEqual([newerItem, olderItem]);
});
