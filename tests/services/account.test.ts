import { buildGoogleEvent } from '../../dev/google/google-event';
import { HOUR_MS } from '../../src/domain/duration';
import { setAlarmOverrides } from '../../src/services/meetings/set-alarm-overrides';
import { deleteAllData, disconnectCalendar } from '../../src/services/remove-data';
import { refreshCalendarList } from '../../src/services/sync/calendar-list';
import { connectCalendar } from '../../src/services/sync/connect-calendar';
import { setCalendarEnabled } from '../../src/services/sync/set-calendar-enabled';
import { syncCalendars } from '../../src/services/sync/sync-calendars';
import { parseTime, REVIEW, startMeetingDay } from '../support/meeting-day';

const withDentist = { meetings: [{ title: 'Dentist', startMs: parseTime('15:00') }] };

describe('Disconnect', () => {
  test('keeps only the manual meetings and their alarms', async () => {
    const day = await startMeetingDay(withDentist);
    await disconnectCalendar(day.context);
    await day.restart();
    expect(day.getTitles()).toEqual(['Dentist']);
    expect(day.getPlannedTimes()).toEqual(['14:50']);
  });

  test('discards a sync in flight', async () => {
    const day = await startMeetingDay();
    day.phone.google.holdResponses();
    const sync = syncCalendars(day.context, { isUserRequested: true });
    await day.phone.process.waitUntilIdle();
    const disconnection = disconnectCalendar(day.context);
    await day.phone.process.waitUntilIdle();
    day.phone.google.releaseResponses();
    await Promise.all([sync, disconnection]);
    expect(day.getState()).toMatchObject({ meetings: [], calendars: [], account: null });
  });

  test('deletes the tokens although the revocation fails', async () => {
    const day = await startMeetingDay({ isOnline: false });
    await disconnectCalendar(day.context);
    await expect(day.context.authClient.getAccessToken()).rejects.toMatchObject({
      code: 'reconnect',
    });
  });
});

test('Delete all data leaves no row and returns to onboarding', async () => {
  const day = await startMeetingDay(withDentist);
  await deleteAllData(day.context);
  const { sqlite } = day.phone;
  const [{ values: tables }] = sqlite.exec("SELECT name FROM sqlite_master WHERE type = 'table'");
  expect(tables.flatMap(([table]) => sqlite.exec(`SELECT * FROM ${table}`))).toEqual([]);
  expect(day.getState().settings.isOnboarded).toBe(false);
});

describe('reconnecting', () => {
  async function reconnectAs(accountEmail: string, confirmsReplacement = true) {
    const day = await startMeetingDay();
    await setAlarmOverrides(day.context, day.getMeeting().id, { offsetMin: 30 });
    day.phone.google.revokeGrant();
    await day.sync();
    day.phone.google.accountEmail = accountEmail;
    await connectCalendar(day.context, async () => confirmsReplacement);
    await day.phone.process.waitUntilIdle();
    return day;
  }

  test("the same account keeps the meetings' settings", async () => {
    expect((await reconnectAs('you@example.com')).getPlannedTimes()).toEqual(['09:30']);
  });

  test('another account starts afresh', async () => {
    expect((await reconnectAs('other@example.com')).getPlannedTimes()).toEqual(['09:50']);
  });

  test('another account that the user turns down changes nothing', async () => {
    const day = await reconnectAs('other@example.com', false);
    expect(await day.sync()).toEqual({ type: 'failed', code: 'reconnect' });
    expect(day.getPlannedTimes()).toEqual(['09:30']);
  });

  test('removes the notification', async () => {
    expect((await reconnectAs('you@example.com')).phone.notifier.getShown()).toEqual([]);
  });
});

describe('a second calendar', () => {
  const RETRO = { id: 'retro', summary: 'Retro', startMs: parseTime('14:00') };

  async function startTwoCalendarDay() {
    const day = await startMeetingDay();
    const { google } = day.phone;
    google.addCalendar({ id: 'team', summary: 'Team', accessRole: 'reader' });
    google.putEvent(buildGoogleEvent(REVIEW), 'team');
    google.putEvent(buildGoogleEvent(RETRO), 'team');
    await refreshCalendarList(day.context);
    await setCalendarEnabled(day.context, 'team', true);
    return day;
  }

  test('is off by default', async () => {
    const day = await startMeetingDay({ hasSampleCalendar: true });
    expect(day.getState().calendars.map(({ isEnabled }) => isEnabled)).toEqual([
      true,
      false,
      false,
    ]);
  });

  test('that fails keeps its meetings and does not block the primary', async () => {
    const day = await startTwoCalendarDay();
    day.phone.google.queueFault('serverError', { calendarId: 'team' });
    day.phone.google.moveEvent('review', HOUR_MS);
    await day.sync();
    expect(day.getPlannedTimes()).toEqual(['10:50', '13:50']);
  });

  test("continues a shared meeting's state when the primary is disabled", async () => {
    const day = await startTwoCalendarDay();
    await day.advanceTo('09:50');
    await day.dismiss();
    await setCalendarEnabled(day.context, 'primary', false);
    expect(day.getStatus().phase).toEqual({ type: 'finished', outcome: 'dismissed' });
  });

  test("keeps its meetings' settings while it is disabled", async () => {
    const day = await startTwoCalendarDay();
    await setAlarmOverrides(day.context, day.getMeeting('Retro').id, { offsetMin: 0 });
    await setCalendarEnabled(day.context, 'team', false);
    expect(day.getPlannedTimes()).toEqual(['09:50']);
    await setCalendarEnabled(day.context, 'team', true);
    expect(day.getPlannedTimes()).toEqual(['09:50', '14:00']);
  });

  test("rings a meeting that the calendar's owner declined", async () => {
    const day = await startTwoCalendarDay();
    day.phone.google.updateEvent('retro', {
      attendees: [{ self: true, responseStatus: 'declined' }],
    });
    await day.sync();
    expect(day.getStatus('Retro').phase.type).toBe('scheduled');
  });

  test('that is no longer shared stops ringing', async () => {
    const day = await startTwoCalendarDay();
    day.phone.google.removeCalendar('team');
    await day.sync();
    expect(day.getPlannedTimes()).toEqual(['09:50']);
  });
});
