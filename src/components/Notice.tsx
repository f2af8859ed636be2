import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStylesHook } from '../theme/ThemeProvider';
import { spacing } from '../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface NoticeProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  isError?: boolean;
  style?: StyleProp<ViewStyle>;
  /** Buttons at the trailing edge. */
  children?: ReactNode;
}

/** An inline status or error message. */
export function Notice({
  icon,
  title,
  message,
  isError = false,
  style,
  children,
}: NoticeProps): ReactNode {
  const styles = useStyles();
  useAnnouncement(title);
  return (
    <View
      role={isError ? 'alert' : 'status'}
      style={[styles.notice, isError && styles.error, style]}
    >
      <Icon icon={icon} color={isError ? 'accent' : 'text'} />
      <View style={styles.text}>
        <Text>{title}</Text>
        {message !== undefined && (
          <Text variant="caption" color="textSecondary">
            {message}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    backgroundColor: colors.surface,
  },
  error: { backgroundColor: colors.accentSurface },
  text: { flex: 1 },
}));
