import { QueryClient } from '@tanstack/react-query';

export function createQueryClient(): QueryClient {
  // All data is local: by default a query would pause offline. Without a cache, a form never opens with old values.
  const options = { networkMode: 'always', retry: false, gcTime: 0 } as const;
  return new QueryClient({ defaultOptions: { queries: { ...options, staleTime: Infinity }, mutations: options } });
}
