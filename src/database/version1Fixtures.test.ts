import { readFileSync } from 'node:fs';
import {
  createTestArchive,
  openTestDatabase,
} from '../../test/createTestServices';
import payload from '../../test/fixtures/version1/backup.json';
import { parsePayload } from '../domain/backup/payload';
import { exportArchive, replaceArchive } from './backupRepository';
import { migrateDatabase } from './migrations';
import { findMatchingRowIds } from './searchRepository';
import { listSongSummaries } from './songRepository';

// The fixtures stand for data that users already have: never regenerate them.

async function openDatabaseFixture() {
  const database = await openTestDatabase(
    readFileSync(require.resolve('../../test/fixtures/version1/strumleaf.db')),
  );
  await migrateDatabase(database);
  return database;
}

async function restoreBackupFixture() {
  const { database } = await createTestArchive();
  await replaceArchive(database, parsePayload(payload, 1));
  return database;
}

describe.each([
  ['database', openDatabaseFixture],
  ['backup', restoreBackupFixture],
])('a version 1 %s', (_, openFixture) => {
  it('opens with every field of its songs, playlists and settings', async () => {
    expect(await exportArchive(await openFixture())).toMatchObject(payload);
  });

  it('lists its songs by author', async () => {
    const songs = await listSongSummaries(await openFixture());

    expect(songs.map(song => song.title)).toEqual([
      'Oh! Susanna',
      'Scarborough Fair',
      'Во поле берёза стояла',
    ]);
  });

  it('can be searched', async () => {
    expect(await findMatchingRowIds(await openFixture(), 'banjo')).toHaveLength(
      1,
    );
  });
});
