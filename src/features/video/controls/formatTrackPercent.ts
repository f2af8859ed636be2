/** Positions are relative, so that resizing the timeline needs no render. */
export function formatTrackPercent(
  seconds: number,
  durationSeconds: number,
): `${number}%` {
  'worklet';
  return `${durationSeconds > 0 ? 100 * Math.min(1, seconds / durationSeconds) : 0}%`;
}
