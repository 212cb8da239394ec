import { fileURLToPath } from 'node:url';
import { connectAdmin } from './admin.js';

/** The files that the dev runner writes for the Functions emulator. */
const SETTINGS_FILE_NAMES = ['.env.local', '.secret.local'];

/** Imports the Cloud Functions into this process, with the settings and data of the emulators. */
export function loadFunctions() {
  connectAdmin();
  for (const fileName of SETTINGS_FILE_NAMES) {
    process.loadEnvFile(fileURLToPath(new URL(`../backend/${fileName}`, import.meta.url)));
  }
  return import('@dwira/backend');
}
