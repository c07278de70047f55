import { getTableColumns, getTableName } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Executor } from './connectDatabase';
import { createPlaceholder, type PreparedStatement, prepareStatement } from './prepareStatement';

/** Takes the values of all rows, row after row. */
type InsertStatement = PreparedStatement<unknown[], unknown>;

function createInsertStatement(table: PgTable, keys: string[], rowCount: number): InsertStatement {
  const rows = Array.from({ length: rowCount }, (_row, rowIndex) =>
    Object.fromEntries(
      keys.map((key, keyIndex) => [key, createPlaceholder(`${rowIndex * keys.length + keyIndex}`)]),
    ),
  );
  return prepareStatement(`insert_${getTableName(table)}_${rowCount}`, (executor) =>
    executor.insert(table).values(rows),
  );
}

/**
 * Declares an insert of one or more rows, with a prepared statement for each row count. Defaults do
 * not apply: a row has a value for every column but an identity column.
 */
export function prepareInsert<Table extends PgTable>(
  table: Table,
): PreparedStatement<Required<Table['$inferInsert']>[], unknown> {
  const keys = Object.entries(getTableColumns(table))
    .filter(([, column]) => !column.generatedIdentity)
    .map(([key]) => key);
  const statementsByRowCount = new Map<number, InsertStatement>();

  return (executor: Executor, rows: Record<string, unknown>[]) => {
    let insert = statementsByRowCount.get(rows.length);
    if (!insert) {
      insert = createInsertStatement(table, keys, rows.length);
      statementsByRowCount.set(rows.length, insert);
    }
    const values: unknown[] = [];
    for (const row of rows) {
      values.push(...keys.map((key) => row[key]));
    }
    return insert(executor, values);
  };
}
