import { startTransition, useEffect, useState } from 'react';
import { useHasTransitionEnded } from '../../navigation/useHasTransitionEnded';
import type { PlaylistNavigation } from './usePlaylistNavigation';

/** The IDs of the previous and the next song. They follow the arguments in a later, low-priority render. */
export function useNeighborSongIds(
  playlistNavigation: PlaylistNavigation | null,
): string[] {
  const hasTransitionEnded = useHasTransitionEnded();
  const [songIds, setSongIds] = useState<string[]>([]);
  const items = playlistNavigation?.playlist.items;
  const currentIndex = playlistNavigation?.currentIndex ?? 0;

  useEffect(() => {
    if (hasTransitionEnded) {
      startTransition(() =>
        setSongIds(
          [currentIndex - 1, currentIndex + 1].flatMap(
            index => items?.[index]?.songId ?? [],
          ),
        ),
      );
    }
  }, [currentIndex, hasTransitionEnded, items]);
  return songIds;
}
