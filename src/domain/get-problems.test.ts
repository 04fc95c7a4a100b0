import { createCalendar } from './calendar';
import { DAY_MS, HOUR_MS } from './duration';
import { getHomeProblem, getProblems } from './get-problems';
import { DEFAULT_SETTINGS } from './settings';

const NOW_MS = Date.parse('2027-01-11T08:00:00Z');

function buildInputs({ device = {}, settings = {}, calendar = {}, ...inputs } = {}) {
  const info = { id: 'primary', name: 'Work', color: '#000000', isOwned: true };
  return {
    deviceStatus: {
      permissions: {},
      conditions: {},
      usesNotificationFallback: false,
      supportsVibration: true,
      ...device,
    },
    settings: { ...DEFAULT_SETTINGS, ...settings },
    calendars: [{ ...createCalendar(info), lastSyncAtMs: NOW_MS, ...calendar }],
    hasSchedulingError: false,
    firstUnplannedAtMs: null,
    isOnline: true,
    nowMs: NOW_MS,
    ...inputs,
  };
}

const STALE_CALENDAR = { lastSyncAtMs: NOW_MS - DAY_MS - 1 };

test.each([
  ['nothing on a phone in order', {}, []],
  ['a sync older than a day', { calendar: STALE_CALENDAR }, ['staleSync']],
  ['a failed first sync', { calendar: { lastSyncAtMs: null, lastError: 'server' } }, ['staleSync']],
  ['nothing during the first sync', { calendar: { lastSyncAtMs: null } }, []],
  [
    'a rejected grant without the stale sync that follows from it',
    { calendar: { ...STALE_CALENDAR, lastError: 'reconnect' } },
    ['reconnect'],
  ],
  ['a plan that is full within a day', { firstUnplannedAtMs: NOW_MS + HOUR_MS }, ['shortHorizon']],
  ['nothing after a pause has ended', { settings: { pausedUntilMs: NOW_MS } }, []],
  [
    'the master switch in place of a pause',
    { settings: { allAlarmsEnabled: false, pausedUntilMs: NOW_MS + HOUR_MS } },
    ['allAlarmsOff'],
  ],
  [
    'denied AlarmKit without the fallback that follows from it',
    { device: { permissions: { alarmKit: 'denied' }, usesNotificationFallback: true } },
    ['alarmKit'],
  ],
  [
    'only lost notices if AlarmKit rings without notifications',
    { device: { permissions: { alarmKit: 'granted', notifications: 'denied' } } },
    ['notices'],
  ],
])('reports %s', (_title, overrides, expectedIds) => {
  expect(getProblems(buildInputs(overrides)).map(({ id }) => id)).toEqual(expectedIds);
});

test('leaves the master switch to Home and returns the next problem', () => {
  const inputs = buildInputs({ settings: { allAlarmsEnabled: false }, hasSchedulingError: true });

  expect(getHomeProblem(inputs)).toEqual({ id: 'scheduling', severity: 'danger' });
});

test('keeps a stale sync off Home while offline', () => {
  const inputs = buildInputs({ calendar: STALE_CALENDAR, isOnline: false });

  expect(getHomeProblem(inputs)).toBeUndefined();
});
