import type { ReactNode } from 'react';
import { Pressable, View, type PressableProps } from 'react-native';
import { Text } from '../../../components/Text';
import { findNearestRate } from '../../../domain/video/findNearestRate';
import { formatRate, PRESET_RATES } from '../../../domain/video/playbackRate';
import { createStylesHook } from '../../../theme/ThemeProvider';
import { sizes, spacing } from '../../../theme/tokens';
import { selectPlaybackRate } from '../session/playbackActions';
import { useVideoSession, useVideoState } from '../session/VideoSessionContext';

interface RateButtonProps extends PressableProps {
  rate: number;
  isCurrent: boolean;
  isUnderlined: boolean;
}

function RateButton({
  rate,
  isCurrent,
  isUnderlined,
  ...props
}: RateButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
      {...props}
    >
      <View style={[styles.underline, isUnderlined && styles.selected]}>
        <Text
          variant="mono"
          color={isCurrent ? 'text' : 'textSecondary'}
          maxFontSizeMultiplier={1.1}
        >
          {isCurrent || rate === 1 ? formatRate(rate) : rate}
        </Text>
      </View>
    </Pressable>
  );
}

/** Shows the player's rate, and toggles the panel with the 5% steps. */
export function CurrentRateButton({
  isUnderlined = false,
}: {
  isUnderlined?: boolean;
}): ReactNode {
  const session = useVideoSession();
  const rate = useVideoState(state => state.playbackRate);
  const isOpen = useVideoState(state => state.panel === 'rate');
  return (
    <RateButton
      rate={rate}
      isCurrent
      isUnderlined={isUnderlined}
      aria-label={`Speed ${formatRate(rate)}`}
      aria-expanded={isOpen}
      onPress={() => session.setState({ panel: isOpen ? null : 'rate' })}
    />
  );
}

/** With `includesCurrentRate`, the player's rate replaces the nearest preset. */
export function RatePresets({
  includesCurrentRate = false,
}: {
  includesCurrentRate?: boolean;
}): ReactNode {
  const session = useVideoSession();
  const rate = useVideoState(state => state.playbackRate);
  const replacedRate =
    includesCurrentRate && findNearestRate(rate, PRESET_RATES);
  return PRESET_RATES.map(preset =>
    preset === replacedRate ? (
      <CurrentRateButton key={preset} isUnderlined />
    ) : (
      <RateButton
        key={preset}
        rate={preset}
        isCurrent={preset === rate}
        isUnderlined={preset === rate}
        aria-label={`Play at ${formatRate(preset)}`}
        aria-selected={preset === rate}
        onPress={() => selectPlaybackRate(session, preset)}
      />
    ),
  );
}

const useStyles = createStylesHook(colors => ({
  button: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: sizes.radius,
  },
  pressed: { backgroundColor: colors.border },
  underline: {
    paddingTop: spacing.xxs + 2,
    paddingBottom: spacing.xxs,
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.text },
}));
