import { createAuthorSortKey, createTitleSortKey, getInitial } from './sortKey';

function sortTitles(titles) {
  return [...titles].sort((a, b) =>
    createTitleSortKey(a) < createTitleSortKey(b) ? -1 : 1,
  );
}

it.each([
  ['case', 'ABBA', 'Abba'],
  ['accents', 'Édith Piaf', 'Edith Piaf'],
  ['Unicode composition', 'Bjo\u0308rk', 'Björk'],
  ['undecomposable letters', 'Łzy Søren', 'Lzy Soren'],
  ['spacing', 'J.S. Bach', ' J. S.\u00a0 Bach'],
  ['a leading "The "', 'The Beatles', 'Beatles'],
  ['apostrophe style', 'Sinéad O’Connor', "Sinead O'Connor"],
])('gives one key to authors that differ in %s', (_difference, a, b) => {
  expect(createAuthorSortKey(a)).toBe(createAuthorSortKey(b));
});

it('keeps "The" at the start of a longer word', () => {
  expect(getInitial(createAuthorSortKey('Therapy?'))).toBe('T');
});

it('sorts numbers in numeric order', () => {
  expect(sortTitles(['Psalm 100', 'Psalm 23'])).toEqual([
    'Psalm 23',
    'Psalm 100',
  ]);
});

it('ignores a leading quotation mark', () => {
  expect(sortTitles(['Zion', '’Tis So Sweet', 'Abide'])).toEqual([
    'Abide',
    '’Tis So Sweet',
    'Zion',
  ]);
});

it.each(['10cc', 'Кино', '!!!'])('lists %s under #', author => {
  expect(getInitial(createAuthorSortKey(author))).toBe('#');
});
