import { findNearestRate } from '../../../domain/video/findNearestRate';
import type { YouTubePlayer } from './youTubePlayer';

const RATE_TIMEOUT_MS = 750;
const RATE_TOLERANCE = 0.001;
/** The app's upper limit; YouTube lists higher rates for some accounts. */
const MAX_LISTED_RATE = 2;

/** Requests playback rates and finds out whether the player honors them. */
export class RateController {
  private pendingRequest: { rate: number; deadlineMs: number } | null = null;

  constructor(
    private readonly player: YouTubePlayer,
    /** The player's rate; before playback, the rate that it will start at. */
    public playbackRate: number,
    private readonly onStepUnsupported: (availableRates: number[]) => void,
  ) {}

  request(rate: number): void {
    this.pendingRequest = { rate, deadlineMs: Date.now() + RATE_TIMEOUT_MS };
    this.player.setPlaybackRate(rate);
  }

  /** Cueing resets the rate to 1, and a request during an ad can be lost. */
  repeatRequest(): void {
    this.request(this.pendingRequest?.rate ?? this.playbackRate);
  }

  /** Call only while the video itself is playing or paused. */
  update(): void {
    const playerRate = this.player.getPlaybackRate();
    const request = this.pendingRequest;
    if (request && Math.abs(playerRate - request.rate) > RATE_TOLERANCE) {
      if (Date.now() < request.deadlineMs) {
        return;
      }
      const availableRates = this.player
        .getAvailablePlaybackRates()
        .filter(rate => rate <= MAX_LISTED_RATE);
      if (availableRates.length > 0 && !availableRates.includes(request.rate)) {
        this.onStepUnsupported(availableRates);
        this.request(findNearestRate(request.rate, availableRates));
        return;
      }
    }
    this.pendingRequest = null;
    this.playbackRate = playerRate;
  }
}
