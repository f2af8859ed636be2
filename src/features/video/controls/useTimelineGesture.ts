import {
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
  type ComposedGesture,
} from 'react-native-gesture-handler';
import {
  clamp,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { LoopBoundary } from '../../../domain/video/loop';
import type { Loop } from '../../../domain/video/videoStudy';
import { dragLoopBoundary } from '../session/loopActions';
import { seekToTime } from '../session/playbackActions';
import { useVideoSession } from '../session/VideoSessionContext';

/** Room at both ends of the track for the playhead. */
export const TRACK_INSET = 8;
const DRAG_THRESHOLD = 3;
/** A boundary's target lies mostly outside the loop, so a short loop keeps both. */
export const BOUNDARY_OUTER_HIT_SLOP = 36;
const BOUNDARY_INNER_HIT_SLOP = 12;

export type DragTarget = LoopBoundary | 'playhead';

export interface TimelineDrag {
  target: DragTarget;
  timeSeconds: number;
}

interface TimelineGeometry {
  trackWidth: SharedValue<number>;
  durationSeconds: number;
  loop: Loop | null;
}

/** All arguments are x coordinates on the track. */
export function findDragTarget(
  pointerX: number,
  playheadX: number,
  startX: number,
  endX: number,
): DragTarget {
  'worklet';
  const isStart = pointerX < (startX + endX) / 2;
  const outwardDistance = isStart ? startX - pointerX : pointerX - endX;
  const isInReach =
    outwardDistance <= BOUNDARY_OUTER_HIT_SLOP &&
    outwardDistance >= -BOUNDARY_INNER_HIT_SLOP;
  const isPlayheadNearer =
    Math.abs(pointerX - playheadX) + DRAG_THRESHOLD < Math.abs(outwardDistance);
  if (!isInReach || isPlayheadNearer) {
    return 'playhead';
  }
  return isStart ? 'startSeconds' : 'endSeconds';
}

/** A tap seeks; a drag moves the playhead or a loop boundary and commits on release. */
export function useTimelineGesture(
  { trackWidth, durationSeconds, loop }: TimelineGeometry,
  positionSeconds: SharedValue<number>,
): { gesture: ComposedGesture; drag: SharedValue<TimelineDrag | null> } {
  const session = useVideoSession();
  const drag = useSharedValue<TimelineDrag | null>(null);
  const dragOrigin = useSharedValue<{
    target: DragTarget;
    offsetSeconds: number;
  }>({
    target: 'playhead',
    offsetSeconds: 0,
  });

  const previewDrag = (scrubSeconds: number | null) =>
    session.setState({ scrubSeconds });
  const commitDrag = ({ target, timeSeconds }: TimelineDrag) => {
    if (target === 'playhead') {
      seekToTime(session, timeSeconds);
    } else {
      dragLoopBoundary(session, target, timeSeconds);
    }
    previewDrag(null);
    drag.set(null);
  };
  const getSeconds = (x: number) => {
    'worklet';
    return ((x - TRACK_INSET) / trackWidth.get()) * durationSeconds;
  };

  const enabled = durationSeconds > 0;
  const pan = usePanGesture({
    enabled,
    activeOffsetX: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    onBegin: ({ x }) => {
      'worklet';
      const pixelsPerSecond = trackWidth.get() / durationSeconds;
      const target = loop
        ? findDragTarget(
            x - TRACK_INSET,
            positionSeconds.get() * pixelsPerSecond,
            loop.startSeconds * pixelsPerSecond,
            Math.min(loop.endSeconds, durationSeconds) * pixelsPerSecond,
          )
        : 'playhead';
      const offsetSeconds =
        loop && target !== 'playhead'
          ? Math.min(loop[target], durationSeconds) - getSeconds(x)
          : 0;
      dragOrigin.set({ target, offsetSeconds });
    },
    onUpdate: ({ x }) => {
      'worklet';
      const { target, offsetSeconds } = dragOrigin.get();
      const timeSeconds = clamp(
        getSeconds(x) + offsetSeconds,
        0,
        durationSeconds,
      );
      if (
        Math.floor(timeSeconds) !== Math.floor(drag.get()?.timeSeconds ?? -1)
      ) {
        scheduleOnRN(previewDrag, Math.floor(timeSeconds));
      }
      drag.set({ target, timeSeconds });
    },
    onDeactivate: () => {
      'worklet';
      const finalDrag = drag.get();
      if (finalDrag) {
        scheduleOnRN(commitDrag, finalDrag);
      }
    },
  });
  const tap = useTapGesture({
    enabled,
    onActivate: ({ x }) => {
      'worklet';
      scheduleOnRN(commitDrag, {
        target: 'playhead',
        timeSeconds: getSeconds(x),
      });
    },
  });
  return { gesture: useCompetingGestures(pan, tap), drag };
}
