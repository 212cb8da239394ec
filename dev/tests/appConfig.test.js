import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { parseEnv, promisify } from 'node:util';
import { LOCALES } from '@dwira/domain';
import sharp from 'sharp';
import { beforeAll, describe, expect, test } from 'vitest';

const FRONTEND_DIRECTORY = fileURLToPath(new URL('../../frontend', import.meta.url));
const DEV_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
const EXAMPLE_SETTINGS = parseEnv(readFileSync(`${FRONTEND_DIRECTORY}/.env.example`, 'utf8'));
const PURPOSE_KEYS = [
  'NSCameraUsageDescription',
  'NSFaceIDUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

async function introspectConfig(projectDirectory, settings) {
  const { stdout } = await promisify(execFile)(
    'npx',
    ['expo', 'config', '--type', 'introspect', '--json'],
    {
      cwd: projectDirectory,
      env: {
        PATH: process.env.PATH,
        HOME: process.env.HOME,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_NO_DOTENV: '1',
        ...settings,
      },
    },
  );
  const config = JSON.parse(stdout);
  const { ios, android } = config._internal.modResults;
  const { manifest } = android.manifest;
  return { config, ...ios, manifest, application: manifest.application[0] };
}

describe('store build', () => {
  let build;

  beforeAll(async () => {
    build = await introspectConfig(FRONTEND_DIRECTORY, EXAMPLE_SETTINGS);
  });

  test('extra holds the addresses and the Firebase settings', () => {
    expect(build.config.extra).toEqual({
      firebase: {
        apiKey: EXAMPLE_SETTINGS.FIREBASE_API_KEY,
        authDomain: EXAMPLE_SETTINGS.FIREBASE_AUTH_DOMAIN,
        projectId: EXAMPLE_SETTINGS.FIREBASE_PROJECT_ID,
        appId: EXAMPLE_SETTINGS.FIREBASE_APP_ID,
      },
      functionsBaseUrl: 'https://europe-west1-dwira-example.cloudfunctions.net',
      publicBaseUrl: 'https://dwira.example.com',
    });
  });

  function getPermissionNames(mergeRule) {
    return build.manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] === mergeRule)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
      .sort();
  }

  test('the Android manifest declares only permissions in use', () => {
    expect(getPermissionNames(undefined)).toEqual([
      'INTERNET',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test("the Android manifest removes the libraries' unused permissions", () => {
    expect(getPermissionNames('remove')).toEqual([
      'READ_EXTERNAL_STORAGE',
      'READ_MEDIA_IMAGES',
      'RECEIVE_BOOT_COMPLETED',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
    ]);
  });

  test('iOS declares only purposes in use', () => {
    // A build phase of expo-dev-client removes the local network key from a release build.
    const keys = Object.keys(build.infoPlist).filter(
      (key) => key.endsWith('UsageDescription') && key !== 'NSLocalNetworkUsageDescription',
    );

    expect(keys.sort()).toEqual(PURPOSE_KEYS);
  });

  test.each(PURPOSE_KEYS)('%s has a distinct text in each language', (key) => {
    const texts = LOCALES.map((locale) => build.config.locales[locale].ios[key]);

    expect(new Set(texts.filter(Boolean)).size).toBe(LOCALES.length);
  });

  test('iOS opens the public host and the dwira scheme', () => {
    expect(build.entitlements['com.apple.developer.associated-domains']).toEqual([
      'applinks:dwira.example.com',
    ]);
    expect(build.infoPlist.CFBundleURLTypes).toEqual([
      { CFBundleURLSchemes: ['dwira', 'ma.dwira.app'] },
    ]);
  });

  test('Android opens verified invitation links and the dwira scheme', () => {
    const linkFilters = build.application.activity[0]['intent-filter'].filter(({ data }) => data);

    expect(linkFilters).toMatchObject([
      { data: [{ $: { 'android:scheme': 'dwira' } }] },
      {
        $: { 'android:autoVerify': 'true' },
        data: [
          {
            $: {
              'android:scheme': 'https',
              'android:host': 'dwira.example.com',
              'android:pathPrefix': '/invite/',
            },
          },
        ],
      },
    ]);
  });

  test('Android backup is off', () => {
    expect(build.application.$['android:allowBackup']).toBe('false');
  });

  test('cleartext traffic is forbidden', () => {
    expect(build.infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: false });
    expect(build.application.$['android:usesCleartextTraffic']).toBe('false');
  });

  test('the interface style follows the system', () => {
    expect(build.infoPlist.UIUserInterfaceStyle).toBe('Automatic');
  });

  test('right-to-left layout is supported and left to I18nManager', () => {
    expect(build.application.$['android:supportsRtl']).toBe('true');
    expect(build.infoPlist).not.toHaveProperty('ExpoLocalization_supportsRTL');
    expect(build.infoPlist).not.toHaveProperty('ExpoLocalization_forcesRTL');
  });

  test('the app icon is 1024 px and has no alpha channel', async () => {
    const metadata = await sharp(path.join(FRONTEND_DIRECTORY, build.config.icon)).metadata();

    expect(metadata).toMatchObject({ width: 1024, height: 1024, hasAlpha: false });
  });

  test('the adaptive, notification and splash icons are transparent', async () => {
    const { android, plugins } = build.config;
    const pluginOptions = Object.fromEntries(plugins.filter(Array.isArray));
    const imagePaths = [
      android.adaptiveIcon.foregroundImage,
      android.adaptiveIcon.monochromeImage,
      pluginOptions['expo-notifications'].icon,
      pluginOptions['expo-splash-screen'].image,
    ];

    const statistics = await Promise.all(
      imagePaths.map((imagePath) => sharp(path.join(FRONTEND_DIRECTORY, imagePath)).stats()),
    );

    expect(statistics.map(({ isOpaque }) => isOpaque)).toEqual([false, false, false, false]);
  });
});

test('a store build without a setting fails and names it', async () => {
  const settings = { ...EXAMPLE_SETTINGS, FIREBASE_APP_ID: '' };

  await expect(introspectConfig(FRONTEND_DIRECTORY, settings)).rejects.toThrow(
    'FIREBASE_APP_ID is required',
  );
});

describe('development build', () => {
  let build;

  beforeAll(async () => {
    build = await introspectConfig(DEV_DIRECTORY, {});
  });

  test('the application id has a suffix', () => {
    expect(build.config.ios.bundleIdentifier).toBe('ma.dwira.app.dev');
    expect(build.config.android.package).toBe('ma.dwira.app.dev');
  });

  test('cleartext traffic is allowed', () => {
    expect(build.infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: true });
    expect(build.application.$['android:usesCleartextTraffic']).toBe('true');
  });

  test('the preview uses Metro', () => {
    expect(build.config.platforms).toContain('web');
    expect(build.config.web.bundler).toBe('metro');
  });
});
