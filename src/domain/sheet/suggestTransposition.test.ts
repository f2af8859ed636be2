import { CHORD_QUALITIES, CHORD_ROOTS } from '../chords/playableChords';
import { parseSheet } from './parseSheet';
import { suggestTransposition } from './suggestTransposition';

function suggestFor(body: string, playableChords: string[]) {
  return suggestTransposition(parseSheet(body), playableChords);
}

it('suggests the offset with the highest coverage', () => {
  expect(suggestFor('[A] [D] [E] [F#m]', ['G', 'C', 'D', 'Em'])).toMatchObject({
    offset: -2,
    coveragePercent: 100,
  });
});

it('prefers the smallest offset among equals', () => {
  expect(suggestFor('[C]', ['A', 'D'])?.offset).toBe(2);
});

it('prefers the negative offset at equal distance', () => {
  expect(suggestFor('[D]', ['C', 'E'])?.offset).toBe(-2);
});

it('counts enharmonic spellings, aliases, basses and marks as one chord', () => {
  expect(suggestFor('[Gbm] [F#min/A] [(F#-)]', ['F#m'])?.chords).toEqual([
    { original: 'Gbm', transposed: 'Gbm', isPlayable: true },
  ]);
});

it('counts a quality outside the grid as not playable', () => {
  expect(suggestFor('[D] [Dadd9]', ['C'])).toEqual({
    offset: -2,
    coveragePercent: 50,
    chords: [
      { original: 'D', transposed: 'C', isPlayable: true },
      { original: 'Dadd9', transposed: 'Cadd9', isPlayable: false },
    ],
  });
});

it('stays below 100% while one chord is unplayable', () => {
  const grid = CHORD_ROOTS.flatMap(root =>
    CHORD_QUALITIES.map(quality => root + quality),
  );
  const body = [...grid, 'C9'].map(symbol => `[${symbol}]`).join(' ');

  expect(suggestFor(body, grid)?.coveragePercent).toBe(99);
});

it('returns null for a song without chords', () => {
  expect(suggestFor('[Chorus]\nla la', ['C'])).toBeNull();
});
