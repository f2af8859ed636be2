import { memo, useDeferredValue, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSong } from '../../database/hooks/useSong';
import { createStylesHook } from '../../theme/ThemeProvider';
import { SongSwipeArea } from '../playlists/SongSwipeArea';
import { useNeighborSongIds } from '../playlists/useNeighborSongIds';
import type { PlaylistNavigation } from '../playlists/usePlaylistNavigation';
import { SongBody } from './SongBody';

interface StackedSongProps {
  songId: string;
  isActive: boolean;
  isInPlaylist: boolean;
  isCovered: boolean;
  playlistNavigation: PlaylistNavigation | null;
}

const StackedSong = memo(function StackedSong({
  songId,
  playlistNavigation,
  ...bodyProps
}: StackedSongProps): ReactNode {
  const song = useSong(songId).data;
  return (
    song && (
      <SongBody
        {...bodyProps}
        song={song}
        wrapSheet={sheet => (
          <SongSwipeArea playlistNavigation={playlistNavigation}>
            {sheet}
          </SongSwipeArea>
        )}
      />
    )
  );
});

interface SongStackProps {
  songId: string;
  playlistNavigation: PlaylistNavigation | null;
  /** Whether a dialog or panel is drawn over the stack. */
  isCovered: boolean;
}

/**
 * The current song's body, above the invisible bodies of its neighbors in the
 * playlist. A change of song takes three renders, so that the first is cheap:
 *
 * 1. The new song's body becomes visible and covers the old one.
 * 2. It becomes active, and the old one unmounts, which stops its video and autoscroll.
 * 3. The new neighbors mount.
 */
export function SongStack({
  songId,
  playlistNavigation,
  isCovered,
}: SongStackProps): ReactNode {
  const styles = useStyles();
  const activeSongId = useDeferredValue(songId);
  const activeNavigation = useDeferredValue(playlistNavigation);
  // No prop keeps a hardware keyboard's focus out of a subtree, so the
  // neighbors are unmounted permanently after the focus has reached one.
  const [areNeighborsEnabled, setAreNeighborsEnabled] = useState(true);
  const neighborSongIds = useNeighborSongIds(
    areNeighborsEnabled ? activeNavigation : null,
  );
  const mountedSongIds = new Set([...neighborSongIds, activeSongId, songId]);

  return (
    <View style={styles.stack}>
      {[...mountedSongIds].map(id => {
        const isCurrent = id === songId;
        const isActive = id === activeSongId;
        return (
          <View
            key={id}
            testID={isCurrent ? 'current-song' : 'neighbor-song'}
            collapsable={false}
            aria-hidden={!isCurrent}
            onFocus={
              isCurrent ? undefined : () => setAreNeighborsEnabled(false)
            }
            style={[
              StyleSheet.absoluteFill,
              isCurrent && styles.current,
              !isCurrent && !isActive && styles.invisible,
            ]}
          >
            <StackedSong
              songId={id}
              isActive={isActive}
              isInPlaylist={playlistNavigation !== null}
              isCovered={isActive && isCovered}
              playlistNavigation={isActive ? activeNavigation : null}
            />
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  stack: { flex: 1 },
  // It covers the other layers, and so receives every touch.
  current: { zIndex: 1, backgroundColor: colors.background },
  // `display: 'none'` would keep the list from measuring its rows.
  invisible: { opacity: 0 },
}));
