import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  memo,
  useDeferredValue,
  useEffect,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { Pressable, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { Text } from '../../components/Text';
import type { PlaylistItem } from '../../domain/playlist';
import { createStylesHook } from '../../theme/ThemeProvider';
import { spacing } from '../../theme/tokens';
import { PlaylistItemText } from './PlaylistItemText';
import type { PlaylistNavigation } from './usePlaylistNavigation';

const PANEL_WIDTH = 280;

interface PlaylistPanelProps {
  playlistNavigation: PlaylistNavigation;
  /** Called after a song is tapped. */
  onSelect?: () => void;
  headerAction?: ReactNode;
}

const PanelContent = memo(function PanelContent({
  playlistNavigation: { playlist, currentIndex, showSongAt },
  onSelect,
  headerAction,
}: PlaylistPanelProps): ReactNode {
  const styles = useStyles();
  const listRef = useRef<FlashListRef<PlaylistItem>>(null);
  const isMotionReduced = useReducedMotion();
  const [initialIndex] = useState(currentIndex);
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    if (isLoaded) {
      listRef.current?.scrollToIndex({
        index: currentIndex,
        viewPosition: 0.5,
        animated: !isMotionReduced && currentIndex !== initialIndex,
      });
    }
  }, [currentIndex, initialIndex, isLoaded, isMotionReduced]);

  return (
    <View testID="playlist-panel" style={styles.panel}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text variant="label" color="textSecondary">
            {`Playlist · ${currentIndex + 1} of ${playlist.items.length}`}
          </Text>
          <Text role="heading" variant="heading" numberOfLines={2}>
            {playlist.name}
          </Text>
        </View>
        {headerAction}
      </View>
      <FlashList
        ref={listRef}
        data={playlist.items}
        keyExtractor={item => item.id}
        maintainVisibleContentPosition={{ disabled: true }}
        onLoad={() => setIsLoaded(true)}
        renderItem={({ item, index }) => {
          const isCurrent = index === currentIndex;
          return (
            <Pressable
              role="button"
              aria-label={`${item.title}, ${item.author}`}
              aria-selected={isCurrent}
              onPress={() => {
                showSongAt(index);
                onSelect?.();
              }}
              style={({ pressed }) => [
                styles.row,
                pressed && styles.pressed,
                isCurrent && styles.current,
              ]}
            >
              <PlaylistItemText
                item={item}
                index={index}
                color={isCurrent ? 'background' : undefined}
              />
            </Pressable>
          );
        }}
      />
    </View>
  );
});

/** The playlist beside a song, with that song highlighted and scrolled into view. */
export function PlaylistPanel({
  playlistNavigation,
  ...props
}: PlaylistPanelProps): ReactNode {
  // After a swipe the sheet paints first, and the panel follows.
  const deferredNavigation = useDeferredValue(playlistNavigation);
  return <PanelContent playlistNavigation={deferredNavigation} {...props} />;
}

const useStyles = createStylesHook(colors => ({
  panel: { width: PANEL_WIDTH, borderLeftWidth: 1, borderColor: colors.border },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xxs,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  titles: { flex: 1, gap: 2, padding: spacing.md },
  row: {
    paddingHorizontal: spacing.md,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  pressed: { backgroundColor: colors.surface },
  current: { backgroundColor: colors.text },
}));
