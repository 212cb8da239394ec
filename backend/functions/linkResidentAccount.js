import { getAdminFirestore } from '../services/admin.js';
import { createCallableError, defineCallable } from '../services/callables.js';
import {
  assertDeletionNotRequested,
  requireUserId,
  setResidentClaim,
} from '../services/residentAccess.js';

export const linkResidentAccount = defineCallable(async (request) => {
  const userId = requireUserId(request.auth);
  const { docs: snapshots } = await getAdminFirestore()
    .collection('residents')
    .where('authUserId', '==', userId)
    .limit(2)
    .get();
  if (snapshots.length === 0) {
    throw createCallableError(
      'permission-denied',
      'resident_not_found',
      'no resident has this authUserId',
    );
  }
  if (snapshots.length > 1) {
    throw createCallableError(
      'permission-denied',
      'resident_ambiguous',
      'more than one resident has this authUserId',
    );
  }
  const [snapshot] = snapshots;
  assertDeletionNotRequested(snapshot.data());
  await setResidentClaim(userId, snapshot.id);
  return { residentId: snapshot.id };
});
