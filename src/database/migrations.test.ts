import {
  createTestArchive,
  openTestDatabase,
} from '../../test/createTestServices';
import { migrateDatabase, NewerSchemaError } from './migrations';
import { getSettings } from './settingsRepository';
import { listSongSummaries } from './songRepository';

it('creates the default settings in a new database', async () => {
  const database = await openTestDatabase();

  await migrateDatabase(database);

  expect(await getSettings(database)).toEqual({
    playableChords: [],
    defaultFontSize: 20,
    defaultScrollSpeed: 3,
  });
});

it('leaves a current database unchanged', async () => {
  const { database } = await createTestArchive({ songs: [{ title: 'Alpha' }] });

  await migrateDatabase(database);

  expect(await listSongSummaries(database)).toHaveLength(1);
});

it('rejects a database from a newer app', async () => {
  const { database } = await createTestArchive();
  await database.executeBatch([['PRAGMA user_version = 99']]);

  await expect(migrateDatabase(database)).rejects.toThrow(NewerSchemaError);
});

it('applies nothing of a migration that fails', async () => {
  const database = await openTestDatabase();
  await database.executeBatch([['CREATE TABLE settings (id)']]);

  await expect(migrateDatabase(database)).rejects.toThrow('already exists');

  expect(await database.queryRows('SELECT name FROM sqlite_master')).toEqual([
    { name: 'settings' },
  ]);
});
