import type { Meeting } from '../meeting';
import type { AlarmInputs } from './alarm-inputs';
import {
  endInstance,
  isActive,
  isPending,
  isRinging,
  suspendInstance,
  type AlarmInstance,
} from './alarm-instance';
import { applyHorizon, type AlarmSequence, type HorizonResult } from './apply-horizon';
import { getAlarmStatus } from './get-alarm-status';
import { TEST_MEETING_ID } from './test-alarm';

export interface PlanInputs extends AlarmInputs {
  /** The confirmed meetings, each once. */
  meetings: readonly Meeting[];
}

export interface AlarmPlan extends HorizonResult {
  /** The rows to store in place of the given instances. A dropped lead leaves no row. */
  instances: AlarmInstance[];
}

function getSequences(inputs: PlanInputs): AlarmSequence[] {
  if (!inputs.settings.isOnboarded) return [];
  const testAlarms = (inputs.alarmInstances.get(TEST_MEETING_ID) ?? []).filter(isActive);
  return [
    testAlarms,
    ...inputs.meetings.map((meeting) => getAlarmStatus(meeting, inputs).alarms),
  ].filter((alarms): alarms is AlarmSequence => alarms.length > 0);
}

/** True for a repeat or a ring at the start whose early alarm has rung, so it cannot be derived again. */
function followsRungAlarm(row: AlarmInstance, { alarmInstances }: PlanInputs): boolean {
  if (row.kind !== 'repeat' && row.kind !== 'atStart') return false;
  return (alarmInstances.get(row.meetingId) ?? []).some(
    ({ meetingStartMs, firedAtMs }) => meetingStartMs === row.meetingStartMs && firedAtMs !== null,
  );
}

/** Returns what remains of a stored row that is not in the plan. */
function getUnplannedRows(row: AlarmInstance, inputs: PlanInputs): AlarmInstance[] {
  if (isPending(row)) return followsRungAlarm(row, inputs) ? [suspendInstance(row)] : [];
  return [isRinging(row) ? endInstance(row, 'cancelled', inputs.nowMs) : row];
}

/** Returns what the OS must hold now. Planning its own result again changes nothing. */
export function planAlarms(inputs: PlanInputs): AlarmPlan {
  const horizon = applyHorizon(getSequences(inputs), inputs);
  const stored = [...inputs.alarmInstances.values()].flat();
  const refusedIds = new Set(stored.filter((row) => row.hasSchedulingError).map(({ id }) => id));
  const titles = new Map(inputs.meetings.map(({ id, title }) => [id, title]));
  const alarms = horizon.alarms.map((alarm) => ({
    ...alarm,
    title: titles.get(alarm.meetingId) ?? alarm.title,
    hasSchedulingError: refusedIds.has(alarm.id),
  }));

  const plannedIds = new Set(alarms.map(({ id }) => id));
  const ended = stored
    .filter((row) => !plannedIds.has(row.id))
    .flatMap((row) => getUnplannedRows(row, inputs));
  return { ...horizon, alarms, instances: [...ended, ...alarms] };
}
