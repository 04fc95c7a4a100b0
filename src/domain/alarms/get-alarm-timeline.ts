import { MINUTE_MS } from '../duration';
import type { Meeting } from '../meeting';
import type { AlarmInputs } from './alarm-inputs';
import { isPending, type AlarmInstance, type AlarmKind } from './alarm-instance';
import type { AlarmStatus } from './get-alarm-status';

export type FollowUpAlarm = AlarmInstance & { kind: Exclude<AlarmKind, 'primary' | 'test'> };

export interface AlarmTimeline {
  /** The next ring; or else the latest one; or else the time at which it would have rung. */
  ringAtMs: number;
  /** The pending snooze, repeat and ring at the start that can each be cancelled alone. */
  followUps: FollowUpAlarm[];
}

function isFollowUp(alarm: AlarmInstance): alarm is FollowUpAlarm {
  return isPending(alarm) && alarm.kind !== 'primary' && alarm.kind !== 'test';
}

export function getAlarmTimeline(
  meeting: Meeting,
  { phase, alarms, offsetMin }: AlarmStatus,
  inputs: AlarmInputs,
): AlarmTimeline {
  const stored = (inputs.alarmInstances.get(meeting.id) ?? []).filter(
    (instance) => instance.meetingStartMs === meeting.startMs,
  );
  const firedTimesMs = stored.flatMap(({ firedAtMs }) => firedAtMs ?? []);
  const hasRung = phase.type !== 'silent' && firedTimesMs.length > 0;
  const pastRingAtMs = hasRung
    ? Math.max(...firedTimesMs)
    : meeting.startMs - offsetMin * MINUTE_MS;

  // Cancelling a repeat ends its round, so it would also cancel the ring that precedes it.
  const hasLead = alarms.some(({ kind }) => kind === 'primary' || kind === 'snooze');
  const followUps = alarms
    .filter(isFollowUp)
    .filter(({ kind }) => kind !== 'repeat' || !hasLead)
    // An alarm beyond the horizon has no row that could record the cancellation.
    .filter((alarm) => stored.some(({ id }) => id === alarm.id));
  return { ringAtMs: phase.type === 'scheduled' ? phase.fireAtMs : pastRingAtMs, followUps };
}
