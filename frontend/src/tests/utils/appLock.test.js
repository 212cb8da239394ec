import { waitFor } from '@testing-library/react-native';
import { createDeviceFakes } from '../../../../dev/device-fakes';
import { createAppLock } from '../../state/appLock';
import { loadAppState } from '../../state/loadAppState';
import { writeLockRecord } from '../../state/lockRecord';
import version1Record from '../fixtures/lockRecord.v1.json';

const ACCOUNT = { userId: 'user-1', email: 'salma@example.com', residentId: 'resident-1' };

/** Signs in with the lock enabled. Each `startLock` call stands for one mount of LockGate. */
async function createSignedInState() {
  const auth = { signInWithPassword: async () => ACCOUNT, signOut: async () => {} };
  const services = { ...createDeviceFakes(), auth };
  await writeLockRecord(services.secureStorage, ACCOUNT.userId, version1Record);
  const { session, sessionStore } = await loadAppState(services);
  await session.signInWithPassword({});

  async function startLock() {
    const appLock = createAppLock({ services, session, userId: ACCOUNT.userId });
    const stopLock = appLock.start();
    await waitFor(() => expect(appLock.store.getState().status).not.toBe('loading'));
    return { appLock, stopLock };
  }
  return { services, sessionStore, startLock };
}

test('a sign-in skips the lock once, so a remount after a crash is locked', async () => {
  const { startLock } = await createSignedInState();

  const first = await startLock();
  const second = await startLock();

  expect(first.appLock.store.getState().status).toBe('unlocked');
  expect(second.appLock.store.getState().status).toBe('locked');
});

test('a prompt that ends after its lock has stopped does not suspend the session', async () => {
  const { services, sessionStore, startLock } = await createSignedInState();
  const { appLock, stopLock } = await startLock();
  services.biometrics.queueResults('password_required');
  const pendingUnlock = appLock.unlock({});

  stopLock();
  await pendingUnlock;

  expect(sessionStore.getState().isSignedIn).toBe(true);
});
