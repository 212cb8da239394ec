import { FieldValue } from 'firebase-admin/firestore';
import { getAdminAuth, getAdminFirestore } from '../admin.js';
import { deleteQueryResults } from './deleteQueryResults.js';

export function deleteResidentDeviceTokens(residentId) {
  const query = getAdminFirestore()
    .collection('deviceTokens')
    .where('residentId', '==', residentId);
  return deleteQueryResults(query);
}

/** Ends the access of `resident` on every device. A repeated call keeps the first request's date. */
export async function recordDeletionRequest(resident) {
  const firestore = getAdminFirestore();
  const reference = firestore.doc(`residents/${resident.id}`);
  await firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(reference);
    if (snapshot.get('deletionRequestedAt')) return;
    transaction.update(reference, {
      deletionRequestedAt: FieldValue.serverTimestamp(),
      deletionMailSentAt: FieldValue.delete(),
    });
  });
  await deleteResidentDeviceTokens(resident.id);
  await getAdminAuth().revokeRefreshTokens(resident.authUserId);
}
