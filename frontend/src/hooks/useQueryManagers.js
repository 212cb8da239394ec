import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';

/** Makes queries refetch when the app returns to the foreground and when the network returns. */
export function useQueryManagers({ appState, network }) {
  useEffect(
    () => appState.subscribe((state) => focusManager.setFocused(state !== 'background')),
    [appState],
  );
  useEffect(
    () => network.subscribe((isConnected) => onlineManager.setOnline(isConnected)),
    [network],
  );
}
