import * as Linking from 'expo-linking';
import { createLinksService } from '../../services/device/links';

const mockNativeState = { latestUrl: null, listeners: new Set() };

jest.mock('expo-linking', () => ({
  getLinkingURL: () => mockNativeState.latestUrl,
  clearInitialURL() {
    mockNativeState.latestUrl = null;
  },
  addEventListener(eventName, listener) {
    mockNativeState.listeners.add(listener);
    return { remove: () => mockNativeState.listeners.delete(listener) };
  },
  openURL: jest.fn(),
  openSettings: jest.fn(),
}));

const INVITATION_URL = 'dwira://invite/token';

function receiveUrl(url) {
  mockNativeState.latestUrl = url;
  mockNativeState.listeners.forEach((listener) => listener({ url }));
}

beforeEach(() => {
  mockNativeState.latestUrl = null;
  mockNativeState.listeners.clear();
});

test('the URL that launched the app is the initial URL', async () => {
  receiveUrl(INVITATION_URL);

  expect(await createLinksService().getInitialUrl()).toBe(INVITATION_URL);
});

test('the initial URL is not repeated after a reload', async () => {
  receiveUrl(INVITATION_URL);
  await createLinksService().getInitialUrl();

  expect(await createLinksService().getInitialUrl()).toBeNull();
});

test('a URL delivered to a listener is not repeated after a reload', async () => {
  createLinksService().subscribe(jest.fn());
  receiveUrl(INVITATION_URL);

  expect(await createLinksService().getInitialUrl()).toBeNull();
});

test('a listener receives URLs until it unsubscribes', () => {
  const listener = jest.fn();
  const unsubscribe = createLinksService().subscribe(listener);

  receiveUrl(INVITATION_URL);
  unsubscribe();
  receiveUrl('dwira://invite/other');

  expect(listener.mock.calls).toEqual([[INVITATION_URL]]);
});

test('openUrl rejects when no app can open the URL', async () => {
  Linking.openURL.mockImplementation(async (url) => {
    throw new Error(`Unable to open URL: ${url}`);
  });

  await expect(createLinksService().openUrl('tel:+212600000000')).rejects.toThrow(
    'Unable to open URL: tel:+212600000000',
  );
});

test('openSystemSettings opens the settings of the app', async () => {
  await createLinksService().openSystemSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
