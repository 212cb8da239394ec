const { createAppConfig } = require('./appConfig/createAppConfig');
const { readBuildSettings } = require('./appConfig/readBuildSettings');

module.exports = () => {
  const { firebase, functionsBaseUrl, publicBaseUrl, ...nativeSettings } = readBuildSettings(
    process.env,
  );
  return {
    ...createAppConfig({
      ...nativeSettings,
      imageDirectory: './assets/images',
      appLinkHost: new URL(publicBaseUrl).host,
    }),
    extra: { firebase, functionsBaseUrl, publicBaseUrl },
  };
};
