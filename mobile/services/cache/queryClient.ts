import { QueryClient } from '@tanstack/react-query';
import { ApiError } from '@/services/api/ApiError';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** `false` keeps a query off the disk, as suits search results. */
      persist?: boolean;
      /** How many pages of a list are kept for offline use; one unless set. */
      persistPages?: number;
    };
  }
}

export const CACHE_LIFETIME_MS = 7 * 24 * 60 * 60 * 1000;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: 30_000,
      gcTime: CACHE_LIFETIME_MS,
      retry: (failures, error) => failures < 2 && error instanceof ApiError && error.isTransient,
    },
    // By default a mutation made offline would wait, then fire long after the user gave up.
    mutations: { networkMode: 'always' },
  },
});
