import { buildEntry } from '../../../../tests/support/create-notification-phone';
import { HOUR_MS, MINUTE_MS } from '../../../domain/duration';
import { allocateNotifications, type AlarmNotification } from './allocate-notifications';

function buildHourlyAlarms(alarmCount: number) {
  return Array.from({ length: alarmCount }, (_, index) => ({
    entry: buildEntry(`a${index}`, (index + 1) * HOUR_MS, { maxRingMs: 35 * MINUTE_MS }),
    ringStartMs: null,
  }));
}

function toLabel({ toneId, atMs }: AlarmNotification) {
  return `${toneId === null ? 'missed' : 'ring'} ${atMs / MINUTE_MS}`;
}

test('repeats every minute until the ring ends, then leaves a missed notification', () => {
  const alarms = [{ entry: buildEntry('a', 10 * MINUTE_MS), ringStartMs: null }];
  expect(allocateNotifications(alarms, 0).map(toLabel)).toEqual([
    'ring 10',
    'ring 11',
    'ring 12',
    'missed 13',
  ]);
});

test('gives an entry that rings for one minute no repeat', () => {
  const entry = buildEntry('a', 10 * MINUTE_MS, { maxRingMs: MINUTE_MS, missedBody: null });
  expect(allocateNotifications([{ entry, ringStartMs: null }], 0).map(toLabel)).toEqual([
    'ring 10',
  ]);
});

test('counts the repeats of a ringing entry from its actual start', () => {
  const alarms = [{ entry: buildEntry('a', 0), ringStartMs: 5 * MINUTE_MS }];
  expect(allocateNotifications(alarms, 6 * MINUTE_MS).map(toLabel)).toEqual(['ring 7', 'missed 8']);
});

test('gives each of 50 entries a notification before any gets a repeat', () => {
  const notifications = allocateNotifications(buildHourlyAlarms(50), 0);
  expect(new Set(notifications.map(({ alarmId }) => alarmId)).size).toBe(50);
});

test('gives the remaining slots to the earliest repeats', () => {
  const notifications = allocateNotifications(buildHourlyAlarms(50), 0);
  expect(notifications.filter(({ alarmId }) => alarmId === 'a0')).toHaveLength(14);
});

test('leaves one of the 64 slots free and drops the latest entries', () => {
  const notifications = allocateNotifications(buildHourlyAlarms(70), 0);
  expect([notifications.length, notifications.at(-1)?.alarmId]).toEqual([63, 'a62']);
});
