import { parseSheet } from './parseSheet';
import { summarizeSheet, transposeSummaryChords } from './summarizeSheet';

it.each([
  ['a capo line', 'Capo 3\nrow the [G]boat'],
  ['credits', 'Paper Boat by Abe\n\nMusic: Zed\n[G]row the boat'],
  ['an intro', 'Intro: [G] [D] x2\n[G] (let ring)\nrow the [G]boat'],
  ['a heading and a remark', '[Verse]\n(slowly)\nrow the boat\n\n[G]la'],
  ['credits in a song without chords', 'Words by Abe\n\nrow the boat'],
])('finds the first lyric after %s', (_name, body) => {
  expect(summarizeSheet(parseSheet(body)).firstLine).toBe('row the boat');
});

it('bounds the first line without splitting a character', () => {
  const { firstLine } = summarizeSheet(parseSheet(`a${'🎸'.repeat(500)}`));

  expect(firstLine).toBe(`a${'🎸'.repeat(119)}`);
});

it('lists the first five distinct chords', () => {
  const sheet = parseSheet('[C] [G/B] [C] [Am] [F] [Dm] [E7]');

  expect(summarizeSheet(sheet).chords).toEqual(['C', 'G/B', 'Am', 'F', 'Dm']);
});

it('spells transposed chords by the key of the whole song', () => {
  const summary = summarizeSheet(parseSheet('[Dm] [Gm] [A7] [Dm]'));

  expect(transposeSummaryChords(summary, 1)).toEqual(['Ebm', 'Abm', 'Bb7']);
});
