import type { Chord } from '../chords/chord';
import type { ChordSheet, LyricLine } from './types';

export function getLyricLines(sheet: ChordSheet): LyricLine[] {
  const lines: LyricLine[] = [];
  sheet.sections.forEach(section =>
    section.blocks.forEach(block => block.kind === 'line' && lines.push(block)),
  );
  return lines;
}

/** Every chord occurrence, in song order. */
export function getChords(sheet: ChordSheet): Chord[] {
  const chords: Chord[] = [];
  getLyricLines(sheet).forEach(line =>
    line.segments.forEach(({ chord }) => chord && chords.push(chord)),
  );
  return chords;
}

/** The distinct chord symbols, in order of first occurrence. */
export function getChordSymbols(sheet: ChordSheet): string[] {
  return [...new Set(getChords(sheet).map(chord => chord.symbol))];
}

/** The distinct bracket texts that are not chords, with their brackets. */
export function getAnnotations(sheet: ChordSheet): string[] {
  const annotations = getLyricLines(sheet).flatMap(line =>
    line.segments.flatMap(segment => segment.annotation ?? []),
  );
  return [...new Set(annotations)];
}
