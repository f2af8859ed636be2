import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { formatOffset } from '../../domain/chords/offset';
import type { PlaylistItem } from '../../domain/playlist';
import { spacing, type ColorName } from '../../theme/tokens';

interface PlaylistItemTextProps {
  item: PlaylistItem;
  index: number;
  isLarge?: boolean;
  /** Replaces every text color, for an inverted row. */
  color?: ColorName;
}

/** An entry's number, title, author and offset. */
export const PlaylistItemText = memo(function PlaylistItemText({
  item,
  index,
  isLarge = false,
  color,
}: PlaylistItemTextProps): ReactNode {
  return (
    <View style={styles.row}>
      <Text
        variant="mono"
        color={color ?? 'textSecondary'}
        style={isLarge ? styles.largeNumber : styles.number}
      >
        {index + 1}
      </Text>
      <View style={styles.titles}>
        <Text
          variant={isLarge ? 'bodyLarge' : 'body'}
          color={color}
          numberOfLines={2}
          testID="entry-title"
        >
          {item.title}
        </Text>
        <Text
          variant="caption"
          color={color ?? 'textSecondary'}
          numberOfLines={1}
        >
          {item.author}
        </Text>
      </View>
      {item.transpose !== 0 && (
        <Text variant="chord" color={color ?? 'accent'}>
          {formatOffset(item.transpose)}
        </Text>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xs,
  },
  number: { minWidth: 18 },
  largeNumber: { minWidth: 34, paddingLeft: spacing.xs },
  titles: { flex: 1 },
});
