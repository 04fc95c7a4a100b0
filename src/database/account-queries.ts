import { eq, sql } from 'drizzle-orm';

import { PRIMARY_CALENDAR_ID, type Account, type Calendar } from '../domain/calendar';
import type { Database } from './database';
import { account, calendars } from './schema';
import { upsertRows } from './upsert-rows';

export function readAccount(database: Database): Account | null {
  return database.select().from(account).all()[0] ?? null;
}

export function writeAccount(database: Database, values: Account): void {
  upsertRows(database, account, [account.email], [values]);
}

/** Returns the primary calendar first, then the user's own, then the shared ones, each by name. */
export function readCalendars(database: Database): Calendar[] {
  return database
    .select()
    .from(calendars)
    .orderBy(
      sql`${calendars.id} = ${PRIMARY_CALENDAR_ID} desc`,
      sql`${calendars.isOwned} desc`,
      sql`${calendars.name} collate nocase`,
    )
    .all();
}

export function upsertCalendars(database: Database, rows: readonly Calendar[]): void {
  upsertRows(database, calendars, [calendars.id], rows);
}

export function updateCalendar(database: Database, id: string, patch: Partial<Calendar>): void {
  database.update(calendars).set(patch).where(eq(calendars.id, id)).run();
}

export function deleteCalendar(database: Database, id: string): void {
  database.delete(calendars).where(eq(calendars.id, id)).run();
}
