// Faults that users of similar apps have reported, restated with invented data.
import { buildGoogleEvent } from '../../dev/google/google-event';
import { HOUR_MS, MINUTE_MS } from '../../src/domain/duration';
import { setAlarmOverrides } from '../../src/services/meetings/set-alarm-overrides';
import { refreshCalendarList } from '../../src/services/sync/calendar-list';
import { setCalendarEnabled } from '../../src/services/sync/set-calendar-enabled';
import { parseTime, REVIEW, startMeetingDay } from '../support/meeting-day';

describe('after HTTP 410 and a new event id with the same iCalUID and start', () => {
  async function startResyncedDay() {
    const day = await startMeetingDay();
    await setAlarmOverrides(day.context, day.getMeeting().id, { snoozeCountOverride: 7 });
    await day.advanceTo('09:50');
    await day.dismiss();
    const { google } = day.phone;
    google.cancelEvent('review');
    google.putEvent(buildGoogleEvent({ ...REVIEW, id: 'renamed', iCalUID: 'review@google.com' }));
    google.expireSyncTokens();
    await day.sync();
    return day;
  }

  test('has one row, with its overrides', async () => {
    const day = await startResyncedDay();
    expect(day.getState().meetings).toMatchObject([
      { externalId: 'renamed', snoozeCountOverride: 7 },
    ]);
  });

  test('does not ring again', async () => {
    const day = await startResyncedDay();
    await day.advanceTo('11:00');
    expect(day.getRingTimes()).toEqual(['09:50']);
  });
});

describe('a declined invitation', () => {
  const declined = { ...REVIEW, attendees: [{ self: true, responseStatus: 'declined' as const }] };

  test('is silent with a reason', async () => {
    const day = await startMeetingDay({ events: [declined] });
    expect(day.getStatus().phase).toEqual({ type: 'silent', reason: 'declined' });
  });

  test('rings once it is accepted again', async () => {
    const day = await startMeetingDay({ events: [declined] });
    day.phone.google.updateEvent('review', {
      attendees: [{ self: true, responseStatus: 'accepted' }],
    });
    await day.advanceTo('11:00');
    expect(day.getRingTimes()).toEqual(['09:50']);
  });
});

test('rings a split series at its old time before the split and its new time after', async () => {
  const day = await startMeetingDay({ events: [] });
  const startsMs = ['Tue 10:00', 'Wed 10:00', 'Thu 10:00'].map(parseTime);
  day.phone.google.addSeries({ id: 'daily', summary: 'Daily', startsMs });
  await day.sync();
  day.phone.google.splitSeries('daily', parseTime('Wed 00:00'), -HOUR_MS);
  await day.sync();
  expect(day.getPlannedTimes()).toEqual(['Tue 09:50', 'Wed 08:50', 'Thu 08:50']);
});

test('shows an invitation on two calendars once and keeps its namesake', async () => {
  const day = await startMeetingDay();
  const { google } = day.phone;
  google.addCalendar({ id: 'team', summary: 'Team' });
  google.putEvent(buildGoogleEvent(REVIEW), 'team');
  google.putEvent(buildGoogleEvent({ ...REVIEW, id: 'namesake' }), 'team');
  await refreshCalendarList(day.context);
  await setCalendarEnabled(day.context, 'team', true);
  const externalIds = day.getState().meetings.map(({ externalId }) => externalId);
  expect(externalIds.sort()).toEqual(['namesake', 'review']);
});

describe('when the refresh returns invalid_grant', () => {
  async function startRevokedDay() {
    const day = await startMeetingDay();
    day.phone.google.revokeGrant();
    await day.sync();
    return day;
  }

  test('keeps the alarms', async () => {
    expect((await startRevokedDay()).getPlannedTimes()).toEqual(['09:50']);
  });

  test('asks to reconnect', async () => {
    expect(await (await startRevokedDay()).sync()).toEqual({ type: 'failed', code: 'reconnect' });
  });

  test('posts one notification, however often it syncs or restarts', async () => {
    const day = await startRevokedDay();
    await day.advanceTo('09:40');
    await day.restart();
    expect(day.phone.notifier.history.map(({ id }) => id)).toEqual(['sync']);
  });
});

test('stays signed in when the refresh times out', async () => {
  const day = await startMeetingDay();
  day.phone.google.failNextRefresh('timeout');
  const failedSync = day.sync();
  await day.phone.clock.advance(MINUTE_MS);
  expect(await failedSync).toMatchObject({
    type: 'failed',
    code: expect.not.stringMatching('reconnect'),
  });
  expect(await day.sync()).toEqual({ type: 'synced' });
});

test('opens the Teams link inside Safe Links, not the help link before it', async () => {
  const teamsUrl = 'https://teams.microsoft.com/meet/2345678901234?p=AbCdEf';
  const wrappedUrl = `https://eur01.safelinks.protection.outlook.com/?url=${encodeURIComponent(teamsUrl)}&data=05`;
  const description = `Need help?<https://aka.ms/JoinTeamsMeeting>\nJoin<${wrappedUrl}>`;
  const day = await startMeetingDay({
    events: [{ ...REVIEW, hangoutLink: undefined, description }],
  });
  await day.join();
  expect(day.phone.linkOpener.openedUrls).toEqual([teamsUrl]);
});

test('sets and cancels no OS alarm in 100 syncs with no change', async () => {
  const day = await startMeetingDay({ hasSampleCalendar: true });
  day.phone.alarmScheduler.osCallCount = 0;
  for (let syncIndex = 0; syncIndex < 100; syncIndex += 1) await day.sync();
  expect(day.phone.alarmScheduler.osCallCount).toBe(0);
});
