import { startMeetingDay } from '../support/meeting-day';

test.each([
  [true, '10:29:59', ['Review']],
  [true, '10:30', []],
  [false, '09:50:59', ['Review']],
  [false, '09:51', []],
])('with repeat %s, at %s the speaker plays %j', async (repeatUntilDismissed, time, expected) => {
  const day = await startMeetingDay({ settings: { repeatUntilDismissed } });
  day.phone.endProcess();
  await day.advanceTo(time);
  expect(day.getSoundingTitles()).toEqual(expected);
});

test('an unanswered alarm is missed and leaves a notification', async () => {
  const day = await startMeetingDay({ settings: { repeatUntilDismissed: false } });
  await day.advanceTo('09:52');
  expect(day.getStatus().phase).toEqual({ type: 'finished', outcome: 'missed' });
  expect(day.phone.alarmScheduler.missedNotifications).toMatchObject([{ title: 'Review' }]);
});

test('an offset of 30 minutes rings without a break', async () => {
  const day = await startMeetingDay({ settings: { defaultOffsetMin: 30 } });
  expect(day.getPlannedTimes()).toEqual(['09:30']);
});

describe('with an offset above 30 minutes', () => {
  const longOffset = { settings: { defaultOffsetMin: 50, dismissMode: 'tap' as const } };

  test.each([
    ['09:24:59', ['Review']],
    ['09:25', []],
    ['09:44:59', []],
    ['09:45', ['Review']],
    ['10:29:59', ['Review']],
  ])('at %s an unanswered alarm plays %j', async (time, expected) => {
    const day = await startMeetingDay(longOffset);
    await day.advanceTo(time);
    expect(day.getSoundingTitles()).toEqual(expected);
  });

  test('the break leaves no missed notification', async () => {
    const day = await startMeetingDay(longOffset);
    await day.advanceTo('09:30');
    expect(day.phone.alarmScheduler.missedNotifications).toEqual([]);
  });

  test('a dismissal with JavaScript stopped also ends the repeat', async () => {
    const day = await startMeetingDay(longOffset);
    day.phone.endProcess();
    await day.advanceTo('09:11');
    day.phone.alarmScheduler.dismissFromNotification();
    await day.advanceTo('11:00');
    expect(day.getRingTimes()).toEqual(['09:10']);
  });

  test('the repeat can be snoozed', async () => {
    const day = await startMeetingDay(longOffset);
    await day.advanceTo('09:45');
    await day.snooze();
    expect(day.getPlannedTimes()).toEqual(['09:50']);
  });
});
