/** IDs for which the stand-in player deviates from an ordinary video. */
export const RESERVED_VIDEO_IDS = {
  neverReady: 'never_ready',
  playbackBlocked: 'tap_to_play',
  liveStream: 'live_camera',
  listedRatesOnly: 'listed_rate',
  unbuffered: 'unbuffered_',
  preRollAd: 'pre_roll_ad',
  suggested: 'suggested__',
} as const;

const ERROR_VIDEO_ID_PATTERN = /^error_(\d{5})$/;

/** For example, `error_00150` fails with code 150. */
export function getErrorVideoId(code: number): string {
  return `error_${String(code).padStart(5, '0')}`;
}

export function parseErrorCode(videoId: string): number | null {
  const digits = ERROR_VIDEO_ID_PATTERN.exec(videoId)?.[1];
  return digits === undefined ? null : Number(digits);
}
