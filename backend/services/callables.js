import { FUNCTIONS_REGION } from '@dwira/domain';
import { HttpsError, onCall } from 'firebase-functions/v2/https';
import * as v from 'valibot';

/** Returns an HttpsError whose `details.reason` the app translates. */
export function createCallableError(code, reason, message) {
  return new HttpsError(code, message, { reason });
}

/**
 * Parses the `data` of a callable request with `entries`, a map of argument name to schema.
 * The message of a failed check is the `details.reason` of the error.
 */
export function parseArguments(entries, data) {
  const result = v.safeParse(v.object(entries, 'argument_missing'), data, {
    abortEarly: true,
    message: 'argument_invalid',
  });
  if (result.success) return result.output;
  const [issue] = result.issues;
  const argumentName = v.getDotPath(issue) ?? 'data';
  throw createCallableError('invalid-argument', issue.message, `${argumentName}: ${issue.message}`);
}

export function defineCallable(handler, options = {}) {
  return onCall({ region: FUNCTIONS_REGION, ...options }, handler);
}
