import { SECOND_MS } from './domain/duration';
import { getServiceContext } from './get-service-context';
import { reconcileAlarms } from './services/alarms/reconcile-alarms';
import type { ServiceDependencies } from './services/app-dependencies';
import { syncCalendars } from './services/sync/sync-calendars';

/** Android enqueues the next run only after this one has finished, so it must always finish. */
const TASK_TIMEOUT_MS = 120 * SECOND_MS;

async function syncInBackground(dependencies: ServiceDependencies): Promise<boolean> {
  try {
    const context = getServiceContext(dependencies);
    // The OS may end the task during a slow request, so the horizon is rolled first.
    await reconcileAlarms(context);
    return (await syncCalendars(context)).type !== 'failed';
  } catch (error) {
    dependencies.logger.logError('runBackgroundTask failed', error);
    return false;
  }
}

/** Syncs and reconciles with no screen rendered. Resolves to false on a failure or a timeout. */
export function runBackgroundTask(dependencies: ServiceDependencies): Promise<boolean> {
  return new Promise((resolve) => {
    const cancelTimer = dependencies.clock.startTimer(TASK_TIMEOUT_MS, () => resolve(false));
    void syncInBackground(dependencies).then(resolve).finally(cancelTimer);
  });
}
