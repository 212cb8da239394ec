import { createSecureStorageService } from '../../services/device/secureStorage';

// Only the native module is replaced, so the library's own key validation runs.
jest.mock('expo-secure-store/build/ExpoSecureStore', () => {
  const items = new Map();
  return {
    getValueWithKeyAsync: async (key) => items.get(key) ?? null,
    setValueWithKeyAsync: async (value, key) => items.set(key, value),
    deleteValueWithKeyAsync: async (key) => items.delete(key),
  };
});

const secureStorage = createSecureStorageService();

test.each(['lock.aB3-x', 'lock:auth0|42', 'lock/سلمى@example.com'])(
  'a value is stored under the key %s',
  async (key) => {
    await secureStorage.setItem(key, 'enabled');

    expect(await secureStorage.getItem(key)).toBe('enabled');
  },
);

test('keys that differ only in escaped characters stay distinct', async () => {
  const keys = ['a:b', 'a|b', 'a_b', 'a_58_b'];

  await Promise.all(keys.map((key) => secureStorage.setItem(key, key)));

  expect(await Promise.all(keys.map(secureStorage.getItem))).toEqual(keys);
});

test('a removed item reads as null', async () => {
  await secureStorage.setItem('lock:removed', 'enabled');

  await secureStorage.removeItem('lock:removed');

  expect(await secureStorage.getItem('lock:removed')).toBeNull();
});
