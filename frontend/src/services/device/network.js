import NetInfo from '@react-native-community/netinfo';

export function createNetworkService() {
  // By default NetInfo polls a Google address on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    /** Calls `listener(isConnected)` with the current state, then on each change. */
    subscribe(listener) {
      // `isConnected` is null while unknown. A request then determines the state.
      return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
    },
  };
}
