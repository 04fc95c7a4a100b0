import { PRIMARY_CALENDAR_ID } from '../../domain/calendar';
import { isBackingOff, summarizeSync } from '../../domain/sync/sync-policy';
import { pruneHistory } from '../alarms/alarm-history';
import { reconcileAlarms } from '../alarms/reconcile-alarms';
import { logFailure } from '../log-failure';
import type { ServiceContext } from '../service-context';
import { refreshCalendarList } from './calendar-list';
import { updateSyncNotice } from './sync-notice';
import { patchCalendar, syncCalendar } from './sync-calendar';
import { toSyncError, type SyncResult } from './sync-result';

export interface SyncOptions {
  /** True if the user asked for the sync: it takes a snapshot and ignores a rate-limit backoff. */
  isUserRequested: boolean;
}

/** Going offline explains a connection failure, so it does not count towards the failure notice. */
function resetFailureTimes(context: ServiceContext): void {
  for (const { id, lastError, failingSinceMs } of context.store.getState().calendars) {
    const isConnectionFailure = lastError === 'network' || lastError === 'timeout';
    if (isConnectionFailure && failingSinceMs !== null) {
      patchCalendar(context, id, { failingSinceMs: null });
    }
  }
}

async function syncEnabledCalendars(
  context: ServiceContext,
  { isUserRequested }: SyncOptions,
): Promise<SyncResult> {
  const { clock, networkMonitor, store } = context;
  const isOnline = await networkMonitor.isOnline();
  store.setState({ isOnline });
  if (store.getState().account === null) return { type: 'notConnected' };
  if (!isOnline) {
    resetFailureTimes(context);
    return { type: 'offline' };
  }

  store.setState({ isSyncing: true });
  const dueCalendars = store
    .getState()
    .calendars.filter((calendar) => calendar.isEnabled)
    .filter((calendar) => isUserRequested || !isBackingOff(calendar, clock.getNowMs()));
  await Promise.all(
    dueCalendars.map(async (calendar) => {
      const hasChanges = await syncCalendar(context, calendar, isUserRequested);
      // A cancelled meeting must not ring while a slower calendar is still syncing.
      if (hasChanges && dueCalendars.length > 1) await reconcileAlarms(context);
    }),
  );

  // A calendar that was deleted or is no longer shared answers 404. Only the list can confirm that.
  const hasMissingCalendar = store
    .getState()
    .calendars.some(({ id, lastError }) => id !== PRIMARY_CALENDAR_ID && lastError === 'notFound');
  if (hasMissingCalendar) await refreshCalendarList(context);

  await logFailure(context, 'updateSyncNotice', updateSyncNotice(context));
  const { account, calendars } = store.getState();
  if (account === null) return { type: 'notConnected' };
  const { error } = summarizeSync(calendars);
  return error === null ? { type: 'synced' } : { type: 'failed', code: error };
}

async function runSync(context: ServiceContext, options: SyncOptions): Promise<SyncResult> {
  try {
    pruneHistory(context);
    return await syncEnabledCalendars(context, options);
  } catch (error) {
    return { type: 'failed', code: toSyncError(context, error).code };
  } finally {
    // The horizon moves with time, so a failed or unchanged sync reconciles too.
    await reconcileAlarms(context);
    context.store.setState({ isSyncing: false });
  }
}

/**
 * Syncs every enabled calendar, then reconciles the alarms. It never rejects. Automatic callers
 * share a running sync. The user's request runs after it, since it may predate the user's change.
 */
export function syncCalendars(
  context: ServiceContext,
  options: SyncOptions = { isUserRequested: false },
): Promise<SyncResult> {
  if (context.pendingSync !== null && !options.isUserRequested) return context.pendingSync;
  const sync = context.locks.sync
    .runExclusive(() => runSync(context, options))
    .finally(() => {
      if (context.pendingSync === sync) context.pendingSync = null;
    });
  context.pendingSync = sync;
  return sync;
}
