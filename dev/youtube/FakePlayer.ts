import {
  PlayerState,
  type YouTubePlayer,
} from '../../src/features/video/page/youTubePlayer';
import { parseErrorCode, RESERVED_VIDEO_IDS } from './reservedVideoIds';

export const CLIP_DURATION_SECONDS = 112;
const READY_LATENCY_MS = 150;
const SEEK_LATENCIES_MS = [100, 250, 175];
const PRE_ROLL_AD_DURATION_MS = 3000;
const KEYFRAME_INTERVAL_SECONDS = 2;
const JITTER_SECONDS = 0.01;
const JITTER_READ_INTERVAL = 7;
const LISTED_RATES = [0.25, 0.5, 0.75, 1, 1.25, 1.5, 1.75, 2];

export interface FakePlayerOptions {
  videoId: string;
  /** The embedding page's URL, which YouTube reads from the Referer header. */
  baseUrl: string;
  events: {
    onReady?(): void;
    onStateChange?(event: { data: number }): void;
    onError?(event: { data: number }): void;
    onAutoplayBlocked?(): void;
  };
}

export interface SeekRecord {
  sourceSeconds: number;
  targetSeconds: number;
  playbackRate: number;
  isOverlapping: boolean;
}

/** The behavior of `YT.Player` that docs/video.md lists, without a DOM. */
export class FakePlayer implements YouTubePlayer {
  readonly seekLog: SeekRecord[] = [];
  videoId: string;
  isShowingAd = false;
  private state: number = PlayerState.UNSTARTED;
  private rate = 1;
  private anchorSeconds = 0;
  private anchorMs = 0;
  private startedAtMs: number | null = null;
  private hasUserGesture = false;
  private readCount = 0;
  private seekTimer?: ReturnType<typeof setTimeout>;
  private endTimer?: ReturnType<typeof setTimeout>;

  constructor(private readonly options: FakePlayerOptions) {
    this.videoId = options.videoId;
    if (this.videoId === RESERVED_VIDEO_IDS.neverReady) {
      return;
    }
    setTimeout(() => {
      options.events.onReady?.();
      const code =
        parseErrorCode(this.videoId) ?? getEmbedError(options.baseUrl);
      if (code !== null) {
        this.emitError(code);
      }
    }, READY_LATENCY_MS);
  }

  playVideo(): void {
    if (this.state === PlayerState.PLAYING || !this.requestPlayback()) {
      return;
    }
    if (this.seekTimer !== undefined) {
      this.setState(PlayerState.BUFFERING);
    } else if (this.state === PlayerState.ENDED) {
      this.seekTo(0);
    } else {
      this.startPlayback();
    }
  }

  pauseVideo(): void {
    if (
      this.state === PlayerState.PLAYING ||
      this.state === PlayerState.BUFFERING
    ) {
      this.setState(PlayerState.PAUSED);
    }
  }

  seekTo(targetSeconds: number): void {
    const latencyMs =
      SEEK_LATENCIES_MS[this.seekLog.length % SEEK_LATENCIES_MS.length];
    this.seekLog.push({
      sourceSeconds: this.getExactTime(),
      targetSeconds,
      playbackRate: this.rate,
      isOverlapping: this.seekTimer !== undefined,
    });
    if (this.state !== PlayerState.PAUSED && this.requestPlayback()) {
      this.setState(PlayerState.BUFFERING);
    }
    const landingSeconds =
      this.videoId === RESERVED_VIDEO_IDS.unbuffered
        ? targetSeconds - (targetSeconds % KEYFRAME_INTERVAL_SECONDS)
        : targetSeconds;
    clearTimeout(this.seekTimer);
    this.seekTimer = setTimeout(() => {
      this.seekTimer = undefined;
      this.setTime(Math.min(landingSeconds, CLIP_DURATION_SECONDS));
      if (this.state === PlayerState.BUFFERING) {
        this.startPlayback();
      }
    }, latencyMs);
  }

  cueVideoById(video: { videoId: string; startSeconds: number }): void {
    clearTimeout(this.seekTimer);
    this.seekTimer = undefined;
    this.setState(PlayerState.CUED);
    this.videoId = video.videoId;
    this.startedAtMs = null;
    this.rate = 1;
    this.setTime(video.startSeconds);
  }

