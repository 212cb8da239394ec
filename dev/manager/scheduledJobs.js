import { getFunctionsBaseUrl } from '../addresses.js';
import { assertOneOf } from './validation.js';

export const SCHEDULED_JOB_NAMES = ['sendDueReminders', 'deleteOrphanPhotos', 'eraseResidentData'];

/** Runs the scheduled function `jobName` in the emulator, which has no scheduler of its own. */
export async function runScheduledJob({ jobName, scheduleTime = new Date().toISOString() }) {
  assertOneOf('jobName', jobName, SCHEDULED_JOB_NAMES);
  // The emulator appends the trigger index to the name of a function that has no HTTPS address.
  const response = await fetch(`${getFunctionsBaseUrl()}/${jobName}-0`, {
    method: 'POST',
    headers: { 'X-CloudScheduler-ScheduleTime': scheduleTime },
  });
  if (!response.ok) {
    throw new Error(`${jobName} returned HTTP ${response.status}: ${await response.text()}`);
  }
}
