import { DAY_MS, HOUR_MS } from '../../src/domain/duration';
import { getAlarmHistory } from '../../src/services/alarms/alarm-history';
import { updateSettings } from '../../src/services/update-settings';
import { formatTime, parseTime, REVIEW, startMeetingDay } from '../support/meeting-day';

function buildHourlyEvents(count: number) {
  return Array.from({ length: count }, (_, index) => ({
    summary: `Meeting ${index}`,
    startMs: parseTime('10:00') + index * HOUR_MS,
  }));
}

function getNoticeTimes(day) {
  return day.phone.notifier.getScheduled().map(({ atMs }) => formatTime(atMs));
}

describe('horizon', () => {
  const distant = { summary: 'Distant', startMs: parseTime('10:00') + 14 * DAY_MS };

  test('holds the earliest 50 alarms', async () => {
    const day = await startMeetingDay({ events: buildHourlyEvents(60) });
    expect(day.getPlannedTimes()).toHaveLength(50);
    expect(day.getPlannedTimes().at(-1)).toBe('Wed 10:50');
  });

  test('takes in a meeting once it is within 14 days', async () => {
    const day = await startMeetingDay({ events: [distant] });
    await day.advanceTo('09:59');
    expect(day.getPlannedTimes()).toEqual([]);
    await day.advanceTo('10:00');
    expect(day.getPlannedTimes()).toEqual(['Day 14 09:50']);
  });

  test('gives a snooze a slot ahead of 50 earlier alarms', async () => {
    const crowd = Array.from({ length: 50 }, () => ({ startMs: parseTime('10:02') }));
    const day = await startMeetingDay({ events: [REVIEW, ...crowd] });
    await day.advanceTo('09:50');
    await day.snooze();
    expect(day.getPlannedTimes()).toContain('09:55');
  });

  test('asks to open the app a day before the first alarm beyond it', async () => {
    expect(getNoticeTimes(await startMeetingDay({ events: [distant] }))).toEqual(['Day 13 09:50']);
  });

  test('asks just after the last planned alarm if that is later', async () => {
    const day = await startMeetingDay({ events: buildHourlyEvents(60) });
    expect(getNoticeTimes(day)).toEqual(['Wed 10:51']);
  });

  test('does not ask once every alarm is planned', async () => {
    const day = await startMeetingDay({ events: [distant] });
    await day.advanceTo('10:00');
    expect(getNoticeTimes(day)).toEqual([]);
  });
});

describe('pause', () => {
  test('resumes with the app closed', async () => {
    const day = await startMeetingDay({ events: buildHourlyEvents(2) });
    await updateSettings(day.context, { pausedUntilMs: parseTime('10:30') });
    day.phone.endProcess();
    await day.advanceTo('12:00');
    expect(day.getRingTimes()).toEqual(['10:50']);
  });

  test('is the reason of a meeting that starts during it', async () => {
    const day = await startMeetingDay({ settings: { pausedUntilMs: parseTime('10:30') } });
    expect(day.getStatus().phase).toEqual({ type: 'silent', reason: 'paused' });
  });

  test.each([
    [10, '09:55', ['09:55']],
    [10, '10:00', ['10:00']],
    [55, '09:10', ['09:45']],
  ])('moves offset %i, paused until %s, to %j', async (defaultOffsetMin, until, expected) => {
    const settings = { defaultOffsetMin, pausedUntilMs: parseTime(until) };
    const day = await startMeetingDay({ settings });
    await day.advanceTo('11:00');
    expect(day.getRingTimes()).toEqual(expected);
  });

  test('syncs the meetings that follow a pause longer than the sync window', async () => {
    const day = await startMeetingDay({ events: [{ startMs: parseTime('10:00') + 36 * DAY_MS }] });
    await updateSettings(day.context, { pausedUntilMs: parseTime('00:00') + 35 * DAY_MS });
    await day.phone.process.waitUntilIdle();
    expect(day.getPlannedTimes()).toEqual(['Day 36 09:50']);
  });

  test('keeps alarms scheduled after a pause longer than the horizon', async () => {
    const day = await startMeetingDay({
      events: [{ startMs: parseTime('10:00') + 21 * DAY_MS }],
      settings: { pausedUntilMs: parseTime('00:00') + 20 * DAY_MS },
    });
    expect(day.getPlannedTimes()).toEqual(['Day 21 09:50']);
  });
});

describe('history', () => {
  async function startAfterDays(dayCounts: number[]) {
    const day = await startMeetingDay();
    await day.advanceTo('09:51');
    await day.dismiss();
    for (const dayCount of dayCounts) {
      day.phone.endProcess();
      await day.phone.clock.advance(dayCount * DAY_MS);
      await day.restart();
    }
    return day;
  }

  test('keeps the planned time, the actual time and the outcome for 30 days', async () => {
    const day = await startAfterDays([29]);
    const atMs = parseTime('09:50');
    expect(getAlarmHistory(day.context)).toMatchObject([
      { title: 'Review', fireAtMs: atMs, firedAtMs: atMs, state: 'dismissed' },
    ]);
  });

  test.each(['alarm_instances', 'meetings'])('prunes old rows of %s', async (table) => {
    const day = await startAfterDays([2, 31]);
    expect(day.phone.sqlite.exec(`SELECT * FROM ${table}`)).toEqual([]);
  });
});
