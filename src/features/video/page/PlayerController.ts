import type {
  PlaybackState,
  PlayerCommand,
  PlayerConfig,
  PlayerEvent,
  PlayerLoop,
  PlayerStatus,
} from '../player/protocol';
import { PositionController } from './PositionController';
import { RateController } from './RateController';
import { StatusReporter } from './StatusReporter';
import { PlayerState, type YouTubePlayer } from './youTubePlayer';

const ACTIVE_POLL_INTERVAL_MS = 10;
const IDLE_POLL_INTERVAL_MS = 100;
/** A larger step between two polls is a seek with the player's own controls. */
const MAX_PLAYBACK_STEP_SECONDS = 1.5;
/** B was set at the playhead if it is at most this far ahead of it. */
const LOOP_END_TOLERANCE_SECONDS = 0.1;
/** Time that stands still for this long while playing indicates an ad. */
const STALL_THRESHOLD_MS = 500;
/** A recording's duration is refined once or twice; a live one keeps growing. */
const LIVE_DURATION_INCREASE_COUNT = 3;
const VIDEO_ID_PARAMETER_PATTERN = /[?&]v=([\w-]+)/;

/** Executes the app's commands on a ready player, and runs the loop. */
export class PlayerController {
  private readonly position: PositionController;
  private readonly rate: RateController;
  private readonly reporter: StatusReporter;
  private loop: PlayerLoop | null = null;
  private isHidden = false;
  private isOtherVideo = false;
  private durationSeconds = 0;
  private durationIncreaseCount = 0;
  private previousState: number = PlayerState.UNSTARTED;
  private lastAdvanceMs = 0;
  private delayTimer: ReturnType<typeof setTimeout> | null = null;
  private pollTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly player: YouTubePlayer,
    private readonly config: PlayerConfig,
    private readonly postEvent: (event: PlayerEvent) => void,
  ) {
    this.position = new PositionController(player, config.videoId);
    this.rate = new RateController(
      player,
      config.playbackRate,
      availableRates =>
        postEvent({ type: 'rateStepUnsupported', availableRates }),
    );
    this.reporter = new StatusReporter(postEvent);
    this.position.cue(config.startSeconds);
    postEvent({ type: 'ready' });
  }

  executeCommand(command: PlayerCommand): void {
    switch (command.type) {
      case 'play':
        this.play(command.fromSeconds);
        break;
      case 'pause':
        this.pause();
        break;
      case 'seek':
        this.seek(command.timeSeconds);
        break;
      case 'setPlaybackRate':
        this.rate.request(command.playbackRate);
        if (!this.position.hasStarted) {
          this.rate.playbackRate = command.playbackRate;
        }
        break;
      case 'setLoop':
        this.setLoop(command.loop);
        break;
      case 'setSyncTimes':
        this.reporter.syncTimesSeconds = command.timesSeconds;
        break;
      case 'setHidden':
        this.isHidden = command.isHidden;
        if (command.isHidden) {
          this.pause();
        }
        break;
    }
    this.poll();
  }

  handleError(code: number): void {
    if (this.isPlayingOtherVideo()) {
      this.position.cue(this.position.timeSeconds);
    } else {
      this.postEvent({ type: 'error', code });
    }
  }

  /** Reads the player now, and schedules the next read. */
  poll(): void {
    const state = this.player.getPlayerState();
    if (state !== this.previousState) {
      this.handleStateChange(state);
    }
    this.isOtherVideo = this.isPlayingOtherVideo();
    if (!this.isOtherVideo) {
      this.updatePlayback(state);
    }
    this.previousState = state;
    this.reporter.report(this.getStatus(state));

    clearTimeout(this.pollTimer);
    this.pollTimer = setTimeout(
      () => this.poll(),
      isActiveState(state) || this.position.isSeeking
        ? ACTIVE_POLL_INTERVAL_MS
        : IDLE_POLL_INTERVAL_MS,
    );
  }

  private get isLive(): boolean {
    return this.durationIncreaseCount >= LIVE_DURATION_INCREASE_COUNT;
  }

  private get activeLoop(): PlayerLoop | null {
    return this.isLive || this.isOtherVideo ? null : this.loop;
  }

  private play(fromSeconds: number | undefined): void {
    if (this.isHidden) {
      return;
    }
    this.cancelIterationDelay();
    const loop = this.activeLoop;
    const isPastLoop =
      loop !== null &&
      (this.position.timeSeconds >= loop.endSeconds ||
        this.previousState === PlayerState.ENDED);
    const targetSeconds =
      fromSeconds ?? (isPastLoop ? loop.startSeconds : undefined);
    if (targetSeconds !== undefined && this.isOtherVideo) {
      this.position.cue(targetSeconds);
    } else if (targetSeconds !== undefined) {
      this.position.seek(targetSeconds);
    }
    this.position.play();
  }

  private pause(): void {
    this.cancelIterationDelay();
    this.position.pause();
  }

  /** Keeps the player playing or paused, as it was. */
  private seek(timeSeconds: number): void {
    const isActive = isActiveState(this.player.getPlayerState());
    if (this.isOtherVideo || (!this.position.hasStarted && !isActive)) {
      this.position.cue(timeSeconds);
      return;
    }
    this.position.seek(timeSeconds);
    if (!isActive) {
      this.position.pause();
    }
  }

  private setLoop(loop: PlayerLoop | null): void {
    this.loop = loop;
    if (
      loop &&
      this.activeLoop &&
      this.previousState === PlayerState.PLAYING &&
      this.position.timeSeconds >= loop.endSeconds - LOOP_END_TOLERANCE_SECONDS
    ) {
      this.position.seek(loop.startSeconds);
    }
  }

  private handleStateChange(state: number): void {
    if (this.isHidden && isActiveState(state)) {
      this.pause();
    } else if (
      state === PlayerState.PLAYING &&
      this.previousState === PlayerState.PAUSED
    ) {
      // The player's own play button ends the delay early.
      this.cancelIterationDelay();
    }
  }

  private updatePlayback(state: number): void {
    const { hasStarted, isSeeking, timeSeconds } = this.position;
    this.position.update(state);
    if (!this.position.hasStarted) {
      return;
    }
    const stepSeconds = this.position.timeSeconds - timeSeconds;
    this.updateDuration();
    this.updateRate(state, !hasStarted, stepSeconds > 0);

    const loop = this.activeLoop;
    if (!loop || isSeeking || this.isHidden) {
      return;
    }
    const hasEnded =
      state === PlayerState.ENDED && isActiveState(this.previousState);
    const isPastLoop =
      state === PlayerState.PLAYING &&
      stepSeconds > 0 &&
      this.position.timeSeconds >= loop.endSeconds;
    if (!hasEnded && !isPastLoop) {
      return;
    }
    // A loop from a longer cut of the video can lie entirely after its end.
    if (loop.startSeconds >= this.durationSeconds) {
      return;
    }
    this.position.seek(loop.startSeconds);
    if (
      timeSeconds < loop.endSeconds &&
      stepSeconds < MAX_PLAYBACK_STEP_SECONDS
    ) {
      this.endIteration(loop);
    }
  }

  private updateDuration(): void {
    const durationSeconds = this.player.getDuration();
    if (this.durationSeconds > 0 && durationSeconds > this.durationSeconds) {
      this.durationIncreaseCount += 1;
    }
    if (durationSeconds > 0) {
      this.durationSeconds = durationSeconds;
    }
  }

  private updateRate(
    state: number,
    isFirstUpdate: boolean,
    hasAdvanced: boolean,
  ): void {
    const wasStalled = Date.now() - this.lastAdvanceMs > STALL_THRESHOLD_MS;
    const isPaused = !isActiveState(state);
    if (isFirstUpdate || (hasAdvanced && wasStalled)) {
      this.rate.repeatRequest();
    }
    if (hasAdvanced || isPaused) {
      this.lastAdvanceMs = Date.now();
      this.rate.update();
    }
  }

  private endIteration({ iterationDelayMs }: PlayerLoop): void {
    if (iterationDelayMs > 0) {
      this.pause();
      this.delayTimer = setTimeout(
        () => this.executeCommand({ type: 'play' }),
        iterationDelayMs,
      );
    }
    this.postEvent({ type: 'iterationEnd' });
  }

  private cancelIterationDelay(): void {
    clearTimeout(this.delayTimer ?? undefined);
    this.delayTimer = null;
  }

  private isPlayingOtherVideo(): boolean {
    const url = this.player.getVideoUrl();
    const videoId = VIDEO_ID_PARAMETER_PATTERN.exec(url)?.[1];
    return videoId !== undefined && videoId !== this.config.videoId;
  }

  private getPlaybackState(state: number): PlaybackState {
    if (this.delayTimer !== null) {
      return 'delaying';
    }
    if (state === PlayerState.PLAYING) {
      return 'playing';
    }
    return state === PlayerState.BUFFERING ? 'buffering' : 'paused';
  }

  private getStatus(state: number): PlayerStatus {
    return {
      type: 'status',
      playbackState: this.getPlaybackState(state),
      timeSeconds: this.position.timeSeconds,
      durationSeconds: this.isLive ? 0 : this.durationSeconds,
      playbackRate: this.rate.playbackRate,
      isLive: this.isLive,
      isOtherVideo: this.isOtherVideo,
    };
  }
}

function isActiveState(state: number): boolean {
  return state === PlayerState.PLAYING || state === PlayerState.BUFFERING;
}
