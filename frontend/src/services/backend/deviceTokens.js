import { deleteDoc, doc, serverTimestamp, setDoc } from 'firebase/firestore/lite';
import { runRequest } from './runRequest';

/** A sign-in waits for the preceding sign-out, so the deletion has a short timeout. */
const DELETE_TIMEOUT_MS = 3_000;

export function createDeviceTokenService({ firestore }) {
  function getTokenReference({ residentId, installationId }) {
    return doc(firestore, 'deviceTokens', `${residentId}_${installationId}`);
  }

  return {
    saveToken: ({ residentId, installationId, token, platform }) =>
      runRequest(() =>
        setDoc(getTokenReference({ residentId, installationId }), {
          residentId,
          token,
          platform,
          updatedAt: serverTimestamp(),
        }),
      ),

    deleteToken: (tokenOwner) =>
      runRequest(() => deleteDoc(getTokenReference(tokenOwner)), DELETE_TIMEOUT_MS),
  };
}
