import { useMutation } from '@tanstack/react-query';
import { useEffect, useReducer } from 'react';
import { useStore } from 'zustand';
import { useAppStores } from '../context/AppStateContext';
import { useServices } from '../context/ServicesContext';

const MAX_FAILURE_COUNT = 5;
const WAIT_SECONDS = 60;

function getRemainingSeconds(blockedAt, currentTime) {
  // A clock that was set back must not extend the wait.
  if (blockedAt === null || currentTime < blockedAt) return 0;
  return Math.max(0, Math.ceil(WAIT_SECONDS - (currentTime - blockedAt) / 1000));
}

/** The sign-in mutation, and the seconds to wait after too many wrong passwords. */
export function usePasswordSignIn() {
  const { clock } = useServices();
  const { session, signInAttemptsStore } = useAppStores();
  const { failureCount, blockedAt } = useStore(signInAttemptsStore);
  const [, renderAgain] = useReducer((renderCount) => renderCount + 1, 0);
  const remainingSeconds = getRemainingSeconds(blockedAt, clock.getCurrentTime());
  const isBlocked = remainingSeconds > 0;

  useEffect(() => {
    if (!isBlocked) return undefined;
    const timerId = setInterval(renderAgain, 500);
    return () => clearInterval(timerId);
  }, [isBlocked]);

  function recordFailure({ kind }) {
    const isWrongPassword = kind === 'invalid_credentials';
    if (
      kind === 'too_many_requests' ||
      (isWrongPassword && failureCount + 1 >= MAX_FAILURE_COUNT)
    ) {
      signInAttemptsStore.updateState({ failureCount: 0, blockedAt: clock.getCurrentTime() });
    } else if (isWrongPassword) {
      signInAttemptsStore.updateState({ failureCount: failureCount + 1 });
    }
  }

  const signIn = useMutation({
    mutationFn: session.signInWithPassword,
    onError: recordFailure,
    onSuccess: () => signInAttemptsStore.updateState({ failureCount: 0, blockedAt: null }),
  });

  return { signIn, remainingSeconds };
}
