import { formatTime } from '../../../domain/video/formatTime';
import {
  selectCanStudy,
  selectEnabledLoop,
  type VideoState,
} from '../session/videoState';

export function selectIterationText(state: VideoState): string {
  const text = `Pass ${state.iterationCount + 1}`;
  return state.playbackState === 'delaying' ? `${text} next` : text;
}

/** What the player is doing, in one line; empty during ordinary playback. */
export function selectStatusText(state: VideoState): string {
  if (!state.isReady) {
    return 'Loading video…';
  }
  if (!selectCanStudy(state)) {
    return '';
  }
  if (state.pendingLoopStartSeconds !== null) {
    return `Loop from ${formatTime(state.pendingLoopStartSeconds)} · Set B`;
  }
  const loop = selectEnabledLoop(state);
  if (!loop) {
    return '';
  }
  const range = `Loop ${formatTime(loop.startSeconds)} – ${formatTime(loop.endSeconds)}`;
  return state.durationSeconds > 0
    ? `${range} · ${selectIterationText(state)}`
    : range;
}
