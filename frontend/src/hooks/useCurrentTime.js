import { useEffect, useState } from 'react';
import { useServices } from '../context/ServicesContext';

const UPDATE_INTERVAL_MS = 30_000;

/** Returns the time in epoch milliseconds, updated on an interval and on return to the app. */
export function useCurrentTime() {
  const { clock, appState } = useServices();
  const [currentTime, setCurrentTime] = useState(() => clock.getCurrentTime());

  useEffect(() => {
    const updateTime = () => setCurrentTime(clock.getCurrentTime());
    const timerId = setInterval(updateTime, UPDATE_INTERVAL_MS);
    const unsubscribe = appState.subscribe(updateTime);
    return () => {
      clearInterval(timerId);
      unsubscribe();
    };
  }, [clock, appState]);

  return currentTime;
}
