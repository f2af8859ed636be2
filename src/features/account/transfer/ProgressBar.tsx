import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components/Text';
import { createStylesHook } from '../../../theme/ThemeProvider';
import { spacing } from '../../../theme/tokens';
import type { Progress } from './transferContext';

export function ProgressBar({ label, fraction }: Progress): ReactNode {
  const styles = useStyles();
  const percentage = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.container}
    >
      <View style={styles.labels}>
        <Text color="textSecondary" style={styles.label}>
          {label}
        </Text>
        <Text variant="mono" color="textSecondary">
          {percentage}%
        </Text>
      </View>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percentage}%` }]} />
      </View>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  container: { gap: spacing.sm, paddingBottom: spacing.xs },
  labels: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.md },
  label: { flex: 1 },
  track: { height: 3, backgroundColor: colors.border },
  fill: { height: '100%', backgroundColor: colors.accent },
}));
