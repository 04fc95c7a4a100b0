import { MINUTE_MS } from '../duration';
import { endInstance, isActive, isPending, isRinging, type AlarmInstance } from './alarm-instance';
import { FINAL_LEAD_MS } from './get-active-alarms';
import { getRingingMeetings } from './get-ringing-meetings';
import type { PlanInputs } from './plan-alarms';
import { createTestAlarm } from './test-alarm';

/** `listedMeetingIds` are the meetings that the user saw, so a later alarm is not answered unseen. */
export type AlarmAction =
  | { type: 'dismiss'; listedMeetingIds: readonly string[] }
  | { type: 'snooze'; listedMeetingIds: readonly string[] }
  | { type: 'join'; meetingId: string; listedMeetingIds: readonly string[] }
  /** Cancels a pending snooze, repeat or ring at the start. */
  | { type: 'cancel'; alarmId: string }
  | { type: 'startTest' };

type Transition = (instance: AlarmInstance) => AlarmInstance;

function snoozeInstance(instance: AlarmInstance, untilMs: number, nowMs: number): AlarmInstance {
  return { ...endInstance(instance, 'snoozed', nowMs), snoozedUntilMs: untilMs };
}

function createSnoozeTransition(listedIds: readonly string[], inputs: PlanInputs): Transition {
  const offers = new Map(
    getRingingMeetings(inputs).map(({ meetingId, snooze }) => [meetingId, snooze]),
  );
  return (instance) => {
    const offer = offers.get(instance.meetingId);
    if (!offer || !isRinging(instance) || !listedIds.includes(instance.meetingId)) {
      return instance;
    }
    return snoozeInstance(instance, offer.untilMs, inputs.nowMs);
  };
}

/** This close to the start, a user who joins is in the call and needs no first ring either. */
const PUNCTUAL_JOIN_LEAD_MS = 5 * MINUTE_MS;

/**
 * Joining ends the meeting's ring. From Home or Meeting detail it ends a pending ring, but only
 * shortly before the start: earlier, the user may just be trying the link.
 */
function findJoinedInstance(meetingId: string, inputs: PlanInputs): AlarmInstance | undefined {
  const instances = inputs.alarmInstances.get(meetingId) ?? [];
  const ringing = instances.find(isRinging);
  if (ringing !== undefined) return ringing;
  const pending = instances.filter(isPending);
  const awaitsFirstRing = pending.some(({ kind }) => kind === 'primary');
  const leadMs = awaitsFirstRing ? PUNCTUAL_JOIN_LEAD_MS : FINAL_LEAD_MS;
  return pending.find(({ meetingStartMs }) => inputs.nowMs >= meetingStartMs - leadMs);
}

function createJoinTransition(
  meetingId: string,
  listedIds: readonly string[],
  inputs: PlanInputs,
): Transition {
  const { nowMs } = inputs;
  const joinedStartMs = inputs.meetings.find(({ id }) => id === meetingId)?.startMs ?? nowMs;
  const joined = findJoinedInstance(meetingId, inputs);
  return (instance) => {
    if (instance === joined) return endInstance(instance, 'joined', nowMs);
    if (instance.meetingId === meetingId || !listedIds.includes(instance.meetingId)) {
      return instance;
    }
    const startsLater = instance.meetingStartMs > Math.max(joinedStartMs, nowMs);
    if (isRinging(instance)) {
      return startsLater && instance.kind !== 'test'
        ? snoozeInstance(instance, instance.meetingStartMs, nowMs)
        : endInstance(instance, 'dismissed', nowMs);
    }
    // The user has chosen between concurrent meetings, so the other must not ring into the call.
    const isConcurrentAtStart = instance.kind === 'atStart' && isPending(instance) && !startsLater;
    return isConcurrentAtStart ? endInstance(instance, 'cancelled', nowMs) : instance;
  };
}

/** Returns all instances after the user's `action`. `planAlarms` then adds what follows from it. */
export function applyAlarmAction(action: AlarmAction, inputs: PlanInputs): AlarmInstance[] {
  const { nowMs } = inputs;
  const instances = [...inputs.alarmInstances.values()].flat();
  switch (action.type) {
    case 'dismiss':
      return instances.map((instance) =>
        isRinging(instance) && action.listedMeetingIds.includes(instance.meetingId)
          ? endInstance(instance, 'dismissed', nowMs)
          : instance,
      );
    case 'snooze':
      return instances.map(createSnoozeTransition(action.listedMeetingIds, inputs));
    case 'join':
      return instances.map(createJoinTransition(action.meetingId, action.listedMeetingIds, inputs));
    case 'cancel':
      return instances.map((instance) =>
        instance.id === action.alarmId && isActive(instance)
          ? endInstance(instance, 'cancelled', nowMs)
          : instance,
      );
    case 'startTest': {
      const others = instances.filter(
        (instance) => instance.kind !== 'test' || !isPending(instance),
      );
      return [...others, createTestAlarm(nowMs)];
    }
  }
}
