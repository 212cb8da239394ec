import { EmailAuthProvider, reauthenticateWithCredential, updatePassword } from 'firebase/auth';
import { runRequest, TRANSFER_TIMEOUT_MS } from './runRequest';

export function createAccountService({ auth, callFunction }) {
  function reauthenticate(password) {
    return runRequest(async () => {
      await auth.authStateReady();
      const user = auth.currentUser;
      await reauthenticateWithCredential(user, EmailAuthProvider.credential(user.email, password));
    });
  }

  return {
    /** Resolves to `{ buildingName, unitLabel, email }`. */
    fetchInvitation: (token) => callFunction('getInvitation', { token }),

    /** Resolves to `{ customToken }`. */
    acceptInvitation: ({ token, password }) =>
      callFunction('acceptInvitation', { token, password }, TRANSFER_TIMEOUT_MS),

    /** Throws kind "invalid_credentials" when `currentPassword` is wrong. */
    async changePassword({ currentPassword, newPassword }) {
      await reauthenticate(currentPassword);
      try {
        await runRequest(() => updatePassword(auth.currentUser, newPassword));
      } catch (error) {
        // If only the response was lost, `newPassword` works, and it renews the revoked tokens.
        await reauthenticate(newPassword).catch(() => Promise.reject(error));
      }
    },

    requestDataDeletion: () => callFunction('requestDataDeletion', {}, TRANSFER_TIMEOUT_MS),
  };
}
