import { getApps, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { LOOPBACK_HOST, PORTS, PROJECT_ID } from './addresses.js';

/**
 * Points the Admin SDK of this process at the emulators and returns its clients. Triggers fire
 * for PROJECT_ID only, so another `projectId` is an isolated database without triggers.
 */
export function connectAdmin(projectId = PROJECT_ID) {
  process.env.METADATA_SERVER_DETECTION = 'none';
  process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK_HOST}:${PORTS.firestore}`;
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK_HOST}:${PORTS.auth}`;
  const app = getApps()[0] ?? initializeApp({ projectId });
  return { firestore: getFirestore(app), auth: getAuth(app) };
}
