import { Timestamp } from 'firebase-admin/firestore';
import { buildNotification } from './documentBuilders.js';
import { writeDocuments } from './emulatorData.js';

/** Has microseconds, as a server timestamp does, which a Date cannot hold. */
const SHARED_TIMESTAMP = new Timestamp(1_799_000_000, 123_456_000);

/** Writes inbox items that all have the same `createdAt`, and resolves to their ids. */
export async function writeSimultaneousItems({ residentId, itemCount, readAt }) {
  const notifications = Array.from({ length: itemCount }, () =>
    buildNotification({ residentId, readAt, createdAt: SHARED_TIMESTAMP }),
  );
  await writeDocuments({ notifications });
  return notifications.map(({ id }) => id);
}
