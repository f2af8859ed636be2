import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { Text } from '../../../components/Text';
import { formatPreciseTime } from '../../../domain/video/formatTime';
import type { LoopBoundary } from '../../../domain/video/loop';
import type { Loop } from '../../../domain/video/videoStudy';
import { createStylesHook } from '../../../theme/ThemeProvider';
import { sizes, spacing } from '../../../theme/tokens';
import { dragLoopBoundary } from '../session/loopActions';
import { useVideoSession } from '../session/VideoSessionContext';
import { formatTrackPercent } from './formatTrackPercent';
import { getAdjustableProps } from '../../../components/getAdjustableProps';
import {
  BOUNDARY_OUTER_HIT_SLOP,
  type TimelineDrag,
} from './useTimelineGesture';

const RANGE_HEIGHT = 24;
const BOUNDARY_WIDTH = 2;
const LABEL_WIDTH = 20;
const BOUNDARY_INSET =
  BOUNDARY_OUTER_HIT_SLOP + BOUNDARY_WIDTH / 2 - LABEL_WIDTH;

interface LoopRangeProps {
  /** With equal boundaries, only A has been set. */
  loop: Loop;
  durationSeconds: number;
  drag: SharedValue<TimelineDrag | null>;
}

export function LoopRange({
  loop,
  durationSeconds,
  drag,
}: LoopRangeProps): ReactNode {
  const styles = useStyles();
  const session = useVideoSession();
  const extentStyle = useAnimatedStyle(() => {
    const dragged = drag.get();
    const start =
      dragged?.target === 'startSeconds'
        ? Math.min(dragged.timeSeconds, loop.endSeconds)
        : loop.startSeconds;
    const end =
      dragged?.target === 'endSeconds'
        ? Math.max(dragged.timeSeconds, loop.startSeconds)
        : loop.endSeconds;
    return {
      left: formatTrackPercent(start, durationSeconds),
      width: formatTrackPercent(
        Math.max(0, Math.min(end, durationSeconds) - start),
        durationSeconds,
      ),
    };
  });

  const renderBoundary = (
    boundary: LoopBoundary,
    letter: string,
    label: string,
  ) => (
    <View
      style={[
        styles.target,
        boundary === 'startSeconds' ? styles.startTarget : styles.endTarget,
      ]}
      {...getAdjustableProps(
        {
          label,
          min: 0,
          max: durationSeconds,
          now: loop[boundary],
          text: formatPreciseTime(loop[boundary]),
        },
        direction =>
          dragLoopBoundary(session, boundary, loop[boundary] + direction),
      )}
    >
      <View style={[styles.boundary, styles[boundary]]}>
        <Text
          variant="label"
          color="accent"
          allowFontScaling={false}
          style={styles.letter}
        >
          {letter}
        </Text>
      </View>
    </View>
  );

  return (
    <Animated.View style={[styles.range, extentStyle]}>
      {renderBoundary('startSeconds', 'A', 'Loop start')}
      {loop.endSeconds > loop.startSeconds &&
        renderBoundary('endSeconds', 'B', 'Loop end')}
    </Animated.View>
  );
}

const useStyles = createStylesHook(colors => ({
  range: {
    position: 'absolute',
    top: (sizes.touchTarget - RANGE_HEIGHT) / 2,
    height: RANGE_HEIGHT,
    backgroundColor: colors.accentSurface,
  },
  // Covers the area in which the timeline's gesture drags the boundary.
  target: {
    position: 'absolute',
    pointerEvents: 'none',
    top: (RANGE_HEIGHT - sizes.touchTarget) / 2,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
  },
  startTarget: { left: -BOUNDARY_OUTER_HIT_SLOP },
  endTarget: { right: -BOUNDARY_OUTER_HIT_SLOP },
  boundary: {
    position: 'absolute',
    top: (sizes.touchTarget - RANGE_HEIGHT) / 2,
    width: LABEL_WIDTH,
    height: RANGE_HEIGHT,
    borderColor: colors.accent,
  },
  startSeconds: {
    left: BOUNDARY_INSET,
    borderRightWidth: BOUNDARY_WIDTH,
  },
  endSeconds: {
    right: BOUNDARY_INSET,
    borderLeftWidth: BOUNDARY_WIDTH,
  },
  letter: { marginTop: -spacing.xs, textAlign: 'center', letterSpacing: 0 },
}));
