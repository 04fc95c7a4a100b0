import { writeSettings } from '../database/settings-queries';
import {
  assertInRange,
  OFFSET_RANGE_MIN,
  SNOOZE_COUNT_RANGE,
  SNOOZE_LENGTH_RANGE_MIN,
} from '../domain/limits';
import type { Settings } from '../domain/settings';
import { isLongPause } from '../domain/sync/sync-policy';
import { reconcileAlarms } from './alarms/reconcile-alarms';
import type { ServiceContext } from './service-context';
import { syncCalendars } from './sync/sync-calendars';

/** The state changes before the first await. Rejects, changing nothing, if the write fails. */
export async function updateSettings(
  context: ServiceContext,
  patch: Partial<Settings>,
): Promise<void> {
  assertInRange('defaultOffsetMin', patch.defaultOffsetMin, OFFSET_RANGE_MIN);
  assertInRange('snoozeMin', patch.snoozeMin, SNOOZE_LENGTH_RANGE_MIN);
  assertInRange('snoozeMax', patch.snoozeMax, SNOOZE_COUNT_RANGE);
  const settings = { ...context.store.getState().settings, ...patch };
  writeSettings(context.database, settings);
  context.store.setState({ settings });
  await reconcileAlarms(context);
  if (isLongPause(patch.pausedUntilMs ?? null, context.clock.getNowMs())) {
    void syncCalendars(context, { isUserRequested: true });
  }
}
