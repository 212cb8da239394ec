import { ERASURE_DELAY_DAYS, MILLISECONDS_PER_DAY } from '@dwira/domain';
import { FieldValue } from 'firebase-admin/firestore';
import { getAdminFirestore } from '../admin.js';
import { eraseAuthUser } from './authUserErasure.js';
import { deleteQueryResults } from './deleteQueryResults.js';
import { getRequestTime, isStepPending } from './requestTimes.js';

const DELETED_COLLECTIONS = ['invitations', 'deviceTokens', 'incidentPhotos', 'notifications'];

function queryByResident(collectionName, residentId) {
  return getAdminFirestore().collection(collectionName).where('residentId', '==', residentId);
}

export function isErasureDue(residentSnapshot, instant) {
  if (!isStepPending(residentSnapshot, 'erasedAt')) return false;
  const dueTime = getRequestTime(residentSnapshot) + ERASURE_DELAY_DAYS * MILLISECONDS_PER_DAY;
  return instant.getTime() >= dueTime;
}

/** The manager's note goes too: it is free text, and can quote the resident's contact details. */
async function eraseIncidentContent(residentId) {
  const { docs: snapshots } = await queryByResident('incidents', residentId).select().get();
  const erasedFields = { title: '', description: '', photoUrls: [], managerNote: null };
  await Promise.all(snapshots.map((snapshot) => snapshot.ref.update(erasedFields)));
}

/**
 * Erases the personal data of `residentReference` if that is due at `instant`. Each step is
 * idempotent and `erasedAt` is written last, so the next run completes a failed one.
 */
export async function eraseResident(residentReference, instant) {
  const snapshot = await residentReference.get();
  if (!isErasureDue(snapshot, instant)) return;
  await eraseAuthUser(snapshot);
  await eraseIncidentContent(snapshot.id);
  for (const collectionName of DELETED_COLLECTIONS) {
    await deleteQueryResults(queryByResident(collectionName, snapshot.id));
  }
  await getAdminFirestore().doc(`photoUploadCounts/${snapshot.id}`).delete();
  await residentReference.update({
    authUserId: null,
    email: '',
    phone: null,
    erasedAt: FieldValue.serverTimestamp(),
  });
}
