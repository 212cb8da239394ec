import { FieldValue, Timestamp } from 'firebase-admin/firestore';
import { getAdminFirestore } from '../admin.js';
import { createCallableError } from '../callables.js';
import { createInvalidInvitationError, requireOpenInvitation } from './invitationLookup.js';

export const ACCEPTANCE_TIMEOUT_SECONDS = 30;

/** Longer than the function's timeout, so that a lease expires only after its holder has ended. */
const LEASE_MS = 2 * ACCEPTANCE_TIMEOUT_SECONDS * 1000;

function queryInvitations(residentId) {
  return getAdminFirestore().collection('invitations').where('residentId', '==', residentId);
}

function isLeased(snapshot) {
  return snapshot.get('leaseExpiresAt')?.toMillis() > Date.now();
}

/**
 * Takes the exclusive right to accept `token`. A lease on any invitation of `residentId` blocks
 * it, because two links of one resident set the same password.
 */
export async function acquireLease(token, residentId) {
  await getAdminFirestore().runTransaction(async (transaction) => {
    const { docs: snapshots } = await transaction.get(queryInvitations(residentId));
    const snapshot = snapshots.find(({ id }) => id === token);
    if (!snapshot) throw createInvalidInvitationError();
    requireOpenInvitation(snapshot);
    if (snapshots.some(isLeased)) {
      throw createCallableError(
        'aborted',
        'invitation_in_progress',
        'another call holds the lease on an invitation of this resident',
      );
    }
    const leaseExpiresAt = Timestamp.fromMillis(Date.now() + LEASE_MS);
    transaction.update(snapshot.ref, { leaseExpiresAt });
  });
}

export async function releaseLease(token) {
  const reference = getAdminFirestore().doc(`invitations/${token}`);
  await reference.update({ leaseExpiresAt: FieldValue.delete() });
}

/** Marks every invitation of `residentId` used, so that an older link cannot reset the password. */
export async function markInvitationsUsed(residentId) {
  const { docs: snapshots } = await queryInvitations(residentId).get();
  const batch = getAdminFirestore().batch();
  for (const snapshot of snapshots) {
    batch.update(snapshot.ref, {
      usedAt: snapshot.get('usedAt') ?? FieldValue.serverTimestamp(),
      leaseExpiresAt: FieldValue.delete(),
    });
  }
  await batch.commit();
}
