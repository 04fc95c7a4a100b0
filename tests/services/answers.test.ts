import { isAnyAlarmRinging } from '../../src/domain/alarms/get-ringing-meetings';
import { HOUR_MS } from '../../src/domain/duration';
import {
  cancelAlarm,
  dismissAlarms,
  startTestAlarm,
} from '../../src/services/alarms/answer-alarms';
import { setAlarmOverrides } from '../../src/services/meetings/set-alarm-overrides';
import { updateSettings } from '../../src/services/update-settings';
import { parseTime, REVIEW, startMeetingDay } from '../support/meeting-day';

async function startRingingDay(scenario = {}) {
  const day = await startMeetingDay(scenario);
  await day.advanceTo('09:50');
  return day;
}

describe('snooze', () => {
  test('is capped at the start', async () => {
    const day = await startRingingDay({ settings: { snoozeMin: 30 } });
    await day.snooze();
    expect(day.getPlannedTimes()).toEqual(['10:00']);
  });

  test('is not offered when none is left', async () => {
    const day = await startRingingDay({ settings: { snoozeMax: 1 } });
    await day.snooze();
    await day.advanceTo('09:55');
    expect(day.getRinging()).toMatchObject([{ snooze: null }]);
  });

  test('is not offered once the meeting has started', async () => {
    const day = await startRingingDay();
    await day.advanceTo('10:00');
    expect(day.getRinging()).toMatchObject([{ snooze: null }]);
  });

  test('has its count reset by a new start', async () => {
    const day = await startRingingDay();
    await day.snooze();
    day.phone.google.moveEvent('review', HOUR_MS);
    await day.sync();
    await day.advanceTo('10:50');
    expect(day.getRinging()[0].snooze?.remainingCount).toBe(3);
  });

  test.each([
    ['09:54', ['09:50', '09:55']],
    ['09:56', ['09:50', '09:56']],
    ['10:00', ['09:50']],
  ])('switched off, then on at %s, gives the rings %j', async (time, expected) => {
    const day = await startRingingDay();
    await day.snooze();
    await updateSettings(day.context, { allAlarmsEnabled: false });
    await day.advanceTo(time);
    await updateSettings(day.context, { allAlarmsEnabled: true });
    await day.advanceTo('10:05');
    expect(day.getRingTimes()).toEqual(expected);
  });

  test('can be cancelled', async () => {
    const day = await startRingingDay();
    await day.snooze();
    await cancelAlarm(day.context, day.getStatus().alarms[0].id);
    await day.advanceTo('11:00');
    expect(day.getRingTimes()).toEqual(['09:50']);
  });
});

describe('simultaneous alarms', () => {
  async function startThreeRinging() {
    const day = await startMeetingDay({
      events: [REVIEW, { summary: 'Rival', startMs: parseTime('10:00') }],
      meetings: [{ title: 'Later', startMs: parseTime('10:20'), offsetMin: 30 }],
    });
    await day.advanceTo('09:50');
    return day;
  }

  test('Dismiss spares an alarm that was not listed', async () => {
    const day = await startThreeRinging();
    await dismissAlarms(day.context, [day.getMeeting().id, day.getMeeting('Rival').id]);
    expect(day.getSoundingTitles()).toEqual(['Later']);
  });

  test('one that cannot be snoozed keeps ringing', async () => {
    const day = await startThreeRinging();
    await setAlarmOverrides(day.context, day.getMeeting('Rival').id, { snoozeCountOverride: 0 });
    await day.snooze();
    expect(day.getSoundingTitles()).toEqual(['Rival']);
  });

  test('Join snoozes a later meeting until its start and dismisses the rest', async () => {
    const day = await startThreeRinging();
    await day.join();
    expect(['Review', 'Rival', 'Later'].map((title) => day.getStatus(title).phase)).toEqual([
      { type: 'finished', outcome: 'joined' },
      { type: 'finished', outcome: 'dismissed' },
      { type: 'scheduled', kind: 'snooze', fireAtMs: parseTime('10:20') },
    ]);
  });

  test('Join leaves no ring at the start for a concurrent meeting', async () => {
    const day = await startThreeRinging();
    await updateSettings(day.context, { ringAgainAtStart: true });
    await day.join();
    expect(day.getPlannedTimes()).toEqual(['10:20']);
  });
});

