import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LabeledSection } from '../../components/LabeledSection';
import { Slider } from '../../components/Slider';
import { Text } from '../../components/Text';
import { useUpdateSettings } from '../../database/hooks/useSettings';
import type { Settings } from '../../domain/settings';
import { FONT_SIZE_RANGE, SCROLL_SPEED_RANGE } from '../../domain/song';
import { sizes, spacing } from '../../theme/tokens';

function SliderRow(props: ComponentProps<typeof Slider>): ReactNode {
  return (
    <View style={styles.row}>
      <Text aria-hidden style={styles.label}>
        {props.label}
      </Text>
      <Slider {...props} style={styles.slider} />
      <Text aria-hidden variant="mono" style={styles.value}>
        {props.value}
      </Text>
    </View>
  );
}

export function SongDefaultsSection({
  settings,
}: {
  settings: Settings;
}): ReactNode {
  const updateSettings = useUpdateSettings();
  return (
    <LabeledSection label="New songs">
      <SliderRow
        label="Font size"
        range={FONT_SIZE_RANGE}
        value={settings.defaultFontSize}
        onChange={value => updateSettings(() => ({ defaultFontSize: value }))}
      />
      <SliderRow
        label="Scroll speed"
        range={SCROLL_SPEED_RANGE}
        value={settings.defaultScrollSpeed}
        onChange={value =>
          updateSettings(() => ({ defaultScrollSpeed: value }))
        }
      />
    </LabeledSection>
  );
}

const styles = StyleSheet.create({
  row: {
    maxWidth: sizes.readableWidth,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  label: { width: 112 },
  slider: { flex: 1 },
  value: { minWidth: spacing.lg, textAlign: 'right' },
});
