import { QueryClient } from '@tanstack/react-query';

/**
 * Drives reads only. The relay link decides when to read again, so nothing is paused, retried or
 * refetched behind its back, and no timer is left running.
 */
export const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      mutations: { gcTime: 0, networkMode: 'always', retry: false },
      queries: {
        gcTime: Number.POSITIVE_INFINITY,
        networkMode: 'always',
        refetchOnReconnect: false,
        refetchOnWindowFocus: false,
        retry: false,
      },
    },
  });
