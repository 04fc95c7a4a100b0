import { MINUTE_MS } from '../duration';

export const ALARM_KINDS = ['primary', 'snooze', 'repeat', 'atStart', 'test'] as const;
export const ALARM_STATES = [
  'scheduled',
  'tooSoon',
  'ringing',
  'snoozed',
  'dismissed',
  'joined',
  'missed',
  'cancelled',
] as const;

export type AlarmKind = (typeof ALARM_KINDS)[number];
export type AlarmState = (typeof ALARM_STATES)[number];
export type EndedState = Exclude<AlarmState, 'scheduled' | 'tooSoon' | 'ringing'>;

/** One ring of one meeting at one start time. */
export interface AlarmInstance {
  /** Also the `alarmId` by which the OS knows it. */
  id: string;
  meetingId: string;
  meetingStartMs: number;
  /** The meeting's `alarmGeneration` when this instance was planned. */
  generation: number;
  kind: AlarmKind;
  state: AlarmState;
  fireAtMs: number;
  /** The number of snoozes that came before this ring. */
  snoozesUsed: number;
  /** Stays true after the state has left `tooSoon`, because the row keeps its badge. */
  isTooSoon: boolean;
  /** Kept so that the history outlives the meeting. */
  title: string;
  firedAtMs: number | null;
  endedAtMs: number | null;
  snoozedUntilMs: number | null;
  hasSchedulingError: boolean;
}

export type AlarmIdentity = Pick<
  AlarmInstance,
  'meetingId' | 'meetingStartMs' | 'generation' | 'kind' | 'snoozesUsed'
>;

const LATE_RING_LIMIT_MS = 30 * MINUTE_MS;

/** The id is derived from `identity`, so planning the same ring twice gives the same instance. */
export function createAlarmInstance(
  identity: AlarmIdentity,
  title: string,
  fireAtMs: number,
): AlarmInstance {
  const { meetingId, meetingStartMs, generation, kind, snoozesUsed } = identity;
  return {
    id: `${meetingId}_${meetingStartMs}_${generation}_${snoozesUsed}_${kind}`,
    meetingId,
    meetingStartMs,
    generation,
    kind,
    state: 'scheduled',
    fireAtMs,
    snoozesUsed,
    isTooSoon: false,
    title,
    firedAtMs: null,
    endedAtMs: null,
    snoozedUntilMs: null,
    hasSchedulingError: false,
  };
}

/** True if the instance has yet to ring. */
export function isPending(instance: AlarmInstance): boolean {
  return instance.state === 'scheduled' || instance.state === 'tooSoon';
}

export function isRinging(instance: AlarmInstance): boolean {
  return instance.state === 'ringing';
}

/** True if the instance belongs in the plan: it is pending or ringing. */
export function isActive(instance: AlarmInstance): boolean {
  return isPending(instance) || isRinging(instance);
}

export function getExpiresAtMs(instance: AlarmInstance): number {
  return instance.meetingStartMs + LATE_RING_LIMIT_MS;
}

/** True if the instance expired without ringing while the clock was ahead, as its window is open. */
export function isWronglyExpired(instance: AlarmInstance, nowMs: number): boolean {
  return (
    instance.state === 'missed' && instance.firedAtMs === null && nowMs < getExpiresAtMs(instance)
  );
}

/** A suspended instance is a repeat or a ring at the start that may return to the plan. */
export function suspendInstance(instance: AlarmInstance): AlarmInstance {
  return { ...instance, state: 'cancelled', endedAtMs: null };
}

export function isSuspended({ state, endedAtMs }: AlarmInstance): boolean {
  return state === 'cancelled' && endedAtMs === null;
}

/** Compares two instances of one meeting and start. Their ids differ if one replaces the other. */
export function isSameRing(first: AlarmInstance, second: AlarmInstance): boolean {
  return (
    first.generation === second.generation &&
    first.kind === second.kind &&
    first.snoozesUsed === second.snoozesUsed
  );
}

export function endInstance(
  instance: AlarmInstance,
  state: EndedState,
  endedAtMs: number,
): AlarmInstance {
  return { ...instance, state, endedAtMs };
}
