import { FieldValue } from 'firebase-admin/firestore';
import { getAdminFirestore } from '../admin.js';
import { ignoreExistingDocument } from './writeErrors.js';

/**
 * Creates the unread inbox `items`, and returns how many were new. An item whose `id` exists is
 * left unchanged, so a repeated event neither duplicates it nor marks it unread.
 */
export async function createInboxItems(items) {
  const firestore = getAdminFirestore();
  // Callers pass one page at a time, and the writer backs off when Firestore is overloaded.
  const writer = firestore.bulkWriter({ throttling: false });
  const creations = items.map(({ id, ...fields }) => {
    const data = { createdAt: FieldValue.serverTimestamp(), ...fields, readAt: null };
    return ignoreExistingDocument(writer.create(firestore.doc(`notifications/${id}`), data));
  });
  const [results] = await Promise.all([Promise.all(creations), writer.close()]);
  return results.filter(Boolean).length;
}

/**
 * Sets an absent readAt of `snapshot` to null, because the app's query `readAt == null` does not
 * match an absent field. The transaction keeps a readAt that the resident sets concurrently.
 */
export async function initializeReadAt(snapshot) {
  if (snapshot.get('readAt') !== undefined) return;
  await getAdminFirestore().runTransaction(async (transaction) => {
    const currentSnapshot = await transaction.get(snapshot.ref);
    if (currentSnapshot.exists && currentSnapshot.get('readAt') === undefined) {
      transaction.update(snapshot.ref, { readAt: null });
    }
  });
}
