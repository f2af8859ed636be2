import { useMemo } from 'react';
import { usePlaylistDetail } from '../../database/hooks/usePlaylists';
import { usePrefetchSong } from '../../database/hooks/useSong';
import type { PlaylistDetail } from '../../domain/playlist';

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
  const prefetchSong = usePrefetchSong();
  const playlist = usePlaylistDetail(playlistId).data;

  return useMemo(() => {
    const items = playlist?.items ?? [];
    const currentIndex = items.findIndex(item => item.songId === songId);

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
  }, [onShowSong, playlist, prefetchSong, songId]);
}
