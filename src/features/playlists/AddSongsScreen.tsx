import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import {
  useAppendSongs,
  usePlaylistDetail,
} from '../../database/hooks/usePlaylists';
import { formatCount } from '../../domain/formatCount';
import type { RootScreenProps } from '../../navigation/routes';
import { useLayout } from '../../theme/useLayout';
import { PlaylistLoader } from './PlaylistLoader';
import { SongPicker } from './SongPicker';

export function AddSongsScreen({
  route,
  navigation,
}: RootScreenProps<'AddSongs'>): ReactNode {
  const { playlistId } = route.params;
  const { isCompact } = useLayout();
  const name = usePlaylistDetail(playlistId).data?.name;
  const append = useAppendSongs(playlistId);
  const [selectedIds, setSelectedIds] = useState<readonly string[]>([]);
  const hasSelection = selectedIds.length > 0;

  function toggleSong(songId: string): void {
    setSelectedIds(ids =>
      ids.includes(songId) ? ids.filter(id => id !== songId) : [...ids, songId],
    );
  }

  function addSongs(): void {
    append.mutate(selectedIds, { onSuccess: () => navigation.goBack() });
  }

  return (
    <Screen>
      <ScreenHeader
        title={name && !isCompact ? `Add songs to “${name}”` : 'Add songs'}
        isCancelable
      >
        <Button
          label={
            hasSelection
              ? `Add ${formatCount(selectedIds.length, 'song')}`
              : 'Add'
          }
          variant="primary"
          disabled={!hasSelection}
          isBusy={append.isPending || append.isSuccess}
          onPress={addSongs}
        />
      </ScreenHeader>
      {append.isError && hasSelection && (
        <Notice
          isError
          icon={TriangleAlert}
          title="The songs weren’t added"
          message="Check that the device has free storage."
        >
          <Button label="Retry" onPress={addSongs} />
        </Notice>
      )}
      <PlaylistLoader playlistId={playlistId}>
        {playlist => (
          <SongPicker
            playlist={playlist}
            selectedIds={selectedIds}
            onToggle={toggleSong}
          />
        )}
      </PlaylistLoader>
    </Screen>
  );
}
