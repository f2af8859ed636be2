import { memo, type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { getLineText } from '../../domain/sheet/extractLyrics';
import { groupSegments } from '../../domain/sheet/groupSegments';
import { isInstrumentalLine } from '../../domain/sheet/instrumentalLine';
import type { LyricLine } from '../../domain/sheet/types';
import type { SheetStyles } from './useSheetStyles';

const NO_BREAK_SPACE = '\u00a0';

interface SyllableProps {
  chordSymbol: string | undefined;
  annotation: string | null;
  lyrics: string;
  /** False on a line of chords alone, which needs no row for lyrics. */
  hasLyricRow: boolean;
  sheetStyles: SheetStyles;
}

// The props are primitives, so transposing renders only the syllables with a chord.
const Syllable = memo(function Syllable({
  chordSymbol,
  annotation,
  lyrics,
  hasLyricRow,
  sheetStyles,
}: SyllableProps): ReactNode {
  const label = chordSymbol ?? annotation;
  // Native text measurement leaves out ordinary trailing spaces.
  const lyricsText = hasLyricRow && (
    <Text allowFontScaling={false} style={sheetStyles.lyrics}>
      {lyrics.replace(/ (?= *$)/g, NO_BREAK_SPACE) || NO_BREAK_SPACE}
    </Text>
  );
  if (label === null) {
    return lyricsText;
  }
  return (
    <View style={styles.syllable}>
      <Text
        allowFontScaling={false}
        testID={chordSymbol && 'chord'}
        style={chordSymbol ? sheetStyles.chord : sheetStyles.annotation}
      >
        {hasLyricRow ? label : label + NO_BREAK_SPACE.repeat(2)}
      </Text>
      {lyricsText}
    </View>
  );
});

interface LyricLineViewProps {
  line: LyricLine;
  sheetStyles: SheetStyles;
}

export function LyricLineView({
  line,
  sheetStyles,
}: LyricLineViewProps): ReactNode {
  const labels = line.segments.flatMap(
    segment => segment.chord?.symbol ?? segment.annotation ?? [],
  );
  if (labels.length === 0) {
    return (
      <Text
        allowFontScaling={false}
        style={[sheetStyles.lyrics, sheetStyles.line]}
      >
        {line.segments.map(segment => segment.lyrics).join('')}
      </Text>
    );
  }

  const lineText = getLineText(line);
  const hasLyricRow = lineText !== '' && !isInstrumentalLine(line);
  const chordList = `Chords: ${labels.join(', ')}`;
  return (
    <View
      accessible
      role="group"
      aria-label={lineText ? `${lineText}. ${chordList}` : chordList}
      style={[styles.wrappingRow, sheetStyles.line]}
    >
      {groupSegments(line).map((group, groupIndex) => {
        const syllables = group.map((segment, index) => (
          <Syllable
            key={`${groupIndex}.${index}`}
            chordSymbol={segment.chord?.symbol}
            annotation={segment.annotation}
            lyrics={segment.lyrics}
            hasLyricRow={hasLyricRow}
            sheetStyles={sheetStyles}
          />
        ));
        return group.length === 1 ? (
          syllables[0]
        ) : (
          <View key={groupIndex} style={styles.wrappingRow}>
            {syllables}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  wrappingRow: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
  },
  syllable: { maxWidth: '100%' },
});
