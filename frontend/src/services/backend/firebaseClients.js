import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore/lite';
import { getFunctions } from 'firebase/functions';
import { reportAuthOutagesAsNetworkFailures } from './authOutage';

/**
 * The lite Firestore client fails when offline. The full client returns an empty result, which
 * would display as a balance of zero.
 */
export function createFirebaseClients({ options, authPersistence }) {
  reportAuthOutagesAsNetworkFailures();
  const app = initializeApp(options);
  return {
    app,
    auth: initializeAuth(app, { persistence: authPersistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app),
  };
}
