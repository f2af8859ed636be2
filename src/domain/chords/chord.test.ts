import chordSymbols from '../../../test/fixtures/chord-symbols.json';
import { parseChord, transposeChord } from './chord';
import { normalizeQuality } from './quality';

function transposeSymbol(symbol: string, offset: number): string | undefined {
  const chord = parseChord(symbol);
  return chord ? transposeChord(chord, offset, false).symbol : undefined;
}

describe('labeled symbols', () => {
  const chords = chordSymbols.filter(({ isChord }) => isChord);

  it.each(chords)('reads the quality of $symbol', ({ symbol, quality }) => {
    expect(normalizeQuality(parseChord(symbol)!.suffix)).toBe(quality);
  });

  it.each(chords)('transposes $symbol', ({ symbol, expectedAtPlusTwo }) => {
    expect(transposeSymbol(symbol, 2)).toBe(expectedAtPlusTwo);
  });

  it.each(chordSymbols.filter(({ isChord }) => !isChord))(
    'rejects "$symbol"',
    ({ symbol }) => {
      expect(parseChord(symbol)).toBeNull();
    },
  );
});

it.each([
  ['C2(no3)', 'D2(no3)'],
  ['C7(b9,#11)', 'D7(b9,#11)'],
  ['C7M(9)', 'D7M(9)'],
  ['C7(9/11)', 'D7(9/11)'],
  ['C69', 'D69'],
  ['Cø7', 'Dø7'],
  ['Co7', 'Do7'],
  ['C7alt', 'D7alt'],
  ['Csus2sus4', 'Dsus2sus4'],
  ['Cmaj7#11', 'Dmaj7#11'],
  ['Cb', 'C#'],
  ['B♭7♭9', 'C7b9'],
])('transposes the suffix or root in %s', (symbol, expected) => {
  expect(transposeSymbol(symbol, 2)).toBe(expected);
});

it.each([
  ['(G)', '(A)'],
  ['(G/B)', '(A/C#)'],
  ['D / F#', 'E / G#'],
  ['G (let ring)', 'A (let ring)'],
  ['G/B**', 'A/C#**'],
  ['G / / /', 'A / / /'],
])('keeps the performance mark in %s', (symbol, expected) => {
  expect(transposeSymbol(symbol, 2)).toBe(expected);
});

it.each(['Go', 'Do', 'Add', 'Bad', 'Ema', 'Dad', 'Ebb', 'A1', 'Amen'])(
  'does not take the word %s for a chord',
  word => {
    expect(parseChord(word)).toBeNull();
  },
);

it.each(['G(Am)', 'G (D7)', 'C/G/D'])(
  'rejects %s rather than transposing one of its chords',
  symbol => {
    expect(parseChord(symbol)).toBeNull();
  },
);
