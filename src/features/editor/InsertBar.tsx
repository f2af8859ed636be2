import KeyboardOff from 'lucide-react-native/icons/keyboard-off';
import { useMemo, useState, type ReactNode } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import { IconButton } from '../../components/Button';
import { Text } from '../../components/Text';
import { getChordSymbols } from '../../domain/sheet/sheetContent';
import type { ChordSheet } from '../../domain/sheet/types';
import { createStylesHook } from '../../theme/ThemeProvider';
import { spacing } from '../../theme/tokens';
import { useLayout } from '../../theme/useLayout';
import { Chip } from './Chip';
import {
  insertBrackets,
  insertChord,
  insertHeading,
  insertTabBlock,
  listHeadings,
  type Insertion,
} from './insertions';

const MAX_CHORD_COUNT = 24;

interface InsertBarProps {
  sheet: ChordSheet;
  hasHideKeyboardButton: boolean;
  onInsert: (insertion: Insertion) => void;
}

export function InsertBar({
  sheet,
  hasHideKeyboardButton,
  onInsert,
}: InsertBarProps): ReactNode {
  const styles = useStyles();
  const { isCompact, isShort, gutter } = useLayout();
  const [areHeadingsShown, setAreHeadingsShown] = useState(false);
  const chordSymbols = useMemo(
    () => getChordSymbols(sheet).slice(0, MAX_CHORD_COUNT),
    [sheet],
  );
  const isDense = isCompact || isShort;
  const gap = isDense ? spacing.xxs : spacing.xs;

  const options = areHeadingsShown
    ? listHeadings(sheet).map(heading => (
        <Chip
          key={heading}
          text={heading}
          label={`Insert ${heading}`}
          onPress={() => {
            onInsert((text, selection) =>
              insertHeading(text, selection, heading),
            );
            setAreHeadingsShown(false);
          }}
        />
      ))
    : chordSymbols.map(symbol => (
        <Chip
          key={symbol}
          text={symbol}
          label={`Insert ${symbol}`}
          isChord
          onPress={() =>
            onInsert((text, selection) => insertChord(text, selection, symbol))
          }
        />
      ));

  return (
    <View
      role="toolbar"
      aria-label="Insert"
      style={[
        styles.bar,
        {
          gap,
          paddingVertical: gap,
          paddingHorizontal: isDense ? spacing.xs : gutter,
        },
      ]}
    >
      {!isDense && (
        <Text
          variant="label"
          color="textSecondary"
          aria-hidden
          style={styles.label}
        >
          Insert
        </Text>
      )}
      {options.length === 0 ? (
        <Text
          variant="caption"
          color="textSecondary"
          numberOfLines={2}
          maxFontSizeMultiplier={1}
          style={styles.hint}
        >
          Your chords appear here
        </Text>
      ) : (
        <ScrollView
          // Each list starts at its first option.
          key={String(areHeadingsShown)}
          horizontal
          keyboardShouldPersistTaps="always"
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={{ gap }}
          style={styles.options}
        >
          {options}
        </ScrollView>
      )}
      <View
        style={[
          styles.divider,
          { marginVertical: -gap, marginLeft: -gap, marginRight: spacing.xxs },
        ]}
      />
      <Chip
        text="[ ]"
        label="Insert brackets"
        onPress={() => onInsert(insertBrackets)}
      />
      <Chip
        text="Section"
        label="Insert section heading"
        aria-expanded={areHeadingsShown}
        onPress={() => setAreHeadingsShown(!areHeadingsShown)}
      />
      <Chip
        text="Tab"
        label="Insert tab block"
        onPress={() => onInsert(insertTabBlock)}
      />
      {hasHideKeyboardButton && (
        <IconButton
          icon={KeyboardOff}
          label="Hide keyboard"
          onPress={() => Keyboard.dismiss()}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  label: { marginRight: spacing.xs },
  hint: { flex: 1, paddingLeft: spacing.xs },
  options: { flex: 1 },
  divider: { width: 1, alignSelf: 'stretch', backgroundColor: colors.border },
}));