  setPlaybackRate(rate: number): void {
    const isHonored =
      this.videoId !== RESERVED_VIDEO_IDS.listedRatesOnly ||
      LISTED_RATES.includes(rate);
    if (isHonored && !this.isShowingAd) {
      const seconds = this.getExactTime();
      this.rate = rate;
      this.setTime(seconds);
    }
  }

  getPlaybackRate(): number {
    return this.rate;
  }

  getAvailablePlaybackRates(): number[] {
    return LISTED_RATES;
  }

  getPlayerState(): number {
    return this.state;
  }

  getCurrentTime(): number {
    if (this.startedAtMs === null) {
      return 0;
    }
    this.readCount += 1;
    const hasJitter =
      this.isAdvancing && this.readCount % JITTER_READ_INTERVAL === 0;
    return Math.max(0, this.getExactTime() - (hasJitter ? JITTER_SECONDS : 0));
  }

  getDuration(): number {
    if (this.startedAtMs === null) {
      return 0;
    }
    return this.videoId === RESERVED_VIDEO_IDS.liveStream
      ? CLIP_DURATION_SECONDS + (Date.now() - this.startedAtMs) / 1000
      : CLIP_DURATION_SECONDS;
  }

  getVideoUrl(): string {
    return `https://www.youtube.com/watch?v=${this.videoId}`;
  }

  // The remaining public methods stand for the user and for YouTube's servers.

  getExactTime(): number {
    const elapsedSeconds = this.isAdvancing
      ? ((Date.now() - this.anchorMs) / 1000) * this.rate
      : 0;
    return Math.min(this.anchorSeconds + elapsedSeconds, CLIP_DURATION_SECONDS);
  }

  tapVideo(): void {
    this.hasUserGesture = true;
    if (this.state === PlayerState.PLAYING) {
      this.pauseVideo();
    } else {
      this.playVideo();
    }
  }

  playSuggestedVideo(): void {
    this.cueVideoById({
      videoId: RESERVED_VIDEO_IDS.suggested,
      startSeconds: 0,
    });
    this.playVideo();
  }

  showAd(durationMs: number): void {
    this.setShowingAd(true);
    setTimeout(() => this.setShowingAd(false), durationMs);
  }

  emitError(code: number): void {
    setTimeout(() => this.options.events.onError?.({ data: code }));
  }

  private get isAdvancing(): boolean {
    return this.state === PlayerState.PLAYING && !this.isShowingAd;
  }

  private requestPlayback(): boolean {
    const isBlocked =
      this.videoId === RESERVED_VIDEO_IDS.playbackBlocked &&
      !this.hasUserGesture;
    if (isBlocked) {
      setTimeout(() => this.options.events.onAutoplayBlocked?.());
    }
    return !isBlocked;
  }

  private startPlayback(): void {
    if (this.startedAtMs === null) {
      this.startedAtMs = Date.now();
      if (this.videoId === RESERVED_VIDEO_IDS.preRollAd) {
        this.showAd(PRE_ROLL_AD_DURATION_MS);
      }
    }
    this.setState(PlayerState.PLAYING);
  }

  private setShowingAd(isShowingAd: boolean): void {
    const seconds = this.getExactTime();
    this.isShowingAd = isShowingAd;
    this.setTime(seconds);
  }

  private setState(state: number): void {
    const seconds = this.getExactTime();
    this.state = state;
    this.setTime(seconds);
    setTimeout(() => this.options.events.onStateChange?.({ data: state }));
  }

  private setTime(seconds: number): void {
    this.anchorSeconds = seconds;
    this.anchorMs = Date.now();
    clearTimeout(this.endTimer);
    if (this.isAdvancing) {
      this.endTimer = setTimeout(
        () => this.setState(PlayerState.ENDED),
        ((CLIP_DURATION_SECONDS - seconds) / this.rate) * 1000,
      );
    }
  }
}

function getEmbedError(baseUrl: string): number | null {
  if (!baseUrl.startsWith('https://')) {
    return 153;
  }
  return /^https:\/\/(www\.)?youtube\.com\//.test(baseUrl) ? 152 : null;
}
