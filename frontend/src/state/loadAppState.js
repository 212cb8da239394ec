import { SESSION_KEY, SETTINGS_KEY, SIGN_IN_ATTEMPTS_KEY } from '../config/storageKeys';
import { loadPersistedStore } from './persistedStore';
import { createSession } from './session';
import { sessionSchema, settingsSchema, signInAttemptsSchema } from './storeSchemas';

/** Reads the state that the first screen depends on. It makes no network request. */
export async function loadAppState(services) {
  const [settingsStore, sessionStore, signInAttemptsStore] = await Promise.all([
    loadPersistedStore(services.storage, SETTINGS_KEY, settingsSchema),
    loadPersistedStore(services.storage, SESSION_KEY, sessionSchema),
    loadPersistedStore(services.storage, SIGN_IN_ATTEMPTS_KEY, signInAttemptsSchema),
  ]);
  if (!settingsStore.getState().installationId) {
    settingsStore.updateState({ installationId: services.ids.createUuid() });
  }
  const session = createSession({ services, sessionStore, settingsStore });
  return { settingsStore, sessionStore, signInAttemptsStore, session };
}
