export type SqlValue = string | number | null;

export type SqlStatement = readonly [sql: string, parameters?: SqlValue[]];

/**
 * SQLite as the oldest supported phone provides it: version 3.9, one statement
 * a string, at most 999 parameters. Foreign keys are enforced.
 */
export interface Database {
  /** Android binds the parameters of a SELECT as TEXT, and null as ''. */
  queryRows<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  /** Runs all statements in one transaction, or none of them. */
  executeBatch(statements: readonly SqlStatement[]): Promise<void>;
}
