import { readBuildSettings } from '@dwira/frontend/appConfig/readBuildSettings.js';
import { expect, test } from 'vitest';

const ENVIRONMENT = {
  FIREBASE_API_KEY: 'key',
  FIREBASE_AUTH_DOMAIN: 'project.firebaseapp.com',
  FIREBASE_PROJECT_ID: 'project',
  FIREBASE_APP_ID: 'app',
  PUBLIC_BASE_URL: 'https://dwira.example.com',
};

test.each(Object.keys(ENVIRONMENT))('an empty environment reports %s', (name) => {
  expect(() => readBuildSettings({})).toThrow(`${name} is required`);
});

test.each([
  ['FIREBASE_API_KEY', '  ', 'is required'],
  ['PUBLIC_BASE_URL', 'http://dwira.example.com', 'must start with https://'],
  ['PUBLIC_BASE_URL', 'dwira.example.com', 'must be a URL'],
  ['PUBLIC_BASE_URL', 'https://example.com/dwira', 'must be a host without a port, path or query'],
  ['FUNCTIONS_BASE_URL', 'http://example.com', 'must start with https://'],
  ['BUILD_NUMBER', '1.2', 'must be a positive integer'],
])('%s="%s" is refused', (name, value, expectedMessage) => {
  expect(() => readBuildSettings({ ...ENVIRONMENT, [name]: value })).toThrow(
    `${name} ${expectedMessage}`,
  );
});

test('a trailing slash is removed from a URL', () => {
  const settings = readBuildSettings({ ...ENVIRONMENT, PUBLIC_BASE_URL: 'https://example.com/' });

  expect(settings.publicBaseUrl).toBe('https://example.com');
});

test('the optional variables replace the defaults', () => {
  const settings = readBuildSettings({
    ...ENVIRONMENT,
    APPLICATION_ID: 'com.example.residents',
    BUILD_NUMBER: '42',
    FUNCTIONS_BASE_URL: 'https://api.example.com',
    GOOGLE_SERVICES_FILE: './google-services.json',
  });

  expect(settings).toMatchObject({
    applicationId: 'com.example.residents',
    buildNumber: 42,
    functionsBaseUrl: 'https://api.example.com',
    googleServicesFile: './google-services.json',
  });
});
