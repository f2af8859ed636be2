import SquarePlay from 'lucide-react-native/icons/square-play';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { SwipeableRow } from '../../components/SwipeableRow';
import { Text } from '../../components/Text';
import { transposeSummaryChords } from '../../domain/sheet/summarizeSheet';
import type { SongSummary } from '../../domain/song';
import { createStylesHook } from '../../theme/ThemeProvider';
import { sizes, spacing } from '../../theme/tokens';
import { useLayout } from '../../theme/useLayout';

const CHORD_SEPARATOR = '\u00a0 ';

export interface SongActions {
  onOpen: (song: SongSummary) => void;
  onDelete: (song: SongSummary) => void;
}

export const SongRow = memo(function SongRow({
  song,
  onOpen,
  onDelete,
}: SongActions & { song: SongSummary }): ReactNode {
  const styles = useStyles();
  const { isCompact } = useLayout();
  const chords = transposeSummaryChords(song, song.transpose).join(
    CHORD_SEPARATOR,
  );
  return (
    <SwipeableRow
      itemId={song.id}
      label={`${song.title}, ${song.author}`}
      onPress={() => onOpen(song)}
      actionLabel="Delete"
      onAction={() => onDelete(song)}
      style={styles.row}
    >
      {isCompact ? (
        <View style={styles.stacked}>
          <Text numberOfLines={2}>{song.title}</Text>
          {chords === '' ? (
            <Text variant="caption" color="textSecondary" numberOfLines={1}>
              {song.firstLine}
            </Text>
          ) : (
            <Text variant="chord" color="accent" numberOfLines={1}>
              {chords}
            </Text>
          )}
        </View>
      ) : (
        <>
          <Text variant="bodyLarge" numberOfLines={2} style={styles.title}>
            {song.title}
          </Text>
          <Text
            variant="caption"
            color="textSecondary"
            numberOfLines={1}
            style={styles.firstLine}
          >
            {song.firstLine}
          </Text>
          <Text
            variant="chord"
            color="accent"
            numberOfLines={1}
            style={styles.chords}
          >
            {chords}
          </Text>
        </>
      )}
      <View style={styles.videoIcon}>
        {song.hasVideo && <Icon icon={SquarePlay} color="textSecondary" />}
      </View>
    </SwipeableRow>
  );
});

const useStyles = createStylesHook(colors => ({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs + 2,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  stacked: { flex: 1 },
  title: { flex: 4 },
  firstLine: { flex: 5 },
  chords: { width: '27%', textAlign: 'right' },
  videoIcon: { width: sizes.icon },
}));
