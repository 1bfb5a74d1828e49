import { QueryClient, type QueryKey } from '@tanstack/react-query';

export function createQueryClient(): QueryClient {
  // All data is local: by default a query would pause offline. Without a cache, a form never opens with old values.
  const options = { networkMode: 'always', retry: false, gcTime: 0 } as const;
  return new QueryClient({ defaultOptions: { queries: { ...options, staleTime: Infinity }, mutations: options } });
}

/** Reloads the queries whose key starts with `queryKey`, or all of them. */
export async function reloadQueries(queryClient: QueryClient, queryKey?: QueryKey): Promise<void> {
  // Invalidation alone would keep the result of a first load that began before the change.
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}
