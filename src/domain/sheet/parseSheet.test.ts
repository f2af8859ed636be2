import { extractLyrics } from './extractLyrics';
import { parseSheet } from './parseSheet';
import { getAnnotations } from './sheetContent';

function getHeadings(body: string): (string | null)[] {
  return parseSheet(body).sections.map(section => section.heading);
}

describe('headings', () => {
  it.each([
    ['[Chorus]', 'Chorus'],
    ['Chorus:', 'Chorus'],
    ['(Chorus)', 'Chorus'],
    ['  VERSE 2  ', 'VERSE 2'],
    ['Pre-chorus x2', 'Pre-chorus x2'],
    ['Chorus: (2x)', 'Chorus (2x)'],
    ['[Chorus] x2', 'Chorus x2'],
    ['[Estribillo]', 'Estribillo'],
    ['[Verse 1:]', 'Verse 1'],
  ])('reads %j as a heading', (line, heading) => {
    expect(parseSheet(line).sections).toEqual([{ heading, blocks: [] }]);
  });

  it.each([
    '(Oh yeah)',
    'She said:',
    'Break my heart',
    '[G]',
    '[C G Am]',
    '[N.C.]',
    '[x2]',
    '[]',
    'Intro: [G] [D]',
  ])('does not read %j as a heading', line => {
    expect(getHeadings(line)).toEqual([null]);
  });
});

describe('sections', () => {
  it('ends a section at a blank line', () => {
    expect(getHeadings('[Chorus]\none\n\n\ntwo')).toEqual(['Chorus', null]);
  });

  it('continues a section past a blank line after its heading', () => {
    expect(getHeadings('[Chorus]\n\none')).toEqual(['Chorus']);
  });

  it('has no sections for blank text', () => {
    expect(getHeadings(' \n\t\n')).toEqual([]);
  });
});

describe('tab blocks', () => {
  it.each([
    [
      'keeps blank lines and headings',
      '{tab}\n[Solo]\n\n-0-\n{/tab}',
      ['[Solo]', '', '-0-'],
    ],
    ['runs to the end when unclosed', '{tab}\n-0-\nla', ['-0-', 'la']],
    ['accepts markers on the content line', ' {TAB}-0-{/tab} ', ['-0-']],
    ['expands tab characters to tab stops', '{tab}\ne|\t0', ['e|      0']],
  ])('%s', (_name, body, lines) => {
    expect(parseSheet(body).sections).toEqual([
      { heading: null, blocks: [{ kind: 'tab', lines }] },
    ]);
  });
});

it('reads CRLF, CR, tabs and no-break spaces as their clean equivalents', () => {
  expect(parseSheet('\ufeffVerse\u00a01\r\n[G]a\tb\r[C]c\u00a0d')).toEqual(
    parseSheet('Verse 1\n[G]a b\n[C]c d'),
  );
});

it('lists each bracket text that is not a chord once', () => {
  const sheet = parseSheet('[Chorus]\n[H7]la [G]la [x2]\n[H7]la');

  expect(getAnnotations(sheet)).toEqual(['[H7]', '[x2]']);
});

it('extracts lyrics with split words joined', () => {
  const sheet = parseSheet('[Verse]\n[G] [D]\nlan[G]tern [D] light\n{tab}-0-');

  expect(extractLyrics(sheet)).toBe('lantern light');
});
