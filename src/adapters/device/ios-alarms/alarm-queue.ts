import type { AlarmEvent, AlarmEventType, PlanEntry } from '../../../domain/alarm-plan';

const MAX_FINISHED_ID_COUNT = 1000;

export interface QueuedAlarm {
  entry: PlanEntry;
  /** Null while the entry is waiting. */
  ringStartMs: number | null;
}

/** iOS shows a notification without running the app, so the queue derives what has rung. */
export interface AlarmQueue {
  /** Sorted by `fireAtMs`. */
  alarms: QueuedAlarm[];
  /** Unacknowledged, oldest first. */
  events: AlarmEvent[];
  /** The ids that must not ring again, oldest first. */
  finishedIds: string[];
}

export const EMPTY_QUEUE: AlarmQueue = { alarms: [], events: [], finishedIds: [] };

export interface QueueAdvance {
  queue: AlarmQueue;
  /** The entries that started now, because no notification was scheduled for them. */
  lateEntries: PlanEntry[];
  /** The entries that timed out or expired. */
  missedEntries: PlanEntry[];
}

export function getRingEndMs({ entry, ringStartMs }: QueuedAlarm): number {
  return Math.min((ringStartMs ?? entry.fireAtMs) + entry.maxRingMs, entry.expiresAtMs);
}

export function getRingingEntries(queue: AlarmQueue): PlanEntry[] {
  return queue.alarms.filter(({ ringStartMs }) => ringStartMs !== null).map(({ entry }) => entry);
}

/** Returns the next instant at which `advanceQueue` changes something, or Infinity. */
export function getNextTransitionMs(queue: AlarmQueue): number {
  return Math.min(
    ...queue.alarms.map((alarm) =>
      Math.min(getRingEndMs(alarm), alarm.ringStartMs === null ? alarm.entry.fireAtMs : Infinity),
    ),
  );
}

export function appendFinishedIds(finishedIds: string[], alarmIds: string[]): string[] {
  return [...new Set([...finishedIds, ...alarmIds])].slice(-MAX_FINISHED_ID_COUNT);
}

function finishAlarms(queue: AlarmQueue, entries: PlanEntry[]): AlarmQueue {
  const alarmIds = new Set(entries.map(({ alarmId }) => alarmId));
  return {
    ...queue,
    alarms: queue.alarms.filter(({ entry }) => !alarmIds.has(entry.alarmId)),
    finishedIds: appendFinishedIds(queue.finishedIds, [...alarmIds]),
  };
}

/** An `alarmId` has at most one event of each type, which makes `eventId` unique. */
function createEvent(alarmId: string, type: AlarmEventType, occurredAtMs: number): AlarmEvent {
  return { eventId: `notification:${alarmId}:${type}`, alarmId, type, occurredAtMs };
}

export function replaceEntries(queue: AlarmQueue, entries: PlanEntry[]): AlarmQueue {
  const finishedIds = new Set(queue.finishedIds);
  const ringStartsById = new Map(queue.alarms.map((a) => [a.entry.alarmId, a.ringStartMs]));
  const entriesById = new Map(entries.map((entry) => [entry.alarmId, entry]));
  const alarms = [...entriesById.values()]
    .filter(({ alarmId }) => !finishedIds.has(alarmId))
    .sort((first, second) => first.fireAtMs - second.fireAtMs)
    .map((entry) => ({ entry, ringStartMs: ringStartsById.get(entry.alarmId) ?? null }));
  const stoppedEntries = getRingingEntries(queue).filter(
    ({ alarmId }) => !entriesById.has(alarmId),
  );
  return finishAlarms({ ...queue, alarms }, stoppedEntries);
}

/** Dismisses the ringing entry `alarmId` and discards the rest of its group. */
export function dismissAlarm(queue: AlarmQueue, alarmId: string, nowMs: number): AlarmQueue {
  const dismissedEntry = getRingingEntries(queue).find((entry) => entry.alarmId === alarmId);
  if (dismissedEntry === undefined) {
    return queue;
  }
  return finishAlarms(
    { ...queue, events: [...queue.events, createEvent(alarmId, 'dismissed', nowMs)] },
    queue.alarms.map(({ entry }) => entry).filter((e) => e.groupId === dismissedEntry.groupId),
  );
}

/**
 * Starts the entries that are due and ends those that are overdue. `isArmed` tells whether iOS was
 * given a notification for an entry's `fireAtMs`.
 */
export function advanceQueue(
  queue: AlarmQueue,
  nowMs: number,
  isArmed: (entry: PlanEntry) => boolean,
): QueueAdvance {
  const newEvents: AlarmEvent[] = [];
  const lateEntries: PlanEntry[] = [];
  const missedEntries: PlanEntry[] = [];

  function startIfDue(alarm: QueuedAlarm): QueuedAlarm {
    const { entry } = alarm;
    if (alarm.ringStartMs !== null || entry.fireAtMs > nowMs) {
      return alarm;
    }
    const isOnTime = isArmed(entry);
    if (!isOnTime && nowMs >= entry.expiresAtMs) {
      return alarm;
    }
    if (!isOnTime) {
      lateEntries.push(entry);
    }
    const ringStartMs = isOnTime ? entry.fireAtMs : nowMs;
    newEvents.push(createEvent(entry.alarmId, 'fired', ringStartMs));
    return { entry, ringStartMs };
  }

  function endIfOverdue(alarm: QueuedAlarm): QueuedAlarm {
    const { entry, ringStartMs } = alarm;
    if (getRingEndMs(alarm) <= nowMs) {
      missedEntries.push(entry);
      newEvents.push(
        ringStartMs === null
          ? createEvent(entry.alarmId, 'expired', entry.expiresAtMs)
          : createEvent(entry.alarmId, 'timedOut', Math.max(getRingEndMs(alarm), ringStartMs)),
      );
    }
    return alarm;
  }

  // The sort is stable, so at one instant an earlier entry ends before a later one starts.
  const alarms = queue.alarms.map((alarm) => endIfOverdue(startIfDue(alarm)));
  newEvents.sort((first, second) => first.occurredAtMs - second.occurredAtMs);
  const events = [...queue.events, ...newEvents];
  return {
    queue: finishAlarms({ ...queue, alarms, events }, missedEntries),
    lateEntries,
    missedEntries,
  };
}
