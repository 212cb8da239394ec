import { Platform } from 'react-native';
import { createStore } from 'zustand/vanilla';
import { isLockTimeoutExceeded } from '../utils/lockTimeout';
import { readLockRecord, writeLockRecord } from './lockRecord';

export const MAX_FAILED_PROMPT_COUNT = 3;

const NO_BIOMETRICS = { isAvailable: false, kind: 'fingerprint' };

/** Returns the biometric lock of `userId`: its zustand `store` and its operations. */
export function createAppLock({ services, session, userId }) {
  const { appState, biometrics, clock, secureStorage } = services;
  const store = createStore(() => ({
    /** "loading", "opt_in", "locked" or "unlocked". */
    status: 'loading',
    /** The result of readLockRecord. */
    record: null,
    availability: NO_BIOMETRICS,
    isAppActive: false,
    /** The clocks when the app entered the background. Null once it is active again. */
    backgroundStart: null,
    /** True from locking until the first prompt, which opens without a tap. */
    isPromptDue: false,
    isPrompting: false,
  }));
  const { getState, setState } = store;
  let isStopped = false;

  const readClocks = () => ({ wallTime: clock.getCurrentTime(), monotonicTime: performance.now() });

  function lock() {
    setState({ status: 'locked', isPromptDue: true });
    // An open iOS share sheet stays above the lock screen, and could still export its PDF.
    if (Platform.OS === 'ios') Promise.allSettled([services.files.deleteAllFiles()]);
  }

  async function refreshAvailability() {
    setState({ availability: await biometrics.getAvailability().catch(() => NO_BIOMETRICS) });
  }

  /** Applies `changes` even when they cannot be stored, so that failed prompts still count. */
  function updateRecord(changes) {
    const record = { ...getState().record, ...changes };
    setState({ record });
    return writeLockRecord(secureStorage, userId, record);
  }

  async function resetFailedPromptCount() {
    if (getState().record.failedPromptCount > 0) await updateRecord({ failedPromptCount: 0 });
  }

  /** The count is stored too, so that a restart asks for the password if the session write fails. */
  async function requirePassword() {
    await updateRecord({ failedPromptCount: MAX_FAILED_PROMPT_COUNT });
    if (!isStopped) await session.suspend('password_required');
  }

  async function loadStatus() {
    const hasJustSignedIn = session.consumeSignIn();
    const [record] = await Promise.all([
      readLockRecord(secureStorage, userId),
      refreshAvailability(),
    ]);
    setState({ record });
    if (!record.isEnabled) {
      const isOptInDue = getState().availability.isAvailable && !record.hasAnsweredOptIn;
      setState({ status: isOptInDue ? 'opt_in' : 'unlocked' });
    } else if (hasJustSignedIn) {
      await resetFailedPromptCount();
      setState({ status: 'unlocked' });
    } else if (record.failedPromptCount >= MAX_FAILED_PROMPT_COUNT) {
      await requirePassword();
    } else {
      lock();
    }
  }

  function handleAppState(state) {
    const { backgroundStart, record } = getState();
    setState({ isAppActive: state === 'active' });
    if (state === 'background' && !backgroundStart) setState({ backgroundStart: readClocks() });
    if (state === 'active' && backgroundStart) {
      if (record?.isEnabled && isLockTimeoutExceeded(backgroundStart, readClocks())) lock();
      setState({ backgroundStart: null });
      refreshAvailability();
    }
  }

  /** Resolves to a result of `biometrics.authenticate`. */
  async function showPrompt(promptTexts) {
    if (getState().isPrompting) return 'interrupted';
    setState({ isPrompting: true, isPromptDue: false });
    const result = await biometrics.authenticate(promptTexts).catch(() => 'failed');
    setState({ isPrompting: false });
    return isStopped ? 'interrupted' : result;
  }

  async function unlock(promptTexts) {
    const result = await showPrompt(promptTexts);
    if (result === 'interrupted') return;
    const failedPromptCount = getState().record.failedPromptCount + 1;
    if (result === 'success') {
      setState({ status: 'unlocked' });
      await resetFailedPromptCount();
    } else if (result === 'failed' && failedPromptCount < MAX_FAILED_PROMPT_COUNT) {
      await updateRecord({ failedPromptCount });
    } else {
      await requirePassword();
    }
  }

  /** Resolves to "saved" or "not_saved". A flag that was not stored does not apply. */
  async function saveEnabled(isEnabled) {
    const changes = { isEnabled, hasAnsweredOptIn: true, failedPromptCount: 0 };
    const record = { ...getState().record, ...changes };
    if (!(await writeLockRecord(secureStorage, userId, record))) return 'not_saved';
    setState({ record, status: 'unlocked' });
    return 'saved';
  }

  return {
    store,
    unlock,
    requirePassword,
    saveEnabled,

    /** Loads the record and watches the app state. Returns the function that stops the lock. */
    start() {
      isStopped = false;
      handleAppState(appState.getState());
      const unsubscribe = appState.subscribe(handleAppState);
      loadStatus();
      return () => {
        isStopped = true;
        unsubscribe();
      };
    },

    /** Resolves to the result of saveEnabled, or to "not_verified" when the prompt fails. */
    async verifyAndSaveEnabled(isEnabled, promptTexts) {
      const result = await showPrompt(promptTexts);
      return result === 'success' ? saveEnabled(isEnabled) : 'not_verified';
    },

    declineOptIn() {
      setState({ status: 'unlocked' });
      updateRecord({ hasAnsweredOptIn: true });
    },
  };
}
