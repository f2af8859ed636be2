import { matchAuthors } from './matchAuthors';

const AUTHORS = ['Édith Piaf', 'The Carter Family', 'Stephen Foster'];

it.each([
  ['ignores case and accents', 'edi', ['Édith Piaf']],
  [
    'matches the start of any word',
    'f',
    ['The Carter Family', 'Stephen Foster'],
  ],
  ['omits the author that is already typed', 'Stephen Foster ', []],
  [
    'offers the stored spelling of a typed author',
    'stephen foster',
    ['Stephen Foster'],
  ],
  ['offers nothing for blank text', ' ', []],
])('%s', (_name, text, expected) => {
  expect(matchAuthors(AUTHORS, text)).toEqual(expected);
});
