import type { ReactNode } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { Text } from '../../components/Text';
import {
  CHORD_QUALITIES,
  CHORD_ROOTS,
} from '../../domain/chords/playableChords';
import { createStylesHook } from '../../theme/ThemeProvider';
import { sizes, spacing } from '../../theme/tokens';
import { useLayout } from '../../theme/useLayout';

/** The window width from which twelve columns fit beside the label column. */
const ROOT_COLUMNS_MIN_WIDTH = 800;

const ROWS_BY_ROOT = CHORD_ROOTS.map(root =>
  CHORD_QUALITIES.map(quality => root + quality),
);
const ROWS_BY_QUALITY = CHORD_QUALITIES.map(quality =>
  CHORD_ROOTS.map(root => root + quality),
);

interface ChordGridProps {
  selectedChords: readonly string[];
  onToggle: (chord: string) => void;
}

export function ChordGrid({
  selectedChords,
  onToggle,
}: ChordGridProps): ReactNode {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const { isCompact, isWide } = useLayout();
  const rows = width >= ROOT_COLUMNS_MIN_WIDTH ? ROWS_BY_QUALITY : ROWS_BY_ROOT;
  return (
    <View style={[styles.grid, isCompact && styles.fullWidth]}>
      {rows.map((row, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {row.map(chord => {
            const isSelected = selectedChords.includes(chord);
            return (
              <Pressable
                key={chord}
                role="checkbox"
                aria-label={chord}
                aria-checked={isSelected}
                onPress={() => onToggle(chord)}
                style={({ pressed }) => [
                  styles.cell,
                  isSelected && styles.selected,
                  pressed && styles.pressed,
                ]}
              >
                <Text
                  variant="mono"
                  color={isSelected ? 'background' : 'textSecondary'}
                  maxFontSizeMultiplier={1}
                  style={!isWide && styles.narrowLabel}
                >
                  {chord}
                </Text>
              </Pressable>
            );
          })}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  grid: { borderTopWidth: 1, borderLeftWidth: 1, borderColor: colors.border },
  // Seven columns of 48 need more than the page margins leave on a small phone.
  fullWidth: { marginHorizontal: -spacing.md, borderLeftWidth: 0 },
  row: { flexDirection: 'row' },
  cell: {
    flex: 1,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRightWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  selected: { backgroundColor: colors.text },
  pressed: { backgroundColor: colors.borderStrong },
  narrowLabel: { fontSize: 12, letterSpacing: -0.3 },
}));
