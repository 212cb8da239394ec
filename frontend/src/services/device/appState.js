import { AppState } from 'react-native';

/** iOS reports "unknown" during launch, which is neither active nor in the background. */
function normalizeState(state) {
  return state === 'active' || state === 'background' ? state : 'inactive';
}

export function createAppStateService() {
  return {
    getState: () => normalizeState(AppState.currentState),

    subscribe(listener) {
      const subscription = AppState.addEventListener('change', (state) =>
        listener(normalizeState(state)),
      );
      return () => subscription.remove();
    },
  };
}
