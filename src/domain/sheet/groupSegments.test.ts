import { groupSegments } from './groupSegments';
import { parseLyricLine } from './parseSheet';

/** Each group as text, with `<…>` around what is in the chord row. */
function formatGroups(line: string): string[] {
  return groupSegments(parseLyricLine(line)).map(group =>
    group
      .map(({ chord, annotation, lyrics }) => {
        const label = chord?.symbol ?? annotation;
        return label === null ? lyrics : `<${label}>${lyrics}`;
      })
      .join(''),
  );
}

it.each([
  [
    'breaks between words',
    'row the [G]boat home',
    ['row ', 'the ', '<G>boat ', 'home'],
  ],
  [
    'keeps a word with chords inside it whole',
    'old la[G]n[D]tern light',
    ['old ', 'la<G>n<D>tern ', 'light'],
  ],
  [
    'covers a wide chord with the following words',
    '[Cmaj7]I am going home',
    ['<Cmaj7>I am going ', 'home'],
  ],
  [
    'stops covering at the next chord',
    '[Cmaj7]I [G]wander',
    ['<Cmaj7>I ', '<G>wander'],
  ],
  [
    'breaks between adjacent chords before a word',
    '[Dsus4][D]top',
    ['<Dsus4>', '<D>top'],
  ],
  [
    'breaks between CJK characters but not before punctuation',
    '[C]月亮，[G]代表',
    ['<C>月', '亮，', '<G>代', '表'],
  ],
  [
    'puts an instrumental line in the chord row',
    'Intro: [G] | [D] x2',
    ['<Intro:>', '<G>', '<|>', '<D>', '<x2>'],
  ],
])('%s', (_name, line, expected) => {
  expect(formatGroups(line)).toEqual(expected);
});

it.each([
  ['letters', 'a'.repeat(500)],
  ['chords', 'a[G]'.repeat(500)],
])('lets a word of 500 %s wrap', (_name, line) => {
  expect(formatGroups(line).length).toBeGreaterThanOrEqual(20);
});
