import { formatSheetText } from './formatSheetText';
import { parseSheet } from './parseSheet';

it.each([
  [
    'aligns chords with their syllables',
    '[C]hello wor[G/B]ld',
    'C        G/B\nhello world',
  ],
  ['spaces words apart for wide chords', '[Cmaj7]a [G]b', 'Cmaj7 G\na     b'],
  [
    'hyphenates a word that chords stretch',
    '[Cmaj7]lo[G]ve',
    'Cmaj7 G\nlo----ve',
  ],
  ['separates adjacent chords', '[Dsus4][D]top', 'Dsus4 D\n      top'],
  [
    'counts wide characters as two columns',
    '[C]月亮[G]代表',
    'C   G\n月亮代表',
  ],
  [
    'writes an instrumental line as one row',
    'Intro: | [G] | [D] | x2',
    'Intro: | G | D | x2',
  ],
  [
    'separates sections',
    'Chorus:\nla\n\n{tab}-0-{/tab}',
    '[Chorus]\nla\n\n-0-',
  ],
])('%s', (_name, body, expected) => {
  expect(formatSheetText(parseSheet(body))).toBe(expected);
});
