import { emailSchema, ERASURE_DELAY_DAYS, MILLISECONDS_PER_DAY } from '@dwira/domain';
import { FieldValue } from 'firebase-admin/firestore';
import * as v from 'valibot';
import { getAdminAuth, getAdminFirestore } from '../admin.js';
import { deleteQueryResults } from './deleteQueryResults.js';

const DELETED_COLLECTIONS = ['invitations', 'deviceTokens', 'incidentPhotos', 'notifications'];

function queryByResident(collectionName, residentId) {
  return getAdminFirestore().collection(collectionName).where('residentId', '==', residentId);
}

/** An `erasedAt` before the request belongs to an earlier account of the same resident. */
export function isErasureDue(residentSnapshot, instant) {
  const requestedAt = residentSnapshot.get('deletionRequestedAt')?.toMillis();
  if (!requestedAt || residentSnapshot.get('erasedAt')?.toMillis() >= requestedAt) return false;
  return instant.getTime() >= requestedAt + ERASURE_DELAY_DAYS * MILLISECONDS_PER_DAY;
}

/** A sale clears the seller's `authUserId` and leaves the Auth user, which still has the email. */
async function findAuthUser(residentSnapshot) {
  const { authUserId, email } = residentSnapshot.data();
  const parsedEmail = v.safeParse(emailSchema, email);
  if (!authUserId && !parsedEmail.success) return undefined;
  const identifier = authUserId ? { uid: authUserId } : { email: parsedEmail.output };
  const { users } = await getAdminAuth().getUsers([identifier]);
  return users.find(
    (user) => user.uid === authUserId || user.customClaims?.residentId === residentSnapshot.id,
  );
}

/** Keeps an Auth user that the manager has since linked to another resident. */
async function deleteAuthUser(residentSnapshot) {
  const user = await findAuthUser(residentSnapshot);
  if (!user) return;
  const { docs: linkedResidents } = await getAdminFirestore()
    .collection('residents')
    .where('authUserId', '==', user.uid)
    .get();
  if (linkedResidents.every(({ id }) => id === residentSnapshot.id)) {
    await getAdminAuth().deleteUser(user.uid);
  }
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
  await deleteAuthUser(snapshot);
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
