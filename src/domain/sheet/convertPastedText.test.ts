import pastedTextCases from '../../../test/fixtures/pasted-text.json';
import { convertPastedText } from './convertPastedText';

it.each(pastedTextCases)(
  'converts the sample "$name"',
  ({ text, expected }) => {
    expect(convertPastedText(text)).toEqual(expected);
  },
);

function convertBody(text: string): string {
  return convertPastedText(text).body;
}

describe('chords above lyrics', () => {
  it.each([
    [
      'chords past the end of the lyric',
      'G      D  Em\nhome',
      '[G]home [D] [Em]',
    ],
    ['a repeat count', 'G    D   x2\ncold rain', '[G]cold [D]rain [x2]'],
    ['N.C.', 'N.C.  G\nstop, go', '[N.C.]stop, [G]go'],
    ['commas between chords', 'G,   D\ncold rain', '[G]cold [D]rain'],
    ['tab characters', 'G\tD\nthe old mill', '[G]the old [D]mill'],
    ['wide characters', 'C   G\n月亮代表', '[C]月亮[G]代表'],
    ['combining accents', 'C    G\ncafe\u0301 noir', '[C]cafe\u0301 [G]noir'],
    ['bracket text in the lyric', 'C    G\nla [softly]', '[C]la [G][softly]'],
    ['bar lines', '|G|D | Em |', '| [G] | [D] | [Em] |'],
    ['hyphens between chords', 'G-D-Em (x2)', '[G] - [D] - [Em] (x2)'],
    ['a remark', 'G D (let ring)', '[G] [D] (let ring)'],
    ['a bracketed label', '[Solo] Am F', '[Solo] [Am] [F]'],
    ['a bare label', 'Intro Am F', 'Intro [Am] [F]'],
    [
      'a lyric below a labeled line',
      'Intro: G D\nhello',
      'Intro: [G] [D]\nhello',
    ],
    ['a heading below', 'G D\nChorus:', '[G] [D]\nChorus:'],
    ['a converted line below', 'G D\n[C]hello', '[G] [D]\n[C]hello'],
  ])('handles %s', (_name, text, expected) => {
    expect(convertBody(text)).toBe(expected);
  });
});

describe('text that needs no conversion', () => {
  it.each([
    'Tuning: E A D G B E\nKey: G',
    '#1 in my heart',
    '{softly}\n{a little slower}',
    '1-2-3-4\n\n----------',
    'Am    x02210\nDm    xx0231',
    '{tab}\nG  D\ne|--0--|\n# fret hand\n{/tab}',
    '{tab}e|--0--|{/tab}\r\n[C]hello\u00a0world',
  ])('returns %j unchanged', text => {
    expect(convertPastedText(text)).toEqual({ body: text });
  });
});

describe('tablature', () => {
  it('accepts staves without bar lines', () => {
    expect(convertBody('E ---0---\nB ---1---')).toBe(
      '{tab}\nE ---0---\nB ---1---\n{/tab}',
    );
  });

  it('accepts a single string with a remark', () => {
    expect(convertBody('A|--2h4--| x2')).toBe('{tab}\nA|--2h4--| x2\n{/tab}');
  });
});

describe('ChordPro', () => {
  it.each([
    [
      'ends a chorus with a blank line',
      '{soc}\nla\n{eoc}\nverse',
      '[Chorus]\nla\n\nverse',
    ],
    ['uses a section label', '{start_of_verse: Verse 2}\nla', '[Verse 2]\nla'],
    ['keeps a label from becoming a chord', '{sov: A}\nla', '[Part A]\nla'],
    [
      'writes one heading for a comment and a section',
      '{c: Chorus 2}\n{soc}\nla',
      '[Chorus 2]\nla',
    ],
    ['keeps a comment as a line', '{c: Slow down}', 'Slow down'],
    ['parenthesizes an italic comment', '{ci: Norwegian}', '(Norwegian)'],
    [
      'keeps the next verse out of a repeated chorus',
      '{chorus}\n\nla',
      'Repeat chorus\n\nla',
    ],
    [
      'accepts a name of several words',
      '{Latin text: Wade}',
      'Latin text: Wade',
    ],
    [
      'accepts a colon in a value after a space',
      '{comment Tip: slow}',
      'Tip: slow',
    ],
    ['keeps metadata readable', '{capo:3}\n{Key: Bb}', 'Capo 3\nKey: Bb'],
    [
      'drops comments and formatting',
      '# note\n{textsize: 12}\n{colb}\nla',
      'la',
    ],
    [
      'leaves tab content alone',
      '{start_of_tab}\n# G D\n{end_of_tab}',
      '{tab}\n# G D\n{/tab}',
    ],
    [
      'keeps a second artist as text',
      '{artist: Abe}\n{artist: Zed}',
      'Artist: Zed',
    ],
  ])('%s', (_name, text, expected) => {
    expect(convertBody(text)).toBe(expected);
  });

  it('reads the title after a byte order mark', () => {
    expect(convertPastedText('\ufeff{title Paper Boat}').title).toBe(
      'Paper Boat',
    );
  });
});
