import { drizzle } from 'drizzle-orm/expo-sqlite/driver';
import {
  openDatabaseSync,
  type SQLiteBindParams,
  type SQLiteDatabase,
  type SQLiteExecuteSyncResult,
  type SQLiteStatement,
} from 'expo-sqlite';

import type { Database } from '../../database/database';

const DATABASE_NAME = 'meeting-alarm.db';
const MAX_STATEMENT_COUNT = 64;

type CompletedResult = Pick<
  SQLiteExecuteSyncResult<unknown>,
  'changes' | 'lastInsertRowId' | 'getAllSync' | 'getFirstSync'
>;

/** Reads every row, because a statement that is left on a row keeps its read lock. */
function completeResult(result: SQLiteExecuteSyncResult<unknown>): CompletedResult {
  const rows = result.getAllSync();
  return {
    changes: result.changes,
    lastInsertRowId: result.lastInsertRowId,
    getAllSync: () => rows,
    getFirstSync: () => rows[0] ?? null,
  };
}

/**
 * drizzle prepares a statement for each query and never finalizes it, and expo-sqlite retains every
 * statement until it is finalized. This client reuses statements and bounds their number.
 */
function createCachingClient(connection: SQLiteDatabase): SQLiteDatabase {
  const statementsBySql = new Map<string, SQLiteStatement>();

  function getStatement(sql: string): SQLiteStatement {
    if (!statementsBySql.has(sql) && statementsBySql.size === MAX_STATEMENT_COUNT) {
      statementsBySql.forEach((statement) => statement.finalizeSync());
      statementsBySql.clear();
    }
    const statement = statementsBySql.get(sql) ?? connection.prepareSync(sql);
    statementsBySql.set(sql, statement);
    return statement;
  }

  function execute(
    sql: string,
    run: (statement: SQLiteStatement) => SQLiteExecuteSyncResult<unknown>,
  ): CompletedResult {
    const statement = getStatement(sql);
    try {
      return completeResult(run(statement));
    } catch (error) {
      // A failed statement reports its error again when it is finalized, so it leaves the cache now.
      statementsBySql.delete(sql);
      statement.finalizeSync();
      throw error;
    }
  }

  const client = {
    prepareSync: (sql: string) => ({
      executeSync: (params: SQLiteBindParams) =>
        execute(sql, (statement) => statement.executeSync(params)),
      executeForRawResultSync: (params: SQLiteBindParams) =>
        execute(sql, (statement) => statement.executeForRawResultSync(params)),
    }),
  };
  // drizzle's driver calls no other member of its client.
  return client as unknown as SQLiteDatabase;
}

export function openDatabase(): Database {
  return drizzle(createCachingClient(openDatabaseSync(DATABASE_NAME)));
}
