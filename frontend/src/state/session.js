import { INCIDENT_DRAFT_KEY, QUERY_CACHE_KEY } from '../config/storageKeys';

/** Returns the operations that start and end a session. Its state is in `sessionStore`. */
export function createSession({ services, sessionStore, settingsStore }) {
  const { auth } = services;
  let pendingSignOut = Promise.resolve();
  let currentRoute = sessionStore.getState().savedRoute;
  let hasSignedInSinceLaunch = false;
  let hasUnconsumedSignIn = false;

  function clearResidentData() {
    currentRoute = null;
    return Promise.allSettled([
      services.storage.removeItem(QUERY_CACHE_KEY),
      services.storage.removeItem(INCIDENT_DRAFT_KEY),
      services.photos.deleteAllPhotos(),
      services.files.deleteAllFiles(),
      services.imageCache.clear(),
    ]);
  }

  async function adoptAccount(account) {
    const previousAccount = sessionStore.getState().account;
    if (previousAccount?.residentId !== account.residentId) {
      await sessionStore.updateState({ account: null, isSignedIn: false, savedRoute: null });
      await clearResidentData();
    }
    await sessionStore.updateState({ account, isSignedIn: true, endReason: null });
  }

  async function startSession(signIn) {
    await pendingSignOut;
    try {
      const account = await signIn();
      hasSignedInSinceLaunch = true;
      hasUnconsumedSignIn = true;
      await adoptAccount(account);
    } catch (error) {
      if (error.kind === 'refused') await auth.signOut();
      throw error;
    }
  }

  async function releaseAccount(account) {
    const { installationId } = settingsStore.getState();
    // Offline the token document stays; the server deletes it when the token has a new resident.
    await Promise.allSettled([
      clearResidentData(),
      services.deviceTokens.deleteToken({ residentId: account.residentId, installationId }),
      services.push.unregister(),
    ]);
    await completeSignOut();
  }

  async function completeSignOut() {
    await Promise.allSettled([auth.signOut()]);
    // This step is last because it can change the layout direction, which reloads the app.
    await settingsStore.updateState({ residentLocale: null });
  }

  /** Ends the session and deletes the resident's data from the device. */
  function signOut(endReason = null) {
    const { account } = sessionStore.getState();
    sessionStore.updateState({ account: null, isSignedIn: false, endReason, savedRoute: null });
    if (account) pendingSignOut = releaseAccount(account);
    return pendingSignOut;
  }

  /** Ends the session and keeps the cache, the draft and the route for the same resident. */
  function suspend(endReason) {
    pendingSignOut = Promise.allSettled([
      sessionStore.updateState({ isSignedIn: false, endReason, savedRoute: currentRoute }),
      auth.signOut(),
    ]);
    return pendingSignOut;
  }

  /** Asks the server whether the account still has a resident, and signs out if it has none. */
  async function confirmAccess() {
    const { account } = sessionStore.getState();
    const isSameSession = () => sessionStore.getState().account === account;
    try {
      const linkedAccount = await auth.linkAccount();
      if (isSameSession()) await adoptAccount(linkedAccount);
    } catch (error) {
      if (error.kind === 'refused' && isSameSession()) signOut(error.reason);
      throw error;
    }
  }

  /** Suspends the session when Firebase Auth loses its user. Returns the unsubscribe function. */
  function watchExpiry() {
    return auth.subscribe((userId) => {
      const { account, isSignedIn } = sessionStore.getState();
      if (isSignedIn && userId !== account?.userId) suspend('expired');
    });
  }

  // A `residentLocale` without an account means that the app was closed during a sign-out.
  if (!sessionStore.getState().account && settingsStore.getState().residentLocale) {
    pendingSignOut = clearResidentData().then(completeSignOut);
  }

  return {
    signInWithPassword: (credentials) => startSession(() => auth.signInWithPassword(credentials)),
    signInWithToken: (customToken) => startSession(() => auth.signInWithToken(customToken)),
    signOut,
    suspend,
    confirmAccess,
    watchExpiry,
    /** False for a session that was restored from storage. */
    hasSignedInSinceLaunch: () => hasSignedInSinceLaunch,
    /** Returns true once per sign-in, so that a remount after a crash does not skip the lock. */
    consumeSignIn() {
      const hasSignedIn = hasUnconsumedSignIn;
      hasUnconsumedSignIn = false;
      return hasSignedIn;
    },
    setCurrentRoute(navigationState) {
      currentRoute = navigationState;
    },
    saveCurrentRoute: () => sessionStore.updateState({ savedRoute: currentRoute }),
  };
}
