import { DAY_MS } from '../duration';
import { getLocalDay, type LocalDay, type TimeZone } from '../local-time';
import type { Meeting } from '../meeting';
import { getFirstDay } from '../meeting-time';

export interface DayRange {
  firstDay: LocalDay;
  /** Inclusive. An end at midnight belongs to the day before it. */
  lastDay: LocalDay;
}

export function getDayRange(meeting: Meeting, timeZone: TimeZone): DayRange {
  const { allDay, endMs } = meeting;
  const firstDay = getFirstDay(meeting, timeZone);
  if (endMs === null) return { firstDay, lastDay: firstDay };
  const lastDay = allDay ? endMs / DAY_MS - 1 : getLocalDay(endMs - 1, timeZone);
  return { firstDay, lastDay: Math.max(firstDay, lastDay) };
}
