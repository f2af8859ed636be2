import { countColumns, WIDE_RANGES } from './columns';
import { isInstrumentalLine, moveTextToChordRow } from './instrumentalLine';
import type { LyricLine, Segment } from './types';

const CHORD_CHARACTER_WIDTH_EM = 0.48;
const CHORD_GAP_EM = 0.4;
// Lower bounds for Spectral, so that lyrics estimated to cover a chord do.
const NARROW_CHARACTER_WIDTH_EM = 0.25;
const COLUMN_WIDTH_EM = 0.47;
const NARROW_CHARACTERS = /[ fijlrstIJ.,:;!'’‘|()-]/g;

/** Longer runs without a space may wrap anywhere, so that they stay on screen. */
const MAX_WORD_LENGTH = 24;

const CLOSING_PUNCTUATION = '[、。，．！？：；」』）ー々…,.!?]';
const WORD = new RegExp(
  `(?:[${WIDE_RANGES}]${CLOSING_PUNCTUATION}{0,3}|[^ ${WIDE_RANGES}]{1,${MAX_WORD_LENGTH}})\\p{M}* {0,${MAX_WORD_LENGTH}}| {1,${MAX_WORD_LENGTH}}`,
  'gu',
);
const WORD_END = new RegExp(`[ ${WIDE_RANGES}]$`, 'u');

function estimateLyricsWidthEm(lyrics: string): number {
  const regularText = lyrics.replace(NARROW_CHARACTERS, '');
  return (
    countColumns(regularText) * COLUMN_WIDTH_EM +
    (lyrics.length - regularText.length) * NARROW_CHARACTER_WIDTH_EM
  );
}

function getLabel({ chord, annotation }: Segment): string {
  return chord?.symbol ?? annotation ?? '';
}

/** The first result keeps the chord, with as many words as lie beneath it. */
function splitIntoWords(segment: Segment): [Segment, ...Segment[]] {
  const words = segment.lyrics.match(WORD) ?? [];
  const label = getLabel(segment);
  let uncoveredWidthEm = label
    ? label.length * CHORD_CHARACTER_WIDTH_EM + CHORD_GAP_EM
    : 0;
  let wordCount = 0;
  while (wordCount < words.length && uncoveredWidthEm >= 0) {
    uncoveredWidthEm -= estimateLyricsWidthEm(words[wordCount]!);
    wordCount += 1;
  }
  return [
    { ...segment, lyrics: words.slice(0, wordCount).join('') },
    ...words
      .slice(wordCount)
      .map(lyrics => ({ chord: null, annotation: null, lyrics })),
  ];
}

/** Splits `line` into the units between which it may wrap. */
export function groupSegments(line: LyricLine): Segment[][] {
  if (isInstrumentalLine(line)) {
    return moveTextToChordRow(line).map(segment => [segment]);
  }
  const groups: Segment[][] = [];
  // Characters and chords in the word that the last group leaves unfinished.
  let openWordLength = 0;

  for (const segment of line.segments) {
    const [first, ...rest] = splitIntoWords(segment);
    if (openWordLength > 0 && openWordLength < MAX_WORD_LENGTH) {
      groups[groups.length - 1]!.push(first);
    } else {
      groups.push([first]);
      openWordLength = 0;
    }
    rest.forEach(word => groups.push([word]));

    const last = rest[rest.length - 1] ?? first;
    if (WORD_END.test(last.lyrics)) {
      openWordLength = 0;
    } else if (last !== first) {
      openWordLength = last.lyrics.length;
    } else if (openWordLength > 0 || first.lyrics !== '') {
      openWordLength += Math.max(first.lyrics.length, getLabel(first).length);
    }
  }
  return groups;
}
