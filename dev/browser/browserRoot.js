import { App } from '@dwira/frontend/src/App';
import { browserLocalPersistence } from 'firebase/auth';
import { View } from 'react-native';
import { PORTS } from '../addresses.js';
import { createEmulatorServices } from '../emulatorServices.js';
import { createBrowserServices } from './createBrowserServices.js';
import { PushBanner } from './PushBanner.js';

/** Returns the app with stand-ins for the device, connected to the emulators on `host`. */
export function createRootComponent(host) {
  const { services } = createEmulatorServices({
    host,
    deviceServices: createBrowserServices(),
    authPersistence: browserLocalPersistence,
  });
  // The browser tests script the stand-ins through this property.
  globalThis.previewServices = services;

  return function BrowserRoot() {
    return (
      <View dir={services.layoutDirection.isRightToLeft() ? 'rtl' : 'ltr'} style={{ flex: 1 }}>
        <App services={services} />
        <PushBanner push={services.push} gatewayUrl={`http://${host}:${PORTS.pushGateway}`} />
      </View>
    );
  };
}
