import {
  createLoop,
  moveLoopBoundary,
  roundToTimeStep,
  TIME_STEP_SECONDS,
  type LoopBoundary,
} from '../../../domain/video/loop';
import {
  getRampProgress,
  type RampProgress,
} from '../../../domain/video/playbackRate';
import { findSyncInterval } from '../../../domain/video/syncPoints';
import type {
  Loop,
  PlaybackRateRamp,
  SyncPoint,
} from '../../../domain/video/videoStudy';
import {
  estimatePosition,
  playFrom,
  requestPlaybackRate,
  seekToTime,
} from './playbackActions';
import type { VideoSession } from './VideoSession';
import {
  selectCurrentSyncPoint,
  selectEnabledLoop,
  selectIsLoopOn,
  selectIsPlaying,
  type VideoState,
} from './videoState';

/** How much is replayed before an adjusted B, so that the change can be heard. */
const LOOP_END_PREVIEW_SECONDS = 2;

/** Switches to another loop, or to none, which restarts the count and ends the ramp. */
export function replaceLoop(session: VideoSession, loop: Loop | null): void {
  session.updateStudy({
    loop,
    pendingLoopStartSeconds: null,
    shouldLoopToEnd: false,
    iterationCount: 0,
    isRampActive: false,
  });
}

/** Without a saved loop, loops the current section, or else sets A at the playhead. */
export function toggleLoop(session: VideoSession): void {
  const { loop, panel, positionSeconds } = session.state;
  if (selectIsLoopOn(session.state)) {
    replaceLoop(session, loop && { ...loop, isEnabled: false });
    return;
  }
  const syncPoint = selectCurrentSyncPoint(session.state);
  if (loop) {
    if (
      positionSeconds < loop.startSeconds ||
      positionSeconds >= loop.endSeconds
    ) {
      seekToTime(session, loop.startSeconds);
    }
    replaceLoop(session, { ...loop, isEnabled: true });
  } else if (syncPoint) {
    setSectionLoop(session, syncPoint);
  } else {
    setLoopStart(session, estimatePosition(session));
  }
  session.setState({ panel: panel !== null || !loop ? 'loop' : null });
}

export function setLoopStart(session: VideoSession, timeSeconds: number): void {
  const { loop, durationSeconds } = session.state;
  if (loop && timeSeconds < loop.endSeconds) {
    replaceLoop(
      session,
      createLoop(timeSeconds, loop.endSeconds, durationSeconds),
    );
  } else {
    replaceLoop(session, null);
    session.setState({
      pendingLoopStartSeconds: roundToTimeStep(Math.max(0, timeSeconds)),
    });
  }
}

export function setLoopEnd(session: VideoSession, timeSeconds: number): void {
  const { loop, pendingLoopStartSeconds, durationSeconds } = session.state;
  const startSeconds = pendingLoopStartSeconds ?? loop?.startSeconds ?? 0;
  replaceLoop(
    session,
    createLoop(
      Math.min(startSeconds, timeSeconds),
      Math.max(startSeconds, timeSeconds),
      durationSeconds,
    ),
  );
}

/** Keeps the count and the ramp: it is still the same passage. */
export function dragLoopBoundary(
  session: VideoSession,
  boundary: LoopBoundary,
  timeSeconds: number,
): void {
  const { loop, durationSeconds } = session.state;
  if (loop) {
    session.updateStudy({
      loop: moveLoopBoundary(loop, boundary, timeSeconds, durationSeconds),
    });
  }
}

export function adjustLoopBoundary(
  session: VideoSession,
  boundary: LoopBoundary,
  direction: 1 | -1,
): void {
  const { loop, pendingLoopStartSeconds } = session.state;
  const stepSeconds = direction * TIME_STEP_SECONDS;
  if (loop) {
    dragLoopBoundary(session, boundary, loop[boundary] + stepSeconds);
    previewLoopBoundary(session, boundary);
  } else if (pendingLoopStartSeconds !== null) {
    setLoopStart(session, pendingLoopStartSeconds + stepSeconds);
  }
}

