import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { sizes, spacing } from '../theme/tokens';
import { useLayout } from '../theme/useLayout';

/** A scrolling, centered column that fits a label column and content of readable width. */
export function FormPage({ children }: { children: ReactNode }): ReactNode {
  const { isCompact, isShort, gutter } = useLayout();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.content,
        {
          maxWidth: sizes.labelColumn + sizes.readableWidth + 2 * gutter,
          paddingHorizontal: gutter,
          paddingVertical: isCompact || isShort ? spacing.lg : spacing.xxl,
        },
      ]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, width: '100%', alignSelf: 'center', gap: spacing.lg },
});
