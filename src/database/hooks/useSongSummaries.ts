import { useIsFocused } from '@react-navigation/native';
import {
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { SongSummary } from '../../domain/song';
import type { Database } from '../../services/Database';
import { useServices } from '../../services/Services';
import { listSongSummaries } from '../songRepository';
import { LISTS_KEY } from './queryClient';

/** Enough rows to fill the tallest window. */
const FIRST_PAGE_SIZE = 40;
const PAGE_SIZE = 500;
const ALL_SONGS_KEY = [LISTS_KEY, 'songs'];

async function readAllPages(database: Database): Promise<SongSummary[]> {
  const songs: SongSummary[] = [];
  for (;;) {
    const page = await listSongSummaries(database, PAGE_SIZE, songs.length);
    songs.push(...page);
    if (page.length < PAGE_SIZE) {
      return songs;
    }
    // Yields, so that rendering and touches are not blocked by a large archive.
    await new Promise<void>(resolve => setTimeout(resolve));
  }
}

/**
 * Lists all songs in library order. The first page is read on its own, so the
 * time to the first rows does not depend on the size of the archive.
 */
export function useSongSummaries(): UseQueryResult<SongSummary[]> {
  const { database } = useServices();
  // A covered screen catches up when it is shown again, not after every write.
  const subscribed = useIsFocused();
  const hasAllSongs =
    useQueryClient().getQueryData(ALL_SONGS_KEY) !== undefined;
  const firstPage = useQuery({
    queryKey: [...ALL_SONGS_KEY, 'firstPage'],
    queryFn: () => listSongSummaries(database, FIRST_PAGE_SIZE),
    enabled: !hasAllSongs,
    subscribed,
  });
  const allSongs = useQuery({
    queryKey: ALL_SONGS_KEY,
    queryFn: () => readAllPages(database),
    enabled: hasAllSongs || firstPage.isSuccess,
    structuralSharing: false,
    // Eviction behind a long-open song would lose the list's scroll position.
    gcTime: Infinity,
    subscribed,
  });
  return allSongs.isPending ? firstPage : allSongs;
}
