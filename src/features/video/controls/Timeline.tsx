import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
} from 'react-native-reanimated';
import { formatTime } from '../../../domain/video/formatTime';
import { createStylesHook } from '../../../theme/ThemeProvider';
import { sizes } from '../../../theme/tokens';
import { skipInterval } from '../session/playbackActions';
import { useVideoSession, useVideoState } from '../session/VideoSessionContext';
import { selectEnabledLoop } from '../session/videoState';
import { formatTrackPercent } from './formatTrackPercent';
import { getAdjustableProps } from '../../../components/getAdjustableProps';
import { LoopRange } from './LoopRange';
import { useElapsedSeconds } from './useElapsedSeconds';
import { TRACK_INSET, useTimelineGesture } from './useTimelineGesture';

const TRACK_HEIGHT = 2;
const TICK_HEIGHT = 10;
const PLAYHEAD_SIZE = 2 * TRACK_INSET;

/** Until the duration is known, this is an empty track that ignores touches. */
export function Timeline(): ReactNode {
  const styles = useStyles();
  const session = useVideoSession();
  const durationSeconds = useVideoState(state => state.durationSeconds);
  const syncPoints = useVideoState(state => state.syncPoints);
  const loop = useVideoState(selectEnabledLoop);
  const pendingStart = useVideoState(state => state.pendingLoopStartSeconds);
  const trackWidth = useSharedValue(0);
  const hasDuration = durationSeconds > 0;

  const positionSeconds = useSharedValue(session.state.positionSeconds);
  useEffect(
    () =>
      session.store.subscribe(state =>
        positionSeconds.set(state.positionSeconds),
      ),
    [session, positionSeconds],
  );
  const { gesture, drag } = useTimelineGesture(
    { trackWidth, durationSeconds, loop },
    positionSeconds,
  );
  const playheadPercent = useDerivedValue(() => {
    const dragged = drag.get();
    const seconds =
      dragged?.target === 'playhead'
        ? dragged.timeSeconds
        : positionSeconds.get();
    return formatTrackPercent(seconds, durationSeconds);
  });
  const elapsedStyle = useAnimatedStyle(() => ({
    width: playheadPercent.get(),
  }));
  const playheadStyle = useAnimatedStyle(() => ({
    left: playheadPercent.get(),
  }));

  const range =
    pendingStart === null
      ? loop
      : {
          startSeconds: pendingStart,
          endSeconds: pendingStart,
          isEnabled: false,
        };

  return (
    <GestureDetector gesture={gesture}>
      <View style={styles.timeline}>
        <PositionSlider />
        <View
          style={styles.content}
          onLayout={event => trackWidth.set(event.nativeEvent.layout.width)}
        >
          {range && hasDuration && (
            <LoopRange
              loop={range}
              durationSeconds={durationSeconds}

              drag={drag}
            />
          )}
          <View style={styles.track} />
          {hasDuration && (
            <>
              <Animated.View style={[styles.elapsed, elapsedStyle]} />
              {syncPoints
                .filter(point => point.timeSeconds <= durationSeconds)
                .map(({ timeSeconds }, index) => (
                  <View
                    key={index}
                    style={[
                      styles.tick,
                      {
                        left: formatTrackPercent(timeSeconds, durationSeconds),
                      },
                    ]}
                  />
                ))}
              <Animated.View style={[styles.playhead, playheadStyle]} />
            </>
          )}
        </View>
      </View>
    </GestureDetector>
  );
}

/** The timeline as a screen reader sees it; separate because it renders every second. */
function PositionSlider(): ReactNode {
  const session = useVideoSession();
  const elapsedSeconds = useElapsedSeconds();
  const durationSeconds = useVideoState(state => state.durationSeconds);
  return (
    <View
      style={StyleSheet.absoluteFill}
      aria-disabled={durationSeconds === 0}
      {...getAdjustableProps(
        {
          label: 'Video position',
          min: 0,
          max: Math.max(durationSeconds, elapsedSeconds),
          now: elapsedSeconds,
          text: formatTime(elapsedSeconds),
        },
        direction => skipInterval(session, direction),
      )}
    />
  );
}

const useStyles = createStylesHook(colors => ({
  timeline: { height: sizes.touchTarget, paddingHorizontal: TRACK_INSET },
  content: { flex: 1, justifyContent: 'center', pointerEvents: 'box-none' },
  track: { height: TRACK_HEIGHT, backgroundColor: colors.borderStrong },
  elapsed: {
    position: 'absolute',
    height: TRACK_HEIGHT,
    backgroundColor: colors.text,
  },
  tick: {
    position: 'absolute',
    width: 1,
    height: TICK_HEIGHT,
    backgroundColor: colors.textSecondary,
  },
  playhead: {
    position: 'absolute',
    marginLeft: -PLAYHEAD_SIZE / 2,
    width: PLAYHEAD_SIZE,
    height: PLAYHEAD_SIZE,
    borderRadius: PLAYHEAD_SIZE / 2,
    backgroundColor: colors.text,
  },
}));
