import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';

async function readState(storage, key, schema) {
  try {
    return v.parse(schema, JSON.parse(await storage.getItem(key)) ?? {});
  } catch {
    return v.parse(schema, {});
  }
}

/**
 * Resolves to a zustand store that holds the JSON under `key`. Every field of `schema` has a
 * fallback, so missing or corrupt JSON gives the defaults.
 *
 * `updateState(changes)` applies `changes` at once, and resolves to whether they were stored.
 */
export async function loadPersistedStore(storage, key, schema) {
  const initialState = await readState(storage, key, schema);
  const store = createStore(() => initialState);

  async function updateState(changes) {
    store.setState(changes);
    try {
      await storage.setItem(key, JSON.stringify(store.getState()));
      return true;
    } catch {
      return false;
    }
  }

  return { ...store, updateState };
}
