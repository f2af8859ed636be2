function padToTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** `1:05`, or `1:01:05` from one hour. */
export function formatTime(timeSeconds: number): string {
  const seconds = Math.floor(timeSeconds);
  const minutes = Math.floor(seconds / 60);
  const hours = Math.floor(minutes / 60);
  const prefix =
    hours > 0 ? `${hours}:${padToTwoDigits(minutes % 60)}` : minutes;
  return `${prefix}:${padToTwoDigits(seconds % 60)}`;
}

/** `1:05.3`. */
export function formatPreciseTime(timeSeconds: number): string {
  const tenths = Math.round(timeSeconds * 10);
  return `${formatTime(tenths / 10)}.${tenths % 10}`;
}
