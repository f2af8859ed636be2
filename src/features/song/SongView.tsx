import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { parseSheet } from '../../domain/sheet/parseSheet';
import { transposeSheet } from '../../domain/sheet/transposeSheet';
import type { Song } from '../../domain/song';
import { useLayout } from '../../theme/useLayout';
import { PlaylistButton } from '../playlists/PlaylistButton';
import { PlaylistDrawer } from '../playlists/PlaylistDrawer';
import { PlaylistPanel } from '../playlists/PlaylistPanel';
import { SongSwipeArea } from '../playlists/SongSwipeArea';
import type { PlaylistNavigation } from '../playlists/usePlaylistNavigation';
import { HintDialog } from './HintDialog';
import { ExportFailureDialog, SongActions } from './SongActions';
import { SongBody } from './SongBody';
import { SongHeader } from './SongHeader';
import { useSongExport } from './useSongExport';

interface SongViewProps {
  song: Song;
  playlistNavigation: PlaylistNavigation | null;
}

/** A loaded song with its header, its playlist and their dialogs. */
export function SongView({
  song,
  playlistNavigation,
}: SongViewProps): ReactNode {
  const { isWide } = useLayout();
  const [modal, setModal] = useState<'hint' | 'playlist' | null>(null);
  const [isPanelCollapsed, setIsPanelCollapsed] = useState(false);
  const isPanelDocked = isWide && !isPanelCollapsed;
  const storedSheet = useMemo(() => parseSheet(song.body), [song.body]);
  const sheet = useMemo(
    () => transposeSheet(storedSheet, song.transpose),
    [storedSheet, song.transpose],
  );
  const songExport = useSongExport(song, sheet);
  const closeModal = (): void => setModal(null);

  return (
    <>
      <SongHeader
        song={song}
        onShowHint={() => setModal('hint')}
        playlistButton={
          playlistNavigation && (
            <PlaylistButton
              playlistNavigation={playlistNavigation}
              isPanelVisible={isPanelDocked}
              onPress={() =>
                isWide
                  ? setIsPanelCollapsed(isPanelDocked)
                  : setModal('playlist')
              }
            />
          )
        }
      >
        <SongActions song={song} songExport={songExport} />
      </SongHeader>
      <View style={styles.columns}>
        <View style={styles.body}>
          <SongBody
            key={song.id}
            song={song}
            sheet={sheet}
            isInPlaylist={playlistNavigation !== null}
            isCovered={Boolean(
              modal ?? songExport.pendingKind ?? songExport.failedKind,
            )}
            wrapSheet={content => (
              <SongSwipeArea playlistNavigation={playlistNavigation}>
                {content}
              </SongSwipeArea>
            )}
          />
        </View>
        {playlistNavigation && isPanelDocked && (
          <PlaylistPanel playlistNavigation={playlistNavigation} />
        )}
      </View>
      {modal === 'hint' && <HintDialog song={song} onClose={closeModal} />}
      {modal === 'playlist' && playlistNavigation && (
        <PlaylistDrawer
          playlistNavigation={playlistNavigation}
          onClose={closeModal}
        />
      )}
      <ExportFailureDialog song={song} songExport={songExport} />
    </>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  body: { flex: 1 },
});
