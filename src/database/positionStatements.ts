import type { SqlStatement } from '../services/Database';

/**
 * A table whose rows form lists with positions 0..n−1. The statements read
 * positions from the table, so a write that is retried later leaves no gap.
 */
export interface OrderedTable {
  name: string;
  /** Matches the rows in the list of the row with ID `?1`, and none if that row is deleted. */
  siblingCondition: string;
}

/** Decrements the positions after the row, which the caller then moves or deletes. */
export function createCloseGapStatement(
  { name, siblingCondition }: OrderedTable,
  rowId: string,
): SqlStatement {
  return [
    `UPDATE ${name} SET position = position - 1
      WHERE ${siblingCondition} AND position > (SELECT position FROM ${name} WHERE id = ?1)`,
    [rowId],
  ];
}

/** A `toPosition` past the end of the list moves the row to the end. */
export function createMoveStatements(
  table: OrderedTable,
  rowId: string,
  toPosition: number,
): SqlStatement[] {
  const { name, siblingCondition } = table;
  return [
    createCloseGapStatement(table, rowId),
    [
      `UPDATE ${name} SET position = position + 1
        WHERE ${siblingCondition} AND position >= ?2`,
      [rowId, toPosition],
    ],
    [
      `UPDATE ${name}
        SET position = min(?2, (SELECT count(*) FROM ${name} WHERE ${siblingCondition} AND id <> ?1))
        WHERE id = ?1`,
      [rowId, toPosition],
    ],
  ];
}
