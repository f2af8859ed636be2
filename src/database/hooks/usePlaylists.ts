import {
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
  type QueryKey,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  moveItem,
  type PlaylistDetail,
  type PlaylistItem,
  type PlaylistSummary,
} from '../../domain/playlist';
import { useServices } from '../../services/Services';
import {
  appendEntries,
  appendPlaylist,
  deleteEntry,
  deletePlaylist,
  getPlaylistDetail,
  listPlaylists,
  moveEntry,
  movePlaylist,
  renamePlaylist,
} from '../playlistRepository';
import { runWrite } from './failedWrites';
import { LISTS_KEY } from './queryClient';

const PLAYLISTS_KEY = [LISTS_KEY, 'playlists'];
const SUMMARIES_KEY = [...PLAYLISTS_KEY, 'summaries'];

const getDetailKey = (playlistId: string | undefined): QueryKey => [
  ...PLAYLISTS_KEY,
  'detail',
  playlistId,
];

/** Narrower than `invalidateLists`: a playlist write changes no list of songs. */
function invalidatePlaylists(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: PLAYLISTS_KEY });
}

/** Returns a function that shows `data` at once and runs `write` in the background. */
function useOptimisticWrite<Data>(
  queryKey: QueryKey,
): (data: Data, writeKey: string, write: () => Promise<void>) => void {
  const queryClient = useQueryClient();
  return (data, writeKey, write) => {
    // A read that started before this write would restore the previous order.
    queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, data);
    runWrite(writeKey, async () => {
      await write();
      invalidatePlaylists(queryClient);
    });
  };
}

export function usePlaylists(): UseQueryResult<PlaylistSummary[]> {
  const { database } = useServices();
  return useQuery({
    queryKey: SUMMARIES_KEY,
    queryFn: () => listPlaylists(database),
  });
}

/** The data is null when the playlist does not exist. Nothing is read without `playlistId`. */
export function usePlaylistDetail(
  playlistId: string | undefined,
): UseQueryResult<PlaylistDetail | null> {
  const { database } = useServices();
  return useQuery({
    queryKey: getDetailKey(playlistId),
    queryFn:
      playlistId === undefined
        ? skipToken
        : () => getPlaylistDetail(database, playlistId),
  });
}

/** Renames the playlist, or creates one without `playlistId`. The result is the playlist's ID. */
export function useSavePlaylistName(
  playlistId: string | undefined,
): UseMutationResult<string, Error, string> {
  const { database } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async name => {
      if (playlistId === undefined) {
        return appendPlaylist(database, name);
      }
      await renamePlaylist(database, playlistId, name);
      return playlistId;
    },
    onSuccess: () => invalidatePlaylists(queryClient),
  });
}

export function useAppendSongs(
  playlistId: string,
): UseMutationResult<void, Error, readonly string[]> {
  const { database } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: songIds => appendEntries(database, playlistId, songIds),
    onSuccess: () => invalidatePlaylists(queryClient),
  });
}

export interface ListActions<Item> {
  move: (item: Item, toIndex: number) => void;
  remove: (item: Item) => void;
}

const findIndexById = (items: readonly { id: string }[], id: string): number =>
  items.findIndex(item => item.id === id);

export function usePlaylistActions(
  playlists: readonly PlaylistSummary[],
): ListActions<PlaylistSummary> {
  const { database } = useServices();
  const writePlaylists = useOptimisticWrite<PlaylistSummary[]>(SUMMARIES_KEY);
  return {
    move: ({ id }, toIndex) =>
      writePlaylists(
        moveItem(playlists, findIndexById(playlists, id), toIndex),
        `playlist/${id}`,
        () => movePlaylist(database, id, toIndex),
      ),
    remove: ({ id }) =>
      writePlaylists(
        playlists.filter(playlist => playlist.id !== id),
        `playlist/${id}`,
        () => deletePlaylist(database, id),
      ),
  };
}

export function useEntryActions(
  playlist: PlaylistDetail,
): ListActions<PlaylistItem> {
  const { database } = useServices();
  const writeDetail = useOptimisticWrite<PlaylistDetail>(
    getDetailKey(playlist.id),
  );
  const { items } = playlist;
  return {
    move: ({ id }, toIndex) =>
      writeDetail(
        {
          ...playlist,
          items: moveItem(items, findIndexById(items, id), toIndex),
        },
        `entry/${id}`,
        () => moveEntry(database, playlist.id, id, toIndex),
      ),
    remove: ({ id }) =>
      writeDetail(
        { ...playlist, items: items.filter(item => item.id !== id) },
        `entry/${id}`,
        () => deleteEntry(database, playlist.id, id),
      ),
  };
}
