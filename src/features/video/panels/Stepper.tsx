import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { IconButton } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { createStylesHook } from '../../../theme/ThemeProvider';
import { sizes } from '../../../theme/tokens';
import { PANEL_ITEM_STYLE } from './panelItemStyle';

interface StepperProps {
  /** The visible caption above the value. */
  caption: string;
  /** Names the value in the labels of the two step buttons. */
  name: string;
  valueText: string;
  canStep: (direction: 1 | -1) => boolean;
  onStep: (direction: 1 | -1) => void;
  /** Makes the value a button that `caption` names. */
  onPress?: () => void;
}

export function Stepper({
  caption,
  name,
  valueText,
  canStep,
  onStep,
  onPress,
}: StepperProps): ReactNode {
  const styles = useStyles();
  const value = (
    <>
      <Text
        variant="label"
        color={onPress ? 'accent' : 'textSecondary'}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.caption}
      >
        {caption}
      </Text>
      <Text variant="mono" numberOfLines={1} adjustsFontSizeToFit>
        {valueText}
      </Text>
    </>
  );
  return (
    <View role="group" aria-label={name} style={styles.stepper}>
      <IconButton
        icon={Minus}
        label={`Decrease ${name}`}
        disabled={!canStep(-1)}
        onPress={() => onStep(-1)}
      />
      {onPress ? (
        <Pressable
          role="button"
          aria-label={`${caption}, ${valueText}`}
          onPress={onPress}
          style={({ pressed }) => [
            styles.value,
            styles.button,
            pressed && styles.pressed,
          ]}
        >
          {value}
        </Pressable>
      ) : (
        <View accessible aria-live="polite" style={styles.value}>
          {value}
        </View>
      )}
      <IconButton
        icon={Plus}
        label={`Increase ${name}`}
        disabled={!canStep(1)}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

interface RangeStepperProps extends Pick<
  StepperProps,
  'caption' | 'name' | 'valueText'
> {
  value: number;
  range: { min: number; max: number; step: number };
  onChange: (value: number) => void;
}

export function RangeStepper({
  value,
  range: { min, max, step },
  onChange,
  ...props
}: RangeStepperProps): ReactNode {
  // toFixed removes the binary rounding error of a decimal step.
  const getNextValue = (direction: 1 | -1) =>
    Math.min(max, Math.max(min, Number((value + direction * step).toFixed(2))));
  return (
    <Stepper
      {...props}
      canStep={direction => getNextValue(direction) !== value}
      onStep={direction => onChange(getNextValue(direction))}
    />
  );
}

const useStyles = createStylesHook(colors => ({
  stepper: {
    ...PANEL_ITEM_STYLE,
    flexDirection: 'row',
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: sizes.radius,
  },
  value: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  caption: { letterSpacing: 0.6 },
  button: {
    backgroundColor: colors.surface,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.borderStrong,
  },
  pressed: { backgroundColor: colors.border },
}));
