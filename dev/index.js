import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { LOOPBACK_HOST } from './addresses.js';

const host = process.env.EXPO_PUBLIC_DEV_HOST ?? LOOPBACK_HOST;

// The device services load native modules at import, so a browser must not evaluate them.
const { createRootComponent } =
  Platform.OS === 'web' ? require('./browser/browserRoot.js') : require('./phoneRoot.js');

registerRootComponent(createRootComponent(host));
