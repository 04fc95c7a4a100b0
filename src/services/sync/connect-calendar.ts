import { writeAccount } from '../../database/account-queries';
import { deleteAccountRows } from '../../database/delete-data';
import type { SyncErrorCode } from '../../domain/calendar';
import type { SignInResult } from '../../ports/auth-client';
import type { CalendarList } from '../../ports/calendar-source';
import { logFailure } from '../log-failure';
import { readStoredState } from '../read-stored-state';
import type { ServiceContext } from '../service-context';
import { writeCalendarList } from './calendar-list';
import { syncCalendars } from './sync-calendars';
import { toSyncError } from './sync-result';

export type ConnectResult =
  { type: 'connected' } | { type: 'cancelled' } | { type: 'failed'; code: ConnectErrorCode };

export type ConnectErrorCode =
  SyncErrorCode | Exclude<SignInResult, 'signedIn' | 'cancelled'> | 'notConfigured';

/** Asks the user whether `nextEmail` should replace the connected `currentEmail`. */
type ConfirmReplacement = (emails: { currentEmail: string; nextEmail: string }) => Promise<boolean>;

/** The same account keeps its meetings and choices. Another account replaces them. */
function storeAccount(context: ServiceContext, { accountEmail, calendars }: CalendarList): void {
  const { clock, database, store } = context;
  database.transaction((transaction) => {
    if (store.getState().account?.email !== accountEmail) {
      deleteAccountRows(transaction);
      writeAccount(transaction, { email: accountEmail, notifiedProblem: null });
    }
    writeCalendarList(transaction, calendars, clock.getNowMs());
  });
  store.setState(readStoredState(database));
}

/** Stores the account of the new tokens. Unless that succeeds, it deletes them. */
async function adoptAccount(
  context: ServiceContext,
  confirmReplacement: ConfirmReplacement,
): Promise<ConnectResult> {
  const { authClient, calendarSource, store } = context;
  let isStored = false;
  try {
    const list = await calendarSource.listCalendars();
    const nextEmail = list.accountEmail;
    const currentEmail = store.getState().account?.email ?? nextEmail;
    if (currentEmail !== nextEmail && !(await confirmReplacement({ currentEmail, nextEmail }))) {
      return { type: 'cancelled' };
    }
    storeAccount(context, list);
    context.accountVersion += 1;
    isStored = true;
    return { type: 'connected' };
  } finally {
    if (!isStored) await logFailure(context, 'deleteTokens', authClient.deleteTokens());
  }
}

async function signIn(
  context: ServiceContext,
  confirmReplacement: ConfirmReplacement,
): Promise<ConnectResult> {
  const { authClient, locks } = context;
  if (!authClient.isConfigured) return { type: 'failed', code: 'notConfigured' };
  const result = await authClient.signIn();
  if (result === 'cancelled') return { type: 'cancelled' };
  if (result !== 'signedIn') return { type: 'failed', code: result };

  // The new tokens may be another account's. No sync may use them until that is known.
  context.accountVersion += 1;
  return locks.sync.runExclusive(() => adoptAccount(context, confirmReplacement));
}

/**
 * Signs in, for the first time or to reconnect. It never rejects. It resolves as soon as the
 * account is known; the first sync goes on in the background. Without `confirmReplacement`, another
 * account never replaces the connected one.
 */
export function connectCalendar(
  context: ServiceContext,
  confirmReplacement: ConfirmReplacement = () => Promise.resolve(false),
): Promise<ConnectResult> {
  return context.locks.account.runExclusive(async (): Promise<ConnectResult> => {
    try {
      const result = await signIn(context, confirmReplacement);
      if (result.type === 'connected') void syncCalendars(context, { isUserRequested: true });
      return result;
    } catch (error) {
      return { type: 'failed', code: toSyncError(context, error).code };
    }
  });
}
