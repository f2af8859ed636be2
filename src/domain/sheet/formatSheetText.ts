import { countColumns } from './columns';
import { isInstrumentalLine, moveTextToChordRow } from './instrumentalLine';
import type { ChordSheet, LyricLine, Section, SheetBlock } from './types';

function formatLyricLine(line: LyricLine): string {
  const segments = isInstrumentalLine(line)
    ? moveTextToChordRow(line)
    : line.segments;
  let chordRow = '';
  let lyricRow = '';
  // Columns by which the lyric row is longer than the chord row.
  let lyricLead = 0;
  let previousLyrics = '';

  for (let index = 0; index < segments.length; index += 1) {
    const { chord, annotation, lyrics } = segments[index]!;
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
      lyricLead = -(chord ? label.length : countColumns(label));
    }
    lyricRow += lyrics;
    if (index < segments.length - 1) {
      lyricLead += countColumns(lyrics);
      previousLyrics = lyrics || previousLyrics;
    }
  }
  lyricRow = lyricRow.trimEnd();
  return chordRow && lyricRow
    ? `${chordRow}\n${lyricRow}`
    : chordRow || lyricRow;
}

function formatBlock(block: SheetBlock): string {
  return block.kind === 'tab' ? block.lines.join('\n') : formatLyricLine(block);
}

function formatSection({ heading, blocks }: Section): string {
  const rows = blocks.map(formatBlock);
  return (heading === null ? rows : [`[${heading}]`, ...rows]).join('\n');
}

/** Plain text with chords above lyrics, aligned for a monospace font. */
export function formatSheetText(sheet: ChordSheet): string {
  return sheet.sections.map(formatSection).join('\n\n');
}
