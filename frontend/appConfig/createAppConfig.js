const { version } = require('../package.json');
const purposeStrings = require('./purposeStrings.json');
const { withCleartextTraffic } = require('./withCleartextTraffic');
const { withSingleUseLaunchLink } = require('./withSingleUseLaunchLink');

const NAVY = '#0A1628';
const GOLD = '#D4AF37';

// Libraries or the Expo template declare these permissions, and the app does not use them.
// WRITE_EXTERNAL_STORAGE is absent: expo-image-picker requires it for the camera on Android 9 and older.
const BLOCKED_ANDROID_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_IMAGES',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.SYSTEM_ALERT_WINDOW',
];

/**
 * Returns the Expo configuration that store and development builds share.
 * `imageDirectory` is the path of assets/images relative to the Expo project.
 * Without `appLinkHost`, only the `dwira` scheme opens the app.
 */
function createAppConfig({
  applicationId,
  buildNumber = 1,
  imageDirectory,
  appLinkHost,
  googleServicesFile,
  isDevelopment = false,
}) {
  return {
    name: 'Dwira',
    slug: 'dwira',
    version,
    scheme: 'dwira',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: `${imageDirectory}/icon.png`,
    locales: Object.fromEntries(
      Object.entries(purposeStrings).map(([locale, strings]) => [locale, { ios: strings }]),
    ),
    ios: {
      bundleIdentifier: applicationId,
      buildNumber: String(buildNumber),
      associatedDomains: appLinkHost && [`applinks:${appLinkHost}`],
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        CFBundleDevelopmentRegion: 'fr',
        CFBundleAllowMixedLocalizations: true,
        ...purposeStrings.fr,
      },
    },
    android: {
      package: applicationId,
      versionCode: buildNumber,
      googleServicesFile,
      allowBackup: false,
      blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
      adaptiveIcon: {
        foregroundImage: `${imageDirectory}/adaptive-icon-foreground.png`,
        monochromeImage: `${imageDirectory}/adaptive-icon-monochrome.png`,
        backgroundColor: NAVY,
      },
      intentFilters: appLinkHost && [
        {
          action: 'VIEW',
          autoVerify: true,
          category: ['BROWSABLE', 'DEFAULT'],
          data: [{ scheme: 'https', host: appLinkHost, pathPrefix: '/invite/' }],
        },
      ],
    },
    plugins: [
      [withCleartextTraffic, { isAllowed: isDevelopment }],
      withSingleUseLaunchLink,
      ['expo-dev-client', { addGeneratedScheme: isDevelopment }],
      withSingleUseLaunchLink,
      ['expo-image-picker', { microphonePermission: false }],
      'expo-local-authentication',
      // supportsRTL and forcesRTL are omitted: on iOS they overwrite I18nManager.forceRTL at each start.
      ['expo-localization', { supportedLocales: Object.keys(purposeStrings) }],
      ['expo-notifications', { icon: `${imageDirectory}/notification-icon.png`, color: GOLD }],
      ['expo-secure-store', { configureAndroidBackup: false }],
      [
        'expo-splash-screen',
        { image: `${imageDirectory}/splash-icon.png`, imageWidth: 200, backgroundColor: NAVY },
      ],
    ],
  };
}

module.exports = { createAppConfig };
