import type { Chord } from '../chords/chord';
import type { ChordSheet, LyricLine } from './types';

export function getLyricLines(sheet: ChordSheet): LyricLine[] {
  return sheet.sections.flatMap(section =>
    section.blocks.filter(block => block.kind === 'line'),
  );
}

/** Every chord occurrence, in song order. */
export function getChords(sheet: ChordSheet): Chord[] {
  const chords: Chord[] = [];
  for (const line of getLyricLines(sheet)) {
    for (const { chord } of line.segments) {
      if (chord) {
        chords.push(chord);
      }
    }
  }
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
