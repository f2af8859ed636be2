import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SearchResult } from '../database/searchRepository';
import { spacing } from '../theme/tokens';
import { HighlightedText } from './HighlightedText';

/** A match's title, author and snippet. */
export function SearchResultText({
  result,
}: {
  result: SearchResult;
}): ReactNode {
  return (
    <View style={styles.container}>
      <View style={styles.firstRow}>
        <HighlightedText spans={result.title} style={styles.title} />
        <HighlightedText
          spans={result.author}
          variant="caption"
          color="textSecondary"
          style={styles.author}
        />
      </View>
      <HighlightedText
        spans={result.snippet}
        variant="caption"
        color="textSecondary"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, gap: 2 },
  firstRow: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.md },
  title: { flex: 1 },
  author: { maxWidth: '40%' },
});
