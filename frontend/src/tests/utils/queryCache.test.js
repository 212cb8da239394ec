import { persistQueryClientSave } from '@tanstack/react-query-persist-client';
import { createStore } from 'zustand/vanilla';
import { createStorageFake } from '../../../../dev/storage-fake';
import { QUERY_CACHE_KEY } from '../../config/storageKeys';
import {
  createPersistOptions,
  createQueryClient,
  ESSENTIAL_QUERY_META,
} from '../../state/queryCache';

const LARGE_TEXT = 'x'.repeat(800_000);

/** Stores `queries` (oldest first) as the cache of "salma", and resolves to the stored keys. */
async function storeQueries(queries, account = { residentId: 'salma' }) {
  const storage = createStorageFake();
  const queryClient = createQueryClient();
  queries.forEach(({ name, data, meta }, index) => {
    queryClient.setQueryDefaults([name], { meta });
    queryClient.setQueryData([name], data, { updatedAt: index + 1 });
  });
  const sessionStore = createStore(() => ({ account }));
  await persistQueryClientSave({
    queryClient,
    ...createPersistOptions({ storage, sessionStore, residentId: 'salma' }),
  });
  const storedCache = JSON.parse(await storage.getItem(QUERY_CACHE_KEY));
  return storedCache?.clientState.queries.map((query) => query.queryKey[0]);
}

test('a cache above the row limit loses its oldest query and keeps the ledger', async () => {
  const storedKeys = await storeQueries([
    { name: 'ledger', data: LARGE_TEXT, meta: ESSENTIAL_QUERY_META },
    { name: 'march', data: LARGE_TEXT },
    { name: 'april', data: LARGE_TEXT },
  ]);

  expect(storedKeys).toEqual(['ledger', 'april']);
});

test('a write that arrives after the sign-out stores nothing', async () => {
  expect(await storeQueries([{ name: 'ledger', data: 'charges' }], null)).toBeUndefined();
});
