import { Timestamp } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { getAdminFirestore } from '../admin.js';
import { eraseResident, isErasureDue } from './erasure.js';
import { isManagerNoticeDue, notifyManagerOfDeletion } from './managerNotice.js';

/** Runs `processResident` on each of `snapshots`, past any failure. Returns the failure count. */
async function processEachResident(snapshots, processResident) {
  let failureCount = 0;
  for (const snapshot of snapshots) {
    try {
      await processResident(snapshot.ref);
    } catch (error) {
      failureCount += 1;
      logger.error('deletion step failed', { residentId: snapshot.id, cause: error.message });
    }
  }
  return failureCount;
}

/**
 * Erases the residents that are due at `instant`, then sends each unsent manager's mail. Erasure
 * is first so that SMTP timeouts cannot delay it. Throws after a failure, to cause a retry.
 */
export async function processDeletionRequests(instant) {
  const { docs: snapshots } = await getAdminFirestore()
    .collection('residents')
    .where('deletionRequestedAt', '>', Timestamp.fromMillis(0))
    .select('deletionRequestedAt', 'deletionMailSentAt', 'erasedAt')
    .get();
  const failedErasureCount = await processEachResident(
    snapshots.filter((snapshot) => isErasureDue(snapshot, instant)),
    (reference) => eraseResident(reference, instant),
  );
  const failedMailCount = await processEachResident(
    snapshots.filter(isManagerNoticeDue),
    notifyManagerOfDeletion,
  );
  if (failedErasureCount + failedMailCount > 0) {
    throw new Error(`failedErasureCount=${failedErasureCount} failedMailCount=${failedMailCount}`);
  }
}
