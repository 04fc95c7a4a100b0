import { deleteCalendar, readCalendars, upsertCalendars } from '../../database/account-queries';
import type { Database } from '../../database/database';
import { softDeleteCalendarMeetings } from '../../database/meeting-queries';
import { createCalendar, type CalendarInfo } from '../../domain/calendar';
import { reconcileAlarms } from '../alarms/reconcile-alarms';
import { readAccountState, readMeetingState } from '../read-stored-state';
import type { ServiceContext } from '../service-context';
import { toSyncError, type SyncResult } from './sync-result';

/** Keeps each listed calendar's switch and sync state, and hides the meetings of the others. */
export function writeCalendarList(database: Database, listed: CalendarInfo[], nowMs: number): void {
  const storedById = new Map(readCalendars(database).map((calendar) => [calendar.id, calendar]));
  const listedIds = new Set(listed.map(({ id }) => id));
  database.transaction((transaction) => {
    upsertCalendars(
      transaction,
      listed.map((info) => ({ ...(storedById.get(info.id) ?? createCalendar(info)), ...info })),
    );
    for (const id of storedById.keys()) {
      if (listedIds.has(id)) continue;
      deleteCalendar(transaction, id);
      softDeleteCalendarMeetings(transaction, id, nowMs);
    }
  });
}

/** Reads the account's calendars from Google. It never rejects; a failure keeps the stored list. */
export async function refreshCalendarList(context: ServiceContext): Promise<SyncResult> {
  const { accountVersion, calendarSource, clock, database, store } = context;
  if (store.getState().account === null) return { type: 'notConnected' };
  if (!store.getState().isOnline) return { type: 'offline' };
  try {
    const { calendars } = await calendarSource.listCalendars();
    if (context.accountVersion !== accountVersion) return { type: 'notConnected' };
    writeCalendarList(database, calendars, clock.getNowMs());
    store.setState({ ...readAccountState(database), ...readMeetingState(database) });
    await reconcileAlarms(context);
    return { type: 'synced' };
  } catch (error) {
    return { type: 'failed', code: toSyncError(context, error).code };
  }
}
