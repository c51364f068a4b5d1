import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import { type Query, QueryClient } from "@tanstack/react-query";
import { persistQueryClient } from "@tanstack/react-query-persist-client";

import { getAccountStorage } from "@/lib/storage";

// Increment when the data of a persisted query changes shape.
const FORMAT_VERSION = "1";

// "always" fails at once when offline. The default mode would hold a skeleton indefinitely,
// and send a refused action later without the user.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: "always", refetchOnReconnect: true, retry: false, gcTime: Infinity },
    mutations: { networkMode: "always", gcTime: 0 },
  },
});

function isPersisted(query: Query): boolean {
  return query.meta?.persist === true;
}

export function invalidatePersistedQueries(): void {
  void queryClient.invalidateQueries({ predicate: isPersisted });
}

/** Restores and stores the account's `meta.persist` queries. The returned function stops that and clears the cache. */
export function persistQueries(userId: string): () => void {
  const storage = getAccountStorage(userId);
  let isActive = true;

  const [unsubscribe] = persistQueryClient({
    queryClient,
    buster: FORMAT_VERSION,
    maxAge: Infinity,
    // A failed refetch keeps its last data, which must survive the next offline start.
    dehydrateOptions: {
      shouldDehydrateQuery: (query) => isPersisted(query) && query.state.data !== undefined,
      shouldDehydrateMutation: () => false,
    },
    persister: createAsyncStoragePersister({
      key: "queries",
      storage: {
        getItem: (key) => storage.getString(key),
        // Writes are throttled, so one can arrive after the sign-out.
        setItem: (key, json) => isActive && storage.set(key, json),
        removeItem: (key) => void storage.remove(key),
      },
    }),
  });

  return () => {
    isActive = false;
    unsubscribe();
    queryClient.clear();
  };
}
