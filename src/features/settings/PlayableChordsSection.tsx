import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LabeledSection } from '../../components/LabeledSection';
import { Text } from '../../components/Text';
import { useUpdateSettings } from '../../database/hooks/useSettings';
import { spacing } from '../../theme/tokens';
import { ChordGrid } from './ChordGrid';

export function PlayableChordsSection({
  selectedChords,
}: {
  selectedChords: readonly string[];
}): ReactNode {
  const updateSettings = useUpdateSettings();

  function toggleChord(chord: string): void {
    updateSettings(({ playableChords }) => ({
      playableChords: playableChords.includes(chord)
        ? playableChords.filter(playableChord => playableChord !== chord)
        : [...playableChords, chord],
    }));
  }

  return (
    <LabeledSection label="Chords">
      <View style={styles.titleRow}>
        <Text variant="heading" style={styles.title}>
          Chords you can play
        </Text>
        <Text variant="label" color="textSecondary">
          {selectedChords.length} selected
        </Text>
      </View>
      <Text variant="caption" color="textSecondary" style={styles.caption}>
        The lightbulb on a song finds the key that uses the most of them.
      </Text>
      <ChordGrid selectedChords={selectedChords} onToggle={toggleChord} />
    </LabeledSection>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginTop: spacing.xs + 2,
  },
  title: { flex: 1 },
  caption: { marginTop: spacing.xxs, marginBottom: spacing.md },
});
