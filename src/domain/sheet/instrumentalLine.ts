import { parseHeading } from './heading';
import type { LyricLine, Segment } from './types';

const LABEL = /^[^:|]{1,30}:?/;
/** Anything but bar lines, beat marks and repeat counts. */
const LYRIC_CHARACTER = /[^ |‖/%*~,:()>→–—.\dxX×-]/;

function removeLabel(text: string): string {
  const label = LABEL.exec(text)?.[0] ?? '';
  const isLabel = label.endsWith(':') || parseHeading(label) !== null;
  return isLabel ? text.slice(label.length) : text;
}

/**
 * True for chords with nothing to sing, only a label, bar lines or a repeat
 * count: `Intro: | [G] | [D] | x2`. Such a line reads as a single row.
 */
export function isInstrumentalLine({ segments }: LyricLine): boolean {
  const last = segments[segments.length - 1];
  // The last segment alone rules out nearly every line.
  if (!last || LYRIC_CHARACTER.test(last.lyrics)) {
    return false;
  }
  return (
    segments.some(segment => segment.chord) &&
    !segments.some(({ chord, annotation, lyrics }) =>
      LYRIC_CHARACTER.test(chord || annotation ? lyrics : removeLabel(lyrics)),
    )
  );
}

/** Turns each word between the chords into an annotation in the chord row. */
export function moveTextToChordRow({ segments }: LyricLine): Segment[] {
  return segments.flatMap(segment => [
    ...(segment.chord || segment.annotation
      ? [{ ...segment, lyrics: '' }]
      : []),
    ...(segment.lyrics.match(/\S{1,24}/g) ?? []).map(word => ({
      chord: null,
      annotation: word,
      lyrics: '',
    })),
  ]);
}
