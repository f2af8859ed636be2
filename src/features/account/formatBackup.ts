import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { BackupMetadata } from '../../domain/backup/metadata';
import { formatCount } from '../../domain/formatCount';

const BYTES_PER_KB = 1000;
const BYTES_PER_MB = 1_000_000;
const RELATIVE_DAY_NAMES = ['today', 'yesterday'];

/** `10 Jan 2028`. */
export function formatDate(date: Date): string {
  return format(date, 'd MMM yyyy');
}

/** `today at 18:42`, `yesterday at 18:42` or `3 Jan 2027 at 18:42`. */
export function formatTimestamp(timestamp: string, now = new Date()): string {
  const date = parseISO(timestamp);
  const dayName = RELATIVE_DAY_NAMES[differenceInCalendarDays(now, date)];
  return `${dayName ?? formatDate(date)} at ${format(date, 'HH:mm')}`;
}

/** `312 KB` or `20.4 MB`, in the decimal units of the payload limit. */
export function formatSize(sizeBytes: number): string {
  const sizeKb = Math.max(1, Math.round(sizeBytes / BYTES_PER_KB));
  return sizeKb * BYTES_PER_KB < BYTES_PER_MB
    ? `${sizeKb} KB`
    : `${Number((sizeBytes / BYTES_PER_MB).toFixed(1))} MB`;
}

/** `142 songs and 4 playlists`. */
export function formatContents(backup: BackupMetadata): string {
  const songs = formatCount(backup.songCount, 'song');
  return backup.playlistCount === 0
    ? songs
    : `${songs} and ${formatCount(backup.playlistCount, 'playlist')}`;
}

/** `142 songs · 4 playlists · 312 KB · from iPad`. */
export function formatDetails(backup: BackupMetadata): string {
  return [
    formatCount(backup.songCount, 'song'),
    formatCount(backup.playlistCount, 'playlist'),
    formatSize(backup.sizeBytes),
    `from ${backup.deviceName}`,
  ].join(' · ');
}
