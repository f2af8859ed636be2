import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import {
  clamp,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { createStylesHook } from '../../../theme/ThemeProvider';
import { sizes, spacing } from '../../../theme/tokens';
import { getAdjustableProps } from '../../../components/getAdjustableProps';
import { HANDLE_HEIGHT, MIN_PLAYER_SIZE, type DockLayout } from './dockLayout';

const DRAG_THRESHOLD = 4;
const ACCESSIBILITY_STEP = 50;

interface ResizeHandleProps {
  layout: DockLayout;
  /** Written on every frame of a drag, without a render. */
  animatedHeight: SharedValue<number>;
  isResizing: SharedValue<boolean>;
  onResize: (playerHeight: number) => void;
}

export function ResizeHandle({
  layout: { playerHeight, maxPlayerHeight, maxRowPlayerHeight },
  animatedHeight,
  isResizing,
  onResize,
}: ResizeHandleProps): ReactNode {
  const styles = useStyles();
  const start = useSharedValue({ height: 0, pointerY: 0 });

  // The handle moves with the pointer, so only window coordinates are stable.
  const pan = usePanGesture({
    activeOffsetY: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    onBegin: event => {
      'worklet';
      start.set({ height: animatedHeight.get(), pointerY: event.absoluteY });
    },
    onActivate: () => {
      'worklet';
      isResizing.set(true);
    },
    onUpdate: event => {
      'worklet';
      const { height, pointerY } = start.get();
      const nextHeight = Math.round(
        clamp(
          height + event.absoluteY - pointerY,
          MIN_PLAYER_SIZE,
          maxPlayerHeight,
        ),
      );
      const wasRow = animatedHeight.get() <= maxRowPlayerHeight;
      const isRow = nextHeight <= maxRowPlayerHeight;
      animatedHeight.set(nextHeight);
      if (isRow !== wasRow) {
        scheduleOnRN(onResize, nextHeight);
      }
    },
    onDeactivate: () => {
      'worklet';
      isResizing.set(false);
      scheduleOnRN(onResize, animatedHeight.get());
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    onActivate: () => {
      'worklet';
      const isSmall = playerHeight < (MIN_PLAYER_SIZE + maxPlayerHeight) / 2;
      scheduleOnRN(onResize, isSmall ? maxPlayerHeight : MIN_PLAYER_SIZE);
    },
  });
  const gesture = useCompetingGestures(pan, doubleTap);

  return (
    <GestureDetector gesture={gesture}>
      <View
        style={styles.handle}
        {...getAdjustableProps(
          {
            label: 'Video size',
            min: MIN_PLAYER_SIZE,
            max: maxPlayerHeight,
            now: playerHeight,
            text: `${playerHeight} points high`,
          },
          direction =>
            onResize(
              clamp(
                playerHeight + direction * ACCESSIBILITY_STEP,
                MIN_PLAYER_SIZE,
                maxPlayerHeight,
              ),
            ),
        )}
      >
        <View style={styles.grip} />
      </View>
    </GestureDetector>
  );
}

const useStyles = createStylesHook(colors => ({
  // The touch target extends over the sheet's top padding.
  handle: {
    alignSelf: 'center',
    height: sizes.touchTarget,
    marginBottom: HANDLE_HEIGHT - sizes.touchTarget,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.xl,
  },
  grip: { width: 44, height: 3, backgroundColor: colors.borderStrong },
}));
