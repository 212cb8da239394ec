const { createAppConfig } = require('@dwira/frontend/appConfig/createAppConfig');
const { DEFAULT_APPLICATION_ID } = require('@dwira/frontend/appConfig/readBuildSettings');

const IMAGE_DIRECTORY = '../frontend/assets/images';

module.exports = () => ({
  ...createAppConfig({
    // The suffix lets a development build and a store build coexist on one phone.
    applicationId: `${process.env.APPLICATION_ID || DEFAULT_APPLICATION_ID}.dev`,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE || undefined,
    imageDirectory: IMAGE_DIRECTORY,
    isDevelopment: true,
  }),
  name: 'Dwira Dev',
  platforms: ['ios', 'android', 'web'],
  web: {
    bundler: 'metro',
    output: 'single',
    name: 'Dwira',
    favicon: `${IMAGE_DIRECTORY}/icon.png`,
  },
});
