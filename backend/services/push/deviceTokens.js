import { getAdminFirestore } from '../admin.js';
import { ignoreChangedDocument } from '../notifications/writeErrors.js';

/** Returns the deviceTokens snapshots whose field `fieldName` equals `value`. */
export async function findDeviceTokens(fieldName, value) {
  const query = getAdminFirestore().collection('deviceTokens').where(fieldName, '==', value);
  return (await query.get()).docs;
}

/** Deletes the documents of `snapshots`, except one that a phone has rewritten since the read. */
export async function deleteDeviceTokens(snapshots) {
  await Promise.all(
    snapshots.map(({ ref, updateTime }) =>
      ignoreChangedDocument(ref.delete({ lastUpdateTime: updateTime })),
    ),
  );
}
