import fc from 'fast-check';
import { archiveArbitrary } from '../../test/archiveArbitraries';
import { createTestArchive } from '../../test/createTestServices';
import payload from '../../test/fixtures/version1/backup.json';
import {
  BACKUP_SCHEMA_VERSION,
  parsePayload,
  serializePayload,
} from '../domain/backup/payload';
import { countSongs, exportArchive, replaceArchive } from './backupRepository';
import { findMatchingRowIds } from './searchRepository';
import { deleteSong } from './songRepository';

const archive = parsePayload(payload, 1);

const localSeed = {
  songs: [{ title: 'Alpha', body: 'lantern' }, { title: 'Beta' }],
  playlists: [{ name: 'Set', songTitles: ['Alpha', 'Beta'] }],
  settings: { playableChords: ['Am'] },
};

const createSongs = (length: number) =>
  Array.from({ length }, (_, index) => ({ title: `Song ${index}` }));

it('restores any archive that the app can store exactly as it was', async () => {
  const { database: source } = await createTestArchive();
  const { database: target } = await createTestArchive(localSeed);

  await fc.assert(
    fc.asyncProperty(archiveArbitrary, async original => {
      await replaceArchive(source, original);

      const { json } = serializePayload(await exportArchive(source));
      await replaceArchive(
        target,
        parsePayload(JSON.parse(json), BACKUP_SCHEMA_VERSION),
      );

      expect(await exportArchive(target)).toEqual(original);
    }),
  );
});

it.each([199, 200, 401])(
  'exports and restores %d songs across pages',
  async songCount => {
    const { database, songs } = await createTestArchive({
      songs: createSongs(songCount),
    });

    await replaceArchive(database, await exportArchive(database));

    expect((await exportArchive(database)).songs).toEqual(songs);
  },
);

it('leaves a deleted song and its entries out of the export', async () => {
  const { database, songs } = await createTestArchive(localSeed);
  await deleteSong(database, songs[0].id);

  expect(await exportArchive(database)).toMatchObject({
    songs: [{ title: 'Beta' }],
    entries: [{ songId: songs[1].id, position: 0 }],
  });
});

it('leaves a deleted playlist and its entries out of the export', async () => {
  const { database } = await createTestArchive({
    ...localSeed,
    playlists: [...localSeed.playlists, { name: 'Kept', songTitles: [] }],
  });
  await database.executeBatch([
    ["UPDATE playlists SET deleted_at = updated_at WHERE name = 'Set'"],
  ]);

  expect(await exportArchive(database)).toMatchObject({
    playlists: [{ name: 'Kept', position: 0 }],
    entries: [],
  });
});

it('removes the replaced songs from the search index', async () => {
  const { database } = await createTestArchive(localSeed);

  await replaceArchive(database, archive);

  expect(await findMatchingRowIds(database, 'lantern')).toEqual([]);
});

it('keeps data and search index when a write fails after the songs', async () => {
  const { database } = await createTestArchive(localSeed);
  const original = await exportArchive(database);
  await database.executeBatch([
    [
      `CREATE TRIGGER fail_insert BEFORE INSERT ON playlist_entries
        BEGIN SELECT RAISE(ABORT, 'disk full'); END`,
    ],
  ]);

  await expect(replaceArchive(database, archive)).rejects.toThrow('disk full');

  expect(await exportArchive(database)).toEqual(original);
  expect(await findMatchingRowIds(database, 'lantern')).toHaveLength(1);
});

it('writes nothing when onPage throws', async () => {
  const { database } = await createTestArchive(localSeed);
  const original = await exportArchive(database);

  await expect(
    replaceArchive(database, archive, () => Promise.reject(new Error('stop'))),
  ).rejects.toThrow('stop');

  expect(await exportArchive(database)).toEqual(original);
});

it('counts the songs changed after a time', async () => {
  const { database } = await createTestArchive({
    songs: [
      { title: 'Old', updatedAt: '2026-01-01T00:00:00.000Z' },
      { title: 'New', updatedAt: '2026-03-01T00:00:00.000Z' },
    ],
  });

  expect(await countSongs(database, new Date('2026-02-01'))).toEqual({
    songCount: 2,
    changedSongCount: 1,
  });
});
