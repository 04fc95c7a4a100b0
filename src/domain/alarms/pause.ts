import { HOUR_MS, MINUTE_MS } from '../duration';
import { getDayStartMs, getLocalDay, type LocalDay, type TimeZone } from '../local-time';
import type { AlarmInputs } from './alarm-inputs';

export type PauseLength = { type: 'hour' } | { type: 'tomorrow' } | { type: 'date'; day: LocalDay };

/**
 * Returns the `pausedUntilMs` of a pause that starts at `nowMs`. An hour ends on a whole minute, so
 * that a meeting at the displayed end time rings. A `day` before tomorrow is treated as tomorrow.
 */
export function getPauseEndMs(length: PauseLength, nowMs: number, timeZone: TimeZone): number {
  const tomorrow = getLocalDay(nowMs, timeZone) + 1;
  switch (length.type) {
    case 'hour':
      return nowMs - (nowMs % MINUTE_MS) + HOUR_MS;
    case 'tomorrow':
      return getDayStartMs(tomorrow, timeZone);
    case 'date':
      return getDayStartMs(Math.max(length.day, tomorrow), timeZone);
  }
}

/** Returns the end of the pause in effect at `nowMs`, or null if there is none. */
export function getActivePauseEndMs({
  settings: { pausedUntilMs },
  nowMs,
}: Pick<AlarmInputs, 'settings' | 'nowMs'>): number | null {
  return pausedUntilMs !== null && nowMs < pausedUntilMs ? pausedUntilMs : null;
}
