import { getLyricLines } from './sheetContent';
import type { ChordSheet, LyricLine } from './types';

/** The words of `line`, without the chords and the spacing that aligned them. */
export function getLineText(line: LyricLine): string {
  return line.segments
    .map(segment => segment.lyrics)
    .join('')
    .replace(/ {2,}/g, ' ')
    .trim();
}

/** Omits headings, tab blocks and lines that have only chords. */
export function extractLyrics(sheet: ChordSheet): string {
  return getLyricLines(sheet)
    .map(getLineText)
    .filter(text => text !== '')
    .join('\n');
}
