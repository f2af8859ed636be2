import SQLite, { type SQLiteDatabase } from 'react-native-sqlite-storage';
import type { Database, SqlStatement, SqlValue } from '../services/Database';

// The library's type declarations omit sqlBatch.
interface Connection extends SQLiteDatabase {
  sqlBatch(statements: [string, SqlValue[]][]): Promise<unknown>;
}

// Android's backup rules name this file. On iOS the default location is
// excluded from device backups.
const DATABASE_FILE = { name: 'strumleaf.db', location: 'Library' } as const;

async function openConnection(): Promise<Connection> {
  SQLite.enablePromise(true);
  // The promise from openDatabase resolves before the file is open, and after a
  // failed open no statement settles. Only its callbacks report the result.
  const connection = await new Promise<SQLiteDatabase>((resolve, reject) => {
    SQLite.openDatabase(DATABASE_FILE, resolve, reject);
  });
  await connection.executeSql('PRAGMA foreign_keys = ON');
  return connection as Connection;
}

export function createSqliteDatabase(): Database {
  let pendingConnection: Promise<Connection> | null = null;

  function getConnection(): Promise<Connection> {
    pendingConnection ??= openConnection().catch((error: unknown) => {
      // The next call opens the file again, which is what Retry relies on.
      pendingConnection = null;
      throw error;
    });
    return pendingConnection;
  }

  return {
    async queryRows<Row>(sql: string, parameters: SqlValue[] = []) {
      const connection = await getConnection();
      const [result] = await connection.executeSql(sql, parameters);
      return result.rows.raw() as Row[];
    },
    async executeBatch(statements: readonly SqlStatement[]) {
      const connection = await getConnection();
      await connection.sqlBatch(
        statements.map(([sql, parameters = []]) => [sql, parameters]),
      );
    },
  };
}
