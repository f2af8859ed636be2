import { Pressable, StyleSheet, useWindowDimensions } from 'react-native';
import type { ModalProps } from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { ANIMATION_DURATION_MS } from '../theme/tokens';

/** The timing, backdrop and window props of every modal. */
export function useModalProps(onDismiss: () => void): Partial<ModalProps> {
  const { width, height } = useWindowDimensions();
  const durationMs = useReducedMotion() ? 1 : ANIMATION_DURATION_MS;
  return {
    // The default backdrop is a focusable control without a role or a label.
    customBackdrop: (
      <Pressable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        onPress={onDismiss}
        style={styles.backdrop}
      />
    ),
    onBackButtonPress: onDismiss,
    animationInTiming: durationMs,
    animationOutTiming: durationMs,
    backdropTransitionInTiming: durationMs,
    backdropTransitionOutTiming: durationMs,
    backdropOpacity: 0.5,
    deviceWidth: width,
    deviceHeight: height,
    statusBarTranslucent: true,
    supportedOrientations: ['portrait', 'portrait-upside-down', 'landscape'],
  };
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: 'black' },
});
