import { clampToVideo } from '../../../domain/video/loop';
import type { VideoSession } from './VideoSession';
import { selectEnabledLoop, selectIsPlaying } from './videoState';

export const SKIP_SECONDS = 5;
/** Just over the page's report interval: time stands still during an ad. */
const MAX_EXTRAPOLATION_MS = 250;

/** The player's time now, extrapolated from its last report. */
export function estimatePosition({ state }: VideoSession): number {
  const elapsedMs =
    state.playbackState === 'playing'
      ? Math.max(
          0,
          Math.min(
            Date.now() - state.positionTimestampMs,
            MAX_EXTRAPOLATION_MS,
          ),
        )
      : 0;
  return state.positionSeconds + (elapsedMs / 1000) * state.playbackRate;
}

export function pausePlayback(session: VideoSession): void {
  session.sendCommand({ type: 'pause' });
}

export function togglePlayback(session: VideoSession): void {
  const { isReady } = session.state;
  if (selectIsPlaying(session.state)) {
    pausePlayback(session);
  } else {
    session.setState({ isScrollSyncSuspended: false });
    session.sendCommand({ type: 'play' });
  }
  if (!isReady) {
    // No page reports the state of a queued command yet.
    session.setState({
      playbackState: selectIsPlaying(session.state) ? 'paused' : 'buffering',
    });
  }
}

/** A target past B switches the loop off, as the loop would return to A at once. */
function movePosition(session: VideoSession, targetSeconds: number): number {
  const positionSeconds = clampToVideo(
    targetSeconds,
    session.state.durationSeconds,
  );
  const loop = selectEnabledLoop(session.state);
  session.setState({
    positionSeconds,
    positionTimestampMs: Date.now(),
    isScrollSyncSuspended: false,
  });
  if (loop && positionSeconds >= loop.endSeconds) {
    session.updateStudy({
      loop: { ...loop, isEnabled: false },
      isRampActive: false,
    });
  }
  return positionSeconds;
}

export function seekToTime(session: VideoSession, targetSeconds: number): void {
  session.sendCommand({
    type: 'seek',
    timeSeconds: movePosition(session, targetSeconds),
  });
}

export function playFrom(session: VideoSession, targetSeconds: number): void {
  session.sendCommand({
    type: 'play',
    fromSeconds: movePosition(session, targetSeconds),
  });
}

/** Inside a loop, skipping over either boundary goes to A. */
export function skipInterval(session: VideoSession, direction: 1 | -1): void {
  const positionSeconds = estimatePosition(session);
  const targetSeconds = positionSeconds + direction * SKIP_SECONDS;
  const loop = selectEnabledLoop(session.state);
  const isLeavingLoop =
    loop !== null &&
    positionSeconds >= loop.startSeconds &&
    (targetSeconds < loop.startSeconds || targetSeconds >= loop.endSeconds);
  seekToTime(session, isLeavingLoop ? loop.startSeconds : targetSeconds);
}

export function returnToVideo(session: VideoSession): void {
  session.sendCommand({
    type: 'seek',
    timeSeconds: session.state.positionSeconds,
  });
}

export function requestPlaybackRate(
  session: VideoSession,
  playbackRate: number,
): void {
  session.sendCommand({ type: 'setPlaybackRate', playbackRate });
  if (!session.state.isReady) {
    session.updateStudy({ playbackRate });
  }
}

/** A rate that the user chooses ends the ramp. */
export function selectPlaybackRate(
  session: VideoSession,
  playbackRate: number,
): void {
  session.setState({ isRampActive: false });
  requestPlaybackRate(session, playbackRate);
}

export function setHidden(session: VideoSession, isHidden: boolean): void {
  if (isHidden === session.state.isHidden) {
    return;
  }
  session.setState({ isHidden });
  if (isHidden) {
    session.saveStudy();
    if (!session.state.isReady && selectIsPlaying(session.state)) {
      togglePlayback(session);
    }
  }
}
