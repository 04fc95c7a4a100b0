import { PRIMARY_CALENDAR_ID } from '../../src/domain/calendar';
import { DAY_MS, MINUTE_MS } from '../../src/domain/duration';
import {
  getDayStartMs,
  getLocalDay,
  toInstantMs,
  type LocalDay,
  type TimeZone,
} from '../../src/domain/local-time';
import type { FakeAccount } from './fake-account';
import { buildGoogleEvent } from './google-event';
import {
  buildInvitationFields,
  buildMeetFields,
  FAMILY_EVENTS,
  PRIMARY_EVENTS,
  SHARED_EVENT,
  TEAM_EVENTS,
  type SampleEvent,
} from './sample-events';

export const FAMILY_CALENDAR_ID = 'family@group.calendar.google.com';
export const TEAM_CALENDAR_ID = 'team#events@group.calendar.google.com';

/** The default offset of 5 minutes, plus the minute until the first alarm. */
const FIRST_START_DELAY_MS = 6 * MINUTE_MS;
const FIRST_DURATION_MIN = 30;
const SAMPLE_DAY_COUNT = 15;

/** The earliest time of the events with `workdayIndex` 0. */
const FIRST_WORKDAY_TIME = '13:00';

function isWorkday(day: LocalDay): boolean {
  const weekday = new Date(day * DAY_MS).getUTCDay();
  return weekday >= 1 && weekday <= 5;
}

function getStartMs(day: LocalDay, time: string, timeZone: TimeZone): number {
  const minuteOfDay = Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
  return (
    toInstantMs(day, minuteOfDay, timeZone) ??
    getDayStartMs(day, timeZone) + minuteOfDay * MINUTE_MS
  );
}

function addSingleEvents(google: FakeAccount, workdays: LocalDay[], timeZone: TimeZone): void {
  const eventsByCalendar: [string, SampleEvent[]][] = [
    [PRIMARY_CALENDAR_ID, PRIMARY_EVENTS],
    [FAMILY_CALENDAR_ID, FAMILY_EVENTS],
    [TEAM_CALENDAR_ID, TEAM_EVENTS],
  ];
  for (const [calendarId, events] of eventsByCalendar) {
    for (const { workdayIndex, time, ...fields } of [...events, SHARED_EVENT]) {
      const day = workdays[workdayIndex];
      if (day === undefined) {
        throw new Error(`workdayIndex must be below ${workdays.length}, got ${workdayIndex}`);
      }
      const startMs = time ? getStartMs(day, time, timeZone) : day * DAY_MS;
      const event = buildGoogleEvent({ ...fields, startMs, allDay: !time });
      // Only the primary calendar's copy of an invitation carries the user's response.
      const attendees = calendarId === PRIMARY_CALENDAR_ID ? event.attendees : undefined;
      google.putEvent({ ...event, attendees }, calendarId);
    }
  }
}

/**
 * Fills the account with two working weeks. "Design review" starts on the whole minute nearest to
 * six minutes after `nowMs`; every other timed event starts after it has ended.
 */
export function loadSampleCalendar(google: FakeAccount, nowMs: number, timeZone: TimeZone): void {
  google.addCalendar({ id: FAMILY_CALENDAR_ID, summary: 'Family', backgroundColor: '#33b679' });
  google.addCalendar({
    id: TEAM_CALENDAR_ID,
    summary: 'Team',
    backgroundColor: '#f4511e',
    accessRole: 'reader',
  });

  const firstStartMs = Math.round((nowMs + FIRST_START_DELAY_MS) / MINUTE_MS) * MINUTE_MS;
  const firstEndMs = firstStartMs + FIRST_DURATION_MIN * MINUTE_MS;
  google.putEvent(
    buildGoogleEvent({
      id: 'design-review',
      summary: 'Design review',
      startMs: firstStartMs,
      durationMin: FIRST_DURATION_MIN,
      location: 'Room 4B',
      ...buildMeetFields('abc-defg-hij'),
      ...buildInvitationFields('accepted'),
    }),
  );

  const today = getLocalDay(nowMs, timeZone);
  const days = Array.from({ length: SAMPLE_DAY_COUNT }, (_value, index) => today + index);
  const workdays = days.filter(isWorkday);
  const getWorkdaysWithTimeAhead = (time: string): LocalDay[] =>
    workdays.filter((day) => getStartMs(day, time, timeZone) >= firstEndMs);

  addSingleEvents(google, getWorkdaysWithTimeAhead(FIRST_WORKDAY_TIME), timeZone);
  google.addSeries({
    id: 'stand-up',
    summary: 'Team stand-up',
    startsMs: getWorkdaysWithTimeAhead('09:15').map((day) => getStartMs(day, '09:15', timeZone)),
    durationMin: 15,
    ...buildMeetFields('sta-ndup-day'),
    ...buildInvitationFields('accepted'),
  });
  google.addSeries({
    id: 'working-location',
    summary: 'Office',
    eventType: 'workingLocation',
    startsMs: workdays.map((day) => day * DAY_MS),
    allDay: true,
  });
}
