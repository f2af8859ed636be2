import type { Chord } from './chord';
import { type Note, toPitchClass } from './note';
import { getTriad, type Triad } from './quality';

/** The triads of a key, by the semitones between their root and the tonic. */
type KeyTriads = Record<number, readonly Triad[] | undefined>;

const MAJOR_KEY_TRIADS: KeyTriads = {
  0: ['major'],
  2: ['minor'],
  4: ['minor'],
  5: ['major'],
  7: ['major'],
  9: ['minor'],
  11: ['diminished'],
};
const MINOR_KEY_TRIADS: KeyTriads = {
  0: ['minor'],
  2: ['diminished'],
  3: ['major'],
  5: ['minor'],
  7: ['minor', 'major'],
  8: ['major'],
  10: ['major'],
};

const FLAT_KEYS_WITH_NATURAL_TONIC = ['F', 'Dm', 'Gm', 'Cm', 'Fm'];

// Their sum is below 1, so they only break ties between occurrence counts.
const FIRST_CHORD_BONUS = 0.5;
const LAST_CHORD_BONUS = 0.25;

interface TriadUsage {
  root: Note;
  triad: Triad;
  occurrenceCount: number;
  bonus: number;
}

/** At most 84 entries, however many distinct symbols `chords` has. */
function countTriads(chords: readonly Chord[]): TriadUsage[] {
  const occurrenceCounts = new Map<Chord, number>();
  for (const chord of chords) {
    occurrenceCounts.set(chord, (occurrenceCounts.get(chord) ?? 0) + 1);
  }
  const usages = new Map<string, TriadUsage>();
  occurrenceCounts.forEach((occurrenceCount, chord) => {
    const { root } = chord;
    const triad = getTriad(chord.suffix);
    const usage = usages.get(root.name + triad) ?? {
      root,
      triad,
      occurrenceCount: 0,
      bonus: 0,
    };
    usages.set(root.name + triad, usage);
    usage.occurrenceCount += occurrenceCount;
    usage.bonus += chord === chords[0] ? FIRST_CHORD_BONUS : 0;
    usage.bonus += chord === chords[chords.length - 1] ? LAST_CHORD_BONUS : 0;
  });
  return [...usages.values()];
}

function scoreTonic(tonic: TriadUsage, usages: readonly TriadUsage[]): number {
  const keyTriads =
    tonic.triad === 'minor' ? MINOR_KEY_TRIADS : MAJOR_KEY_TRIADS;
  return usages.reduce((score, { root, triad, occurrenceCount }) => {
    const triads =
      keyTriads[toPitchClass(root.pitchClass - tonic.root.pitchClass)];
    const isInKey = triads && (triad === 'open' || triads.includes(triad));
    return isInKey ? score + occurrenceCount : score;
  }, tonic.bonus);
}

/**
 * Estimates the key from every chord occurrence in song order. The estimate is
 * reliable enough to choose a spelling, but not to be displayed.
 */
export function isFlatKey(chords: readonly Chord[]): boolean {
  const usages = countTriads(chords);
  const scores = usages.map(usage => scoreTonic(usage, usages));
  const tonic = usages[scores.indexOf(Math.max(...scores))];
  if (!tonic) {
    return false;
  }
  const keyName = tonic.root.name + (tonic.triad === 'minor' ? 'm' : '');
  return (
    tonic.root.name.endsWith('b') ||
    FLAT_KEYS_WITH_NATURAL_TONIC.includes(keyName)
  );
}
