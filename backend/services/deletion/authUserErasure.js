import { emailSchema } from '@dwira/domain';
import * as logger from 'firebase-functions/logger';
import * as v from 'valibot';
import { getAdminAuth, getAdminFirestore } from '../admin.js';

/** A sale clears the seller's `authUserId` and leaves the Auth user, which still has the email. */
async function findAuthUser(residentSnapshot) {
  const { authUserId, email } = residentSnapshot.data();
  const parsedEmail = v.safeParse(emailSchema, email);
  if (!authUserId && !parsedEmail.success) return undefined;
  const identifier = authUserId ? { uid: authUserId } : { email: parsedEmail.output };
  const { users } = await getAdminAuth().getUsers([identifier]);
  return users[0];
}

async function isLinkedToAnotherResident(user, residentId) {
  const query = getAdminFirestore().collection('residents').where('authUserId', '==', user.uid);
  return (await query.get()).docs.some(({ id }) => id !== residentId);
}

/** True when `user` has no sign-in method and was never issued an ID token, as when invited. */
function isUnused(user) {
  return user.providerData.length === 0 && !user.metadata.lastRefreshTime;
}

/** An equal email proves nothing: the manager's console can have accounts in the same project. */
function isOwnedByResident(user, residentSnapshot) {
  const { residentId, ...otherClaims } = user.customClaims ?? {};
  if (Object.keys(otherClaims).length > 0) return false;
  if (user.uid === residentSnapshot.get('authUserId')) return true;
  return residentId ? residentId === residentSnapshot.id : isUnused(user);
}

/** Deletes the Auth user of `residentSnapshot`, unless it may be someone else's. */
export async function eraseAuthUser(residentSnapshot) {
  const user = await findAuthUser(residentSnapshot);
  if (!user || (await isLinkedToAnotherResident(user, residentSnapshot.id))) return;
  if (isOwnedByResident(user, residentSnapshot)) {
    await getAdminAuth().deleteUser(user.uid);
    return;
  }
  // The severity is ERROR so that the operator is alerted, and decides.
  logger.error('Kept an Auth user that may not belong to the erased resident', {
    residentId: residentSnapshot.id,
    authUserId: user.uid,
  });
}
