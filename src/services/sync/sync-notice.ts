import { writeAccount } from '../../database/account-queries';
import { getNotifiableProblem } from '../../domain/sync/sync-policy';
import { readAccountState } from '../read-stored-state';
import type { ServiceContext } from '../service-context';

export const SYNC_NOTICE_ID = 'sync';

/** Posts one notification when a sync problem begins, and removes it when the problem ends. */
export async function updateSyncNotice(context: ServiceContext): Promise<void> {
  const { accountVersion, clock, database, notifier, store } = context;
  const { account, calendars } = store.getState();
  const problem = getNotifiableProblem(calendars, clock.getNowMs());
  if (account === null || problem === account.notifiedProblem) return;

  if (problem === null) {
    await notifier.cancel(SYNC_NOTICE_ID);
  } else {
    const notice = context.getTexts().getNotice(problem === 'failing' ? 'syncFailing' : problem);
    await notifier.show({ id: SYNC_NOTICE_ID, ...notice });
  }
  if (context.accountVersion !== accountVersion) return;
  writeAccount(database, { ...account, notifiedProblem: problem });
  store.setState(readAccountState(database));
}
