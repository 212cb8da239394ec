import { invitationSchema, parseSnapshots, residentSchema } from '@dwira/domain';
import { getAdminAuth, getAdminFirestore } from '../admin.js';
import { createCallableError } from '../callables.js';

/** Every cause gives this same error, so that a caller learns nothing about an account. */
export function createInvalidInvitationError() {
  return createCallableError('not-found', 'invitation_invalid', 'token names no valid invitation');
}

/** Returns the parsed document of `snapshot`, which must exist and match `schema`. */
function requireDocument(schema, snapshot) {
  const [document] = parseSnapshots(schema, [snapshot]).documents;
  if (!document) throw createInvalidInvitationError();
  return document;
}

/** Returns the invitation of `snapshot`, which must be neither used nor expired. */
export function requireOpenInvitation(snapshot) {
  const invitation = requireDocument(invitationSchema, snapshot);
  if (invitation.usedAt || Date.parse(invitation.expiresAt) <= Date.now()) {
    throw createInvalidInvitationError();
  }
  return invitation;
}

/** Returns the resident and the Auth user that `token` invites, or throws `invitation_invalid`. */
export async function loadInvitedAccount(token) {
  const firestore = getAdminFirestore();
  const invitation = requireOpenInvitation(await firestore.doc(`invitations/${token}`).get());
  const residentSnapshot = await firestore.doc(`residents/${invitation.residentId}`).get();
  const resident = requireDocument(residentSchema, residentSnapshot);
  if (!resident.authUserId || resident.deletionRequestedAt) throw createInvalidInvitationError();

  const { users } = await getAdminAuth().getUsers([{ uid: resident.authUserId }]);
  const [user] = users;
  if (!user?.email || user.disabled) throw createInvalidInvitationError();
  return { resident, user };
}
