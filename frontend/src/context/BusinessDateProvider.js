import { getBusinessDate } from '@dwira/domain';
import { createContext, use, useEffect, useState } from 'react';
import { useServices } from './ServicesContext';

const CHECK_INTERVAL_MS = 5_000;

const BusinessDateContext = createContext(null);

export function BusinessDateProvider({ children }) {
  const { clock, appState } = useServices();
  const [businessDate, setBusinessDate] = useState(() => getBusinessDate(clock.getCurrentTime()));

  useEffect(() => {
    const updateDate = () => setBusinessDate(getBusinessDate(clock.getCurrentTime()));
    const timerId = setInterval(updateDate, CHECK_INTERVAL_MS);
    const unsubscribe = appState.subscribe(updateDate);
    return () => {
      clearInterval(timerId);
      unsubscribe();
    };
  }, [clock, appState]);

  return <BusinessDateContext value={businessDate}>{children}</BusinessDateContext>;
}

/** Returns today's YYYY-MM-DD date in Morocco, and renders again after midnight. */
export function useBusinessDate() {
  return use(BusinessDateContext);
}
