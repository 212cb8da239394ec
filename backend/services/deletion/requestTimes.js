import { Timestamp } from 'firebase-admin/firestore';

/** Returns `fieldName` of `snapshot` in epoch milliseconds, or null unless it is a Timestamp. */
function getFieldTime(snapshot, fieldName) {
  const value = snapshot.get(fieldName);
  return value instanceof Timestamp ? value.toMillis() : null;
}

/** Returns `deletionRequestedAt` in epoch milliseconds, or null when absent or malformed. */
export function getRequestTime(residentSnapshot) {
  return getFieldTime(residentSnapshot, 'deletionRequestedAt');
}

/**
 * True when there is a request, and the step that sets `completionFieldName` has not run for it.
 * A completion before the request belongs to an earlier request.
 */
export function isStepPending(residentSnapshot, completionFieldName) {
  const requestTime = getRequestTime(residentSnapshot);
  const completionTime = getFieldTime(residentSnapshot, completionFieldName);
  return requestTime !== null && (completionTime === null || completionTime < requestTime);
}
