import { raceWithTimeout } from '../../utils/raceWithTimeout';
import { convertToRequestError, RequestError } from '../../utils/requestErrors';

const READ_TIMEOUT_MS = 10_000;
export const TRANSFER_TIMEOUT_MS = 60_000;

/**
 * Returns the result of `sendRequest`, or throws a RequestError. The Firebase SDKs cannot abort,
 * so a request that exceeds `timeoutMs` may still take effect.
 */
export async function runRequest(sendRequest, timeoutMs = READ_TIMEOUT_MS) {
  try {
    return await raceWithTimeout(sendRequest(), timeoutMs, () => {
      throw new RequestError('offline');
    });
  } catch (error) {
    throw convertToRequestError(error);
  }
}
