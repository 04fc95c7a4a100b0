import { MINUTE_MS } from '../duration';
import type { Meeting } from '../meeting';
import type { Settings } from '../settings';
import {
  createAlarmInstance,
  isActive,
  isPending,
  isSameRing,
  isSuspended,
  isWronglyExpired,
  type AlarmInstance,
  type AlarmKind,
} from './alarm-instance';

/** A ring that has a `repeat` stops after this long without an answer. */
export const LONG_LEAD_RING_MS = 15 * MINUTE_MS;

/** A `repeat`, and an alarm that a pause has deferred, rings this long before the start. */
export const FINAL_LEAD_MS = 15 * MINUTE_MS;

export interface MeetingAlarmState {
  meeting: Meeting;
  /** The start minus the offset. */
  ringAtMs: number;
  /** The stored instances for the meeting's current start, of every generation. */
  instances: readonly AlarmInstance[];
  settings: Settings;
  nowMs: number;
}

/** Moves a ring time that falls in a pause to shortly before the start, but not into the pause. */
function deferPastPause({ meeting, settings }: MeetingAlarmState, fireAtMs: number): number {
  const { pausedUntilMs } = settings;
  if (pausedUntilMs === null || fireAtMs >= pausedUntilMs) return fireAtMs;
  return Math.max(pausedUntilMs, meeting.startMs - FINAL_LEAD_MS);
}

/** The OS never rings an id twice, so an alarm that replaces a wrongly expired one gets a suffix. */
function createAlarm(
  { meeting, instances, nowMs }: MeetingAlarmState,
  kind: AlarmKind,
  snoozesUsed: number,
  fireAtMs: number,
): AlarmInstance {
  const { id: meetingId, startMs: meetingStartMs, alarmGeneration: generation } = meeting;
  const identity = { meetingId, meetingStartMs, generation, kind, snoozesUsed };
  const alarm = createAlarmInstance(identity, meeting.title, fireAtMs);
  const retryCount = instances.filter((instance) => isWronglyExpired(instance, nowMs)).length;
  return retryCount === 0 ? alarm : { ...alarm, id: `${alarm.id}_${retryCount}` };
}

function isLongLead({ meeting }: MeetingAlarmState, leadAtMs: number): boolean {
  return leadAtMs + LONG_LEAD_RING_MS < meeting.startMs - FINAL_LEAD_MS;
}

/** Returns each instant at which the meeting would start to ring if nobody answered. */
export function getRingTimesMs(state: MeetingAlarmState): number[] {
  const { meeting, instances, settings, nowMs } = state;
  const ringAtMs = deferPastPause(state, state.ringAtMs);
  const isTooSoon = instances.length === 0 && ringAtMs < nowMs && nowMs < meeting.startMs;
  const hasRepeat = settings.repeatUntilDismissed && isLongLead(state, ringAtMs);
  return [
    ringAtMs,
    ...(isTooSoon ? [nowMs] : []),
    ...(hasRepeat ? [meeting.startMs - FINAL_LEAD_MS] : []),
    ...(settings.ringAgainAtStart ? [meeting.startMs] : []),
  ];
}

function planPrimary(state: MeetingAlarmState, stored?: AlarmInstance): AlarmInstance | null {
  const { meeting, instances, nowMs } = state;
  const fireAtMs = deferPastPause(state, state.ringAtMs);
  if (fireAtMs > nowMs) return createAlarm(state, 'primary', 0, fireAtMs);
  // The alarm is due and the OS has not delivered it yet, for example because the phone was off.
  if (stored !== undefined && stored.fireAtMs <= nowMs) return stored;
  const hasRung = instances.some((instance) => instance.firedAtMs !== null);
  if (hasRung || meeting.startMs <= nowMs) return null;
  return { ...createAlarm(state, 'primary', 0, nowMs), state: 'tooSoon', isTooSoon: true };
}

function planSnooze(
  state: MeetingAlarmState,
  snoozed: AlarmInstance,
  stored?: AlarmInstance,
): AlarmInstance | null {
  if (snoozed.snoozedUntilMs === null) return null;
  const fireAtMs = deferPastPause(state, snoozed.snoozedUntilMs);
  // A snooze that ran out while the meeting was silenced rings at once, until the start.
  if (stored === undefined && state.meeting.startMs <= state.nowMs) return null;
  return createAlarm(state, 'snooze', snoozed.snoozesUsed + 1, fireAtMs);
}

/** True if a silence or a wrong clock, rather than a ring or the user, has ended the instance. */
function isRemoved(instance: AlarmInstance, nowMs: number): boolean {
  return isSuspended(instance) || isWronglyExpired(instance, nowMs);
}

