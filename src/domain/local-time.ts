import { DAY_MS, MINUTE_MS } from './duration';

export interface TimeZone {
  /** Returns local time minus UTC at the instant `atMs`: 3,600,000 for Berlin in winter. */
  getOffsetMs(atMs: number): number;
}

/** A date on the local calendar, as the number of days since 1970-01-01. */
export type LocalDay = number;

/**
 * Returns the wall-clock value of `atMs`: a timestamp whose UTC fields are the local date and time.
 * Formatters and pickers read it in UTC, so no code depends on the process's own zone.
 */
export function toWallClockMs(atMs: number, timeZone: TimeZone): number {
  return atMs + timeZone.getOffsetMs(atMs);
}

export function getLocalDay(atMs: number, timeZone: TimeZone): LocalDay {
  return Math.floor(toWallClockMs(atMs, timeZone) / DAY_MS);
}

/** Returns the local time of `atMs` in minutes since midnight, 0..1439. */
export function getMinuteOfDay(atMs: number, timeZone: TimeZone): number {
  return Math.floor((toWallClockMs(atMs, timeZone) % DAY_MS) / MINUTE_MS);
}

/**
 * Returns the instant of a local date and time, or null if a daylight-saving change skips it.
 * A time that occurs twice resolves to its first occurrence.
 */
export function toInstantMs(day: LocalDay, minuteOfDay: number, timeZone: TimeZone): number | null {
  const wallClockMs = day * DAY_MS + minuteOfDay * MINUTE_MS;
  const candidatesMs = [wallClockMs - DAY_MS, wallClockMs + DAY_MS].map(
    (probeMs) => wallClockMs - timeZone.getOffsetMs(probeMs),
  );
  return candidatesMs.find((atMs) => toWallClockMs(atMs, timeZone) === wallClockMs) ?? null;
}

/** Returns the first instant of `day`, which is 01:00 where a daylight-saving change skips 00:00. */
export function getDayStartMs(day: LocalDay, timeZone: TimeZone): number {
  return toInstantMs(day, 0, timeZone) ?? day * DAY_MS - timeZone.getOffsetMs((day - 1) * DAY_MS);
}
