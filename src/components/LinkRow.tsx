import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { createStylesHook } from '../theme/ThemeProvider';
import { sizes, spacing } from '../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';

interface LinkRowProps {
  title: string;
  caption?: string;
  icon?: LucideIcon;
  onPress: () => void;
}

export function LinkRow({
  title,
  caption,
  icon = ChevronRight,
  onPress,
}: LinkRowProps): ReactNode {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <View style={styles.text}>
        <Text>{title}</Text>
        {caption !== undefined && (
          <Text variant="caption" color="textSecondary">
            {caption}
          </Text>
        )}
      </View>
      <Icon icon={icon} size={20} />
    </Pressable>
  );
}

const useStyles = createStylesHook(colors => ({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
  pressed: { backgroundColor: colors.surface },
  text: { flex: 1 },
}));
