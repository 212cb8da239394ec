import { setStringAsync } from 'expo-clipboard';
import { Image } from 'expo-image';
import { createDeviceFakes } from '../../../../dev/device-fakes';
import { createDeviceServices } from '../../services/device';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-image', () => ({
  Image: { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() },
}));
jest.mock('expo-image-manipulator', () => ({}));
jest.mock('expo-notifications', () => ({
  addNotificationResponseReceivedListener: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const UUID_PATTERN = /^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12}$/;
// AsyncStorage's Jest mock also exports internals, so its methods are listed here.
const STORAGE_METHOD_NAMES = [
  'getItem',
  'setItem',
  'removeItem',
  'getAllKeys',
  'multiGet',
  'multiSet',
  'multiRemove',
  'clear',
];

const services = createDeviceServices();
const fakes = createDeviceFakes();

test('the fakes and the real services have the same names', () => {
  expect(Object.keys(fakes).sort()).toEqual(Object.keys(services).sort());
});

test.each(Object.keys(services))('the %s fake has every method of the real service', (name) => {
  const methodNames = name === 'storage' ? STORAGE_METHOD_NAMES : Object.keys(services[name]);

  const missingNames = methodNames.filter((key) => typeof fakes[name][key] !== 'function');

  expect(missingNames).toEqual([]);
});

test.each([
  ['real', services],
  ['fake', fakes],
])('the %s ids service creates a version 4 UUID', (_, { ids }) => {
  expect(ids.createUuid()).toMatch(UUID_PATTERN);
});

test('copyText writes the text to the clipboard', async () => {
  await services.clipboard.copyText('011 780 0000');

  expect(setStringAsync).toHaveBeenCalledWith('011 780 0000');
});

test('imageCache.clear clears the memory cache and the disk cache', async () => {
  await services.imageCache.clear();

  expect(Image.clearMemoryCache).toHaveBeenCalledTimes(1);
  expect(Image.clearDiskCache).toHaveBeenCalledTimes(1);
});
