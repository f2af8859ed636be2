import { formatOffset } from '../chords/offset';
import { formatCount } from '../formatCount';

const SEMITONES_PER_OCTAVE = 12;
const MAX_CAPO_FRET = 7;

/** Says how to play a sheet transposed by `offset` along with the video. */
export function formatCapoHint(offset: number): string | null {
  if (offset === 0) {
    return null;
  }
  const fretCount = (SEMITONES_PER_OCTAVE - offset) % SEMITONES_PER_OCTAVE;
  const prefix = `Transposed ${formatOffset(offset)}.`;
  if (fretCount > MAX_CAPO_FRET) {
    return `${prefix} The video is in the original key.`;
  }
  return `${prefix} Capo up ${formatCount(fretCount, 'fret')} to match the video.`;
}
