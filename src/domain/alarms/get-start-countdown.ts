import { MINUTE_MS } from '../duration';
import type { AlarmInstance } from './alarm-instance';

export interface StartCountdown {
  /** `starting` is the first minute of the meeting. */
  phase: 'upcoming' | 'starting' | 'started';
  /** Minutes until the start, rounded up, or since the start, rounded down. */
  minuteCount: number;
  /** The part of the time between the ring and the start that remains, 0..1. */
  remainingFraction: number;
}

export function getStartCountdown(
  { fireAtMs, meetingStartMs }: Pick<AlarmInstance, 'fireAtMs' | 'meetingStartMs'>,
  nowMs: number,
): StartCountdown {
  const remainingMs = meetingStartMs - nowMs;
  if (remainingMs > 0) {
    return {
      phase: 'upcoming',
      minuteCount: Math.ceil(remainingMs / MINUTE_MS),
      remainingFraction: remainingMs / Math.max(meetingStartMs - fireAtMs, remainingMs),
    };
  }
  const minuteCount = Math.floor((nowMs - meetingStartMs) / MINUTE_MS);
  return { phase: minuteCount === 0 ? 'starting' : 'started', minuteCount, remainingFraction: 0 };
}
