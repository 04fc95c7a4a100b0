import type { Meeting } from '../meeting';
import type { AlarmInputs } from './alarm-inputs';
import { isRinging, isSameRing, type AlarmInstance, type AlarmKind } from './alarm-instance';
import { getActiveAlarms, getRingTimesMs, type MeetingAlarmState } from './get-active-alarms';
import { getFilterReason, type FilterReason } from './get-filter-reason';
import { resolveAlarmChoices } from './resolve-alarm-choices';

export type SilentReason =
  FilterReason | 'allDay' | 'switchedOff' | 'allAlarmsOff' | 'paused' | 'started';

export type AlarmOutcome = 'dismissed' | 'joined' | 'missed' | 'cancelled';

export type AlarmPhase =
  | { type: 'silent'; reason: SilentReason }
  /** `kind` and `fireAtMs` describe the next ring. */
  | { type: 'scheduled'; kind: AlarmKind; fireAtMs: number }
  | { type: 'ringing' }
  | { type: 'finished'; outcome: AlarmOutcome };

export interface AlarmStatus {
  phase: AlarmPhase;
  /** The position of the meeting's switch. "All alarms" and a pause do not move it. */
  isSwitchOn: boolean;
  offsetMin: number;
  snoozeMax: number;
  /** True until the start if the ring time had passed when the alarm was planned. */
  isTooSoon: boolean;
  /** True if the OS refused one of the meeting's alarms. */
  hasSchedulingError: boolean;
  /** The pending and ringing alarms, earliest first, before the horizon is applied. */
  alarms: AlarmInstance[];
}

/** Returns why the meeting's own switch is off, or null if it is on. */
function getSwitchReason(
  state: MeetingAlarmState,
  alarmEnabled: boolean | null,
  inputs: AlarmInputs,
): SilentReason | null {
  const { meeting, settings } = state;
  if (meeting.allDay) return 'allDay';
  if (alarmEnabled !== null) return alarmEnabled ? null : 'switchedOff';
  return getFilterReason(meeting, settings, getRingTimesMs(state), inputs.timeZone);
}

function getGlobalReason({ meeting, settings, nowMs }: MeetingAlarmState): SilentReason | null {
  const { allAlarmsEnabled, pausedUntilMs } = settings;
  if (!allAlarmsEnabled) return 'allAlarmsOff';
  const isPaused = pausedUntilMs !== null && Math.max(nowMs, meeting.startMs) < pausedUntilMs;
  return isPaused ? 'paused' : null;
}

/** True for an instance that never rang and was planned again after the clock was set back. */
function isReplaced(instance: AlarmInstance, instances: readonly AlarmInstance[]): boolean {
  return (
    instance.firedAtMs === null &&
    instances.some((other) => other.firedAtMs !== null && isSameRing(other, instance))
  );
}

function getOutcome(instances: readonly AlarmInstance[]): AlarmOutcome | null {
  if (instances.some(({ state }) => state === 'joined')) return 'joined';
  const [last] = instances
    .filter(({ firedAtMs, state }) => firedAtMs !== null || state === 'missed')
    .filter((instance) => !isReplaced(instance, instances))
    .sort((first, second) => (second.endedAtMs ?? 0) - (first.endedAtMs ?? 0));
  if (last === undefined) return null;
  return last.state === 'dismissed' || last.state === 'missed' ? last.state : 'cancelled';
}

function getPhase(alarms: AlarmInstance[], instances: readonly AlarmInstance[]): AlarmPhase {
  if (alarms.some(isRinging)) return { type: 'ringing' };
  const [next] = alarms;
  if (next !== undefined) return { type: 'scheduled', kind: next.kind, fireAtMs: next.fireAtMs };
  const outcome = getOutcome(instances);
  return outcome === null ? { type: 'silent', reason: 'started' } : { type: 'finished', outcome };
}

/** Says whether `meeting` rings, when, and if not why. The planner and every screen use it. */
export function getAlarmStatus(meeting: Meeting, inputs: AlarmInputs): AlarmStatus {
  const { settings, nowMs } = inputs;
  const { alarmEnabled, offsetMin, snoozeMax, ringAtMs } = resolveAlarmChoices(meeting, inputs);
  const instances = (inputs.alarmInstances.get(meeting.id) ?? []).filter(
    (instance) => instance.meetingStartMs === meeting.startMs,
  );
  const state = { meeting, ringAtMs, instances, settings, nowMs };
  const switchReason = getSwitchReason(state, alarmEnabled, inputs);
  const reason = switchReason ?? getGlobalReason(state);
  const alarms = reason === null ? getActiveAlarms(state) : [];
  const isTooSoon = [...instances, ...alarms].some(
    (instance) => instance.isTooSoon && instance.generation === meeting.alarmGeneration,
  );
  return {
    phase: reason === null ? getPhase(alarms, instances) : { type: 'silent', reason },
    isSwitchOn: switchReason === null,
    offsetMin,
    snoozeMax,
    isTooSoon: isTooSoon && reason === null && nowMs < meeting.startMs,
    hasSchedulingError:
      alarms.length > 0 && instances.some((instance) => instance.hasSchedulingError),
    alarms,
  };
}
