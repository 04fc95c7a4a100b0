import { getSharedSnooze } from './get-shared-snooze';

test('is null if no meeting can be snoozed', () => {
  expect(getSharedSnooze([{ snooze: null }])).toBeNull();
});

test('has the earliest end and the lowest count of the meetings that can be snoozed', () => {
  const snooze = getSharedSnooze([
    { snooze: { untilMs: 300, endsAtStart: false, remainingCount: 1 } },
    { snooze: { untilMs: 200, endsAtStart: true, remainingCount: 3 } },
    { snooze: null },
  ]);

  expect(snooze).toEqual({ untilMs: 200, endsAtStart: true, remainingCount: 1, snoozedCount: 2 });
});
