import { eq, inArray, sql } from 'drizzle-orm';

import type { Database } from './database';
import { account, alarmInstances, calendars, meetings, seriesOverrides, settings } from './schema';

/** Deletes the account with its calendars, meetings, series choices and alarm history. */
export function deleteAccountRows(database: Database): void {
  const isSynced = eq(meetings.source, 'google');
  database.transaction((transaction) => {
    const syncedIds = transaction.select({ id: meetings.id }).from(meetings).where(isSynced);
    transaction.delete(alarmInstances).where(inArray(alarmInstances.meetingId, syncedIds)).run();
    transaction.delete(meetings).where(isSynced).run();
    for (const table of [seriesOverrides, calendars, account]) transaction.delete(table).run();
  });
}

export function deleteAllRows(database: Database): void {
  database.transaction((transaction) => {
    for (const table of [alarmInstances, meetings, seriesOverrides, calendars, account, settings]) {
      transaction.delete(table).run();
    }
  });
}

/** Makes SQLite overwrite deleted rows, which would otherwise stay readable in the file. */
export function enableSecureDelete(database: Database): void {
  database.values(sql`PRAGMA secure_delete = ON`);
}
