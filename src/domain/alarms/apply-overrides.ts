import { NO_OVERRIDES, type AlarmOverrides, type Meeting } from '../meeting';
import type { PlanInputs } from './plan-alarms';
import { rearmOnOffsetChange, resolveAlarmChoices } from './resolve-alarm-choices';

export type OverrideScope = 'meeting' | 'series';

export interface OverrideChange {
  meeting: Meeting;
  patch: Partial<AlarmOverrides>;
  /** For a meeting without a series, `series` is the same as `meeting`. */
  scope: OverrideScope;
}

export interface OverrideResult {
  changedMeetings: Meeting[];
  changedSeries: { seriesKey: string; overrides: AlarmOverrides } | null;
}

/** Returns the rows that store the user's alarm choice for one meeting or its whole series. */
export function applyOverrides(change: OverrideChange, inputs: PlanInputs): OverrideResult {
  const { meeting, patch, scope } = change;
  const { seriesKey } = meeting;
  const getOffsetMin = (stored: Meeting): number => resolveAlarmChoices(stored, inputs).offsetMin;
  if (scope === 'meeting' || seriesKey === null) {
    const changed = rearmOnOffsetChange({ ...meeting, ...patch }, getOffsetMin(meeting), inputs);
    return { changedMeetings: [changed], changedSeries: null };
  }

  const overrides = { ...NO_OVERRIDES, ...inputs.seriesOverrides.get(seriesKey), ...patch };
  const seriesOverrides = new Map(inputs.seriesOverrides).set(seriesKey, overrides);
  // The meeting's own choice is cleared, or it would hide the choice that was just made on it.
  const clearedFields = Object.fromEntries(Object.keys(patch).map((name) => [name, null]));
  const changedMeetings = inputs.meetings
    .filter((occurrence) => occurrence.seriesKey === seriesKey)
    .flatMap((occurrence) => {
      const next = occurrence.id === meeting.id ? { ...occurrence, ...clearedFields } : occurrence;
      const changed = rearmOnOffsetChange(next, getOffsetMin(occurrence), {
        ...inputs,
        seriesOverrides,
      });
      return changed === occurrence ? [] : [changed];
    });
  return { changedMeetings, changedSeries: { seriesKey, overrides } };
}
