import { shallow } from 'zustand/shallow';
import {
  MAX_PLAYBACK_RATE,
  MIN_PLAYBACK_RATE,
} from '../../../domain/video/videoStudy';
import {
  formatCommandScript,
  parsePlayerEvent,
  type PlayerCommand,
  type PlayerEvent,
  type PlayerStatus,
} from '../player/protocol';
import { completeIteration, setLoopEnd } from './loopActions';
import type { VideoSession } from './VideoSession';
import {
  selectEnabledLoop,
  type PlayerFailure,
  type VideoState,
} from './videoState';

export const LOAD_TIMEOUT_MS = 15_000;
export const MAX_PROCESS_RESTART_COUNT = 2;

const FAILURES_BY_ERROR_CODE: Record<number, PlayerFailure> = {
  2: 'invalid',
  100: 'removed',
  101: 'notEmbeddable',
  150: 'notEmbeddable',
  152: 'notEmbeddable',
  153: 'notEmbeddable',
};

export interface PlayerConnection {
  handleMessage(message: unknown): void;
  handleLoadError(): void;
  handleProcessTermination(): void;
  /** After this call, the other methods do nothing. */
  close(): void;
}

/** Connects `session` to one mount of the WebView. */
export function connectPlayer(
  session: VideoSession,
  injectJavaScript: (script: string) => void,
): PlayerConnection {
  let isOpen = true;
  const send = (command: PlayerCommand) =>
    injectJavaScript(formatCommandScript(command));
  const loadTimer = setTimeout(() => reportFailure('timeout'), LOAD_TIMEOUT_MS);
  const unsubscribe = session.store.subscribe((state, previous) => {
    if (state.isReady && previous.isReady) {
      getSettingCommands(state, previous).forEach(send);
    }
  });

  function close(): void {
    if (!isOpen) {
      return;
    }
    isOpen = false;
    clearTimeout(loadTimer);
    unsubscribe();
    session.detachPage();
    session.setState({
      isReady: false,
      playbackState: 'paused',
      isPlaybackBlocked: false,
      isOtherVideo: false,
    });
  }

  function reportFailure(failure: PlayerFailure): void {
    if (isOpen) {
      close();
      session.setState({ failure });
    }
  }

  function handleEvent(event: PlayerEvent): void {
    switch (event.type) {
      case 'ready':
        clearTimeout(loadTimer);
        session.setState({ isReady: true });
        getSettingCommands(session.state, null).forEach(send);
        session.attachPage(send);
        break;
      case 'status':
        applyStatus(session, event);
        break;
      case 'iterationEnd':
        completeIteration(session);
        break;
      case 'playbackBlocked':
        session.setState({ isPlaybackBlocked: true });
        break;
      case 'rateStepUnsupported':
        session.setState({ availableRates: event.availableRates });
        break;
      case 'error':
        reportFailure(FAILURES_BY_ERROR_CODE[event.code] ?? 'playback');
        break;
    }
  }

  return {
    handleMessage(message) {
      const event = isOpen ? parsePlayerEvent(message) : null;
      if (event) {
        handleEvent(event);
      }
    },
    handleLoadError: () => reportFailure('playback'),
    handleProcessTermination() {
      const { processRestartCount, mountKey } = session.state;
      if (processRestartCount >= MAX_PROCESS_RESTART_COUNT) {
        reportFailure('playback');
      } else if (isOpen) {
        close();
        session.setState({
          processRestartCount: processRestartCount + 1,
          mountKey: mountKey + 1,
        });
      }
    },
    close,
  };
}

export function retryLoad(session: VideoSession): void {
  const { failure, mountKey } = session.state;
  if (failure !== null) {
    session.setState({
      failure: null,
      processRestartCount: 0,
      mountKey: mountKey + 1,
    });
  }
}

/** The commands for the settings that differ from `previous`; all if it is null. */
function getSettingCommands(
  state: VideoState,
  previous: VideoState | null,
): PlayerCommand[] {
  const commands: PlayerCommand[] = [];
  if (state.isHidden !== previous?.isHidden) {
    commands.push({ type: 'setHidden', isHidden: state.isHidden });
  }
  if (
    !shallow(state.loop, previous?.loop) ||
    state.iterationDelayMs !== previous?.iterationDelayMs
  ) {
    const loop = selectEnabledLoop(state);
    commands.push({
      type: 'setLoop',
      loop: loop && {
        startSeconds: loop.startSeconds,
        endSeconds: loop.endSeconds,
        iterationDelayMs: state.iterationDelayMs,
      },
    });
  }
  if (state.syncPoints !== previous?.syncPoints) {
    commands.push({
      type: 'setSyncTimes',
      timesSeconds: state.syncPoints.map(point => point.timeSeconds),
    });
  }
  return commands;
}

function applyStatus(session: VideoSession, status: PlayerStatus): void {
  const previous = session.state;
  session.setState({
    playbackState: status.playbackState,
    positionSeconds: status.timeSeconds,
    positionTimestampMs: Date.now(),
    durationSeconds: status.isLive
      ? 0
      : status.durationSeconds || previous.durationSeconds,
    // The player's own menu can offer rates that the study format cannot store.
    playbackRate: Math.min(
      MAX_PLAYBACK_RATE,
      Math.max(MIN_PLAYBACK_RATE, status.playbackRate),
    ),
    isLive: status.isLive,
    isOtherVideo: status.isOtherVideo,
    isPlaybackBlocked:
      previous.isPlaybackBlocked && status.playbackState !== 'playing',
  });
  if (previous.shouldLoopToEnd && status.durationSeconds > 0) {
    setLoopEnd(session, status.durationSeconds);
  }
  // Saving renders the screen, so playback is saved when it stops. While the
  // player is hidden, the editor may be writing the study.
  const shouldSave = status.playbackState === 'paused' && !previous.isHidden;
  if (shouldSave) {
    session.saveStudy();
  }
}
