import { getMinuteOfDay, type TimeZone } from '../local-time';
import type { Meeting } from '../meeting';
import type { MeetingFilters } from '../settings';
import { findKeyword } from './find-keyword';

export const NIGHT_START_MINUTE = 22 * 60;
export const NIGHT_END_MINUTE = 7 * 60;

export type FilterReason =
  | 'declined'
  | 'focusTime'
  | 'fromGmail'
  | 'tentative'
  | 'unanswered'
  | 'unansweredAtNight'
  | 'noJoinUrl'
  | 'keyword';

function isNight(atMs: number, timeZone: TimeZone): boolean {
  const minuteOfDay = getMinuteOfDay(atMs, timeZone);
  return minuteOfDay >= NIGHT_START_MINUTE || minuteOfDay < NIGHT_END_MINUTE;
}

/** Returns the first of `filters` that silences `meeting`, which would ring at `ringTimesMs`. */
export function getFilterReason(
  meeting: Meeting,
  filters: MeetingFilters,
  ringTimesMs: readonly number[],
  timeZone: TimeZone,
): FilterReason | null {
  if (meeting.ownResponse === 'declined' && !filters.ringDeclined) return 'declined';
  if (meeting.eventType === 'focusTime' && !filters.ringFocusTime) return 'focusTime';
  if (meeting.eventType === 'fromGmail' && !filters.ringFromGmail) return 'fromGmail';
  if (meeting.ownResponse === 'tentative' && !filters.ringTentative) return 'tentative';
  if (meeting.ownResponse === 'needsAction') {
    if (!filters.ringUnanswered) return 'unanswered';
    if (!filters.ringUnansweredAtNight && ringTimesMs.some((atMs) => isNight(atMs, timeZone))) {
      return 'unansweredAtNight';
    }
  }
  if (meeting.joinUrl === null && filters.requireJoinUrl) return 'noJoinUrl';
  if (findKeyword(meeting.title, filters.silencedKeywords) !== null) return 'keyword';
  return null;
}
