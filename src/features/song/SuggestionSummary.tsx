import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from '../../components/Text';
import { formatOffset } from '../../domain/chords/offset';
import type { TranspositionSuggestion } from '../../domain/sheet/suggestTransposition';
import { createStylesHook } from '../../theme/ThemeProvider';
import { spacing } from '../../theme/tokens';
import { describeSuggestion } from './describeSuggestion';

const MAX_TABLE_CHORD_COUNT = 24;
const MAX_COLUMN_COUNT = 4;

export function SuggestionSummary({
  suggestion,
}: {
  suggestion: TranspositionSuggestion;
}): ReactNode {
  const styles = useStyles();
  const { offset, coveragePercent } = suggestion;
  const chords = suggestion.chords.slice(0, MAX_TABLE_CHORD_COUNT);
  const rowCount = Math.ceil(chords.length / MAX_COLUMN_COUNT);
  const columnCount = Math.ceil(chords.length / rowCount);
  const emptyCellCount = rowCount * columnCount - chords.length;
  const cellStyle: StyleProp<ViewStyle> = [
    styles.cell,
    { width: `${Math.floor(100 / columnCount)}%` },
  ];
  return (
    <>
      <Text variant="label" color="textSecondary">
        Best fit for your chords
      </Text>
      <View style={styles.titleRow}>
        <Text
          role="heading"
          variant="display"
          maxFontSizeMultiplier={1.2}
          style={styles.title}
        >
          {offset === 0 ? 'As written' : `Transpose ${formatOffset(offset)}`}
        </Text>
        <Text variant="title" color="accent" maxFontSizeMultiplier={1.2}>
          {coveragePercent}%
        </Text>
      </View>
      <Text color="textSecondary">{describeSuggestion(suggestion)}</Text>
      <View style={styles.table}>
        {chords.map(({ original, transposed, isPlayable }) => (
          <View
            key={original}
            accessible
            role="group"
            aria-label={`${original} becomes ${transposed}`}
            style={[cellStyle, !isPlayable && styles.unplayable]}
          >
            <Text variant="mono" color="textSecondary">
              {original}
            </Text>
            <Text
              variant="chord"
              color={isPlayable ? 'accent' : 'textSecondary'}
              style={styles.transposed}
            >
              {transposed}
            </Text>
          </View>
        ))}
        {Array.from({ length: emptyCellCount }, (_, index) => (
          <View key={index} style={cellStyle} />
        ))}
      </View>
    </>
  );
}

const useStyles = createStylesHook(colors => ({
  titleRow: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs },
  title: { flex: 1, fontSize: 36 },
  table: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginTop: spacing.xxs,
    borderTopWidth: 1,
    borderLeftWidth: 1,
    borderColor: colors.border,
  },
  cell: {
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderRightWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  unplayable: { backgroundColor: colors.surface },
  transposed: { fontSize: 18, lineHeight: 26 },
}));
