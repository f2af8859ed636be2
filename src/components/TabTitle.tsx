import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/tokens';
import { Text } from './Text';

interface TabTitleProps {
  title: string;
  /** Actions at the trailing edge. */
  children?: ReactNode;
}

/** The large title of a home tab on a compact window. */
export function TabTitle({ title, children }: TabTitleProps): ReactNode {
  return (
    <View style={styles.row}>
      <Text
        role="heading"
        variant="display"
        maxFontSizeMultiplier={1.2}
        style={styles.title}
      >
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xs,
  },
  title: { flex: 1 },
});
