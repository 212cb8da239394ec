import { useEffect, useEffectEvent } from 'react';
import { usePrefetchExpenses } from './useExpenses';
import { usePrefetchIncidents } from './useIncidents';
import { usePrefetchNotifications } from './useNotifications';

/** Loads the other tabs for offline use, after each successful fetch of `ledgerQuery`. */
export function useOfflinePrefetch(ledgerQuery) {
  const prefetchExpenses = usePrefetchExpenses();
  const prefetchIncidents = usePrefetchIncidents();
  const prefetchNotifications = usePrefetchNotifications();
  const isLedgerFresh = ledgerQuery.isSuccess && !ledgerQuery.isStale;

  const prefetchAll = useEffectEvent(() => {
    prefetchExpenses();
    prefetchIncidents();
    prefetchNotifications();
  });

  useEffect(() => {
    if (isLedgerFresh) prefetchAll();
  }, [isLedgerFresh, ledgerQuery.dataUpdatedAt]);
}
