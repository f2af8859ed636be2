import type { Chord } from '../chords/chord';

/** A chord, or bracket text that is not a chord, and the lyrics up to the next one. */
export interface Segment {
  chord: Chord | null;
  /** Bracket text that is not a chord, with its brackets: `[x2]`. */
  annotation: string | null;
  lyrics: string;
}

export interface LyricLine {
  kind: 'line';
  segments: Segment[];
}

export interface TabBlock {
  kind: 'tab';
  lines: string[];
}

export type SheetBlock = LyricLine | TabBlock;

export interface Section {
  /** The heading without its brackets or colon: `Verse 1`. */
  heading: string | null;
  blocks: SheetBlock[];
}

export interface ChordSheet {
  sections: Section[];
}
