import { notificationSchema, parseSnapshots } from '@dwira/domain';
import {
  collection,
  doc,
  documentId,
  getCount,
  getDocs,
  limit,
  orderBy,
  query,
  serverTimestamp,
  startAfter,
  Timestamp,
  updateDoc,
  where,
  writeBatch,
} from 'firebase/firestore/lite';
import { runRequest } from './runRequest';

const PAGE_SIZE = 20;
const WRITE_BATCH_SIZE = 100;
const FIRST_CURSOR = { isUnreadOnly: true, position: null };

/**
 * Returns the sort key of `snapshot` as JSON. An ISO string would drop the microseconds, and the
 * id orders items that have the same timestamp.
 */
function getPosition(snapshot) {
  const { seconds, nanoseconds } = snapshot.get('createdAt');
  return { seconds, nanoseconds, id: snapshot.id };
}

function createPositionConstraint({ seconds, nanoseconds, id }) {
  return startAfter(new Timestamp(seconds, nanoseconds), id);
}

function getNextCursor({ isUnreadOnly }, snapshots) {
  if (snapshots.length === PAGE_SIZE) {
    return { isUnreadOnly, position: getPosition(snapshots.at(-1)) };
  }
  return isUnreadOnly ? { isUnreadOnly: false, position: null } : null;
}

export function createNotificationService({ firestore, findDocument }) {
  function createInboxQuery(residentId, isUnreadOnly) {
    return query(
      collection(firestore, 'notifications'),
      where('residentId', '==', residentId),
      ...(isUnreadOnly ? [where('readAt', '==', null)] : []),
      // A range matches one type only, so a malformed createdAt is neither counted nor a cursor.
      where('createdAt', '>=', new Timestamp(0, 0)),
      orderBy('createdAt', 'desc'),
      orderBy(documentId(), 'desc'),
    );
  }

  async function fetchSnapshots(inboxQuery, ...constraints) {
    return (await runRequest(() => getDocs(query(inboxQuery, ...constraints)))).docs;
  }

  /** The cursor makes two passes: the unread items, then all items without the unread ones. */
  async function fetchItemsAtCursor(residentId, cursor) {
    const snapshots = await fetchSnapshots(
      createInboxQuery(residentId, cursor.isUnreadOnly),
      ...(cursor.position ? [createPositionConstraint(cursor.position)] : []),
      limit(PAGE_SIZE),
    );
    const newSnapshots = snapshots.filter(
      (snapshot) => cursor.isUnreadOnly || snapshot.get('readAt') !== null,
    );
    return {
      items: parseSnapshots(notificationSchema, newSnapshots).documents,
      nextCursor: getNextCursor(cursor, snapshots),
    };
  }

  return {
    /** Resolves to `{ items, nextCursor }`. `cursor` is null for the first page. */
    async fetchInboxPage(residentId, cursor) {
      const page = { items: [], nextCursor: cursor ?? FIRST_CURSOR };
      while (page.nextCursor && page.items.length < PAGE_SIZE) {
        const { items, nextCursor } = await fetchItemsAtCursor(residentId, page.nextCursor);
        page.items.push(...items);
        page.nextCursor = nextCursor;
      }
      return page;
    },

    fetchUnreadCount: (residentId) =>
      runRequest(async () => (await getCount(createInboxQuery(residentId, true))).data().count),

    /** Resolves to null when the resident has no such notification. */
    fetchNotification: (notificationId) =>
      findDocument('notifications', notificationId, notificationSchema),

    markRead: (notificationId) =>
      runRequest(() =>
        updateDoc(doc(firestore, 'notifications', notificationId), { readAt: serverTimestamp() }),
      ),

    async markAllRead(residentId) {
      const unreadQuery = createInboxQuery(residentId, true);
      let snapshots;
      do {
        snapshots = await fetchSnapshots(unreadQuery, limit(WRITE_BATCH_SIZE));
        const batch = writeBatch(firestore);
        snapshots.forEach(({ ref }) => batch.update(ref, { readAt: serverTimestamp() }));
        await runRequest(() => batch.commit());
      } while (snapshots.length === WRITE_BATCH_SIZE);
    },
  };
}
