import { MINUTE_MS } from '../domain/duration';
import { SYNC_INTERVAL_MS } from '../domain/sync/sync-policy';
import type { Clock } from '../ports/clock';
import type { Unsubscribe } from '../ports/subscription';
import { reconcileAlarms } from './alarms/reconcile-alarms';
import { refreshDeviceStatus } from './device-status';
import { logFailure } from './log-failure';
import { deleteOrphanedTokens } from './remove-data';
import type { ServiceContext } from './service-context';
import { syncCalendars } from './sync/sync-calendars';

function startRepeatingTimer(
  clock: Clock,
  getDelayMs: () => number,
  callback: () => void,
): Unsubscribe {
  let cancelTimer = clock.startTimer(getDelayMs(), handleTimer);
  function handleTimer(): void {
    cancelTimer = clock.startTimer(getDelayMs(), handleTimer);
    callback();
  }
  return () => cancelTimer();
}

/** Refreshes now and on every whole minute, which also notices a new time zone or alarm volume. */
function startForegroundWork(context: ServiceContext): Unsubscribe {
  const { clock } = context;
  const refresh = (): void => void refreshDeviceStatus(context);
  const sync = (): void => void syncCalendars(context);
  refresh();
  sync();
  const stopFunctions = [
    startRepeatingTimer(clock, () => MINUTE_MS - (clock.getNowMs() % MINUTE_MS), refresh),
    startRepeatingTimer(clock, () => SYNC_INTERVAL_MS, sync),
  ];
  return () => stopFunctions.forEach((stop) => stop());
}

/**
 * Connects every trigger to the services and starts the first sync. It is called once the first
 * screen has rendered. Returns the function that disconnects them.
 */
export function startApp(context: ServiceContext): Unsubscribe {
  const { alarmScheduler, appLifecycle, networkMonitor, store } = context;
  let stopForegroundWork: Unsubscribe | null = null;

  function handleLifecycleChange(isForeground: boolean): void {
    stopForegroundWork?.();
    stopForegroundWork = isForeground ? startForegroundWork(context) : null;
  }

  function handleNetworkChange(isOnline: boolean): void {
    const hasReconnected = isOnline && !store.getState().isOnline;
    store.setState({ isOnline });
    if (hasReconnected) void syncCalendars(context);
  }

  const stopFunctions = [
    alarmScheduler.onAlarmStateChanged(() => void reconcileAlarms(context)),
    appLifecycle.onChange(handleLifecycleChange),
    networkMonitor.onChange(handleNetworkChange),
    () => handleLifecycleChange(false),
  ];
  // An alarm may have fired between the first reconcile and the subscription above.
  void reconcileAlarms(context);
  handleLifecycleChange(appLifecycle.isForeground());
  void logFailure(context, 'deleteOrphanedTokens', deleteOrphanedTokens(context));
  return () => stopFunctions.forEach((stop) => stop());
}
