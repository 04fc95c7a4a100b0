import { buildGoogleEvent } from '../../dev/google/google-event';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/domain/duration';
import { runBackgroundTask } from '../../src/run-background-task';
import { syncCalendars } from '../../src/services/sync/sync-calendars';
import { parseTime, REVIEW, startMeetingDay } from '../support/meeting-day';

async function startSyncedDay(scenario = {}) {
  const day = await startMeetingDay(scenario);
  day.phone.google.requests = [];
  day.phone.alarmScheduler.osCallCount = 0;
  return day;
}

function getRequestTypes(day) {
  return day.phone.google.requests.map(({ type }) => type);
}

describe('cost', () => {
  test('an unchanged sync is one change check', async () => {
    const day = await startSyncedDay();
    await day.sync();
    expect(getRequestTypes(day)).toEqual(['changeCheck']);
  });

  test('an unchanged snapshot writes no meeting row', async () => {
    const day = await startSyncedDay({ hasSampleCalendar: true });
    day.phone.sqlite.run(
      "CREATE TRIGGER refuse_write BEFORE INSERT ON meetings BEGIN SELECT RAISE(ABORT, 'written'); END",
    );
    expect(await syncCalendars(day.context, { isUserRequested: true })).toEqual({ type: 'synced' });
  });

  test('one moved meeting costs two OS alarm calls', async () => {
    const day = await startSyncedDay({ hasSampleCalendar: true });
    day.phone.google.moveEvent('review', HOUR_MS);
    await day.sync();
    expect(day.phone.alarmScheduler.osCallCount).toBe(2);
  });

  test('automatic callers share one sync', async () => {
    const day = await startSyncedDay();
    await Promise.all([day.sync(), day.sync(), day.sync()]);
    expect(getRequestTypes(day)).toEqual(['changeCheck']);
  });
});

describe('triggers', () => {
  test('syncs every 15 minutes while the app is open', async () => {
    const day = await startSyncedDay();
    await day.advanceTo('09:31');
    expect(getRequestTypes(day)).toEqual(['changeCheck', 'changeCheck']);
  });

  test('syncs when the connection returns', async () => {
    const day = await startSyncedDay({ isOnline: false });
    day.phone.google.cancelEvent('review');
    day.phone.setOnline(true);
    await day.phone.process.waitUntilIdle();
    expect(day.getTitles()).toEqual([]);
  });

  test('syncs in the background task', async () => {
    const day = await startSyncedDay();
    day.phone.google.moveEvent('review', HOUR_MS);
    await runBackgroundTask(day.phone.startProcess());
    expect(day.getPlannedTimes()).toEqual(['10:50']);
  });

  test("the user's request sees a change made during a running sync", async () => {
    const day = await startSyncedDay();
    day.phone.google.holdResponses();
    void day.sync();
    await day.phone.process.waitUntilIdle();
    day.phone.google.cancelEvent('review');
    const requestedSync = syncCalendars(day.context, { isUserRequested: true });
    day.phone.google.releaseResponses();
    await requestedSync;
    expect(day.getTitles()).toEqual([]);
  });

  test('finds an unchanged event that time brings into the window', async () => {
    const startMs = parseTime('12:00') + 30 * DAY_MS;
    const day = await startSyncedDay({ events: [{ ...REVIEW, startMs }] });
    await day.advanceTo('15:30');
    expect(day.getTitles()).toEqual(['Review']);
  });
});

describe('failures', () => {
  test.each(['serverError', 'truncated', 'html', 'wrongKind', 'tooManyRequests', 'network'])(
    '%s on the second page keeps the meetings and alarms',
    async (fault) => {
      const other = { summary: 'Other', startMs: parseTime('11:00') };
      const day = await startSyncedDay({ events: [REVIEW, other] });
      day.phone.google.pageSize = 1;
      day.phone.google.moveEvent('review', MINUTE_MS);
      day.phone.google.queueFault(fault, { afterRequests: 2 });
      expect((await day.sync()).type).toBe('failed');
      expect(day.getPlannedTimes()).toEqual(['09:50', '10:50']);
    },
  );

  test('a malformed event is reported and keeps its stored row', async () => {
    const day = await startSyncedDay();
    day.phone.google.putEvent({
      ...buildGoogleEvent(REVIEW),
      summary: 7,
      start: { dateTime: 'soon' },
    });
    await day.sync();
    expect(day.getState()).toMatchObject({
      meetings: [{ title: 'Review' }],
      calendars: [{ skippedEventCount: 1, lastError: null }],
    });
  });

  test('a rate limit delays automatic syncs until Retry-After', async () => {
    const day = await startSyncedDay();
    day.phone.google.queueFault('tooManyRequests', { retryAfterSec: 1200 });
    await day.sync();
    await day.advanceTo('09:31');
    expect(day.phone.google.requests.map(({ status }) => status)).toEqual([429, 200]);
  });

  test('a locked keychain does not ask to reconnect', async () => {
    const day = await startSyncedDay();
    day.phone.google.setTokenStoreFailing(true);
    await day.restart();
    expect(await day.sync()).toEqual({ type: 'failed', code: 'tokenStorage' });
  });

  test.each([
    ['Tue 09:00', []],
    ['Tue 11:00', ['sync']],
  ])('failing since 09:15, by %s it has notified %j', async (time, expected) => {
    const day = await startSyncedDay({ events: [] });
    day.phone.google.queueFault('serverError', { count: Infinity });
    await day.advanceTo(time);
    expect(day.phone.notifier.history.map(({ id }) => id)).toEqual(expected);
  });
});

test.each([
  ['serverError', ['sync']],
  ['network', []],
])('a day of %s with an hour offline has notified %j', async (fault, expected) => {
  const day = await startSyncedDay({ events: [] });
  day.phone.google.queueFault(fault, { count: Infinity });
  await day.advanceTo('23:00');
  day.phone.setOnline(false);
  await day.advanceTo('Tue 00:00');
  day.phone.setOnline(true);
  await day.advanceTo('Tue 11:00');
  expect(day.phone.notifier.history.map(({ id }) => id)).toEqual(expected);
});
