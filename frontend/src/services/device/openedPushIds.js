import * as SecureStore from 'expo-secure-store';

const STORAGE_KEY = 'openedPushIds';
const MAX_STORED_ID_COUNT = 10;

function readStoredIds() {
  try {
    return JSON.parse(SecureStore.getItem(STORAGE_KEY)) ?? [];
  } catch {
    return [];
  }
}

function writeStoredIds(pushIds) {
  try {
    SecureStore.setItem(STORAGE_KEY, JSON.stringify(pushIds.slice(-MAX_STORED_ID_COUNT)));
  } catch {
    // A storage failure must not block the tap; the ids in memory still cover this process.
  }
}

/**
 * Returns the set of pushes that were opened. It outlives the process, because Android delivers
 * the launching tap again when it restores the app from the recent apps list.
 */
export function loadOpenedPushIds() {
  const pushIds = readStoredIds();
  return {
    has: (pushId) => pushIds.includes(pushId),
    add(pushId) {
      pushIds.push(pushId);
      writeStoredIds(pushIds);
    },
  };
}
