const path = require('node:path');

const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../../../..');
const UNTRANSPILED_PACKAGES =
  'react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|firebase|@firebase|re2js|react-error-boundary';

/** Returns one Jest project for iOS and one for Android, each extended with `overrides`. */
function createPlatformProjects(overrides) {
  return ['ios', 'android'].map((platform) => {
    const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
    const [babelJest, babelOptions] = preset.transform['\\.[jt]sx?$'];
    const configFile = path.join(REPOSITORY_DIRECTORY, 'frontend/babel.config.js');
    return {
      ...preset,
      rootDir: REPOSITORY_DIRECTORY,
      modulePathIgnorePatterns: ['/dist/'],
      resolver: require.resolve('react-native-worklets/jest/resolver'),
      transform: {
        ...preset.transform,
        '\\.[jt]sx?$': [babelJest, { ...babelOptions, configFile }],
        '\\.mjs$': [babelJest, { ...babelOptions, configFile }],
      },
      transformIgnorePatterns: [`/node_modules/(?!(${UNTRANSPILED_PACKAGES}))`],
      testEnvironment: require.resolve('./EmulatorEnvironment'),
      setupFilesAfterEnv: [require.resolve('./setupNativeModules')],
      ...overrides,
    };
  });
}

module.exports = { createPlatformProjects };
