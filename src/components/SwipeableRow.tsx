import { useEffect, useRef, useState, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Pressable } from 'react-native-gesture-handler';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { createStylesHook } from '../theme/ThemeProvider';
import { spacing } from '../theme/tokens';
import { Text } from './Text';

interface SwipeableRowProps {
  /** Identifies the item, so that a recycled row starts closed. */
  itemId: string;
  label: string;
  onPress: () => void;
  /** The destructive action that a left swipe reveals. */
  actionLabel: string;
  onAction: () => void;
  isSwipeEnabled?: boolean;
  /** A control that slides with the row but is not part of its button. */
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function SwipeableRow({
  itemId,
  label,
  onPress,
  actionLabel,
  onAction,
  isSwipeEnabled = true,
  trailing,
  style,
  children,
}: SwipeableRowProps): ReactNode {
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isOpen, setIsOpen] = useState(false);

  useEffect(() => {
    swipeableRef.current?.reset();
    setIsOpen(false);
  }, [itemId]);

  return (
    <Swipeable
      ref={swipeableRef}
      enabled={isSwipeEnabled}
      childrenContainerStyle={styles.content}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setIsOpen(true)}
      onSwipeableClose={() => setIsOpen(false)}
      renderRightActions={() => (
        <Pressable
          role="button"
          aria-hidden={!isOpen}
          // This Pressable passes no aria-* prop on to the native view.
          accessibilityElementsHidden={!isOpen}
          importantForAccessibility={isOpen ? 'yes' : 'no-hide-descendants'}
          focusable={isOpen}
          onPress={() => {
            swipeableRef.current?.close();
            onAction();
          }}
          style={({ pressed }) => [
            styles.action,
            pressed && styles.pressedAction,
          ]}
        >
          <Text color="background">{actionLabel}</Text>
        </Pressable>
      )}
    >
      <Pressable
        role="button"
        accessibilityLabel={label}
        accessibilityActions={[{ name: 'swipeAction', label: actionLabel }]}
        onAccessibilityAction={event => {
          if (event.nativeEvent.actionName === 'swipeAction') {
            onAction();
          }
        }}
        onPress={onPress}
        style={({ pressed }) => [styles.row, style, pressed && styles.pressed]}
      >
        {children}
      </Pressable>
      {trailing}
    </Swipeable>
  );
}

const useStyles = createStylesHook(colors => ({
  content: { flexDirection: 'row' },
  row: { flex: 1, backgroundColor: colors.background },
  pressed: { backgroundColor: colors.surface },
  action: {
    flexGrow: 0,
    height: '100%',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.accent,
  },
  pressedAction: { opacity: 0.75 },
}));
