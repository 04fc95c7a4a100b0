import { updateMeeting } from '../../database/meeting-queries';
import { readSeriesOverrides, writeSeriesOverrides } from '../../database/series-queries';
import { applyOverrides, type OverrideScope } from '../../domain/alarms/apply-overrides';
import { assertInRange, OFFSET_RANGE_MIN, SNOOZE_COUNT_RANGE } from '../../domain/limits';
import type { AlarmOverrides } from '../../domain/meeting';
import { reconcileAlarms } from '../alarms/reconcile-alarms';
import type { ServiceContext } from '../service-context';

/**
 * Sets the switch, offset or snooze count of one meeting or its series. A null value removes the
 * choice. It does nothing if a sync has just removed the meeting, and rejects if the write fails.
 */
export async function setAlarmOverrides(
  context: ServiceContext,
  meetingId: string,
  patch: Partial<AlarmOverrides>,
  scope: OverrideScope = 'meeting',
): Promise<void> {
  assertInRange('offsetMin', patch.offsetMin, OFFSET_RANGE_MIN);
  assertInRange('snoozeCountOverride', patch.snoozeCountOverride, SNOOZE_COUNT_RANGE);
  const { clock, database, store } = context;
  const inputs = { ...store.getState(), nowMs: clock.getNowMs() };
  const meeting = inputs.meetings.find(({ id }) => id === meetingId);
  if (meeting === undefined) return;

  const { changedMeetings, changedSeries } = applyOverrides({ meeting, patch, scope }, inputs);
  database.transaction((transaction) => {
    if (changedSeries !== null) {
      writeSeriesOverrides(transaction, changedSeries.seriesKey, changedSeries.overrides);
    }
    for (const changed of changedMeetings) {
      const { id, alarmEnabled, offsetMin, snoozeCountOverride, alarmGeneration } = changed;
      updateMeeting(transaction, id, {
        alarmEnabled,
        offsetMin,
        snoozeCountOverride,
        alarmGeneration,
      });
    }
  });

  // The order of the meetings is unchanged, so the list is patched rather than read again.
  const changedById = new Map(changedMeetings.map((changed) => [changed.id, changed]));
  store.setState({
    meetings: inputs.meetings.map((stored) => changedById.get(stored.id) ?? stored),
    seriesOverrides:
      changedSeries === null ? inputs.seriesOverrides : readSeriesOverrides(database),
  });
  await reconcileAlarms(context);
}
