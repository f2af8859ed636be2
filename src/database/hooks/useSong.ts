import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback } from 'react';
import { changePreferences } from '../../domain/changePreferences';
import type { Song, SongPreferences } from '../../domain/song';
import type { Database } from '../../services/Database';
import { useServices } from '../../services/Services';
import {
  deleteSong,
  getSong,
  insertSongs,
  updateSongContent,
  updateSongPreferences,
} from '../songRepository';
import { discardFailedWrite, runWrite } from './failedWrites';
import { invalidateLists } from './queryClient';

const getSongKey = (songId: string): string[] => ['song', songId];

const getWriteKey = (songId: string, fieldNames: string[]): string =>
  `song/${songId}/${fieldNames.join()}`;

export function getSongQueryOptions(
  database: Database,
  songId: string,
): UseQueryOptions<Song | null> {
  return {
    queryKey: getSongKey(songId),
    queryFn: () => getSong(database, songId),
  };
}

/** The data is null when the song does not exist. */
export function useSong(songId: string): UseQueryResult<Song | null> {
  return useQuery(getSongQueryOptions(useServices().database, songId));
}

/** Returns a function that loads a song, so that its screen needs no loading state. It never rejects. */
export function usePrefetchSong(): (songId: string) => Promise<void> {
  const { database } = useServices();
  const queryClient = useQueryClient();
  return useCallback(
    songId => queryClient.prefetchQuery(getSongQueryOptions(database, songId)),
    [database, queryClient],
  );
}

export type UpdateSongPreferences = (
  getChanges: (song: Song) => Partial<SongPreferences>,
) => void;

/** Returns a function that shows a change at once and stores it in the background. */
export function useUpdateSongPreferences(
  songId: string,
): UpdateSongPreferences {
  const { database } = useServices();
  const queryClient = useQueryClient();
  return useCallback(
    getChanges => {
      const song = queryClient.getQueryData<Song | null>(getSongKey(songId));
      if (!song) {
        return;
      }
      const changes = getChanges(song);
      const changedSong = changePreferences(song, changes);
      const { updatedAt } = changedSong;
      queryClient.setQueryData(getSongKey(songId), changedSong);
      runWrite(getWriteKey(songId, Object.keys(changes)), async () => {
        await updateSongPreferences(database, songId, {
          ...changes,
          updatedAt,
        });
        // Lists show the offset, and no other preference.
        if (changes.transpose !== undefined) {
          invalidateLists(queryClient);
        }
      });
    },
    [database, queryClient, songId],
  );
}

export function useSaveSong(): UseMutationResult<
  void,
  Error,
  { song: Song; isNew: boolean }
> {
  const { database } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ song, isNew }) =>
      isNew ? insertSongs(database, [song]) : updateSongContent(database, song),
    onSuccess: (_, { song }) => {
      // A retry would overwrite the study data that was saved with the song.
      discardFailedWrite(getWriteKey(song.id, ['videoStudy']));
      queryClient.setQueryData(getSongKey(song.id), song);
      invalidateLists(queryClient);
    },
  });
}

export function useDeleteSong(): (songId: string) => void {
  const { database } = useServices();
  const queryClient = useQueryClient();
  return songId => {
    runWrite(getWriteKey(songId, ['deletedAt']), async () => {
      await deleteSong(database, songId);
      queryClient.setQueryData(getSongKey(songId), null);
      invalidateLists(queryClient);
    });
  };
}
