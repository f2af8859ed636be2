import { useEffect, useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useColors } from '../theme/ThemeProvider';
import { spacing } from '../theme/tokens';

/** Most local reads finish sooner, and then no indicator flashes. */
const INDICATOR_DELAY_MS = 200;

export function LoadingState({ label }: { label: string }): ReactNode {
  const colors = useColors();
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), INDICATOR_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View style={styles.container}>
      {isVisible && (
        <ActivityIndicator aria-label={label} color={colors.textSecondary} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'center', padding: spacing.xl },
});
