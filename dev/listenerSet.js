/** Returns a set of listeners. Its `subscribe(listener)` returns an unsubscribe function. */
export function createListenerSet() {
  const listeners = new Set();
  return {
    hasListeners: () => listeners.size > 0,
    emit: (value) => [...listeners].forEach((listener) => listener(value)),
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
