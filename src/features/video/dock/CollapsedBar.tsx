import ChevronDown from 'lucide-react-native/icons/chevron-down';
import SquarePlay from 'lucide-react-native/icons/square-play';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { createStylesHook } from '../../../theme/ThemeProvider';
import { sizes, spacing } from '../../../theme/tokens';
import { NOTICE_CONTENTS } from './ProblemNotice';

interface CollapsedBarProps {
  isOffline: boolean;
  onExpand: () => void;
}

export function CollapsedBar({
  isOffline,
  onExpand,
}: CollapsedBarProps): ReactNode {
  const styles = useStyles();
  const { icon, title } = isOffline
    ? NOTICE_CONTENTS.offline
    : { icon: SquarePlay, title: 'Video' };
  return (
    <Pressable
      role="button"
      aria-label="Show video"
      aria-expanded={false}
      onPress={onExpand}
      style={({ pressed }) => [styles.bar, pressed && styles.pressed]}
    >
      <Icon icon={icon} color="textSecondary" />
      <Text
        variant="label"
        color="textSecondary"
        numberOfLines={1}
        style={styles.title}
      >
        {title}
      </Text>
      <Icon icon={ChevronDown} />
    </Pressable>
  );
}

const useStyles = createStylesHook(colors => ({
  bar: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  pressed: { backgroundColor: colors.surface },
  title: { flex: 1 },
}));
