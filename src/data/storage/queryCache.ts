import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { QueryClient } from '@tanstack/react-query';
import { persistQueryClient } from '@tanstack/react-query-persist-client';

import type { Database, Unsubscribe } from '@platform/types';

import { deleteValue, readValue, writeValue } from './keyValues';

/** Restores `queryClient` from SQLite, and saves its changes until the result is called. */
export async function persistQueryCache(
  queryClient: QueryClient,
  database: Database,
): Promise<Unsubscribe> {
  // Writes are throttled, so one can still be scheduled when the user signs out.
  let isStopped = false;
  const persister = createAsyncStoragePersister({
    key: 'queryCache',
    storage: {
      getItem: key => readValue(database, key),
      setItem: (key, value) => (isStopped ? undefined : writeValue(database, key, value)),
      removeItem: key => deleteValue(database, key),
    },
  });
  const [unsubscribe, restoration] = persistQueryClient({
    queryClient,
    persister,
    maxAge: Infinity,
    dehydrateOptions: {
      // The default would omit data whose latest refetch failed.
      shouldDehydrateQuery: query => query.state.data !== undefined,
    },
  });
  await restoration;
  return () => {
    isStopped = true;
    unsubscribe();
  };
}
