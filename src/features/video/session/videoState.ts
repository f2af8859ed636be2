import { ALL_RATES } from '../../../domain/video/playbackRate';
import {
  findSyncInterval,
  sortSyncPoints,
} from '../../../domain/video/syncPoints';
import type {
  Loop,
  SyncPoint,
  VideoStudy,
} from '../../../domain/video/videoStudy';
import type { PlaybackState } from '../player/protocol';

/** An ended video's time can be short of its duration. */
const END_TOLERANCE_SECONDS = 1;

export type PlayerFailure =
  'timeout' | 'removed' | 'invalid' | 'notEmbeddable' | 'playback';

/** The `syncPoints` panel is Mark mode. */
export type StudyPanel = 'rate' | 'loop' | 'ramp' | 'syncPoints';

/** The study's fields are saved with the song; the others last for one visit. */
export interface VideoState extends VideoStudy {
  /** The WebView's React key. */
  mountKey: number;
  processRestartCount: number;
  isReady: boolean;
  failure: PlayerFailure | null;
  /** False while the dock is collapsed or shows a problem. */
  isPlayerAvailable: boolean;
  /** True while the player is unavailable, covered or in the background. */
  isHidden: boolean;

  playbackState: PlaybackState;
  /** When `positionSeconds` was last set. */
  positionTimestampMs: number;
  /** The time being dragged on the timeline, in whole seconds. */
  scrubSeconds: number | null;
  /** 0 while unknown. */
  durationSeconds: number;
  availableRates: readonly number[];
  isPlaybackBlocked: boolean;
  isLive: boolean;
  isOtherVideo: boolean;

  /** A, while B is not set yet. */
  pendingLoopStartSeconds: number | null;
  /** B becomes the video's end as soon as the duration is known. */
  shouldLoopToEnd: boolean;
  iterationCount: number;
  isRampActive: boolean;

  isScrollSyncEnabled: boolean;
  isScrollSyncSuspended: boolean;
  selectedSyncPoint: SyncPoint | null;
  syncPointUndoStack: SyncPoint[][];
  panel: StudyPanel | null;
}

export function createVideoState(study: VideoStudy): VideoState {
  return {
    ...study,
    syncPoints: sortSyncPoints(study.syncPoints),
    mountKey: 0,
    processRestartCount: 0,
    isReady: false,
    failure: null,
    isPlayerAvailable: false,
    isHidden: false,
    playbackState: 'paused',
    positionTimestampMs: 0,
    scrubSeconds: null,
    durationSeconds: 0,
    availableRates: ALL_RATES,
    isPlaybackBlocked: false,
    isLive: false,
    isOtherVideo: false,
    pendingLoopStartSeconds: null,
    shouldLoopToEnd: false,
    iterationCount: 0,
    isRampActive: false,
    isScrollSyncEnabled: true,
    isScrollSyncSuspended: false,
    selectedSyncPoint: null,
    syncPointUndoStack: [],
    panel: null,
  };
}

export function selectStudy(state: VideoState): VideoStudy {
  const hasEnded =
    state.durationSeconds > 0 &&
    state.positionSeconds >= state.durationSeconds - END_TOLERANCE_SECONDS;
  return {
    positionSeconds: hasEnded || state.isLive ? 0 : state.positionSeconds,
    playbackRate: state.playbackRate,
    loop: state.loop,
    iterationDelayMs: state.iterationDelayMs,
    playbackRateRamp: state.playbackRateRamp,
    syncPoints: state.syncPoints,
  };
}

export function selectIsPlaying(state: VideoState): boolean {
  return state.playbackState !== 'paused';
}

/** Whether the player's time refers to the recording that the study is about. */
export function selectCanStudy(state: VideoState): boolean {
  return state.isPlayerAvailable && !state.isLive && !state.isOtherVideo;
}

export function selectEnabledLoop(state: VideoState): Loop | null {
  return state.loop?.isEnabled ? state.loop : null;
}

export function selectIsLoopOn(state: VideoState): boolean {
  return (
    selectEnabledLoop(state) !== null || state.pendingLoopStartSeconds !== null
  );
}

/** The open panel, replaced by a more basic one if it does not apply. */
export function selectPanel(state: VideoState): StudyPanel | null {
  if (state.panel !== null && !selectCanStudy(state)) {
    return 'rate';
  }
  return state.panel === 'ramp' && !state.isRampActive ? 'loop' : state.panel;
}

export function selectIsMarking(state: VideoState): boolean {
  return selectPanel(state) === 'syncPoints';
}

export function selectIsScrollSyncOn(state: VideoState): boolean {
  return state.isScrollSyncEnabled && state.syncPoints.length > 0;
}

export function selectCurrentSyncPoint(state: VideoState): SyncPoint | null {
  return (
    findSyncInterval(state.syncPoints, state.positionSeconds)?.syncPoint ?? null
  );
}

export function selectHighlightedSyncPoint(
  state: VideoState,
): SyncPoint | null {
  return selectCanStudy(state) &&
    (state.isScrollSyncEnabled || selectIsMarking(state))
    ? selectCurrentSyncPoint(state)
    : null;
}

/** Mark mode leaves scrolling to the user, who is looking for the next section. */
export function selectCanScrollSync(state: VideoState): boolean {
  return (
    selectIsScrollSyncOn(state) &&
    selectCanStudy(state) &&
    !selectIsMarking(state)
  );
}
