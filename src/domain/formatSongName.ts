import type { Song } from './song';

/** Title and author on one line, for a mail subject or a print job. */
export function formatSongName({
  title,
  author,
}: Pick<Song, 'title' | 'author'>): string {
  return `${title} – ${author}`.replace(/\s+/g, ' ');
}
