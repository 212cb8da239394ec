import { loadFunctions } from '../loadFunctions.js';
import { assertOneOf } from './validation.js';

export const SCHEDULED_JOB_NAMES = ['sendDueReminders', 'deleteOrphanPhotos', 'eraseResidentData'];

/**
 * Runs the scheduled function `jobName` in this process, on the data of the emulators, which
 * have no scheduler. The writes of the job still fire their triggers.
 */
export async function runScheduledJob({ jobName, scheduleTime = new Date().toISOString() }) {
  assertOneOf('jobName', jobName, SCHEDULED_JOB_NAMES);
  const functions = await loadFunctions();
  await functions[jobName].run({ scheduleTime });
}
