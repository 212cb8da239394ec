const { fetch: nodeFetch, ...fetchClasses } = globalThis.nodeFetchApi;
Object.assign(globalThis, fetchClasses);

const EVERY_REQUEST = /./;

/**
 * Returns a `fetch` for one device that logs its requests and injects faults. A `pattern` is
 * tested against the URL followed by the body, such as /"collectionId":"charges"/ or /getReceiptPdf/.
 */
export function createNetworkControl() {
  const requests = [];
  let rules = [];

  /** `handleRequest(send)` returns the response. Returns the function that removes the rule. */
  function intercept(pattern, handleRequest) {
    const rule = { pattern, handleRequest };
    rules = [rule, ...rules];
    return () => {
      rules = rules.filter((otherRule) => otherRule !== rule);
    };
  }

  async function fetch(url, options = {}) {
    const request = { text: `${url} ${options.body ?? ''}`, headers: options.headers };
    requests.push(request);
    const send = () => nodeFetch(String(url), options);
    const rule = rules.find(({ pattern }) => pattern.test(request.text));
    return rule ? rule.handleRequest(send) : send();
  }

  const rejectRequest = () => Promise.reject(new TypeError('Network request failed'));

  return {
    fetch,
    intercept,
    requests,
    findRequests: (pattern) => requests.filter((request) => pattern.test(request.text)),
    failRequests: (pattern = EVERY_REQUEST) => intercept(pattern, rejectRequest),
    stallRequests: (pattern = EVERY_REQUEST) => intercept(pattern, () => new Promise(() => {})),
    /** The server handles the request, and its response never arrives. */
    loseResponses: (pattern) => intercept(pattern, (send) => send().then(rejectRequest)),
    replyWith: (pattern, status, body) =>
      intercept(pattern, async () => new Response(JSON.stringify(body), { status })),
    removeRules() {
      rules = [];
    },
  };
}
