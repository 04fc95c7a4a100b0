import { HOUR_MS } from '../duration';
import { createAlarmInstance, endInstance } from './alarm-instance';
import { getHistoryDays } from './get-history-days';

const TIME_ZONE = { getOffsetMs: () => HOUR_MS };

function buildEndedAlarm(kind, state, fireAtMs = 0) {
  const identity = { meetingId: 'm', meetingStartMs: 0, generation: 0, kind, snoozesUsed: 0 };
  return endInstance(createAlarmInstance(identity, 'Dentist', fireAtMs), state, fireAtMs);
}

test('groups by the local day of the planned time', () => {
  const alarms = [23, 22, 1].map((hour) => buildEndedAlarm('primary', 'missed', hour * HOUR_MS));

  expect(getHistoryDays(alarms, TIME_ZONE)).toEqual([
    { day: 1, entries: [alarms[0]] },
    { day: 0, entries: [alarms[1], alarms[2]] },
  ]);
});

test('omits a repeat that was cancelled before it rang', () => {
  expect(getHistoryDays([buildEndedAlarm('repeat', 'cancelled')], TIME_ZONE)).toEqual([]);
});

test('keeps a repeat that was cancelled while it rang', () => {
  const alarm = { ...buildEndedAlarm('repeat', 'cancelled'), firedAtMs: 0 };

  expect(getHistoryDays([alarm], TIME_ZONE)).toEqual([{ day: 0, entries: [alarm] }]);
});
