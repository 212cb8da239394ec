import * as SecureStore from 'expo-secure-store';

/**
 * SecureStore accepts only letters, digits, ".", "-" and "_" in a key, and a uid may hold any
 * character. "_" is the escape character and is itself escaped, so distinct keys stay distinct.
 */
function encodeKey(key) {
  return key.replace(/[^A-Za-z0-9.-]/g, (character) => `_${character.charCodeAt(0)}_`);
}

export function createSecureStorageService() {
  return {
    getItem: (key) => SecureStore.getItemAsync(encodeKey(key)),
    setItem: (key, value) => SecureStore.setItemAsync(encodeKey(key), value),
    removeItem: (key) => SecureStore.deleteItemAsync(encodeKey(key)),
  };
}
