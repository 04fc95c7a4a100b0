import type { TimeZone } from '../domain/local-time';

export interface Clock {
  getNowMs(): number;
  /** Returns the device's zone. The object's identity changes when, and only when, the zone does. */
  getTimeZone(): TimeZone;
  /** Calls `callback` once after `delayMs`. Returns a function that cancels the timer. */
  startTimer(delayMs: number, callback: () => void): () => void;
}
