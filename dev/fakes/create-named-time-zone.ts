import { MINUTE_MS } from '../../src/domain/duration';
import type { TimeZone } from '../../src/domain/local-time';

/** Every present-day offset change occurs at a multiple of 15 minutes UTC. */
const CACHE_INTERVAL_MS = 15 * MINUTE_MS;

/** Returns the zone of an IANA `name` such as `Europe/Berlin`. Throws for an unknown name. */
export function createNamedTimeZone(name: string): TimeZone {
  const format = new Intl.DateTimeFormat('en-US', { timeZone: name, timeZoneName: 'longOffset' });
  const offsetsMs = new Map<number, number>();

  function computeOffsetMs(atMs: number): number {
    const [, sign, hours = 0, minutes = 0] = /GMT([+-])(\d+):(\d+)/.exec(format.format(atMs)) ?? [];
    return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes)) * MINUTE_MS;
  }

  return {
    getOffsetMs(atMs) {
      const intervalIndex = Math.floor(atMs / CACHE_INTERVAL_MS);
      let offsetMs = offsetsMs.get(intervalIndex);
      if (offsetMs === undefined) {
        offsetMs = computeOffsetMs(atMs);
        offsetsMs.set(intervalIndex, offsetMs);
      }
      return offsetMs;
    },
  };
}
