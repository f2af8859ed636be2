import type { PlayerStatus } from '../player/protocol';

const TIME_REPORT_INTERVAL_MS = 200;

/** Throttles time updates; every other change is posted at once. */
export class StatusReporter {
  /** Crossing one of these times is posted at once too. */
  syncTimesSeconds: number[] = [];
  private lastStatus: PlayerStatus | null = null;
  private lastReportMs = 0;

  constructor(private readonly postStatus: (status: PlayerStatus) => void) {}

  report(status: PlayerStatus): void {
    if (!this.lastStatus || this.isReportDue(this.lastStatus, status)) {
      this.lastStatus = status;
      this.lastReportMs = Date.now();
      this.postStatus(status);
    }
  }

  private isReportDue(previous: PlayerStatus, next: PlayerStatus): boolean {
    const keys = Object.keys(next) as (keyof PlayerStatus)[];
    if (
      keys.some(key => key !== 'timeSeconds' && next[key] !== previous[key])
    ) {
      return true;
    }
    if (next.timeSeconds <= previous.timeSeconds) {
      return next.timeSeconds < previous.timeSeconds;
    }
    return (
      Date.now() - this.lastReportMs >= TIME_REPORT_INTERVAL_MS ||
      this.syncTimesSeconds.some(
        time => previous.timeSeconds < time && time <= next.timeSeconds,
      )
    );
  }
}
