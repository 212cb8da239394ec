import { randomUUID } from 'node:crypto';
import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, getAuth, signInWithEmailAndPassword } from 'firebase/auth';
import { getFunctions, httpsCallableFromURL } from 'firebase/functions';
import { getFunctionsBaseUrl, LOOPBACK_HOST, PORTS, PROJECT_ID } from '../addresses.js';

/** Returns a signed-out client of the Auth and Functions emulators. */
export function createClient() {
  const app = initializeApp({ projectId: PROJECT_ID, apiKey: 'emulator' }, randomUUID());
  const auth = getAuth(app);
  connectAuthEmulator(auth, `http://${LOOPBACK_HOST}:${PORTS.auth}`, { disableWarnings: true });

  async function callFunction(functionName, data) {
    const url = `${getFunctionsBaseUrl()}/${functionName}`;
    return (await httpsCallableFromURL(getFunctions(app), url)(data)).data;
  }

  return { app, auth, callFunction };
}

/** Returns a client signed in with `email` and `password`, without the residentId claim. */
export async function createSignedInClient({ email, password }) {
  const client = createClient();
  await signInWithEmailAndPassword(client.auth, email, password);
  return client;
}

/** Returns a signed-in client whose ID token has the residentId claim. */
export async function createResidentClient(credentials) {
  const client = await createSignedInClient(credentials);
  await client.callFunction('linkResidentAccount');
  await client.auth.currentUser.getIdToken(true);
  return client;
}
