import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../theme/tokens';
import { useLayout } from '../theme/useLayout';
import { Text } from './Text';

interface EmptyStateProps {
  drawing: ReactNode;
  title: string;
  message: string;
  /** Buttons, the primary one first. */
  children?: ReactNode;
}

export function EmptyState({
  drawing,
  title,
  message,
  children,
}: EmptyStateProps): ReactNode {
  const { isShort, isCompact } = useLayout();
  const isHorizontal = isShort && !isCompact;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.content,
        isHorizontal && styles.horizontal,
      ]}
    >
      <View aria-hidden>{drawing}</View>
      <View style={[styles.column, isHorizontal && styles.shrinkable]}>
        <Text role="heading" variant="title" style={styles.centered}>
          {title}
        </Text>
        <Text color="textSecondary" style={styles.centered}>
          {message}
        </Text>
        {children && <View style={styles.actions}>{children}</View>}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.lg,
  },
  horizontal: {
    flexDirection: 'row',
    gap: spacing.xxl,
    paddingVertical: spacing.xs,
  },
  column: {
    width: '100%',
    maxWidth: 320,
    alignItems: 'center',
    gap: spacing.xs,
  },
  shrinkable: { flexShrink: 1 },
  centered: { maxWidth: '100%', textAlign: 'center' },
  actions: {
    width: 260,
    maxWidth: '100%',
    gap: spacing.sm,
    marginTop: spacing.md,
  },
});
