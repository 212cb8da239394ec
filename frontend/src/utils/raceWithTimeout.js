/** Settles as `promise` does, or with the outcome of `onTimeout` once `timeoutMs` has elapsed. */
export function raceWithTimeout(promise, timeoutMs, onTimeout) {
  let timerId;
  const timeout = new Promise((resolve) => {
    timerId = setTimeout(resolve, timeoutMs);
  });
  return Promise.race([promise, timeout.then(onTimeout)]).finally(() => clearTimeout(timerId));
}
