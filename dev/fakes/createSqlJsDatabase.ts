import type { Database as SqlJsConnection, Statement } from 'sql.js';
import type {
  Database,
  SqlStatement,
  SqlValue,
} from '../../src/services/Database';

const MAX_PARAMETER_COUNT = 999;
const WRITE_STATEMENT = /^\s*(INSERT|UPDATE|DELETE)\b/i;

export interface SqlJsDatabase extends Database {
  /** Makes every read or write reject, as with a damaged file or a full disk. */
  failures: { reads: boolean; writes: boolean };
  exportFile(): Uint8Array;
}

/** Binds as react-native-sqlite-storage does on Android. */
function convertParameters(sql: string, parameters: SqlValue[]): SqlValue[] {
  if (parameters.length > MAX_PARAMETER_COUNT) {
    throw new Error(
      `Parameter count ${parameters.length} exceeds ${MAX_PARAMETER_COUNT}`,
    );
  }
  return WRITE_STATEMENT.test(sql)
    ? parameters
    : parameters.map(value => String(value ?? ''));
}

function runTransaction(
  connection: SqlJsConnection,
  statements: readonly SqlStatement[],
): void {
  const preparedBySql = new Map<string, Statement>();
  connection.run('BEGIN');
  try {
    for (const [sql, parameters = []] of statements) {
      const prepared = preparedBySql.get(sql) ?? connection.prepare(sql);
      preparedBySql.set(sql, prepared);
      prepared.run(convertParameters(sql, parameters));
    }
    connection.run('COMMIT');
  } catch (error) {
    connection.run('ROLLBACK');
    throw error;
  } finally {
    preparedBySql.forEach(prepared => prepared.free());
  }
}

/** `onCommit` runs after each batch, which resolves only when it has. */
export function createSqlJsDatabase(
  connection: SqlJsConnection,
  onCommit?: (database: SqlJsDatabase) => Promise<void>,
): SqlJsDatabase {
  connection.run('PRAGMA foreign_keys = ON');
  const database: SqlJsDatabase = {
    failures: { reads: false, writes: false },

    async queryRows<Row>(sql: string, parameters: SqlValue[] = []) {
      if (database.failures.reads) {
        throw new Error('SQLITE_IOERR: simulated read failure');
      }
      const statement = connection.prepare(sql);
      try {
        statement.bind(convertParameters(sql, parameters));
        const rows: Row[] = [];
        while (statement.step()) {
          rows.push(statement.getAsObject() as Row);
        }
        return rows;
      } finally {
        statement.free();
      }
    },

    async executeBatch(statements) {
      if (database.failures.writes) {
        throw new Error('SQLITE_FULL: simulated write failure');
      }
      runTransaction(connection, statements);
      await onCommit?.(database);
    },

    exportFile() {
      const file = connection.export();
      // export() reopens the connection, which resets its pragmas.
      connection.run('PRAGMA foreign_keys = ON');
      return file;
    },
  };
  return database;
}
