import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../duration';

export interface CountdownPart {
  unit: 'days' | 'hours' | 'minutes' | 'seconds';
  count: number;
}

/** Rounds up to a second, stops at zero, and omits leading zero days and hours. */
export function splitCountdown(remainingMs: number): CountdownPart[] {
  const totalMs = Math.max(0, Math.ceil(remainingMs / SECOND_MS)) * SECOND_MS;
  const parts: CountdownPart[] = [
    { unit: 'days', count: Math.floor(totalMs / DAY_MS) },
    { unit: 'hours', count: Math.floor((totalMs % DAY_MS) / HOUR_MS) },
    { unit: 'minutes', count: Math.floor((totalMs % HOUR_MS) / MINUTE_MS) },
    { unit: 'seconds', count: (totalMs % MINUTE_MS) / SECOND_MS },
  ];
  return parts.slice(parts.findIndex(({ unit, count }) => count > 0 || unit === 'minutes'));
}
