import { QueryClient } from '@tanstack/react-query';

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
