import type { AlarmInputs } from './alarm-inputs';
import { isPending } from './alarm-instance';

export interface PlanSummary {
  alarmCount: number;
  /** Null if `alarmCount` is 0. */
  lastFireAtMs: number | null;
}

/** Summarizes the meeting alarms that the OS has accepted and has yet to ring. */
export function summarizePlan({
  alarmInstances,
}: Pick<AlarmInputs, 'alarmInstances'>): PlanSummary {
  const fireTimesMs = [...alarmInstances.values()]
    .flat()
    .filter((alarm) => isPending(alarm) && alarm.kind !== 'test' && !alarm.hasSchedulingError)
    .map(({ fireAtMs }) => fireAtMs);
  return {
    alarmCount: fireTimesMs.length,
    lastFireAtMs: fireTimesMs.length === 0 ? null : Math.max(...fireTimesMs),
  };
}
