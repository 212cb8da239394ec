import { invitationTokenSchema, newPasswordSchema } from '@dwira/domain';
import { getAdminAuth } from '../services/admin.js';
import { defineCallable, parseArguments } from '../services/callables.js';
import {
  ACCEPTANCE_TIMEOUT_SECONDS,
  acquireLease,
  markInvitationsUsed,
  releaseLease,
} from '../services/invitations/invitationLease.js';
import { loadInvitedAccount } from '../services/invitations/invitationLookup.js';
import { setResidentClaim } from '../services/residentAccess.js';

export const acceptInvitation = defineCallable(
  async (request) => {
    const { token, password } = parseArguments(
      { token: invitationTokenSchema, password: newPasswordSchema },
      request.data,
    );
    const { resident, user } = await loadInvitedAccount(token);

    // No transaction spans Auth and Firestore. The invitation is marked used last, so that a
    // failure at any earlier step leaves it valid.
    await acquireLease(token, resident.id);
    try {
      const customToken = await getAdminAuth().createCustomToken(user.uid);
      await setResidentClaim(user.uid, resident.id);
      await getAdminAuth().updateUser(user.uid, { password });
      await markInvitationsUsed(resident.id);
      return { customToken };
    } catch (error) {
      await releaseLease(token);
      throw error;
    }
  },
  { timeoutSeconds: ACCEPTANCE_TIMEOUT_SECONDS },
);
