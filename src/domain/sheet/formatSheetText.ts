import { countColumns } from './columns';
import type { ChordSheet, LyricLine, Section } from './types';

function formatLyricLine({ segments }: LyricLine): string[] {
  let chordRow = '';
  let lyricRow = '';
  // Columns by which the lyric row is longer than the chord row.
  let lyricLead = 0;
  let previousLyrics = '';

  for (const { chord, annotation, lyrics } of segments) {
    const label = chord ? chord.symbol : annotation;
    if (label !== null) {
      if (chordRow !== '' && lyricLead < 1) {
        const isMidWord = /\S\S/.test(
          previousLyrics.slice(-1) + lyrics.charAt(0),
        );
        lyricRow += (isMidWord ? '-' : ' ').repeat(1 - lyricLead);
        lyricLead = 1;
      }
      chordRow += ' '.repeat(lyricLead) + label;
      lyricLead = -countColumns(label);
    }
    lyricRow += lyrics;
    lyricLead += countColumns(lyrics);
    previousLyrics = lyrics || previousLyrics;
  }
  return [chordRow, lyricRow.trimEnd()].filter(row => row !== '');
}

function formatSection({ heading, blocks }: Section): string {
  const rows = blocks.flatMap(block =>
    block.kind === 'tab' ? block.lines : formatLyricLine(block),
  );
  return (heading === null ? rows : [`[${heading}]`, ...rows]).join('\n');
}

/** Plain text with chords above lyrics, aligned for a monospace font. */
export function formatSheetText(sheet: ChordSheet): string {
  return sheet.sections.map(formatSection).join('\n\n');
}
