import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { IconButton } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Text } from '../../components/Text';
import { usePlaylistActions } from '../../database/hooks/usePlaylists';
import { formatCount } from '../../domain/formatCount';
import type { PlaylistSummary } from '../../domain/playlist';
import { createStylesHook } from '../../theme/ThemeProvider';
import { spacing } from '../../theme/tokens';
import { useLayout } from '../../theme/useLayout';
import { PlaylistNameDialog } from './PlaylistNameDialog';
import { ReorderableList, type ReorderableRow } from './ReorderableList';

interface PlaylistListProps {
  playlists: PlaylistSummary[];
  /** The playlist whose songs are shown beside the list. */
  selectedId: string | undefined;
  onOpen: (playlistId: string) => void;
}

export function PlaylistList({
  playlists,
  selectedId,
  onOpen,
}: PlaylistListProps): ReactNode {
  const styles = useStyles();
  const { gutter } = useLayout();
  const actions = usePlaylistActions(playlists);
  const [playlistToRename, setPlaylistToRename] = useState<PlaylistSummary>();
  const [playlistToDelete, setPlaylistToDelete] = useState<PlaylistSummary>();

  function renderRow({
    item: playlist,
    isDragged,
    dragHandle,
  }: ReorderableRow<PlaylistSummary>): ReactNode {
    const isSelected = playlist.id === selectedId;
    const songCount = formatCount(playlist.songCount, 'song');
    return (
      <View
        style={[
          styles.row,
          isSelected && styles.selected,
          isDragged && styles.dragged,
        ]}
      >
        {dragHandle}
        <Pressable
          role="button"
          aria-label={`${playlist.name}, ${songCount}`}
          aria-selected={isSelected}
          onPress={() => onOpen(playlist.id)}
          style={({ pressed }) => [styles.text, pressed && styles.pressed]}
        >
          <Text variant="bodyLarge" numberOfLines={2}>
            {playlist.name}
          </Text>
          <Text variant="label" color="textSecondary">
            {songCount}
          </Text>
        </Pressable>
        <IconButton
          icon={Pencil}
          variant="subtle"
          label={`Rename ${playlist.name}`}
          onPress={() => setPlaylistToRename(playlist)}
        />
        <IconButton
          icon={Trash}
          variant="subtle"
          label={`Delete ${playlist.name}`}
          onPress={() => setPlaylistToDelete(playlist)}
        />
      </View>
    );
  }

  return (
    <>
      <ReorderableList
        testID="playlist-list"
        items={playlists}
        getItemName={playlist => playlist.name}
        renderRow={renderRow}
        onMove={actions.move}
        // The icons, not their touch targets, align with the page margin.
        contentStyle={{ paddingHorizontal: gutter - spacing.sm }}
      />
      {playlistToRename && (
        <PlaylistNameDialog
          playlist={playlistToRename}
          onClose={() => setPlaylistToRename(undefined)}
        />
      )}
      {playlistToDelete && (
        <ConfirmDialog
          title={`Delete “${playlistToDelete.name}”?`}
          message="Its songs stay in your library. This can’t be undone."
          confirmLabel="Delete playlist"
          isDestructive
          onConfirm={() => actions.remove(playlistToDelete)}
          onClose={() => setPlaylistToDelete(undefined)}
        />
      )}
    </>
  );
}

const useStyles = createStylesHook(colors => ({
  row: {
    minHeight: 72,
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  selected: { backgroundColor: colors.surface },
  dragged: { backgroundColor: colors.accentSurface },
  text: {
    flex: 1,
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
  },
  pressed: { opacity: 0.5 },
}));
