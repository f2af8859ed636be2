import { PlayerState, type YouTubePlayer } from './youTubePlayer';

const SEEK_TIMEOUT_MS = 1000;
const SEEK_TOLERANCE_SECONDS = 0.3;
/** An unbuffered seek lands on the keyframe up to 2 s before its target. */
const KEYFRAME_TOLERANCE_SECONDS = 2.3;
/** More than playback advances while a seek is pending. */
const MIN_SEEK_DISTANCE_SECONDS = 0.6;
const TIME_JITTER_SECONDS = 0.05;

interface PendingSeek {
  sourceSeconds: number;
  targetSeconds: number;
  deadlineMs: number;
}

/** Positions the player, one seek at a time, and smooths its reported time. */
export class PositionController {
  /** The target while the player is cued or seeking, otherwise its time. */
  timeSeconds = 0;
  /** Whether playback has started since the video was last cued. */
  hasStarted = false;
  private pendingSeek: PendingSeek | null = null;
  private shouldPauseAfterSeek = false;

  constructor(
    private readonly player: YouTubePlayer,
    private readonly videoId: string,
  ) {}

  get isSeeking(): boolean {
    return this.pendingSeek !== null;
  }

  cue(startSeconds: number): void {
    this.timeSeconds = startSeconds;
    this.hasStarted = false;
    this.pendingSeek = null;
    this.player.cueVideoById({ videoId: this.videoId, startSeconds });
  }

  /** Starts playback from every state except paused, as `seekTo` does. */
  seek(targetSeconds: number): void {
    this.timeSeconds = targetSeconds;
    if (!this.pendingSeek) {
      this.issueSeek();
    }
  }

  play(): void {
    this.shouldPauseAfterSeek = false;
    this.player.playVideo();
  }

  pause(): void {
    this.shouldPauseAfterSeek = this.isSeeking;
    this.player.pauseVideo();
  }

  update(state: number): void {
    if (state === PlayerState.PLAYING) {
      this.hasStarted = true;
    }
    if (!this.hasStarted) {
      return;
    }
    const playerSeconds = this.player.getCurrentTime();
    if (this.pendingSeek) {
      const { targetSeconds, deadlineMs } = this.pendingSeek;
      const hasTimedOut =
        Date.now() >= deadlineMs && state !== PlayerState.BUFFERING;
      if (!hasLanded(this.pendingSeek, playerSeconds) && !hasTimedOut) {
        return;
      }
      this.pendingSeek = null;
      if (targetSeconds !== this.timeSeconds) {
        this.issueDeferredSeek();
        return;
      }
      this.shouldPauseAfterSeek = false;
    }
    const stepBackSeconds = this.timeSeconds - playerSeconds;
    if (stepBackSeconds < 0 || stepBackSeconds > TIME_JITTER_SECONDS) {
      this.timeSeconds = playerSeconds;
    }
  }

  private issueDeferredSeek(): void {
    this.issueSeek();
    if (this.shouldPauseAfterSeek) {
      this.player.pauseVideo();
    }
  }

  private issueSeek(): void {
    this.pendingSeek = {
      sourceSeconds: this.player.getCurrentTime(),
      targetSeconds: this.timeSeconds,
      deadlineMs: Date.now() + SEEK_TIMEOUT_MS,
    };
    this.player.seekTo(this.timeSeconds, true);
  }
}

/** The API has no event for the end of a seek, so it is read from the time. */
function hasLanded(seek: PendingSeek, playerSeconds: number): boolean {
  const shortfallSeconds = seek.targetSeconds - playerSeconds;
  const hasJumped =
    Math.abs(playerSeconds - seek.sourceSeconds) > MIN_SEEK_DISTANCE_SECONDS;
  const maxShortfallSeconds = hasJumped
    ? KEYFRAME_TOLERANCE_SECONDS
    : TIME_JITTER_SECONDS;
  return (
    shortfallSeconds >= -SEEK_TOLERANCE_SECONDS &&
    shortfallSeconds <= maxShortfallSeconds
  );
}
