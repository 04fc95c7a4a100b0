import { getTableColumns, sql } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Database } from './database';

/**
 * Inserts `rows`, replacing those with the same `keyColumns`, through one prepared statement.
 * Values are bound as they are, so `table` must have no JSON column. drizzle's column encoders are
 * slow for thousands of rows, and would turn a null boolean into false.
 */
export function upsertRows<Table extends SQLiteTable>(
  database: Database,
  table: Table,
  keyColumns: SQLiteColumn[],
  rows: readonly Table['$inferSelect'][],
): void {
  if (rows.length === 0) return;
  const names = Object.keys(getTableColumns(table));
  const statement = database
    .insert<SQLiteTable>(table)
    .values(Object.fromEntries(names.map((name) => [name, sql`${sql.placeholder(name)}`])))
    .onConflictDoUpdate({
      target: keyColumns,
      set: Object.fromEntries(names.map((name) => [name, sql`excluded.${sql.identifier(name)}`])),
    })
    .prepare();
  for (const row of rows) statement.run(row);
}
