import { convertToRequestError, RequestError } from '../../utils/requestErrors';

export const READ_TIMEOUT_MS = 10_000;
export const TRANSFER_TIMEOUT_MS = 60_000;

/**
 * Returns the result of `sendRequest`, or throws a RequestError. The Firebase SDKs cannot abort,
 * so a request that exceeds `timeoutMs` may still take effect.
 */
export async function runRequest(sendRequest, timeoutMs = READ_TIMEOUT_MS) {
  let timerId;
  const timeout = new Promise((resolve, reject) => {
    timerId = setTimeout(() => reject(new RequestError('offline')), timeoutMs);
  });
  try {
    return await Promise.race([sendRequest(), timeout]);
  } catch (error) {
    throw convertToRequestError(error);
  } finally {
    clearTimeout(timerId);
  }
}
