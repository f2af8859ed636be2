import { formatSongName } from './formatSongName';
import { formatSheetText } from './sheet/formatSheetText';
import type { ChordSheet } from './sheet/types';
import type { Song } from './song';

export interface EmailMessage {
  subject: string;
  body: string;
}

/** `sheet` is the song's body at its current offset. The notes are private and are left out. */
export function createShareEmail(
  song: Pick<Song, 'title' | 'author' | 'videoUrl'>,
  sheet: ChordSheet,
): EmailMessage {
  const paragraphs = [
    // Most targets of the system share sheet drop the subject.
    `${song.title}\n${song.author}`,
    formatSheetText(sheet),
    song.videoUrl && `Video: ${song.videoUrl}`,
  ];
  return {
    subject: formatSongName(song),
    body: paragraphs.filter(Boolean).join('\n\n'),
  };
}
