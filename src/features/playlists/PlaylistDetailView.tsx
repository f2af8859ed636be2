import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { SwipeableRow } from '../../components/SwipeableRow';
import { Text } from '../../components/Text';
import { useEntryActions } from '../../database/hooks/usePlaylists';
import { usePrefetchSong } from '../../database/hooks/useSong';
import { formatCount } from '../../domain/formatCount';
import type { PlaylistDetail, PlaylistItem } from '../../domain/playlist';
import { createStylesHook } from '../../theme/ThemeProvider';
import { spacing } from '../../theme/tokens';
import { useLayout } from '../../theme/useLayout';
import { PlaylistItemText } from './PlaylistItemText';
import { ReorderableList, type ReorderableRow } from './ReorderableList';
import { SetListDrawing } from './SetListDrawing';

interface PlaylistDetailViewProps {
  playlist: PlaylistDetail;
  /** True beside the list of playlists, where no screen header shows the name. */
  isPane?: boolean;
}

export function PlaylistDetailView({
  playlist,
  isPane = false,
}: PlaylistDetailViewProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const prefetchSong = usePrefetchSong();
  const { gutter } = useLayout();
  const actions = useEntryActions(playlist);
  const playlistId = playlist.id;
  const hasSongs = playlist.items.length > 0;

  const addButton = (
    <Button
      label="Add songs"
      icon={Plus}
      variant="primary"
      onPress={() => navigation.navigate('AddSongs', { playlistId })}
    />
  );

  function renderRow({
    item,
    index,
    isDragged,
    dragHandle,
  }: ReorderableRow<PlaylistItem>): ReactNode {
    return (
      <View style={styles.row}>
        <SwipeableRow
          itemId={item.id}
          label={`${item.title}, ${item.author}`}
          onPress={async () => {
            await prefetchSong(item.songId);
            navigation.navigate('Song', { songId: item.songId, playlistId });
          }}
          actionLabel="Remove"
          onAction={() => actions.remove(item)}
          isSwipeEnabled={!isDragged}
          style={isDragged && styles.dragged}
          trailing={
            <View style={[styles.handle, isDragged && styles.dragged]}>
              {dragHandle}
            </View>
          }
        >
          <PlaylistItemText item={item} index={index} isLarge />
        </SwipeableRow>
      </View>
    );
  }

  return (
    <>
      {(isPane || hasSongs) && (
        <View
          style={[
            styles.header,
            isPane && styles.paneHeader,
            { marginHorizontal: gutter },
          ]}
        >
          <View style={styles.titles}>
            <Text variant="label" color="textSecondary">
              {formatCount(playlist.items.length, 'song')}
            </Text>
            {isPane && (
              <Text role="heading" variant="title" numberOfLines={2}>
                {playlist.name}
              </Text>
            )}
          </View>
          {hasSongs && addButton}
        </View>
      )}
      {hasSongs ? (
        <ReorderableList
          testID="entry-list"
          items={playlist.items}
          getItemName={item => item.title}
          renderRow={renderRow}
          onMove={actions.move}
          contentStyle={{ paddingHorizontal: gutter }}
        />
      ) : (
        <EmptyState
          drawing={<SetListDrawing hasSongs={false} />}
          title="No songs in this playlist"
          message="Pick them in the order you’ll play them. You can drag them around later."
        >
          {addButton}
        </EmptyState>
      )}
    </>
  );
}

const useStyles = createStylesHook(colors => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderColor: colors.text,
  },
  paneHeader: { paddingVertical: spacing.lg },
  titles: { flex: 1 },
  row: { borderBottomWidth: 1, borderColor: colors.border },
  handle: {
    justifyContent: 'center',
    paddingLeft: spacing.xs,
    backgroundColor: colors.background,
  },
  dragged: { backgroundColor: colors.accentSurface },
}));
