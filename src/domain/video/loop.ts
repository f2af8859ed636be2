import { MIN_LOOP_DURATION_SECONDS, type Loop } from './videoStudy';

export const TIME_STEP_SECONDS = 0.1;

export type LoopBoundary = 'startSeconds' | 'endSeconds';

export function roundToTimeStep(timeSeconds: number): number {
  return Math.round(timeSeconds * 10) / 10;
}

/** Limits a time to the video. A `durationSeconds` of 0 means unknown. */
export function clampToVideo(
  timeSeconds: number,
  durationSeconds: number,
): number {
  return Math.max(0, Math.min(timeSeconds, durationSeconds || Infinity));
}

/** Creates an enabled loop, extended to the minimum duration if necessary. */
export function createLoop(
  startSeconds: number,
  endSeconds: number,
  durationSeconds: number,
): Loop {
  const end = roundToTimeStep(
    Math.max(
      MIN_LOOP_DURATION_SECONDS,
      clampToVideo(
        Math.max(endSeconds, startSeconds + MIN_LOOP_DURATION_SECONDS),
        durationSeconds,
      ),
    ),
  );
  return moveLoopBoundary(
    { startSeconds: 0, endSeconds: end, isEnabled: true },
    'startSeconds',
    startSeconds,
    durationSeconds,
  );
}

/** Moves one boundary as far toward `timeSeconds` as the other one allows. */
export function moveLoopBoundary(
  loop: Loop,
  boundary: LoopBoundary,
  timeSeconds: number,
  durationSeconds: number,
): Loop {
  const target = clampToVideo(timeSeconds, durationSeconds);
  const limited =
    boundary === 'startSeconds'
      ? Math.min(target, loop.endSeconds - MIN_LOOP_DURATION_SECONDS)
      : Math.max(target, loop.startSeconds + MIN_LOOP_DURATION_SECONDS);
  return { ...loop, [boundary]: Math.max(0, roundToTimeStep(limited)) };
}
