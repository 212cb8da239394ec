import { focusManager, onlineManager } from '@tanstack/react-query';
import { act, configure, render } from '@testing-library/react-native';
import { deleteApp } from 'firebase/app';
import { getReactNativePersistence } from 'firebase/auth';
import { setLogLevel } from 'firebase/firestore/lite';
import { LOOPBACK_HOST } from '../../../../dev/addresses';
import { createDeviceFakes } from '../../../../dev/device-fakes';
import { createEmulatorServices } from '../../../../dev/emulatorServices';
import { App } from '../../App';
import { createNetworkControl } from './networkControl';

configure({ asyncUtilTimeout: 20_000 });
// Firestore logs each failed request, and many tests cause one.
setLogLevel('silent');

let runningApp = null;

async function stopRunningApp() {
  if (!runningApp) return;
  const { view, firebaseApp, stopRequests } = runningApp;
  runningApp = null;
  stopRequests();
  view.unmount();
  await deleteApp(firebaseApp);
}

// Real responses arrive at any time, so React must not expect every update inside act().
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(stopRunningApp);

/**
 * Returns a phone that runs the whole app against the emulators: the fakes of dev/, which keep
 * their state across launches, `http` (see createNetworkControl) and the methods below.
 */
export function createTestDevice(fakeOverrides) {
  const fakes = createDeviceFakes(fakeOverrides);
  const http = createNetworkControl();
  let restoreRequests = () => {};

  /** Starts the app, after stopping it if it runs. */
  async function restartApp() {
    await stopRunningApp();
    onlineManager.setOnline(true);
    focusManager.setFocused(true);
    let isRunning = true;
    // An earlier launch can still send the requests that waited for its stalled sign-in check.
    // Firestore and Auth send the app id in a header, which tells the launches apart.
    const appId = fakes.ids.createUuid();
    globalThis.fetch = (url, options) => {
      const senderAppId = new Headers(options?.headers).get('X-Firebase-GMPID') ?? appId;
      return isRunning && senderAppId === appId ? http.fetch(url, options) : new Promise(() => {});
    };
    // A stopped app has pending timers and promises, which must not reach the device.
    const setItem = async (key, value) => isRunning && fakes.storage.setItem(key, value);
    const { services, firebaseApp } = createEmulatorServices({
      host: LOOPBACK_HOST,
      appId,
      deviceServices: { ...fakes, storage: { ...fakes.storage, setItem } },
      authPersistence: getReactNativePersistence(fakes.storage),
    });
    const stopRequests = () => {
      isRunning = false;
    };
    runningApp = { view: render(<App services={services} />), firebaseApp, stopRequests };
  }

  /**
   * Restarts the app outside the effect that requests it, and after the test's current act(). A
   * render during an act() ends its queue early, and React then warns about every later update.
   */
  function scheduleReload() {
    setTimeout(() => (globalThis.IS_REACT_ACT_ENVIRONMENT ? scheduleReload() : restartApp()));
  }
  fakes.layoutDirection.onReload = scheduleReload;

  return {
    ...fakes,
    http,
    async launch() {
      await restartApp();
      await act(async () => {});
    },
    stop: stopRunningApp,
    async goOffline() {
      restoreRequests = http.failRequests();
      await act(async () => fakes.network.setConnected(false));
    },
    async goOnline() {
      restoreRequests();
      await act(async () => fakes.network.setConnected(true));
    },
    /** Leaves the app for `durationMs`, then returns to it. The visible queries refetch. */
    async leaveAndReturn(durationMs = 0) {
      await act(async () => fakes.appState.setState('background'));
      fakes.clock.advanceTime(durationMs);
      await act(async () => fakes.appState.setState('active'));
    },
  };
}
