import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { getReactNativePersistence } from 'firebase/auth';
import { App } from './src/App';
import { createFirebaseClients } from './src/services/backend/firebaseClients';
import { createServices } from './src/services/createServices';
import { createDeviceServices } from './src/services/device';

const { version, extra } = Constants.expoConfig;
const deviceServices = createDeviceServices();

const services = createServices({
  deviceServices,
  firebaseClients: createFirebaseClients({
    options: extra.firebase,
    authPersistence: getReactNativePersistence(deviceServices.storage),
  }),
  config: {
    appVersion: version,
    functionsBaseUrl: extra.functionsBaseUrl,
    publicBaseUrl: extra.publicBaseUrl,
    attachmentProtocols: ['https:'],
  },
});

registerRootComponent(() => <App services={services} />);
