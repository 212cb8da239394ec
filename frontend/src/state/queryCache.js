import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { focusManager, onlineManager, QueryCache, QueryClient } from '@tanstack/react-query';
import { QUERY_CACHE_KEY } from '../config/storageKeys';

const STALE_TIME_MS = 60_000;

/** Increase this when the shape of any query's data changes: the stored copy is then discarded. */
const CACHE_VERSION = 1;

/** Android cannot read back an AsyncStorage row above 2 MB. */
const MAX_CACHE_BYTES = 1_900_000;

export const RESIDENT_QUERY_KEY = ['resident'];

/** The `meta` of the queries that the Dashboard needs. They are never evicted. */
export const ESSENTIAL_QUERY_META = { isEssential: true };

export function createQueryClient() {
  const queryClient = new QueryClient({
    queryCache: new QueryCache({
      onError(error, query) {
        // A denied read can mean revoked access. The resident query finds out.
        if (error.kind === 'not_found' && query.queryKey[0] !== RESIDENT_QUERY_KEY[0]) {
          queryClient.refetchQueries({ queryKey: RESIDENT_QUERY_KEY }, { cancelRefetch: false });
        }
      },
    }),
    defaultOptions: {
      queries: {
        gcTime: Infinity,
        staleTime: STALE_TIME_MS,
        networkMode: 'always',
        retry: false,
        refetchOnReconnect: 'always',
        refetchOnWindowFocus: 'always',
      },
      // The variables of a mutation can hold a password, so none is retained.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  return queryClient;
}

/**
 * The refetch on foreground or reconnect joins a read that is still pending, whose result is then
 * outdated or a timeout. This restarts such reads. Returns the unsubscribe function.
 */
export function restartPendingReadsOnResume(queryClient) {
  function restartPendingReads(hasResumed) {
    if (hasResumed) queryClient.refetchQueries({ type: 'active', fetchStatus: 'fetching' });
  }
  const unsubscribeFunctions = [
    focusManager.subscribe(restartPendingReads),
    onlineManager.subscribe(restartPendingReads),
  ];
  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
}

function serializeCache(persistedClient) {
  const json = JSON.stringify(persistedClient);
  const { byteLength } = new TextEncoder().encode(json);
  if (byteLength > MAX_CACHE_BYTES) {
    throw new RangeError(`byteLength must be at most ${MAX_CACHE_BYTES}, received ${byteLength}`);
  }
  return json;
}

/** Returns `persistedClient` without its oldest evictable query, or undefined when it has none. */
function evictOldestQuery({ persistedClient }) {
  const { queries } = persistedClient.clientState;
  const [oldestQuery] = queries
    .filter((query) => !query.meta?.isEssential)
    .sort((first, second) => first.state.dataUpdatedAt - second.state.dataUpdatedAt);
  if (!oldestQuery) return undefined;
  const remainingQueries = queries.filter((query) => query !== oldestQuery);
  return { ...persistedClient, clientState: { mutations: [], queries: remainingQueries } };
}

/** Returns the `persistOptions` of the cache that belongs to `residentId`. */
export function createPersistOptions({ storage, sessionStore, residentId }) {
  const isCacheOwner = () => sessionStore.getState().account?.residentId === residentId;
  return {
    buster: `${CACHE_VERSION}:${residentId}`,
    maxAge: Infinity,
    dehydrateOptions: {
      // By default a query whose refetch failed is dropped with its data.
      shouldDehydrateQuery: (query) =>
        query.state.data !== undefined && query.meta?.isPersisted !== false,
      shouldDehydrateMutation: () => false,
    },
    persister: createAsyncStoragePersister({
      key: QUERY_CACHE_KEY,
      serialize: serializeCache,
      retry: evictOldestQuery,
      storage: {
        getItem: (key) => storage.getItem(key),
        removeItem: (key) => storage.removeItem(key),
        // Writes are throttled, so the last one can arrive after the sign-out.
        setItem: (key, json) => (isCacheOwner() ? storage.setItem(key, json) : undefined),
      },
    }),
  };
}
