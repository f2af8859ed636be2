import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../components/Button';
import { Slider } from '../../components/Slider';
import { Text } from '../../components/Text';
import { useUpdateSongPreferences } from '../../database/hooks/useSong';
import {
  FONT_SIZE_RANGE,
  SCROLL_SPEED_RANGE,
  type Song,
} from '../../domain/song';
import { createStylesHook } from '../../theme/ThemeProvider';
import { spacing } from '../../theme/tokens';
import { useLayout } from '../../theme/useLayout';

function ToolbarSlider({
  caption,
  isCompact,
  ...sliderProps
}: ComponentProps<typeof Slider> & {
  caption: string;
  isCompact: boolean;
}): ReactNode {
  const styles = useStyles();
  const textProps = { 'aria-hidden': true, maxFontSizeMultiplier: 1.3 };
  if (isCompact) {
    return (
      <View style={styles.fill}>
        <Text variant="label" color="textSecondary" {...textProps}>
          {caption} {sliderProps.value}
        </Text>
        <Slider {...sliderProps} style={styles.sliderBelow} />
      </View>
    );
  }
  return (
    <View style={styles.sliderRow}>
      <Text variant="label" color="textSecondary" {...textProps}>
        {caption}
      </Text>
      <Slider {...sliderProps} style={styles.fill} />
      <Text variant="mono" style={styles.value} {...textProps}>
        {sliderProps.value}
      </Text>
    </View>
  );
}

interface SongToolbarProps {
  song: Song;
  /** Puts each caption above its slider. */
  isCompact: boolean;
  isScrolling: boolean;
  onToggleScrolling: () => void;
}

export function SongToolbar({
  song,
  isCompact,
  isScrolling,
  onToggleScrolling,
}: SongToolbarProps): ReactNode {
  const styles = useStyles();
  const { isShort, gutter } = useLayout();
  const updatePreferences = useUpdateSongPreferences(song.id);
  return (
    <View
      style={[
        styles.toolbar,
        {
          gap: isCompact ? spacing.md : spacing.xl,
          paddingHorizontal: isCompact ? spacing.md : gutter,
          paddingVertical: isShort ? spacing.xxs : spacing.xs + 2,
        },
      ]}
    >
      <ToolbarSlider
        caption="Size"
        isCompact={isCompact}
        label="Font size"
        range={FONT_SIZE_RANGE}
        value={song.fontSize}
        onChange={fontSize => updatePreferences(() => ({ fontSize }))}
      />
      <ToolbarSlider
        caption="Scroll"
        isCompact={isCompact}
        label="Scroll speed"
        range={SCROLL_SPEED_RANGE}
        value={song.scrollSpeed}
        onChange={scrollSpeed => updatePreferences(() => ({ scrollSpeed }))}
      />
      <IconButton
        variant="primary"
        icon={isScrolling ? Pause : Play}
        label={isScrolling ? 'Pause autoscroll' : 'Start autoscroll'}
        onPress={onToggleScrolling}
      />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  fill: { flex: 1 },
  // The 48-high touch area overlaps the caption and the toolbar's padding.
  sliderBelow: { marginVertical: -spacing.xs },
  sliderRow: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  value: { minWidth: spacing.lg },
}));