describe('Join', () => {
  test('opens no link if the phone stays locked', async () => {
    const day = await startRingingDay();
    Object.assign(day.phone.alarmScheduler, { isLocked: true, allowsUnlock: false });
    expect(await day.join()).toBe('locked');
    expect(day.phone.linkOpener.openedUrls).toEqual([]);
  });

  test.each([
    ['09:54', ['10:00']],
    ['09:55', []],
  ])('at %s, before the first ring, leaves %j', async (time, expected) => {
    const day = await startMeetingDay({ settings: { defaultOffsetMin: 0 } });
    await day.advanceTo(time);
    await day.join();
    expect(day.getPlannedTimes()).toEqual(expected);
  });

  test('ends a pending snooze', async () => {
    const day = await startRingingDay();
    await day.snooze();
    await day.join();
    expect(day.getPlannedTimes()).toEqual([]);
  });
});

describe('ring again at start', () => {
  const ringAgain = { settings: { ringAgainAtStart: true, dismissMode: 'tap' as const } };

  test('follows a dismissal, once', async () => {
    const day = await startRingingDay(ringAgain);
    await day.dismiss();
    await day.advanceTo('10:00');
    await day.dismiss();
    await day.advanceTo('11:00');
    expect(day.getRingTimes()).toEqual(['09:50', '10:00']);
  });

  test('follows a dismissal with JavaScript stopped', async () => {
    const day = await startRingingDay(ringAgain);
    day.phone.endProcess();
    day.phone.alarmScheduler.dismissFromNotification();
    expect(day.getPlannedTimes()).toEqual(['10:00']);
  });

  test('does not follow Join', async () => {
    const day = await startRingingDay(ringAgain);
    await day.join();
    expect(day.getPlannedTimes()).toEqual([]);
  });

  test('is not added to an alarm that was dismissed before the option was on', async () => {
    const day = await startRingingDay();
    await day.dismiss();
    await updateSettings(day.context, { ringAgainAtStart: true });
    expect(day.getPlannedTimes()).toEqual([]);
  });

  test('is replaced by a snooze that ends at the start', async () => {
    const day = await startRingingDay({ settings: { ringAgainAtStart: true, snoozeMin: 30 } });
    await day.snooze();
    expect(day.getPlannedTimes()).toEqual(['10:00']);
  });

  test('can be cancelled', async () => {
    const day = await startRingingDay(ringAgain);
    await day.dismiss();
    await cancelAlarm(day.context, day.getStatus().alarms[0].id);
    await day.restart();
    expect(day.getPlannedTimes()).toEqual([]);
  });
});

test('the test alarm rings in ten seconds even while all alarms are off', async () => {
  const day = await startMeetingDay({ settings: { allAlarmsEnabled: false } });
  await startTestAlarm(day.context);
  await day.advanceTo('09:00:30');
  expect(day.getRingTimes()).toEqual(['09:00:10']);
});

test('shows the ring screen until the OS has stopped the alarm', async () => {
  const day = await startRingingDay();
  const soundingCounts: number[] = [];
  day.context.store.subscribe((state) => {
    if (!isAnyAlarmRinging(state)) soundingCounts.push(day.getSoundingTitles().length);
  });
  await day.snooze();
  expect(soundingCounts[0]).toBe(0);
});

describe('while the database refuses writes', () => {
  async function startReadOnlyDay() {
    const day = await startMeetingDay();
    await day.advanceTo('09:49');
    day.phone.sqlite.run('PRAGMA query_only = ON');
    await day.advanceTo('09:50');
    return day;
  }

  test('the ring screen opens', async () => {
    const day = await startReadOnlyDay();
    expect(isAnyAlarmRinging(day.getState())).toBe(true);
    day.phone.logger.takeErrors();
  });

  test.each(['dismiss', 'join'])('%s ends the alarm for good', async (answer) => {
    const day = await startReadOnlyDay();
    await day[answer]();
    expect(isAnyAlarmRinging(day.getState())).toBe(false);
    day.phone.sqlite.run('PRAGMA query_only = OFF');
    await day.restart();
    expect(day.getStatus().phase).toEqual({ type: 'finished', outcome: 'dismissed' });
    day.phone.logger.takeErrors();
  });
});
