import {
  onAuthStateChanged,
  sendPasswordResetEmail,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
} from 'firebase/auth';
import { runRequest, TRANSFER_TIMEOUT_MS } from './runRequest';

/** An account is `{ userId, email, residentId }`. */
export function createAuthService({ auth, callFunction }) {
  /** Has the server set the residentId claim. Throws kind "refused" for a non-resident. */
  async function linkAccount() {
    const { residentId } = await callFunction('linkResidentAccount', {}, TRANSFER_TIMEOUT_MS);
    const user = auth.currentUser;
    await runRequest(() => user.getIdToken(true));
    return { userId: user.uid, email: user.email, residentId };
  }

  async function signInAndResolveAccount(signIn) {
    const { user } = await runRequest(signIn);
    const { residentId } = (await runRequest(() => user.getIdTokenResult())).claims;
    return residentId ? { userId: user.uid, email: user.email, residentId } : linkAccount();
  }

  return {
    linkAccount,

    signInWithPassword: ({ email, password }) =>
      signInAndResolveAccount(() => signInWithEmailAndPassword(auth, email, password)),

    signInWithToken: (customToken) =>
      signInAndResolveAccount(() => signInWithCustomToken(auth, customToken)),

    signOut: () => runRequest(() => signOut(auth)),

    /** Calls `listener` with the signed-in uid or null. The first call waits for the network. */
    subscribe: (listener) => onAuthStateChanged(auth, (user) => listener(user?.uid ?? null)),

    /** Succeeds for an unknown `email` too, so that the result does not reveal who has an account. */
    async sendPasswordReset({ email, locale }) {
      auth.languageCode = locale;
      try {
        await runRequest(() => sendPasswordResetEmail(auth, email));
      } catch (error) {
        if (error.kind !== 'invalid_credentials') throw error;
      }
    },
  };
}
