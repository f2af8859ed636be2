import NativeSlider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { IntegerRange } from '../domain/song';
import { useColors } from '../theme/ThemeProvider';
import { sizes } from '../theme/tokens';

interface SliderProps {
  label: string;
  range: IntegerRange;
  value: number;
  onChange: (value: number) => void;
  style?: StyleProp<ViewStyle>;
}

export function Slider({
  label,
  range,
  value,
  onChange,
  style,
}: SliderProps): ReactNode {
  const colors = useColors();
  return (
    <NativeSlider
      accessibilityLabel={label}
      accessibilityValue={{ ...range, now: value, text: String(value) }}
      aria-valuemin={range.min}
      aria-valuemax={range.max}
      aria-valuenow={value}
      minimumValue={range.min}
      maximumValue={range.max}
      step={1}
      tapToSeek
      value={value}
      onValueChange={nextValue => {
        if (Math.round(nextValue) !== value) {
          onChange(Math.round(nextValue));
        }
      }}
      minimumTrackTintColor={colors.text}
      maximumTrackTintColor={colors.borderStrong}
      thumbTintColor={colors.text}
      style={[{ height: sizes.touchTarget }, style]}
    />
  );
}
