import type { ReactNode } from 'react';
import { Pressable, View, type StyleProp, type ViewStyle } from 'react-native';
import { createStylesHook } from '../theme/ThemeProvider';
import { sizes, spacing } from '../theme/tokens';
import { Text } from './Text';

interface TabsProps<Value extends string> {
  tabs: readonly { value: Value; label: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
  /** Divides the available width equally among the tabs. */
  isStretched?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Tabs<Value extends string>({
  tabs,
  selectedValue,
  onSelect,
  isStretched = false,
  style,
}: TabsProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View
      role="tablist"
      style={[styles.tabs, !isStretched && styles.spaced, style]}
    >
      {tabs.map(({ value, label }) => {
        const isSelected = value === selectedValue;
        return (
          <Pressable
            key={value}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            onPress={() => onSelect(value)}
            style={({ pressed }) => [
              styles.tab,
              isStretched && styles.stretched,
              pressed && styles.pressed,
            ]}
          >
            <View style={[styles.underline, isSelected && styles.selected]}>
              <Text
                variant="label"
                color={isSelected ? 'text' : 'textSecondary'}
                maxFontSizeMultiplier={1.3}
              >
                {label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  tabs: { flexDirection: 'row' },
  spaced: { gap: spacing.lg },
  tab: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  stretched: { flex: 1 },
  pressed: { opacity: 0.5 },
  underline: {
    paddingTop: spacing.xs,
    paddingBottom: spacing.xs - 2,
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.text },
}));
