import { buildGoogleEvent } from '../../dev/google/google-event';
import { HOUR_MS } from '../../src/domain/duration';
import { setAlarmOverrides } from '../../src/services/meetings/set-alarm-overrides';
import { updateSettings } from '../../src/services/update-settings';
import { parseTime, REVIEW, startMeetingDay } from '../support/meeting-day';

describe('on time', () => {
  test('rings at the start minus the offset with the app closed and offline', async () => {
    const day = await startMeetingDay({ isOnline: false });
    day.phone.endProcess();
    await day.advanceTo('09:51');
    expect(day.getRingTimes()).toEqual(['09:50']);
  });

  test('rings an offset of 0 at the start', async () => {
    const day = await startMeetingDay({ settings: { defaultOffsetMin: 0 } });
    await day.advanceTo('10:01');
    expect(day.getSoundingTitles()).toEqual(['Review']);
  });

  test('rings nothing before onboarding ends', async () => {
    const day = await startMeetingDay({ isOnboarded: false, isSignedIn: true });
    await day.advanceTo('09:55');
    expect(day.getRingTimes()).toEqual([]);
  });

  test('keeps the instant when the time zone changes', async () => {
    const day = await startMeetingDay();
    day.phone.clock.setTimeZone('Europe/London');
    await day.advanceTo('09:01');
    expect(day.phone.alarmScheduler.getEntries()).toMatchObject([
      { fireAtMs: parseTime('09:50'), body: 'Starts at 09:00' },
    ]);
  });
});

describe('too soon', () => {
  const tooSoon = { settings: { defaultOffsetMin: 90 } };

  test('rings once, at once', async () => {
    const day = await startMeetingDay(tooSoon);
    await day.advanceTo('09:00:01');
    await day.dismiss();
    await day.advanceTo('11:00');
    expect(day.getRingTimes()).toEqual(['09:00']);
  });

  test.each([
    ['09:59', true],
    ['10:00', false],
  ])('at %s has the badge: %s', async (time, expected) => {
    const day = await startMeetingDay(tooSoon);
    await day.advanceTo('09:00:01');
    await day.dismiss();
    await day.advanceTo(time);
    expect(day.getStatus().isTooSoon).toBe(expected);
  });

  test('does not flag an alarm that rang on time', async () => {
    const day = await startMeetingDay();
    await day.advanceTo('09:51');
    await day.dismiss();
    expect(day.getStatus()).toMatchObject({ isTooSoon: false, phase: { outcome: 'dismissed' } });
  });

  test('does not ring a meeting first seen after its start', async () => {
    const day = await startMeetingDay({ events: [] });
    day.phone.google.putEvent(buildGoogleEvent({ ...REVIEW, startMs: parseTime('08:55') }));
    await day.sync();
    expect(day.getStatus().phase).toEqual({ type: 'silent', reason: 'started' });
  });
});

describe('with the phone off at the ring time', () => {
  async function startAfterPowerOn(time: string) {
    const day = await startMeetingDay();
    day.phone.endProcess();
    day.phone.alarmScheduler.powerOff();
    await day.advanceTo(time);
    day.phone.alarmScheduler.powerOn();
    await day.restart();
    await day.phone.clock.advance(10_000);
    return day;
  }

  test('rings until 30 minutes after the start', async () => {
    expect((await startAfterPowerOn('10:29')).getSoundingTitles()).toEqual(['Review']);
  });

  test('is missed after that', async () => {
    const day = await startAfterPowerOn('10:30');
    expect(day.getRingTimes()).toEqual([]);
    expect(day.getStatus().phase).toEqual({ type: 'finished', outcome: 'missed' });
  });
});

describe('re-arming', () => {
  async function startDismissedDay() {
    const day = await startMeetingDay();
    await day.advanceTo('09:50');
    await day.dismiss();
    return day;
  }

  test('a new start re-arms the alarm', async () => {
    const day = await startDismissedDay();
    day.phone.google.moveEvent('review', HOUR_MS);
    await day.sync();
    expect(day.getPlannedTimes()).toEqual(['10:50']);
  });

  test('a new offset whose ring time is ahead re-arms it', async () => {
    const day = await startDismissedDay();
    await setAlarmOverrides(day.context, day.getMeeting().id, { offsetMin: 5 });
    expect(day.getPlannedTimes()).toEqual(['09:55']);
  });

  test('a new offset whose ring time has passed does not', async () => {
    const day = await startDismissedDay();
    await setAlarmOverrides(day.context, day.getMeeting().id, { offsetMin: 5 });
    await setAlarmOverrides(day.context, day.getMeeting().id, { offsetMin: 15 });
    expect(day.getPlannedTimes()).toEqual([]);
  });

  test('a new default offset does not', async () => {
    const day = await startDismissedDay();
    await updateSettings(day.context, { defaultOffsetMin: 5 });
    expect(day.getPlannedTimes()).toEqual([]);
  });

  test('a new title changes only the text of a ringing alarm', async () => {
    const day = await startMeetingDay();
    await day.advanceTo('09:50');
    day.phone.google.updateEvent('review', { summary: 'Renamed' });
    await day.sync();
    expect(day.getSoundingTitles()).toEqual(['Renamed']);
    expect(day.getRingTimes()).toEqual(['09:50']);
  });

  test.each([
    ['cancelling', (google) => google.cancelEvent('review')],
    ['moving', (google) => google.moveEvent('review', HOUR_MS)],
  ])('%s the meeting stops its ring', async (_name, editEvent) => {
    const day = await startMeetingDay();
    await day.advanceTo('09:50');
    editEvent(day.phone.google);
    await day.sync();
    expect(day.getSoundingTitles()).toEqual([]);
  });
});

describe('a refused alarm', () => {
  async function startRefusedDay() {
    const day = await startMeetingDay({ events: [] });
    day.phone.alarmScheduler.refusesAlarms = true;
    day.phone.google.putEvent(buildGoogleEvent(REVIEW));
    await day.sync();
    return day;
  }

  test('is flagged on its meeting', async () => {
    expect((await startRefusedDay()).getStatus().hasSchedulingError).toBe(true);
  });

  test('is retried by the next reconcile', async () => {
    const day = await startRefusedDay();
    day.phone.alarmScheduler.refusesAlarms = false;
    await day.advanceTo('09:51');
    expect(day.getRingTimes()).toEqual(['09:50']);
    expect(day.getState().hasSchedulingError).toBe(false);
  });

  test('leaves one notification once it is missed', async () => {
    const day = await startRefusedDay();
    await day.advanceTo('10:35');
    const { notifier, alarmScheduler } = day.phone;
    const notifications = [...notifier.history, ...alarmScheduler.missedNotifications];
    expect(notifications.map(({ title }) => title)).toEqual(['Review']);
  });
});
