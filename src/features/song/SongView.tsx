import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Song } from '../../domain/song';
import { useLayout } from '../../theme/useLayout';
import { PlaylistButton } from '../playlists/PlaylistButton';
import { PlaylistDrawer } from '../playlists/PlaylistDrawer';
import { PlaylistPanel } from '../playlists/PlaylistPanel';
import type { PlaylistNavigation } from '../playlists/usePlaylistNavigation';
import { HintDialog } from './HintDialog';
import { ExportFailureDialog, SongActions } from './SongActions';
import { SongHeader } from './SongHeader';
import { SongStack } from './SongStack';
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
  const songExport = useSongExport(song);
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
        <SongStack
          songId={song.id}
          playlistNavigation={playlistNavigation}
          isCovered={Boolean(
            modal ?? songExport.pendingKind ?? songExport.failedKind,
          )}
        />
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
});
