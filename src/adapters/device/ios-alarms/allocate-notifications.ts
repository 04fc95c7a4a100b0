import type { PlanEntry } from '../../../domain/alarm-plan';
import { MINUTE_MS } from '../../../domain/duration';
import type { ToneId } from '../../../domain/settings';
import { getRingEndMs, type QueuedAlarm } from './alarm-queue';

/** iOS keeps 64 pending notifications. One is left for the app's horizon notice. */
const MAX_NOTIFICATION_COUNT = 63;
const REPEAT_INTERVAL_MS = MINUTE_MS;
const RING_ID_PREFIX = 'ring:';
const MISSED_ID_PREFIX = 'ring-missed:';

export interface AlarmNotification {
  id: string;
  alarmId: string;
  atMs: number;
  title: string;
  body: string;
  /** Null for the silent notification of a missed alarm. */
  toneId: ToneId | null;
}

export function isRingNotificationId(id: string): boolean {
  return id.startsWith(RING_ID_PREFIX);
}

export function isAlarmNotificationId(id: string): boolean {
  return isRingNotificationId(id) || id.startsWith(MISSED_ID_PREFIX);
}

export function getRingNotificationId(alarmId: string, atMs: number): string {
  return `${RING_ID_PREFIX}${alarmId}:${atMs}`;
}

export function getMissedNotificationId(alarmId: string): string {
  return `${MISSED_ID_PREFIX}${alarmId}`;
}

export function createRingNotification(entry: PlanEntry, atMs: number): AlarmNotification {
  const { alarmId, title, body, toneId } = entry;
  return { id: getRingNotificationId(alarmId, atMs), alarmId, atMs, title, body, toneId };
}

/** Returns no notification for an entry without a `missedBody`, and otherwise one. */
export function createMissedNotifications(entry: PlanEntry, atMs: number): AlarmNotification[] {
  const { alarmId, title, missedBody } = entry;
  const id = getMissedNotificationId(alarmId);
  return missedBody === null ? [] : [{ id, alarmId, atMs, title, body: missedBody, toneId: null }];
}

/** Returns the repeats after `nowMs`, as many as could get a slot, then the missed notification. */
function listFollowUps(alarm: QueuedAlarm, nowMs: number): AlarmNotification[] {
  const startMs = alarm.ringStartMs ?? alarm.entry.fireAtMs;
  const endMs = getRingEndMs(alarm);
  const elapsedCount = Math.max(0, Math.floor((nowMs - startMs) / REPEAT_INTERVAL_MS));
  const repeats: AlarmNotification[] = [];
  let atMs = startMs + (elapsedCount + 1) * REPEAT_INTERVAL_MS;
  for (; atMs < endMs && repeats.length < MAX_NOTIFICATION_COUNT; atMs += REPEAT_INTERVAL_MS) {
    repeats.push(createRingNotification(alarm.entry, atMs));
  }
  return [...repeats, ...createMissedNotifications(alarm.entry, endMs)];
}

function compareByTime(first: AlarmNotification, second: AlarmNotification): number {
  return first.atMs - second.atMs;
}

/**
 * Chooses the notifications after `nowMs` that iOS should hold. Every waiting entry gets its first
 * one; the remaining slots go to repeats and missed notifications, earliest first.
 */
export function allocateNotifications(alarms: QueuedAlarm[], nowMs: number): AlarmNotification[] {
  const firstRings = alarms
    .filter(({ entry, ringStartMs }) => ringStartMs === null && entry.fireAtMs < entry.expiresAtMs)
    .map(({ entry }) => createRingNotification(entry, entry.fireAtMs));
  const followUps = alarms.flatMap((alarm) => listFollowUps(alarm, nowMs));
  return [...firstRings.sort(compareByTime), ...followUps.sort(compareByTime)]
    .filter(({ atMs }) => atMs > nowMs)
    .slice(0, MAX_NOTIFICATION_COUNT);
}
