import { sql } from 'drizzle-orm';

import type { Database } from './database';
import { MIGRATIONS } from './migrations/migrations';

/** Applies the missing migrations in one transaction. A failure leaves the file unchanged. */
export function migrateDatabase(database: Database): void {
  const version = database.values<[number]>(sql`PRAGMA user_version`)[0]?.[0] ?? 0;
  if (version > MIGRATIONS.length) {
    throw new Error(`user_version must be at most ${MIGRATIONS.length}, got ${version}`);
  }
  if (version === MIGRATIONS.length) return;
  database.transaction((transaction) => {
    for (const statement of MIGRATIONS.slice(version).flat()) transaction.run(sql.raw(statement));
    transaction.run(sql.raw(`PRAGMA user_version = ${MIGRATIONS.length}`));
  });
}
