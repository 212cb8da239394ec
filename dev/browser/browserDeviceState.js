import {
  createAppStateFake,
  createLocalizationFake,
  createNetworkFake,
} from '../device-state-fake.js';

export function createBrowserNetwork() {
  const network = createNetworkFake();
  const updateConnection = () => network.setConnected(navigator.onLine);
  updateConnection();
  window.addEventListener('online', updateConnection);
  window.addEventListener('offline', updateConnection);
  return network;
}

export function createBrowserAppState() {
  const appState = createAppStateFake();
  const updateState = () => appState.setState(document.hidden ? 'background' : 'active');
  updateState();
  document.addEventListener('visibilitychange', updateState);
  return appState;
}

export function createBrowserLocalization() {
  const localization = createLocalizationFake();
  localization.setLanguageCodes(navigator.languages.map((tag) => tag.split('-')[0]));
  return localization;
}
