import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStylesHook } from '../theme/ThemeProvider';
import { sizes, spacing } from '../theme/tokens';
import { useLayout } from '../theme/useLayout';
import { Text } from './Text';

interface LabeledSectionProps {
  label: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Content beside a right-aligned label and a vertical rule; under the label on compact windows. */
export function LabeledSection({
  label,
  style,
  children,
}: LabeledSectionProps): ReactNode {
  const styles = useStyles();
  const { isCompact } = useLayout();
  return (
    <View style={[!isCompact && styles.row, style]}>
      <Text
        role="heading"
        variant="label"
        color="textSecondary"
        style={isCompact ? styles.labelAbove : styles.labelBeside}
      >
        {label}
      </Text>
      <View style={isCompact ? styles.contentBelow : styles.contentBeside}>
        {children}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  row: { flexDirection: 'row' },
  labelAbove: { paddingBottom: spacing.xs },
  labelBeside: {
    width: sizes.labelColumn,
    paddingTop: spacing.lg,
    paddingRight: spacing.md,
    textAlign: 'right',
  },
  contentBelow: { borderTopWidth: 1, borderColor: colors.text },
  contentBeside: {
    flex: 1,
    paddingVertical: spacing.xs,
    paddingLeft: spacing.lg,
    borderLeftWidth: 1,
    borderColor: colors.borderStrong,
  },
}));
