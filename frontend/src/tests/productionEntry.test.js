import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-constants', () => ({
  expoConfig: {
    version: '1.0.0',
    extra: {
      firebase: { apiKey: 'test', projectId: 'demo-entry' },
      functionsBaseUrl: 'https://127.0.0.1/functions',
      publicBaseUrl: 'https://127.0.0.1',
    },
  },
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-image-manipulator', () => ({}));
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'es' }] }));
jest.mock('expo-notifications', () => ({
  addNotificationResponseReceivedListener: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

test("the production entry opens Sign-in in the phone's language, with no request", async () => {
  const fetchMock = jest.fn();
  globalThis.fetch = fetchMock;
  require('../../index');
  const [[RootComponent]] = registerRootComponent.mock.calls;

  render(<RootComponent />);

  expect(await screen.findByText('Iniciar sesión', {}, { timeout: 20_000 })).toBeOnTheScreen();
  expect(fetchMock).not.toHaveBeenCalled();
});
