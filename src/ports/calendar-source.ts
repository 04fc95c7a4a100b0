import type { CalendarInfo, CalendarSnapshot } from '../domain/calendar';

export interface CalendarList {
  accountEmail: string;
  /** The primary calendar is first and has the id `PRIMARY_CALENDAR_ID`. */
  calendars: CalendarInfo[];
}

export type ChangeCheck = { hasChanges: true } | { hasChanges: false; syncToken: string };

export interface SnapshotWindow {
  fromMs: number;
  untilMs: number;
}

/** Every method rejects with a `SyncError`. */
export interface CalendarSource {
  listCalendars(): Promise<CalendarList>;
  /** Makes one request. A `syncToken` that the server rejects counts as a change. */
  checkForChanges(calendarId: string, syncToken: string): Promise<ChangeCheck>;
  /** Resolves only after the last page. */
  fetchSnapshot(calendarId: string, window: SnapshotWindow): Promise<CalendarSnapshot>;
}
