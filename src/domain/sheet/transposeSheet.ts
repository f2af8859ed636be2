import { type Chord, transposeChord } from '../chords/chord';
import { isFlatKey } from '../chords/key';
import { getChords } from './sheetContent';
import type { ChordSheet, Segment, SheetBlock } from './types';

/** An `offset` of 0 returns `sheet` itself, with its chords as typed. */
export function transposeSheet(sheet: ChordSheet, offset: number): ChordSheet {
  if (offset === 0) {
    return sheet;
  }
  const usesFlats = isFlatKey(getChords(sheet));
  // The parser shares one object among the occurrences of a chord.
  const transposedChords = new Map<Chord, Chord>();

  function transposeSegment(segment: Segment): Segment {
    if (!segment.chord) {
      return segment;
    }
    let chord = transposedChords.get(segment.chord);
    if (!chord) {
      chord = transposeChord(segment.chord, offset, usesFlats);
      transposedChords.set(segment.chord, chord);
    }
    return { chord, annotation: null, lyrics: segment.lyrics };
  }

  function transposeBlock(block: SheetBlock): SheetBlock {
    return block.kind === 'line'
      ? { kind: 'line', segments: block.segments.map(transposeSegment) }
      : block;
  }

  return {
    sections: sheet.sections.map(({ heading, blocks }) => ({
      heading,
      blocks: blocks.map(transposeBlock),
    })),
  };
}
