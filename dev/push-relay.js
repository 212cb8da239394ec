/**
 * Polls the gateway fake at `gatewayUrl`, and calls `onPush({title, message, payload})` once for
 * each push to `token` that arrives after this call. Returns a function that stops the polling.
 */
export function startPushRelay({ gatewayUrl, token, onPush, intervalMs = 1000 }) {
  const startTime = Date.now();
  const relayedIds = new Set();
  let isStopped = false;
  let timerId;

  async function fetchPushes() {
    try {
      const response = await fetch(`${gatewayUrl}/pushes?token=${encodeURIComponent(token)}`);
      return await response.json();
    } catch {
      // The gateway fake is stopped or restarting; the next poll retries.
      return [];
    }
  }

  async function pollGateway() {
    const pushes = await fetchPushes();
    if (isStopped) return;
    timerId = setTimeout(pollGateway, intervalMs);
    for (const { id, receivedAt, title, message, payload } of pushes) {
      if (receivedAt < startTime || relayedIds.has(id)) continue;
      relayedIds.add(id);
      onPush({ title, message, payload });
    }
  }

  pollGateway();
  return () => {
    isStopped = true;
    clearTimeout(timerId);
  };
}
