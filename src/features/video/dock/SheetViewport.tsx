import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';

interface SheetViewportProps {
  isResizing: SharedValue<boolean>;
  /** The height that the sheet gains if the dock is dragged to its smallest. */
  maxGrowth: number;
  children: ReactNode;
}

/**
 * The list renders whenever its height changes. While the dock is being
 * resized, it therefore keeps the largest height it can need, and is clipped.
 */
export function SheetViewport({
  isResizing,
  maxGrowth,
  children,
}: SheetViewportProps): ReactNode {
  const measuredHeight = useSharedValue(0);
  const lockedHeight = useSharedValue<number | null>(null);
  useAnimatedReaction(
    () => isResizing.get(),
    isLocked =>
      lockedHeight.set(isLocked ? measuredHeight.get() + maxGrowth : null),
  );
  const heightStyle = useAnimatedStyle(() => ({
    height: lockedHeight.get() ?? '100%',
  }));
  return (
    <View
      style={styles.viewport}
      onLayout={event => measuredHeight.set(event.nativeEvent.layout.height)}
    >
      <Animated.View style={[styles.content, heightStyle]}>
        {children}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  content: { position: 'absolute', top: 0, left: 0, right: 0 },
});
