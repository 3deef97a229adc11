import { QueryClient, type QueryKey } from '@tanstack/react-query';

declare module '@tanstack/react-query' {
  interface Register {
    /** `saved` keeps the result on the device, for reading offline. */
    queryMeta: { saved?: boolean };
  }
}

export const ME_KEY = ['me'];

/** A result from before this is the saved copy's. */
export const APP_STARTED_AT = Date.now();

// Nothing waits for the network or retries unseen: a failure is shown, and coming back online refetches.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, refetchOnReconnect: true, gcTime: 24 * 60 * 60 * 1000 },
    mutations: { networkMode: 'always' },
  },
});

/**
 * After a change: reads again what is shown under a key, or everything, and marks the rest as stale. The library
 * lets a first load that is under way stand, though it may predate the change. So that one is shown, then repeated.
 */
export async function refreshQueries(queryKey?: QueryKey, refetchType: 'active' | 'none' = 'active') {
  const firstLoads = queryClient
    .getQueryCache()
    .findAll({ queryKey, fetchStatus: 'fetching', predicate: ({ state }) => state.data === undefined });
  await Promise.all([
    queryClient.invalidateQueries({ queryKey, refetchType }),
    ...firstLoads.map(async (query) => {
      await query.promise?.catch(() => undefined);
      await queryClient.invalidateQueries({ queryKey: query.queryKey, exact: true, refetchType });
    }),
  ]);
}
