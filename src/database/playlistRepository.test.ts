import fc from 'fast-check';
import { createTestArchive } from '../../test/createTestServices';
import { moveItem } from '../domain/playlist';
import {
  appendEntries,
  appendPlaylist,
  deleteEntry,
  deletePlaylist,
  getPlaylistDetail,
  listPlaylists,
  moveEntry,
  movePlaylist,
  renamePlaylist,
} from './playlistRepository';
import { deleteSong, listSongSummaries } from './songRepository';

const TITLES = ['A', 'B', 'C', 'D', 'E'];

async function createArchive(songTitles = ['A', 'B', 'C']) {
  const { database, songs } = await createTestArchive({
    songs: TITLES.map(title => ({ title })),
    playlists: [
      { name: 'Friday', songTitles },
      { name: 'Saturday', songTitles: ['C', 'B', 'A'] },
      { name: 'Sunday', songTitles: [] },
    ],
  });
  const [friday, saturday, sunday] = (await listPlaylists(database)).map(
    ({ id }) => id,
  );
  const { items } = await getPlaylistDetail(database, friday);
  // Indexed by stored position, so that a gap or a duplicate changes the result.
  const readByPosition = async (sql, parameters = []) => {
    const values = [];
    for (const { position, value } of await database.queryRows(
      sql,
      parameters,
    )) {
      values[position] = (values[position] ?? '') + value;
    }
    return values;
  };
  return {
    database,
    friday,
    saturday,
    sunday,
    songIds: Object.fromEntries(songs.map(song => [song.title, song.id])),
    entryIds: Object.fromEntries(items.map(item => [item.title, item.id])),
    readTitles: playlistId =>
      readByPosition(
        'SELECT position, title AS value FROM playlist_entries JOIN songs ON songs.id = song_id WHERE playlist_id = ?',
        [playlistId],
      ),
    readNames: () =>
      readByPosition(
        'SELECT position, name AS value FROM playlists WHERE deleted_at IS NULL',
      ),
  };
}

describe('playlists', () => {
  it('lists each playlist with its song count', async () => {
    const { database } = await createArchive(['A']);

    expect(await listPlaylists(database)).toMatchObject([
      { name: 'Friday', songCount: 1 },
      { name: 'Saturday', songCount: 3 },
      { name: 'Sunday', songCount: 0 },
    ]);
  });

  it('stores SQL syntax in a name as text', async () => {
    const { database, friday, readNames } = await createArchive();

    await renamePlaylist(database, friday, "Rock 'n' roll; --");

    expect(await readNames()).toEqual([
      "Rock 'n' roll; --",
      'Saturday',
      'Sunday',
    ]);
  });

  it('renumbers the playlists after a move', async () => {
    const { database, sunday, readNames } = await createArchive();

    await movePlaylist(database, sunday, 0);

    expect(await readNames()).toEqual(['Sunday', 'Friday', 'Saturday']);
  });

  it('leaves no gap after a deletion and an append', async () => {
    const { database, friday, readNames } = await createArchive();

    await deletePlaylist(database, friday);
    await appendPlaylist(database, 'Monday');

    expect(await readNames()).toEqual(['Saturday', 'Sunday', 'Monday']);
  });

  it('ignores a move or a second deletion of a deleted playlist', async () => {
    const { database, friday, readNames } = await createArchive();
    await deletePlaylist(database, friday);

    await deletePlaylist(database, friday);
    await movePlaylist(database, friday, 1);

    expect(await readNames()).toEqual(['Saturday', 'Sunday']);
  });

  it('deletes the entries of a deleted playlist and keeps the songs', async () => {
    const { database, friday, readTitles } = await createArchive();

    await deletePlaylist(database, friday);

    expect(await getPlaylistDetail(database, friday)).toBeNull();
    expect(await readTitles(friday)).toEqual([]);
    expect(await listSongSummaries(database)).toHaveLength(TITLES.length);
  });
});

describe('entries', () => {
  it('appends songs in the given order', async () => {
    const { database, friday, songIds, readTitles } = await createArchive();

    await appendEntries(database, friday, [songIds.E, songIds.D]);

    expect(await readTitles(friday)).toEqual(['A', 'B', 'C', 'E', 'D']);
  });

  it('skips present and deleted songs without leaving a gap', async () => {
    const { database, friday, songIds, readTitles } = await createArchive();
    await deleteSong(database, songIds.D);

    await appendEntries(database, friday, [songIds.A, songIds.D, songIds.E]);

    expect(await readTitles(friday)).toEqual(['A', 'B', 'C', 'E']);
  });

  it('removes an entry from its own playlist only', async () => {
    const { database, friday, saturday, entryIds, readTitles } =
      await createArchive();

    await deleteEntry(database, friday, entryIds.B);

    expect(await readTitles(friday)).toEqual(['A', 'C']);
    expect(await readTitles(saturday)).toEqual(['C', 'B', 'A']);
  });

  it('removes a deleted song from every playlist', async () => {
    const { database, friday, saturday, songIds, readTitles } =
      await createArchive();

    await deleteSong(database, songIds.A);

    expect(await readTitles(friday)).toEqual(['B', 'C']);
    expect(await readTitles(saturday)).toEqual(['C', 'B']);
  });

  it('rolls back a move whose last position update fails', async () => {
    const { database, friday, entryIds, readTitles } = await createArchive();
    await database.executeBatch([
      [
        `CREATE TRIGGER fail_move BEFORE UPDATE ON playlist_entries WHEN NEW.position = 0
        BEGIN SELECT RAISE(ABORT, 'simulated failure'); END`,
      ],
    ]);

    await expect(moveEntry(database, friday, entryIds.C, 0)).rejects.toThrow(
      'simulated failure',
    );

    expect(await readTitles(friday)).toEqual(['A', 'B', 'C']);
  });

  it('matches an array under any moves and removals, including stale ones', async () => {
    const operation = fc.record({
      title: fc.constantFrom(...TITLES),
      // null removes the entry.
      toPosition: fc.option(fc.nat(TITLES.length + 1)),
    });
    await fc.assert(
      fc.asyncProperty(fc.array(operation), async operations => {
        const { database, friday, saturday, entryIds, readTitles } =
          await createArchive(TITLES);
        let expected = TITLES;

        for (const { title, toPosition } of operations) {
          if (toPosition === null) {
            await deleteEntry(database, friday, entryIds[title]);
            expected = expected.filter(other => other !== title);
          } else {
            await moveEntry(database, friday, entryIds[title], toPosition);
            const index = expected.indexOf(title);
            expected =
              index < 0 ? expected : moveItem(expected, index, toPosition);
          }
        }

        expect(await readTitles(friday)).toEqual(expected);
        expect(await readTitles(saturday)).toEqual(['C', 'B', 'A']);
      }),
      { numRuns: 50 },
    );
  });
});
