const LOCK_TIMEOUT_MS = 5 * 60_000;

/**
 * Whether the time from `start` to `end`, each `{ wallTime, monotonicTime }`, requires an unlock.
 * Both clocks are needed: the user can set the first back, and the second pauses in deep sleep.
 */
export function isLockTimeoutExceeded(start, end) {
  const wallDurationMs = end.wallTime - start.wallTime;
  const monotonicDurationMs = end.monotonicTime - start.monotonicTime;
  return wallDurationMs < 0 || Math.max(wallDurationMs, monotonicDurationMs) > LOCK_TIMEOUT_MS;
}
