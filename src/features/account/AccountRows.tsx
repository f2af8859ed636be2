import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable, View } from 'react-native';
import { Text } from '../../components/Text';
import { createStylesHook, useColors } from '../../theme/ThemeProvider';
import { spacing, type ColorName } from '../../theme/tokens';

interface ValueRowProps {
  label: string;
  value: string;
}

export function ValueRow({ label, value }: ValueRowProps): ReactNode {
  const styles = useStyles();
  return (
    <View accessible style={styles.row}>
      <Text variant="label" color="textSecondary">
        {label}
      </Text>
      <Text style={styles.value}>{value}</Text>
    </View>
  );
}

interface ActionRowProps {
  label: string;
  color?: ColorName;
  isBusy?: boolean;
  onPress: () => void;
}

export function ActionRow({
  label,
  color,
  isBusy = false,
  onPress,
}: ActionRowProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Pressable
      role="button"
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <Text color={color}>{label}</Text>
      {isBusy && <ActivityIndicator aria-hidden color={colors.textSecondary} />}
    </Pressable>
  );
}

const useStyles = createStylesHook(colors => ({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    paddingVertical: spacing.xs,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  pressed: { backgroundColor: colors.surface },
  value: { flex: 1, minWidth: 0, textAlign: 'right' },
}));
