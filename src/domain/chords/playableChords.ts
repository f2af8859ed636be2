import type { Chord } from './chord';
import { SHARP_NOTE_NAMES, transposeNote } from './note';
import { normalizeQuality } from './quality';

export const CHORD_ROOTS = SHARP_NOTE_NAMES;
// prettier-ignore
export const CHORD_QUALITIES = ['', 'm', '7', 'm7', 'maj7', 'sus4', 'dim'] as const;

/** The form in which playable chords are stored: `Gbmin/A` gives `F#m`. */
export function normalizeChord(chord: Chord): string {
  return (
    transposeNote(chord.root, 0, false).name + normalizeQuality(chord.suffix)
  );
}
