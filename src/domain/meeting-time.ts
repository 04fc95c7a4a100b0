import { DAY_MS, MINUTE_MS } from './duration';
import { getLocalDay, type LocalDay, type TimeZone } from './local-time';
import type { Meeting } from './meeting';

const ASSUMED_DURATION_MS = 30 * MINUTE_MS;

type MeetingTimes = Pick<Meeting, 'startMs' | 'endMs' | 'allDay'>;

/** An all-day meeting has a date, not an instant, so its day does not depend on `timeZone`. */
export function getFirstDay(meeting: MeetingTimes, timeZone: TimeZone): LocalDay {
  return meeting.allDay ? meeting.startMs / DAY_MS : getLocalDay(meeting.startMs, timeZone);
}

/** A meeting without an end lasts 30 minutes, or its one date if it is all-day. */
export function hasEnded(meeting: MeetingTimes, nowMs: number, timeZone: TimeZone): boolean {
  if (meeting.allDay) {
    return getLocalDay(nowMs, timeZone) * DAY_MS >= (meeting.endMs ?? meeting.startMs + DAY_MS);
  }
  return nowMs >= (meeting.endMs ?? meeting.startMs + ASSUMED_DURATION_MS);
}

/** True for a timed meeting between its start and its end. */
export function isInProgress(meeting: MeetingTimes, nowMs: number, timeZone: TimeZone): boolean {
  return !meeting.allDay && meeting.startMs <= nowMs && !hasEnded(meeting, nowMs, timeZone);
}
