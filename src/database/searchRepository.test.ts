import fc from 'fast-check';
import { createTestArchive } from '../../test/createTestServices';
import { findMatchingRowIds, getSearchResults } from './searchRepository';
import { deleteSong, updateSongContent } from './songRepository';

async function searchSongs(database, query) {
  return getSearchResults(
    database,
    query,
    await findMatchingRowIds(database, query),
  );
}

async function searchTitles(database, query) {
  return (await searchSongs(database, query)).map(result => result.song.title);
}

it.each([
  ['a word prefix', { body: 'after midnight' }, 'MIDN'],
  ['a word split by a chord', { body: 'lan[G]tern light' }, 'lantern'],
  ['an author without accents', { author: 'Édith Łukasz' }, 'edith lukasz'],
  ['ß as ss', { body: 'die Straße' }, 'strasse'],
  ['ё as е', { body: 'берёза' }, 'Береза'],
  ['another apostrophe style', { body: 'don’t go' }, "don't"],
  ['a word without its apostrophe', { body: 'don’t go' }, 'dont'],
  ['an elided word', { body: 'l’amour' }, 'amour'],
  ['CJK text inside a line', { body: '好一朵美丽的茉莉花' }, '茉莉花'],
  ['the last CJK character of a line', { body: '好一朵美丽的茉莉花' }, '花'],
  ['notes', { notes: 'Capo on the second fret' }, 'capo'],
  ['terms in different fields', { author: 'Abe', body: 'rain' }, 'abe rain'],
  ['FTS operators as words', { body: 'near or not' }, 'NEAR OR NOT'],
  ['a query with punctuation', { body: 'café noir' }, 'caf" -noir*'],
])('finds %s', async (_description, fields, query) => {
  const { database } = await createTestArchive({
    songs: [
      { title: 'Expected', ...fields },
      { title: 'Other', body: 'far or wide' },
    ],
  });

  expect(await searchTitles(database, query)).toEqual(['Expected']);
});

it('does not match chords', async () => {
  const { database } = await createTestArchive({
    songs: [{ title: 'One', body: '[Em]rain' }],
  });

  expect(await searchTitles(database, 'em')).toEqual([]);
});

it('ranks title matches first', async () => {
  const { database } = await createTestArchive({
    songs: [
      { title: 'Alpha', author: 'Abe', body: 'midnight' },
      { title: 'Midnight', author: 'Zed' },
    ],
  });

  expect(await searchTitles(database, 'midnight')).toEqual([
    'Midnight',
    'Alpha',
  ]);
});

it('labels a snippet from the notes', async () => {
  const { database } = await createTestArchive({
    songs: [{ title: 'One', notes: 'play slow' }],
  });

  const [{ snippet }] = await searchSongs(database, 'slow');

  expect(snippet.map(span => span.text).join('')).toBe('Notes: play slow');
});

it('replaces the indexed words after an edit', async () => {
  const { database, songs } = await createTestArchive({
    songs: [{ title: 'One', body: 'rain' }],
  });

  await updateSongContent(database, { ...songs[0], body: 'snow' });

  expect(await searchTitles(database, 'rain')).toEqual([]);
  expect(await searchTitles(database, 'snow')).toEqual(['One']);
});

it('does not count a deleted song', async () => {
  const { database, songs } = await createTestArchive({
    songs: [{ title: 'One' }],
  });

  await deleteSong(database, songs[0].id);

  expect(await findMatchingRowIds(database, 'one')).toEqual([]);
});

it('accepts any query', async () => {
  const { database } = await createTestArchive({
    songs: [{ title: 'One', body: 'rain' }],
  });
  const fragment = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.constantFrom(
      '"',
      '*',
      '(',
      ' OR ',
      ' NEAR/2 ',
      'title:',
      '-',
      '^',
      'rain',
      '\ud800',
    ),
  );

  await fc.assert(
    fc.asyncProperty(fc.array(fragment, { maxLength: 80 }), async fragments => {
      await expect(
        searchSongs(database, fragments.join('')),
      ).resolves.toBeInstanceOf(Array);
    }),
  );
});
