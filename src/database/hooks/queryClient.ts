import { QueryClient } from '@tanstack/react-query';

/** The key prefix of every query that reads several songs or playlists. */
export const LISTS_KEY = 'lists';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // The archive is local, and only this app writes to it.
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always' },
    },
  });
}

export function invalidateLists(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: [LISTS_KEY] });
}
