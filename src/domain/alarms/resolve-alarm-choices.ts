import { MINUTE_MS } from '../duration';
import type { Meeting } from '../meeting';
import type { AlarmInputs } from './alarm-inputs';

export interface AlarmChoices {
  /** Null if neither the meeting nor its series has a switch, so the filters decide. */
  alarmEnabled: boolean | null;
  offsetMin: number;
  snoozeMax: number;
  /** The start minus the offset. */
  ringAtMs: number;
}

/** Applies the precedence meeting, series, default. */
export function resolveAlarmChoices(
  meeting: Meeting,
  { settings, seriesOverrides }: Pick<AlarmInputs, 'settings' | 'seriesOverrides'>,
): AlarmChoices {
  const series = meeting.seriesKey === null ? undefined : seriesOverrides.get(meeting.seriesKey);
  const offsetMin = meeting.offsetMin ?? series?.offsetMin ?? settings.defaultOffsetMin;
  return {
    alarmEnabled: meeting.alarmEnabled ?? series?.alarmEnabled ?? null,
    offsetMin,
    snoozeMax: meeting.snoozeCountOverride ?? series?.snoozeCountOverride ?? settings.snoozeMax,
    ringAtMs: meeting.startMs - offsetMin * MINUTE_MS,
  };
}

/** A new offset whose ring time is still ahead re-arms the alarm, even if it has already rung. */
export function rearmOnOffsetChange(
  meeting: Meeting,
  previousOffsetMin: number,
  inputs: AlarmInputs,
): Meeting {
  const { offsetMin, ringAtMs } = resolveAlarmChoices(meeting, inputs);
  const isRearmed = offsetMin !== previousOffsetMin && ringAtMs > inputs.nowMs;
  return isRearmed ? { ...meeting, alarmGeneration: meeting.alarmGeneration + 1 } : meeting;
}
