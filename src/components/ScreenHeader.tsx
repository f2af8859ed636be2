import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '../theme/ThemeProvider';
import { spacing } from '../theme/tokens';
import { useLayout } from '../theme/useLayout';
import { IconButton } from './Button';
import { Text } from './Text';

interface ScreenHeaderProps {
  title: string;
  /** Shows Cancel in place of Back. */
  isCancelable?: boolean;
  /** Actions at the trailing edge. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  isCancelable = false,
  children,
}: ScreenHeaderProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const { isCompact, gutter, headerHeight } = useLayout();
  return (
    <View
      style={[
        styles.header,
        {
          minHeight: headerHeight,
          paddingLeft: isCompact ? spacing.xxs : spacing.sm,
          paddingRight: gutter,
        },
      ]}
    >
      <IconButton
        icon={isCancelable ? X : ChevronLeft}
        label={isCancelable ? 'Cancel' : 'Back'}
        onPress={() => navigation.goBack()}
      />
      <Text
        role="heading"
        variant={isCompact ? 'heading' : 'title'}
        numberOfLines={1}
        style={styles.title}
      >
        {title}
      </Text>
      {children}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  title: { flex: 1 },
}));
