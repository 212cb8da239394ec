import { createDeviceFakes } from '../../../dev/device-fakes';
import { loadAppState } from '../state/loadAppState';
import sessionFixture from './fixtures/session.v1.json';
import settingsFixture from './fixtures/settings.v1.json';
import signInAttemptsFixture from './fixtures/signInAttempts.v1.json';

// The keys are literals, because a renamed key would lose what users have stored.
const VERSION_1_STORAGE = {
  'dwira.settings': JSON.stringify(settingsFixture),
  'dwira.session': JSON.stringify(sessionFixture),
  'dwira.signInAttempts': JSON.stringify(signInAttemptsFixture),
};

async function loadFromStorage(textByKey) {
  const services = createDeviceFakes();
  await services.storage.multiSet(Object.entries(textByKey));
  return loadAppState(services);
}

test.each([
  ['settingsStore', settingsFixture],
  ['sessionStore', sessionFixture],
  ['signInAttemptsStore', signInAttemptsFixture],
])('the %s of format version 1 opens whole', async (storeName, fixture) => {
  const appState = await loadFromStorage(VERSION_1_STORAGE);

  expect(appState[storeName].getState()).toMatchObject(fixture);
});

test('an invalid setting takes its default and the others are kept', async () => {
  const { settingsStore } = await loadFromStorage({
    ...VERSION_1_STORAGE,
    'dwira.settings': JSON.stringify({ ...settingsFixture, appearance: 'sepia' }),
  });

  expect(settingsStore.getState()).toMatchObject({ appearance: 'automatic', chosenLocale: 'nl' });
});

test('a corrupt session opens as signed out', async () => {
  const { sessionStore } = await loadFromStorage({ 'dwira.session': '{"isSignedIn": tr' });

  expect(sessionStore.getState()).toMatchObject({ isSignedIn: false, account: null });
});
