import { useQueries } from '@tanstack/react-query';
import { usePlaylistDetail } from '../../database/hooks/usePlaylists';
import {
  getSongQueryOptions,
  usePrefetchSong,
} from '../../database/hooks/useSong';
import type { PlaylistDetail } from '../../domain/playlist';
import { useServices } from '../../services/Services';

export interface PlaylistNavigation {
  playlist: PlaylistDetail;
  currentIndex: number;
  /** Ignores an index outside the playlist. */
  showSongAt: (index: number) => void;
}

/** Returns null unless the song is in the playlist. `onShowSong` is called once the next song is loaded. */
export function usePlaylistNavigation(
  playlistId: string | undefined,
  songId: string,
  onShowSong: (songId: string) => void,
): PlaylistNavigation | null {
  const { database } = useServices();
  const prefetchSong = usePrefetchSong();
  const playlist = usePlaylistDetail(playlistId).data;
  const items = playlist?.items ?? [];
  const currentIndex = items.findIndex(item => item.songId === songId);

  // Keeps both neighbors in the cache, so that a swipe waits for no read.
  useQueries({
    queries: items
      .slice(Math.max(0, currentIndex - 1), currentIndex + 2)
      .map(item => ({
        ...getSongQueryOptions(database, item.songId),
        notifyOnChangeProps: [],
      })),
  });

  async function showSongAt(index: number): Promise<void> {
    const item = items[index];
    if (item) {
      await prefetchSong(item.songId);
      onShowSong(item.songId);
    }
  }

  return playlist && currentIndex >= 0
    ? { playlist, currentIndex, showSongAt }
    : null;
}
