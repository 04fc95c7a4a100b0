import { updateCalendar } from '../../database/account-queries';
import { readSyncedMeetingRows, upsertSyncedMeetingRows } from '../../database/meeting-queries';
import { readSeriesOverrides, writeSeriesOverrides } from '../../database/series-queries';
import type { Calendar, CalendarSnapshot } from '../../domain/calendar';
import { mergeSnapshot } from '../../domain/sync/merge-snapshot';
import { selectMeetingsAfterUpsert } from '../../domain/sync/select-meetings';
import {
  getFailurePatch,
  getSnapshotWindow,
  getSuccessPatch,
  isSnapshotDue,
} from '../../domain/sync/sync-policy';
import { readAccountState } from '../read-stored-state';
import type { ServiceContext } from '../service-context';
import { toSyncError } from './sync-result';

export function patchCalendar(context: ServiceContext, id: string, patch: Partial<Calendar>): void {
  updateCalendar(context.database, id, patch);
  context.store.setState(readAccountState(context.database));
}

/** Stores the meetings and the token in one transaction. Returns true if a meeting changed. */
function commitSnapshot(
  { clock, database, randomSource, store }: ServiceContext,
  calendar: Calendar,
  snapshot: CalendarSnapshot,
): boolean {
  const nowMs = clock.getNowMs();
  const { meetings, seriesOverrides } = store.getState();
  const storedRows = readSyncedMeetingRows(database);
  const { changedRows, previousSeriesKeys } = mergeSnapshot({
    calendar,
    snapshot,
    storedRows,
    timeZone: clock.getTimeZone(),
    nowMs,
    createId: () => randomSource.createUuid(),
  });
  database.transaction((transaction) => {
    upsertSyncedMeetingRows(transaction, changedRows);
    for (const [seriesKey, previousKey] of previousSeriesKeys) {
      const overrides = seriesOverrides.get(previousKey);
      if (overrides !== undefined && !seriesOverrides.has(seriesKey)) {
        writeSeriesOverrides(transaction, seriesKey, overrides);
      }
    }
    updateCalendar(transaction, calendar.id, {
      ...getSuccessPatch(snapshot.syncToken, nowMs),
      lastSnapshotAtMs: nowMs,
      skippedEventCount: snapshot.skippedEventIds.length,
    });
  });
  const hasChanges = changedRows.length > 0;
  const manualRows = meetings.filter(({ source }) => source === 'manual');
  store.setState({
    ...readAccountState(database),
    ...(hasChanges && {
      meetings: selectMeetingsAfterUpsert([...manualRows, ...storedRows], changedRows),
      seriesOverrides: readSeriesOverrides(database),
    }),
  });
  return hasChanges;
}

/**
 * Syncs one calendar. The sync token only detects a change; a snapshot is the only writer of
 * meetings. A failure is stored on the calendar and leaves its meetings and alarms as they are.
 * Resolves to true if a meeting changed.
 */
export async function syncCalendar(
  context: ServiceContext,
  calendar: Calendar,
  forcesSnapshot: boolean,
): Promise<boolean> {
  const { accountVersion, calendarSource, clock, store } = context;
  const { id, syncToken } = calendar;
  // The user may disconnect the account or disable the calendar while a request is in flight.
  const isDiscarded = (): boolean =>
    context.accountVersion !== accountVersion ||
    !store.getState().calendars.some((stored) => stored.id === id && stored.isEnabled);

  try {
    if (syncToken !== null && !forcesSnapshot && !isSnapshotDue(calendar, clock.getNowMs())) {
      const check = await calendarSource.checkForChanges(id, syncToken);
      if (isDiscarded()) return false;
      if (!check.hasChanges) {
        patchCalendar(context, id, getSuccessPatch(check.syncToken, clock.getNowMs()));
        return false;
      }
      patchCalendar(context, id, { syncToken: null });
    }
    const window = getSnapshotWindow(store.getState().settings.pausedUntilMs, clock.getNowMs());
    const snapshot = await calendarSource.fetchSnapshot(id, window);
    if (isDiscarded()) return false;
    return commitSnapshot(context, calendar, snapshot);
  } catch (error) {
    if (isDiscarded()) return false;
    const failure = toSyncError(context, error);
    patchCalendar(context, id, getFailurePatch(calendar, failure, clock.getNowMs()));
    return false;
  }
}
