import { createDeviceFakes } from '../../../dev/device-fakes';
import { loadAppState } from '../state/loadAppState';
import sessionFixture from './fixtures/session.v1.json';
import settingsFixture from './fixtures/settings.v1.json';
import signInAttemptsFixture from './fixtures/signInAttempts.v1.json';

async function loadStoredText(storageKey, storedText) {
  const services = createDeviceFakes();
  await services.storage.setItem(storageKey, storedText);
  return loadAppState(services);
}

// The keys are literals, because a renamed key would lose what users have stored.
test.each([
  ['dwira.settings', 'settingsStore', settingsFixture],
  ['dwira.session', 'sessionStore', sessionFixture],
  ['dwira.signInAttempts', 'signInAttemptsStore', signInAttemptsFixture],
])('%s of format version 1 opens whole', async (storageKey, storeName, fixture) => {
  const appState = await loadStoredText(storageKey, JSON.stringify(fixture));

  expect(appState[storeName].getState()).toMatchObject(fixture);
});

test('an invalid setting takes its default and the others are kept', async () => {
  const storedText = JSON.stringify({ ...settingsFixture, appearance: 'sepia' });

  const { settingsStore } = await loadStoredText('dwira.settings', storedText);

  expect(settingsStore.getState()).toMatchObject({ appearance: 'automatic', chosenLocale: 'nl' });
});

test('a corrupt session opens as signed out', async () => {
  const { sessionStore } = await loadStoredText('dwira.session', '{"isSignedIn": tr');

  expect(sessionStore.getState()).toMatchObject({ isSignedIn: false, account: null });
});
