import { TEST_MEETING_ID } from '../../domain/alarms/test-alarm';
import type { ServiceDependencies } from '../app-dependencies';
import { logFailure } from '../log-failure';
import type { ServiceContext } from '../service-context';
import { reconcileAlarms } from './reconcile-alarms';

/** Needs no database. Without `meetingIds` it stops every ringing alarm. */
export async function stopRingingAlarms(
  { alarmScheduler }: Pick<ServiceDependencies, 'alarmScheduler'>,
  meetingIds?: readonly string[],
): Promise<void> {
  for (const { alarmId, meetingId } of await alarmScheduler.getRingingAlarms()) {
    if (meetingIds?.includes(meetingId) ?? true) await alarmScheduler.stopAlarm(alarmId);
  }
}

/** Resolves to false on a failure. */
export async function dismissAlarms(
  context: ServiceContext,
  listedMeetingIds: readonly string[],
): Promise<boolean> {
  // The scheduler logs the dismissal itself, so the sound stops even if the database write fails.
  await logFailure(context, 'stopRingingAlarms', stopRingingAlarms(context, listedMeetingIds));
  return reconcileAlarms(context, { type: 'dismiss', listedMeetingIds });
}

/** A listed meeting that cannot be snoozed keeps ringing. Resolves to false on a failure. */
export function snoozeAlarms(
  context: ServiceContext,
  listedMeetingIds: readonly string[],
): Promise<boolean> {
  return reconcileAlarms(context, { type: 'snooze', listedMeetingIds });
}

/** Cancels a pending snooze, repeat or ring at the start. Resolves to false on a failure. */
export function cancelAlarm(context: ServiceContext, alarmId: string): Promise<boolean> {
  return reconcileAlarms(context, { type: 'cancel', alarmId });
}

/** Rings in ten seconds through the real scheduler. Resolves to false if it could not be set. */
export async function startTestAlarm(context: ServiceContext): Promise<boolean> {
  if (!(await reconcileAlarms(context, { type: 'startTest' }))) return false;
  const testAlarms = context.store.getState().alarmInstances.get(TEST_MEETING_ID) ?? [];
  return !testAlarms.some((alarm) => alarm.hasSchedulingError);
}
