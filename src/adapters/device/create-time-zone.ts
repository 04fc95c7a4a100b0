import { DAY_MS, SECOND_MS } from '../../domain/duration';
import type { TimeZone } from '../../domain/local-time';

const FORMATTED_TIME = /(\d+)\D+(\d+)\D+(\d{4})\D+(\d+)\D+(\d+)\D+(\d+)\s*([AP]M)?/i;

/** iOS applies the user's 12-hour setting even when `hourCycle` asks for 24 hours. */
export function parseWallClockMs(text: string): number {
  const match = FORMATTED_TIME.exec(text);
  if (match === null) {
    throw new Error(`text must be a numeric en-US date and time, got "${text}"`);
  }
  const [month = 1, day, year = 0, hour = 0, minute, second] = match.slice(1, 7).map(Number);
  const dayPeriod = match[7]?.toUpperCase();
  const hourOfDay = dayPeriod ? (hour % 12) + (dayPeriod === 'PM' ? 12 : 0) : hour % 24;
  return Date.UTC(year, month - 1, day, hourOfDay, minute, second);
}

/**
 * Returns the IANA zone `zoneName`, or throws a RangeError for an unknown one. It reads `Intl`,
 * because Hermes caches the zone behind `Date` until the process ends.
 */
export function createTimeZone(zoneName: string): TimeZone {
  const format = new Intl.DateTimeFormat('en-US', {
    timeZone: zoneName,
    hourCycle: 'h23',
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
    second: 'numeric',
  });
  const offsetMsByUtcDay = new Map<number, number>();

  function readOffsetMs(atMs: number): number {
    const wholeSecondMs = Math.floor(atMs / SECOND_MS) * SECOND_MS;
    return parseWallClockMs(format.format(wholeSecondMs)) - wholeSecondMs;
  }

  function getDayStartOffsetMs(utcDay: number): number {
    const offsetMs = offsetMsByUtcDay.get(utcDay) ?? readOffsetMs(utcDay * DAY_MS);
    offsetMsByUtcDay.set(utcDay, offsetMs);
    return offsetMs;
  }

  return {
    // Each `Intl` call crosses into native code, so only a day with a transition is read exactly.
    getOffsetMs(atMs) {
      const utcDay = Math.floor(atMs / DAY_MS);
      const offsetMs = getDayStartOffsetMs(utcDay);
      return offsetMs === getDayStartOffsetMs(utcDay + 1) ? offsetMs : readOffsetMs(atMs);
    },
  };
}
