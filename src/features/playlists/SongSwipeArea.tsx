import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { SheetSwipeContext } from '../../components/sheet/SheetSwipeContext';
import { ANIMATION_DURATION_MS } from '../../theme/tokens';
import { getSwipeStep, type Swipe } from './getSwipeStep';
import type { PlaylistNavigation } from './usePlaylistNavigation';

const ACTIVATION_DISTANCE_X = 16;
/** A touch that moves this far vertically first is a scroll until it ends. */
const FAILURE_DISTANCE_Y = 12;
/** The sheet follows the finger only this far, so it never leaves the screen. */
const MAX_SHIFT = 72;
const MAX_SHIFT_AT_END = 20;
const BOUNCE_SHIFT = 36;

interface SongSwipeAreaProps {
  /** Without it, swipes are ignored. */
  playlistNavigation: PlaylistNavigation | null;
  children: ReactNode;
}

/** Shows the next or previous song on a horizontal swipe, and bounces at both ends. */
export function SongSwipeArea({
  playlistNavigation,
  children,
}: SongSwipeAreaProps): ReactNode {
  const shift = useSharedValue(0);
  const currentIndex = playlistNavigation?.currentIndex ?? 0;
  const hasPrevious = currentIndex > 0;
  const hasNext = Boolean(playlistNavigation?.playlist.items[currentIndex + 1]);

  function finishSwipe(swipe: Swipe, isCanceled: boolean): void {
    const step = isCanceled ? 0 : getSwipeStep(swipe);
    const resetAnimation = withTiming(0, { duration: ANIMATION_DURATION_MS });
    if (step === 0) {
      shift.set(resetAnimation);
    } else if (step === 1 ? hasNext : hasPrevious) {
      playlistNavigation?.showSongAt(currentIndex + step);
    } else {
      const bounceAnimation = withTiming(-step * BOUNCE_SHIFT, {
        duration: ANIMATION_DURATION_MS / 2,
      });
      shift.set(withSequence(bounceAnimation, resetAnimation));
    }
  }

  const gesture = usePanGesture({
    enabled: playlistNavigation !== null,
    maxPointers: 1,
    activeOffsetX: [-ACTIVATION_DISTANCE_X, ACTIVATION_DISTANCE_X],
    failOffsetY: [-FAILURE_DISTANCE_Y, FAILURE_DISTANCE_Y],
    onUpdate: ({ translationX }) => {
      'worklet';
      const hasNeighbor = translationX < 0 ? hasNext : hasPrevious;
      const maxShift = hasNeighbor ? MAX_SHIFT : MAX_SHIFT_AT_END;
      shift.set(maxShift * Math.tanh(translationX / (2 * maxShift)));
    },
    onDeactivate: ({ translationX, translationY, velocityX, canceled }) => {
      'worklet';
      scheduleOnRN(
        finishSwipe,
        { translationX, translationY, velocityX },
        canceled,
      );
    },
  });
  const shiftStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: shift.get() }],
  }));

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View testID="song-swipe-area" style={styles.area}>
        <Animated.View style={[styles.content, shiftStyle]}>
          <SheetSwipeContext value={gesture}>{children}</SheetSwipeContext>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, overflow: 'hidden' },
  content: { flex: 1 },
});
