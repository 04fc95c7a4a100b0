import { and, eq, isNull, lt } from 'drizzle-orm';

import type { Meeting } from '../domain/meeting';
import type { Database } from './database';
import { meetings } from './schema';
import { upsertRows } from './upsert-rows';

export function readLiveMeetingRows(database: Database): Meeting[] {
  return database.select().from(meetings).where(isNull(meetings.deletedAtMs)).all();
}

/** Returns the rows of every calendar, deleted ones included. */
export function readSyncedMeetingRows(database: Database): Meeting[] {
  return database.select().from(meetings).where(eq(meetings.source, 'google')).all();
}

export function upsertSyncedMeetingRows(database: Database, rows: readonly Meeting[]): void {
  upsertRows(database, meetings, [meetings.id, meetings.calendarId], rows);
}

export function insertMeeting(database: Database, meeting: Meeting): void {
  database.insert(meetings).values(meeting).run();
}

/** Updates every calendar's copy of the meeting. */
export function updateMeeting(database: Database, id: string, patch: Partial<Meeting>): void {
  database.update(meetings).set(patch).where(eq(meetings.id, id)).run();
}

export function deleteManualMeeting(database: Database, id: string): void {
  database
    .delete(meetings)
    .where(and(eq(meetings.id, id), eq(meetings.source, 'manual')))
    .run();
}

/** Hides a calendar's meetings but keeps their alarm settings, in case it is enabled again. */
export function softDeleteCalendarMeetings(
  database: Database,
  calendarId: string,
  deletedAtMs: number,
): void {
  database
    .update(meetings)
    .set({ deletedAtMs })
    .where(and(eq(meetings.calendarId, calendarId), isNull(meetings.deletedAtMs)))
    .run();
}

export function pruneMeetingRows(database: Database, deletedBeforeMs: number): void {
  database.delete(meetings).where(lt(meetings.deletedAtMs, deletedBeforeMs)).run();
}
