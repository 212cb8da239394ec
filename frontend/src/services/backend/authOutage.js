const AUTH_API_URL = /(identitytoolkit|securetoken)\.googleapis\.com\//;

/**
 * At start-up, Firebase Auth deletes the stored user on any error but a network failure, so an
 * outage would end the session of everyone who opens the app. The SDK has no option for this and
 * calls the global `fetch`, which is therefore wrapped to reject a 429 or 5xx reply of its API.
 */
export function reportAuthOutagesAsNetworkFailures() {
  const sendRequest = globalThis.fetch;
  globalThis.fetch = async (url, options) => {
    const response = await sendRequest(url, options);
    if ((response.status >= 500 || response.status === 429) && AUTH_API_URL.test(url)) {
      throw new TypeError(`Firebase Auth replied with status ${response.status}`);
    }
    return response;
  };
}
