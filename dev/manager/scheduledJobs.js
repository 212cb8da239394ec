import { fileURLToPath } from 'node:url';
import { connectAdmin } from '../admin.js';
import { assertOneOf } from './validation.js';

export const SCHEDULED_JOB_NAMES = ['sendDueReminders', 'deleteOrphanPhotos', 'eraseResidentData'];

/** The files that `npm run dev` writes for the Functions emulator. */
const SETTINGS_FILE_NAMES = ['.env.local', '.secret.local'];

/**
 * Runs the scheduled function `jobName` in this process, on the data of the emulators, which
 * have no scheduler. The writes of the job still fire their triggers.
 */
export async function runScheduledJob({ jobName, scheduleTime = new Date().toISOString() }) {
  assertOneOf('jobName', jobName, SCHEDULED_JOB_NAMES);
  connectAdmin();
  for (const fileName of SETTINGS_FILE_NAMES) {
    process.loadEnvFile(fileURLToPath(new URL(`../../backend/${fileName}`, import.meta.url)));
  }
  const functions = await import('@dwira/backend');
  await functions[jobName].run({ scheduleTime });
}
