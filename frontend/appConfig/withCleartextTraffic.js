const { AndroidConfig, withAndroidManifest, withInfoPlist } = require('expo/config-plugins');

/** Config plugin that allows or forbids HTTP without TLS on iOS and Android. */
function withCleartextTraffic(config, { isAllowed }) {
  const iosConfig = withInfoPlist(config, (modConfig) => {
    modConfig.modResults.NSAppTransportSecurity = { NSAllowsArbitraryLoads: isAllowed };
    return modConfig;
  });
  return withAndroidManifest(iosConfig, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:usesCleartextTraffic'] = String(isAllowed);
    return modConfig;
  });
}

module.exports = { withCleartextTraffic };
