import { createTestArchive } from '../../test/createTestServices';
import {
  deleteSong,
  getSong,
  listAuthors,
  listSongSummaries,
  updateSongContent,
  updateSongPreferences,
} from './songRepository';

async function createArchiveWithSong(song = {}) {
  const { database, songs } = await createTestArchive({
    songs: [{ title: 'Alpha', ...song }],
  });
  return { database, song: songs[0] };
}

it('returns a song as it was stored', async () => {
  const { database, song } = await createArchiveWithSong({
    body: "[C]it's 🎸'); DROP TABLE songs; --\r\n",
    notes: '007',
  });

  expect(await getSong(database, song.id)).toEqual(song);
});

it('lists songs by author, then by title', async () => {
  const { database } = await createTestArchive({
    songs: [
      { title: 'Fourth', author: 'Zed' },
      { title: 'No. 10', author: 'the Édge' },
      { title: 'No. 9', author: 'Edge' },
      { title: 'Zulu', author: 'abe' },
    ],
  });

  const summaries = await listSongSummaries(database);

  expect(summaries.map(song => song.title)).toEqual([
    'Zulu',
    'No. 9',
    'No. 10',
    'Fourth',
  ]);
});

it('lists each author once', async () => {
  const { database } = await createTestArchive({
    songs: [
      { title: 'B', author: 'beatles' },
      { title: 'A', author: 'The Beatles' },
    ],
  });

  expect(await listAuthors(database)).toEqual(['The Beatles']);
});

it('derives the first line and chords again after an edit', async () => {
  const { database, song } = await createArchiveWithSong({ body: '[C]old' });

  await updateSongContent(database, { ...song, body: '[G]new [D]line' });

  expect(await listSongSummaries(database)).toMatchObject([
    { firstLine: 'new line', chords: ['G', 'D'] },
  ]);
});

it('changes only the given preference', async () => {
  const { database, song } = await createArchiveWithSong({
    body: '[C]hello',
    fontSize: 30,
  });

  const changes = { transpose: -2, updatedAt: '2030-01-01T00:00:00.000Z' };

  await updateSongPreferences(database, song.id, changes);

  expect(await getSong(database, song.id)).toEqual({ ...song, ...changes });
});

it('does not list a deleted song', async () => {
  const { database, song } = await createArchiveWithSong();

  await deleteSong(database, song.id);

  expect(await listSongSummaries(database)).toEqual([]);
});

it('does not return a deleted song', async () => {
  const { database, song } = await createArchiveWithSong();

  await deleteSong(database, song.id);

  expect(await getSong(database, song.id)).toBeNull();
});
