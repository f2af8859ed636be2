import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import { formatCount } from '../../domain/formatCount';
import type { SongSummary } from '../../domain/song';
import { createStylesHook } from '../../theme/ThemeProvider';
import { spacing } from '../../theme/tokens';
import { useLayout } from '../../theme/useLayout';
import { AlphabetIndex } from './AlphabetIndex';
import {
  groupByAuthor,
  type AuthorItem,
  type LibraryItem,
} from './groupByAuthor';
import { SongRow, type SongActions } from './SongRow';

/** A phone gives up width for the index only when the list is long. */
const COMPACT_INDEX_MIN_SONG_COUNT = 20;

function AuthorHeader({
  author,
  songCount,
}: Pick<AuthorItem, 'author' | 'songCount'>): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <Text
        role="heading"
        variant="heading"
        numberOfLines={1}
        style={styles.fill}
      >
        {author}
      </Text>
      <Text variant="label" color="textSecondary">
        {formatCount(songCount, 'song')}
      </Text>
    </View>
  );
}

export function AuthorList({
  songs,
  ...actions
}: SongActions & { songs: readonly SongSummary[] }): ReactNode {
  const styles = useStyles();
  const { isCompact, gutter } = useLayout();
  const listRef = useRef<FlashListRef<LibraryItem>>(null);
  const { items, headerIndexes, indexByInitial } = useMemo(
    () => groupByAuthor(songs),
    [songs],
  );
  const hasIndex = !isCompact || songs.length >= COMPACT_INDEX_MIN_SONG_COUNT;
  return (
    <View
      style={[
        styles.container,
        { paddingLeft: gutter, paddingRight: hasIndex ? 0 : gutter },
      ]}
    >
      <View style={styles.fill}>
        <FlashList
          ref={listRef}
          testID="author-list"
          data={items}
          keyExtractor={item => item.key}
          getItemType={item => item.kind}
          stickyHeaderIndices={headerIndexes}
          // A song added above the first row must appear, not scroll out of view.
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          showsVerticalScrollIndicator={false}
          contentContainerStyle={styles.content}
          renderItem={({ item }) =>
            item.kind === 'author' ? (
              <AuthorHeader author={item.author} songCount={item.songCount} />
            ) : (
              <SongRow song={item.song} {...actions} />
            )
          }
        />
      </View>
      {hasIndex && (
        <AlphabetIndex
          initials={[...indexByInitial.keys()]}
          onSelect={initial =>
            listRef.current?.scrollToIndex({
              index: indexByInitial.get(initial) ?? 0,
            })
          }
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  container: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  content: { paddingBottom: spacing.lg },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: spacing.md + spacing.xxs,
    paddingBottom: spacing.xxs,
    borderBottomWidth: 1,
    borderColor: colors.text,
    backgroundColor: colors.background,
  },
}));
