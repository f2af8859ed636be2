import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { SearchResultText } from '../../components/SearchResultText';
import { SwipeableRow } from '../../components/SwipeableRow';
import { Text } from '../../components/Text';
import type { SongSearch } from '../../database/hooks/useSongSearch';
import { formatCount } from '../../domain/formatCount';
import { createStylesHook } from '../../theme/ThemeProvider';
import { spacing } from '../../theme/tokens';
import { useLayout } from '../../theme/useLayout';
import type { SongActions } from './SongRow';

export function SearchResultList({
  search,
  onOpen,
  onDelete,
}: SongActions & { search: SongSearch }): ReactNode {
  const styles = useStyles();
  const { gutter } = useLayout();
  return (
    <FlashList
      // A new query starts at the top.
      key={search.query}
      data={search.results}
      keyExtractor={result => result.song.id}
      onEndReached={search.loadNextPage}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: gutter }}
      ListHeaderComponent={
        <Text
          variant="label"
          color="textSecondary"
          accessibilityLiveRegion="polite"
          style={styles.count}
        >
          {formatCount(search.matchCount, 'match', 'matches')}
        </Text>
      }
      renderItem={({ item: result }) => (
        <SwipeableRow
          itemId={result.song.id}
          label={`${result.song.title}, ${result.song.author}`}
          onPress={() => onOpen(result.song)}
          actionLabel="Delete"
          onAction={() => onDelete(result.song)}
          style={styles.row}
        >
          <SearchResultText result={result} />
        </SwipeableRow>
      )}
    />
  );
}

const useStyles = createStylesHook(colors => ({
  count: { paddingTop: spacing.lg, paddingBottom: spacing.xxs },
  row: {
    flexDirection: 'row',
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
}));
