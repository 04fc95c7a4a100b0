import { getCalendars } from 'expo-localization';

import { MINUTE_MS } from '../../domain/duration';
import type { TimeZone } from '../../domain/local-time';
import type { Clock } from '../../ports/clock';
import type { Logger } from '../../ports/logger';
import { createTimeZone } from './create-time-zone';

const MAX_TIMER_STEP_MS = MINUTE_MS;

function loadTimeZone(zoneName: string | null, logger: Logger): TimeZone {
  try {
    const timeZone = createTimeZone(zoneName ?? '');
    // The text of `Intl` comes from the OS. If it cannot be parsed, that must fail here, not in a render.
    timeZone.getOffsetMs(Date.now());
    return timeZone;
  } catch (error) {
    // Hermes rejects some names that the OS reports, such as a manually set "GMT+02:00".
    logger.logError(`Loading zoneName ${zoneName} failed; using the zone of Date`, error);
    return { getOffsetMs: (atMs) => -new Date(atMs).getTimezoneOffset() * MINUTE_MS };
  }
}

/**
 * A long delay runs in steps that are measured against the wall clock, because `setTimeout`
 * overflows at 24.8 days and does not count the time that the phone sleeps.
 */
function startTimer(delayMs: number, callback: () => void): () => void {
  const deadlineMs = Date.now() + delayMs;
  let timeout: ReturnType<typeof setTimeout>;

  function startStep(remainingMs: number): void {
    timeout =
      remainingMs > MAX_TIMER_STEP_MS
        ? setTimeout(() => startStep(deadlineMs - Date.now()), MAX_TIMER_STEP_MS)
        : setTimeout(callback, Math.max(0, remainingMs));
  }

  startStep(delayMs);
  return () => clearTimeout(timeout);
}

export function createClock(logger: Logger): Clock {
  let current: { zoneName: string | null; timeZone: TimeZone } | null = null;
  return {
    getNowMs: () => Date.now(),
    getTimeZone() {
      const zoneName = getCalendars()[0].timeZone;
      if (current?.zoneName !== zoneName) {
        current = { zoneName, timeZone: loadTimeZone(zoneName, logger) };
      }
      return current.timeZone;
    },
    startTimer,
  };
}
