import { App } from '@dwira/frontend/src/App';
import { createDeviceServices } from '@dwira/frontend/src/services/device';
import { getReactNativePersistence } from 'firebase/auth';
import { createEmulatorServices } from './emulatorServices.js';

/** Returns the app with the real device services, connected to the emulators on `host`. */
export function createRootComponent(host) {
  const deviceServices = createDeviceServices();
  const authPersistence = getReactNativePersistence(deviceServices.storage);
  const { services } = createEmulatorServices({ host, deviceServices, authPersistence });

  return function PhoneRoot() {
    return <App services={services} />;
  };
}
