/** Returns `subscribe(listener)`, which returns an unsubscribe function, and `emit(value)`. */
export function createListenerSet() {
  const listeners = new Set();
  return {
    emit: (value) => [...listeners].forEach((listener) => listener(value)),
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
