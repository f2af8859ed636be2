import { type Chord, getChordName, transposeChord } from '../chords/chord';
import { isFlatKey } from '../chords/key';
import { normalizeChord } from '../chords/playableChords';
import { getChords } from './sheetContent';
import type { ChordSheet } from './types';

export interface SuggestedChord {
  original: string;
  transposed: string;
  isPlayable: boolean;
}

export interface TranspositionSuggestion {
  /** Semitones relative to the stored body. */
  offset: number;
  coveragePercent: number;
  chords: SuggestedChord[];
}

/** In order of preference: nearest first, then downward, which a capo undoes. */
const CANDIDATE_OFFSETS = [0, -1, 1, -2, 2, -3, 3, -4, 4, -5, 5, 6];

function removeDuplicates(
  chords: readonly Chord[],
  getId: (chord: Chord) => string,
): Chord[] {
  const chordById = new Map<string, Chord>();
  for (const chord of chords) {
    const id = getId(chord);
    chordById.set(id, chordById.get(id) ?? chord);
  }
  return [...chordById.values()];
}

function countPlayable(chords: readonly SuggestedChord[]): number {
  return chords.filter(chord => chord.isPlayable).length;
}

/** `playableChords` holds normalized names. Returns null for a sheet without chords. */
export function suggestTransposition(
  sheet: ChordSheet,
  playableChords: readonly string[],
): TranspositionSuggestion | null {
  const occurrences = getChords(sheet);
  if (occurrences.length === 0) {
    return null;
  }
  const usesFlats = isFlatKey(occurrences);
  // The first pass is cheap and leaves few chords to normalize.
  const distinctChords = removeDuplicates(
    removeDuplicates(occurrences, getChordName),
    normalizeChord,
  );
  const playableSet = new Set(playableChords);

  const { offset, chords } = CANDIDATE_OFFSETS.map(candidateOffset => ({
    offset: candidateOffset,
    chords: distinctChords.map(chord => {
      const transposed = transposeChord(chord, candidateOffset, usesFlats);
      return {
        original: getChordName(chord),
        transposed: getChordName(transposed),
        isPlayable: playableSet.has(normalizeChord(transposed)),
      };
    }),
  })).reduce((best, candidate) =>
    countPlayable(candidate.chords) > countPlayable(best.chords)
      ? candidate
      : best,
  );

  const coverage = countPlayable(chords) / chords.length;
  const coveragePercent =
    coverage === 1 ? 100 : Math.min(99, Math.round(coverage * 100));
  return { offset, coveragePercent, chords };
}
