import { AppState } from 'react-native';

/** Replaces AppState's native events. Returns `emitState(state)` and the subscribed `listeners`. */
export function mockAppState(initialState = 'active') {
  const listeners = new Set();
  AppState.currentState = initialState;
  jest.spyOn(AppState, 'addEventListener').mockImplementation((eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return {
    listeners,
    emitState(state) {
      AppState.currentState = state;
      listeners.forEach((listener) => listener(state));
    },
  };
}
