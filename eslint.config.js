const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const TEST_FILES = ['**/tests/**', '**/*.test.js'];

const DEV_IMPORTS = {
  group: ['**/dev/**', '@dwira/dev', '@dwira/dev/**'],
  message: 'Shipped code must not import dev/.',
};

const PACKAGE_ROOT_IMPORTS = {
  regex: '^(@expo/vector-icons|date-fns|date-fns/locale|firebase/firestore)$',
  message: 'This entry point adds at least 1 MB to the bundle. Import its submodule.',
};

const DEVICE_IMPORTS = {
  regex:
    '^(firebase(/.*)?|expo|expo-(?!font$|image$|status-bar$).*|@react-native-(async-storage|community)/.*)$',
  message: 'Only frontend/src/services imports firebase or a device API.',
};

const REACT_NATIVE_DEVICE_IMPORTS = {
  name: 'react-native',
  importNames: ['Alert', 'AppState', 'I18nManager', 'Linking', 'Share'],
  message: 'Use the corresponding entry of useServices(), or useDialog() for Alert.',
};

const MISSING_HERMES_APIS = [
  ...['RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Segmenter'].map((property) => ({
    object: 'Intl',
    property,
  })),
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { property: 'toSorted' },
  { property: 'formatToParts' },
].map((api) => ({ ...api, message: 'Hermes does not implement this API on every platform.' }));

function restrictImports(options) {
  return { 'no-restricted-imports': ['error', options] };
}

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'e2e/screenshots/output/']),
  expoConfig,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      // These rules parse each imported package, which takes minutes and misreads `exports` maps.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': ['error', { ignore: ['^firebase', '^vitest/'] }],
    },
  },
  {
    files: ['frontend/src/tests/**', 'e2e/acceptance/**', 'benchmarks/app/**'],
    languageOptions: { globals: globals.jest },
  },
  {
    files: ['backend/**'],
    ignores: TEST_FILES,
    rules: restrictImports({ patterns: [DEV_IMPORTS, PACKAGE_ROOT_IMPORTS] }),
  },
  {
    files: ['frontend/**'],
    ignores: TEST_FILES,
    rules: restrictImports({
      patterns: [DEV_IMPORTS, PACKAGE_ROOT_IMPORTS, DEVICE_IMPORTS],
      paths: [REACT_NATIVE_DEVICE_IMPORTS],
    }),
  },
  {
    files: ['frontend/index.js', 'frontend/*.config.js', 'frontend/src/services/**'],
    rules: restrictImports({ patterns: [DEV_IMPORTS, PACKAGE_ROOT_IMPORTS] }),
  },
  {
    files: ['frontend/src/**', 'backend/domain/**'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-properties': ['error', ...MISSING_HERMES_APIS] },
  },
]);
