import { notifyManager, QueryClient } from '@tanstack/react-query';

/** The key prefix of every query that reads several songs or playlists. */
export const LISTS_KEY = 'lists';

export function createQueryClient(): QueryClient {
  // The default scheduler is a timer, which delays each change by up to a frame.
  notifyManager.setScheduler(callback => queueMicrotask(callback));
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

/**
 * Unlike `resetQueries`, this lets every screen render without data before it
 * reads again, which discards state that a screen derived from the old data.
 */
export async function resetAllQueries(queryClient: QueryClient): Promise<void> {
  queryClient
    .getQueryCache()
    .getAll()
    .forEach(query => query.reset());
  await new Promise<void>(resolve => setTimeout(resolve));
  await queryClient.refetchQueries({ type: 'active' });
}
