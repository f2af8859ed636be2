import { useIsFocused } from '@react-navigation/native';
import {
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { SongSummary } from '../../domain/song';
import { useServices } from '../../services/Services';
import { listSongSummaries } from '../songRepository';
import { LISTS_KEY } from './queryClient';

/** Enough rows to fill the tallest window. */
const FIRST_PAGE_SIZE = 40;
const ALL_SONGS_KEY = [LISTS_KEY, 'songs'];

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
    queryFn: async () => {
      // Lets the first page paint before the long read starts.
      await new Promise(resolve => requestAnimationFrame(resolve));
      return listSongSummaries(database);
    },
    enabled: hasAllSongs || firstPage.isSuccess,
    structuralSharing: false,
    subscribed,
  });
  return allSongs.isPending ? firstPage : allSongs;
}
