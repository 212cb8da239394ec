import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState } from 'react';
import {
  createPersistOptions,
  createQueryClient,
  restartPendingReadsOnResume,
} from '../state/queryCache';
import { useAppStores } from './AppStateContext';
import { useServices } from './ServicesContext';

/** Provides the persisted query cache of `residentId`. Mount it with that id as its `key`. */
export function ResidentCacheProvider({ residentId, children }) {
  const { storage } = useServices();
  const { sessionStore } = useAppStores();
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() =>
    createPersistOptions({ storage, sessionStore, residentId }),
  );

  useEffect(() => restartPendingReadsOnResume(queryClient), [queryClient]);

  return (
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={persistOptions}
      onSuccess={() => queryClient.invalidateQueries({ refetchType: 'none' })}
    >
      {children}
    </PersistQueryClientProvider>
  );
}
