import { NativeModules } from 'react-native';
import type { Database } from '../services/Database';

type Callback = (value?: unknown) => void;
type Batch = { executes: { sql: string }[] };

/** Runs the library's JavaScript over a stand-in for its native module. */
function createFixture({ failedOpenCount = 0, failingSql = '' } = {}) {
  const executedSql: string[] = [];
  let openCount = 0;
  NativeModules.SQLite = {
    open(_options: unknown, onSuccess: Callback, onError: Callback) {
      openCount += 1;
      setImmediate(openCount > failedOpenCount ? onSuccess : onError);
    },
    backgroundExecuteSqlBatch({ executes }: Batch, onSuccess: Callback) {
      const results = executes.map(({ sql }) => {
        executedSql.push(sql);
        return sql === failingSql
          ? { type: 'error', result: { message: 'disk I/O error' } }
          : { type: 'success', result: { rows: [{ sql }] } };
      });
      setImmediate(onSuccess, results);
    },
  };
  let database!: Database;
  // The library keeps its open connections in module state.
  jest.isolateModules(() => {
    database = require('./sqliteDatabase').createSqliteDatabase();
  });
  return { database, executedSql };
}

it('enables foreign keys before the first batch', async () => {
  const { database, executedSql } = createFixture();

  await database.executeBatch([['DELETE FROM songs']]);

  expect(executedSql.slice(-4)).toEqual([
    'PRAGMA foreign_keys = ON',
    'BEGIN',
    'DELETE FROM songs',
    'COMMIT',
  ]);
});

it('rejects a query when the file cannot be opened', async () => {
  const { database } = createFixture({ failedOpenCount: 1 });

  await expect(database.queryRows('SELECT 2')).rejects.toThrow(
    'Could not open database',
  );
});

it('opens the file again after a failed open', async () => {
  const { database } = createFixture({ failedOpenCount: 1 });
  await database.queryRows('SELECT 2').catch(() => null);

  expect(await database.queryRows('SELECT 2')).toEqual([{ sql: 'SELECT 2' }]);
});

it('rolls back and rejects a batch with a failing statement', async () => {
  const failingSql = 'DELETE FROM songs';
  const { database, executedSql } = createFixture({ failingSql });

  await expect(database.executeBatch([[failingSql]])).rejects.toMatchObject({
    message: 'disk I/O error',
  });
  expect(executedSql.at(-1)).toBe('ROLLBACK');
});
