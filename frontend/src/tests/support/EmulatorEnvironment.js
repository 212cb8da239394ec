const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** Copies arguments out of the sandbox, whose Date the Admin SDK does not recognise. */
function exposeFunctions(nodeModule) {
  return Object.fromEntries(
    Object.entries(nodeModule).map(([name, value]) => [
      name,
      typeof value === 'function' ? (...args) => value(...structuredClone(args)) : value,
    ]),
  );
}

/** Gives the app tests Node's fetch, which jest-expo stubs, and the tools of dev/ that need Node. */
module.exports = class EmulatorEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.nodeFetchApi = { fetch, Headers, Request, Response };
    this.global.loadDevModule = (path) => exposeFunctions(require(`../../../../dev/${path}`));
  }
};
