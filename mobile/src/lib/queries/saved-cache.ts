import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { persistQueryClient, type AsyncStorage } from '@tanstack/react-query-persist-client';
import { isGone, queryClient } from './cache';
import { trimCache } from './trim-cache';

/** Change this when an answer's shape changes, and older copies are dropped. */
const CACHE_VERSION = '1';

/** Fills the cache from the device and keeps that copy current. Resolves to the function that closes it. */
export async function openCache(storage: AsyncStorage, key: string): Promise<() => void> {
  const [stopSaving, restored] = persistQueryClient({
    queryClient,
    persister: createAsyncStoragePersister({
      storage,
      key,
      throttleTime: 300,
      serialize: (client) => JSON.stringify(trimCache(client)),
    }),
    buster: CACHE_VERSION,
    maxAge: Infinity,
    dehydrateOptions: { shouldDehydrateQuery: ({ state }) => state.data !== undefined && !isGone(state.error) },
  });
  await restored.catch((error: unknown) => console.warn('Starting without the saved cache.', error));
  return () => {
    stopSaving();
    queryClient.clear();
  };
}