function previewLoopBoundary(
  session: VideoSession,
  boundary: LoopBoundary,
): void {
  const loop = selectEnabledLoop(session.state);
  if (loop && selectIsPlaying(session.state)) {
    seekToTime(
      session,
      boundary === 'startSeconds'
        ? loop.startSeconds
        : Math.max(
            loop.startSeconds,
            loop.endSeconds - LOOP_END_PREVIEW_SECONDS,
          ),
    );
  }
}

function setSectionLoop(
  session: VideoSession,
  { timeSeconds }: SyncPoint,
): void {
  const { syncPoints, durationSeconds } = session.state;
  const endSeconds =
    findSyncInterval(syncPoints, timeSeconds)?.endSeconds ?? durationSeconds;
  if (endSeconds > 0) {
    replaceLoop(session, createLoop(timeSeconds, endSeconds, durationSeconds));
  } else {
    replaceLoop(session, null);
    session.setState({
      pendingLoopStartSeconds: timeSeconds,
      shouldLoopToEnd: true,
    });
  }
}

/** Plays a section in a loop: the occurrence at the playhead, or else its first. */
export function loopSection(session: VideoSession, sectionIndex: number): void {
  const current = selectCurrentSyncPoint(session.state);
  const syncPoint =
    current?.sectionIndex === sectionIndex
      ? current
      : session.state.syncPoints.find(
          point => point.sectionIndex === sectionIndex,
        );
  if (syncPoint) {
    playFrom(session, syncPoint.timeSeconds);
    setSectionLoop(session, syncPoint);
  }
}

export function selectIsSectionLooped(
  state: VideoState,
  sectionIndex: number,
): boolean {
  const loop = selectEnabledLoop(state);
  if (!loop) {
    return false;
  }
  const midpointSeconds = (loop.startSeconds + loop.endSeconds) / 2;
  const interval = findSyncInterval(state.syncPoints, midpointSeconds);
  return (
    interval?.syncPoint.sectionIndex === sectionIndex &&
    interval.syncPoint.timeSeconds === loop.startSeconds &&
    (interval.endSeconds ?? loop.endSeconds) === loop.endSeconds
  );
}

function selectRampProgress(state: VideoState): RampProgress {
  return getRampProgress(
    state.playbackRateRamp,
    state.isRampActive ? state.iterationCount : 0,
    state.availableRates,
  );
}

export function completeIteration(session: VideoSession): void {
  session.setState({ iterationCount: session.state.iterationCount + 1 });
  if (session.state.isRampActive) {
    requestPlaybackRate(
      session,
      selectRampProgress(session.state).playbackRate,
    );
  }
}

function restartRamp(session: VideoSession): void {
  session.setState({ isRampActive: true, iterationCount: 0 });
  requestPlaybackRate(session, selectRampProgress(session.state).playbackRate);
}

/** The ramp needs a loop; without a complete one, the loop panel opens instead. */
export function toggleRamp(session: VideoSession): void {
  if (session.state.isRampActive) {
    session.setState({ isRampActive: false });
    return;
  }
  if (!selectIsLoopOn(session.state)) {
    toggleLoop(session);
  }
  const loop = selectEnabledLoop(session.state);
  session.setState({ panel: loop ? 'ramp' : 'loop' });
  if (loop) {
    restartRamp(session);
    playFrom(session, loop.startSeconds);
  }
}

export function updateRamp(
  session: VideoSession,
  changes: Partial<PlaybackRateRamp>,
): void {
  session.updateStudy({
    playbackRateRamp: { ...session.state.playbackRateRamp, ...changes },
  });
  const loop = selectEnabledLoop(session.state);
  if (loop) {
    restartRamp(session);
    seekToTime(session, loop.startSeconds);
  }
}
