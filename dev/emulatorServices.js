import { createFirebaseClients } from '@dwira/frontend/src/services/backend/firebaseClients';
import { createServices } from '@dwira/frontend/src/services/createServices';
import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore/lite';
import { getFunctionsBaseUrl, PORTS, PROJECT_ID } from './addresses.js';

/** Returns the app's `services`, and its `firebaseApp`, connected to the emulators on `host`. */
export function createEmulatorServices({ host, deviceServices, authPersistence, appId }) {
  const firebaseClients = createFirebaseClients({
    options: { projectId: PROJECT_ID, apiKey: 'emulator', appId },
    authPersistence,
  });
  connectAuthEmulator(firebaseClients.auth, `http://${host}:${PORTS.auth}`, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(firebaseClients.firestore, host, PORTS.firestore);

  const functionsBaseUrl = getFunctionsBaseUrl(host);
  const config = {
    appVersion: '1.0.0-dev',
    functionsBaseUrl,
    publicBaseUrl: `${functionsBaseUrl}/servePublicPages`,
    attachmentProtocols: ['https:', 'http:'],
  };
  return {
    firebaseApp: firebaseClients.app,
    services: createServices({ deviceServices, firebaseClients, config }),
  };
}
