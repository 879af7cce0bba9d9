import { QueryClient } from '@tanstack/react-query';

export function createQueryClient(): QueryClient {
  // The data is local: it changes only through mutations and must load while offline.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
