export const SEMITONES_PER_OCTAVE = 12;

// prettier-ignore
export const SHARP_NOTE_NAMES = ['C', 'C#', 'D', 'D#', 'E', 'F', 'F#', 'G', 'G#', 'A', 'A#', 'B'] as const;
// prettier-ignore
const FLAT_NOTE_NAMES = ['C', 'Db', 'D', 'Eb', 'E', 'F', 'Gb', 'G', 'Ab', 'A', 'Bb', 'B'] as const;

export interface Note {
  name: string;
  /** Semitones above C, from 0 to 11. */
  pitchClass: number;
}

export function toPitchClass(semitones: number): number {
  return (
    ((semitones % SEMITONES_PER_OCTAVE) + SEMITONES_PER_OCTAVE) %
    SEMITONES_PER_OCTAVE
  );
}

/** `name` is a letter from A to G with an optional `#` or `b`. */
export function parseNote(name: string): Note {
  const natural = (SHARP_NOTE_NAMES as readonly string[]).indexOf(name[0]!);
  const accidental = Number(name[1] === '#') - Number(name[1] === 'b');
  return { name, pitchClass: toPitchClass(natural + accidental) };
}

export function transposeNote(
  note: Note,
  offset: number,
  usesFlats: boolean,
): Note {
  const pitchClass = toPitchClass(note.pitchClass + offset);
  const names = usesFlats ? FLAT_NOTE_NAMES : SHARP_NOTE_NAMES;
  return { name: names[pitchClass]!, pitchClass };
}
