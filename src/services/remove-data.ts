import type { Database } from '../database/database';
import { deleteAccountRows, deleteAllRows } from '../database/delete-data';
import { reconcileAlarms } from './alarms/reconcile-alarms';
import type { AppState } from './app-state';
import { logFailure } from './log-failure';
import { readStoredState } from './read-stored-state';
import type { ServiceContext } from './service-context';
import { SYNC_NOTICE_ID } from './sync/sync-notice';

/**
 * Cancels the alarms before it deletes their rows, so that a crash in between leaves no alarm for
 * a deleted meeting. `getRemainingState` says what the planner may still see.
 */
function removeData(
  context: ServiceContext,
  getRemainingState: (state: AppState) => Partial<AppState>,
  deleteRows: (database: Database) => void,
): Promise<void> {
  const { authClient, database, locks, notifier, store } = context;
  return locks.account.runExclusive(async () => {
    context.accountVersion += 1;
    store.setState((state) => ({ account: null, calendars: [], ...getRemainingState(state) }));
    try {
      await reconcileAlarms(context);
      await locks.reconcile.runExclusive(() => deleteRows(database));
    } finally {
      store.setState(readStoredState(database));
      await reconcileAlarms(context);
    }
    await logFailure(context, 'cancel sync notice', notifier.cancel(SYNC_NOTICE_ID));
    await logFailure(context, 'dismissAll', notifier.dismissAll());
    // If the keychain is unavailable now, the next start deletes the tokens.
    await logFailure(context, 'signOut', authClient.signOut());
  });
}

/** Deletes the Google meetings, their alarms and the tokens. Manual meetings and settings stay. */
export function disconnectCalendar(context: ServiceContext): Promise<void> {
  return removeData(
    context,
    ({ meetings }) => ({ meetings: meetings.filter(({ source }) => source === 'manual') }),
    deleteAccountRows,
  );
}

/** Deletes every row and the tokens. The app returns to onboarding. */
export function deleteAllData(context: ServiceContext): Promise<void> {
  return removeData(context, () => ({ meetings: [] }), deleteAllRows);
}

/** Tokens outlive their account after a reinstall on iOS, or a crash while disconnecting. */
export function deleteOrphanedTokens(context: ServiceContext): Promise<void> {
  return context.locks.account.runExclusive(async () => {
    if (context.store.getState().account === null) await context.authClient.deleteTokens();
  });
}
