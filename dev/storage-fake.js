/** Stands in for AsyncStorage (without its merge methods) and for the secure storage service. */
export function createStorageFake() {
  const items = new Map();
  let hasWriteFailure = false;

  const getItem = async (key) => items.get(key) ?? null;

  async function setItem(key, value) {
    if (hasWriteFailure) {
      throw new Error(`Cannot write key "${key}": the storage is full`);
    }
    if (typeof value !== 'string') {
      throw new TypeError(`value must be a string, received ${typeof value} for key "${key}"`);
    }
    items.set(key, value);
  }

  return {
    getItem,
    setItem,
    async removeItem(key) {
      items.delete(key);
    },
    getAllKeys: async () => [...items.keys()],
    multiGet: (keys) => Promise.all(keys.map(async (key) => [key, await getItem(key)])),
    async multiSet(entries) {
      await Promise.all(entries.map(([key, value]) => setItem(key, value)));
    },
    async multiRemove(keys) {
      keys.forEach((key) => items.delete(key));
    },
    clear: async () => items.clear(),

    items,
    /** Simulates full storage: writes reject, and reads and removals succeed. */
    setWriteFailure(nextHasWriteFailure) {
      hasWriteFailure = nextHasWriteFailure;
    },
  };
}