/** True if `alarm` was removed and is still ahead. */
function isRestorable({ instances, nowMs }: MeetingAlarmState, alarm: AlarmInstance): boolean {
  return (
    alarm.fireAtMs > nowMs &&
    instances.some((instance) => isRemoved(instance, nowMs) && isSameRing(instance, alarm))
  );
}

/** Repeating is one continuous ring, so a `repeat` instance exists only after a long lead. */
function planRepeat(
  state: MeetingAlarmState,
  lead: AlarmInstance,
  stored?: AlarmInstance,
): AlarmInstance | null {
  const resumeAtMs = state.meeting.startMs - FINAL_LEAD_MS;
  if (!state.settings.repeatUntilDismissed || !isLongLead(state, lead.fireAtMs)) return null;
  const alarm = createAlarm(state, 'repeat', lead.snoozesUsed, deferPastPause(state, resumeAtMs));
  return stored !== undefined || isActive(lead) || isRestorable(state, alarm) ? alarm : null;
}

/** It is planned with the early alarm, because a dismissal may happen with JavaScript stopped. */
function planAtStart(
  state: MeetingAlarmState,
  lead: AlarmInstance | undefined,
  stored?: AlarmInstance,
): AlarmInstance | null {
  const { meeting, settings, nowMs } = state;
  if (!settings.ringAgainAtStart) return null;
  if (lead !== undefined && lead.fireAtMs >= meeting.startMs) return null;
  const alarm = createAlarm(state, 'atStart', 0, meeting.startMs);
  const hasEarlyAlarm = lead !== undefined && isActive(lead) && nowMs < meeting.startMs;
  return stored !== undefined || hasEarlyAlarm || isRestorable(state, alarm) ? alarm : null;
}

/** An instance that has rung or ended is a fact. Only a pending or absent one is planned. */
function keepOrPlan(
  stored: AlarmInstance | undefined,
  plan: (pending?: AlarmInstance) => AlarmInstance | null,
): AlarmInstance | null {
  return stored === undefined || isPending(stored) ? plan(stored) : stored;
}

function findLastSnoozed(instances: readonly AlarmInstance[]): AlarmInstance | undefined {
  const snoozed = instances.filter((instance) => instance.state === 'snoozed');
  return snoozed.sort((first, second) => second.snoozesUsed - first.snoozesUsed)[0];
}

function isFinalAnswer({ state, endedAtMs, meetingStartMs }: AlarmInstance): boolean {
  return state === 'joined' || (state === 'dismissed' && (endedAtMs ?? 0) >= meetingStartMs);
}

/**
 * Returns the pending and ringing alarms of a meeting that nothing silences, earliest first.
 *
 * A meeting rings in rounds. A round has a lead (the primary alarm, then each snooze) and, after a
 * long lead, a repeat. A snooze starts the next round and any other answer ends the sequence. The
 * ring at the start stands outside the rounds.
 */
export function getActiveAlarms(state: MeetingAlarmState): AlarmInstance[] {
  const current = state.instances.filter(
    (instance) =>
      instance.generation === state.meeting.alarmGeneration && !isRemoved(instance, state.nowMs),
  );
  if (current.some(isFinalAnswer)) return [];

  const snoozed = findLastSnoozed(current);
  const snoozesUsed = snoozed === undefined ? 0 : snoozed.snoozesUsed + 1;
  const round = current.filter(
    (instance) => instance.kind !== 'atStart' && instance.snoozesUsed === snoozesUsed,
  );
  const storedLead = round.find((instance) => instance.kind !== 'repeat');
  const storedRepeat = round.find((instance) => instance.kind === 'repeat');
  const storedAtStart = current.find((instance) => instance.kind === 'atStart');
  const isRoundAnswered = round.some(({ state }) => state === 'dismissed' || state === 'cancelled');

  const lead = isRoundAnswered
    ? null
    : keepOrPlan(storedLead, (pending) =>
        snoozed === undefined ? planPrimary(state, pending) : planSnooze(state, snoozed, pending),
      );
  const repeat = lead && keepOrPlan(storedRepeat, (pending) => planRepeat(state, lead, pending));
  const latestLead = lead ?? (storedLead && isPending(storedLead) ? undefined : storedLead);
  const atStart = keepOrPlan(storedAtStart, (pending) => planAtStart(state, latestLead, pending));

  return [lead, repeat, atStart].filter((alarm) => alarm !== null).filter(isActive);
}
