import { updateCalendar } from '../../database/account-queries';
import { softDeleteCalendarMeetings } from '../../database/meeting-queries';
import { createCalendar } from '../../domain/calendar';
import { reconcileAlarms } from '../alarms/reconcile-alarms';
import { readAccountState, readMeetingState } from '../read-stored-state';
import type { ServiceContext } from '../service-context';
import { syncCalendars } from './sync-calendars';

/**
 * Enabling resolves after the calendar's first sync, whose failure is stored on the calendar.
 * Disabling hides its meetings at once. Rejects, changing nothing, if the write fails.
 */
export async function setCalendarEnabled(
  context: ServiceContext,
  calendarId: string,
  isEnabled: boolean,
): Promise<void> {
  const { clock, database, store } = context;
  const calendar = store.getState().calendars.find(({ id }) => id === calendarId);
  if (calendar === undefined || calendar.isEnabled === isEnabled) return;
  database.transaction((transaction) => {
    updateCalendar(transaction, calendarId, { ...createCalendar(calendar), isEnabled });
    if (!isEnabled) softDeleteCalendarMeetings(transaction, calendarId, clock.getNowMs());
  });
  store.setState({ ...readAccountState(database), ...readMeetingState(database) });
  await (isEnabled ? syncCalendars(context, { isUserRequested: true }) : reconcileAlarms(context));
}
