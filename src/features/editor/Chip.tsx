import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import { Text } from '../../components/Text';
import { createStylesHook } from '../../theme/ThemeProvider';
import { sizes, spacing } from '../../theme/tokens';
import { useLayout } from '../../theme/useLayout';

/** Larger text would leave the insert bar no room for chords. */
const MAX_CHIP_FONT_SCALE = 1.3;

interface ChipProps extends Pick<PressableProps, 'onPress' | 'aria-expanded'> {
  text: string;
  /** The accessible name. */
  label: string;
  isChord?: boolean;
}

/** A button that is narrower than `Button`, for rows of short texts. */
export function Chip({
  text,
  label,
  isChord = false,
  ...props
}: ChipProps): ReactNode {
  const styles = useStyles();
  const { isCompact } = useLayout();
  const isActive = props['aria-expanded'] === true;
  return (
    <Pressable
      role="button"
      aria-label={label}
      style={({ pressed }) => [
        styles.chip,
        { paddingHorizontal: isCompact ? spacing.xs : spacing.sm },
        isActive && styles.active,
        pressed && styles.pressed,
      ]}
      {...props}
    >
      <Text
        variant={isChord ? 'chord' : 'caption'}
        color={isChord || isActive ? 'accent' : 'text'}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_CHIP_FONT_SCALE}
      >
        {text}
      </Text>
    </Pressable>
  );
}

const useStyles = createStylesHook(colors => ({
  chip: {
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: sizes.radius,
    borderColor: colors.borderStrong,
  },
  active: { backgroundColor: colors.accentSurface, borderColor: colors.accent },
  pressed: { backgroundColor: colors.border },
}));
