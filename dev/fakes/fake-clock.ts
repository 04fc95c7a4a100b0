import type { TimeZone } from '../../src/domain/local-time';
import type { Clock } from '../../src/ports/clock';
import { createNamedTimeZone } from './create-named-time-zone';
import { flushPromises } from './flush-promises';

interface Timer {
  dueAtMs: number;
  callback: () => void;
}

/** A clock that moves only in `advance` and `setNowMs`. */
export class FakeClock implements Clock {
  private timeZone: TimeZone;
  /** Ordered by `dueAtMs`, then by creation. */
  private readonly timers: Timer[] = [];

  constructor(
    private nowMs: number,
    private timeZoneName = 'Europe/Berlin',
  ) {
    this.timeZone = createNamedTimeZone(timeZoneName);
  }

  getNowMs(): number {
    return this.nowMs;
  }

  getTimeZone(): TimeZone {
    return this.timeZone;
  }

  getTimeZoneName(): string {
    return this.timeZoneName;
  }

  startTimer(delayMs: number, callback: () => void): () => void {
    const timer = { dueAtMs: this.nowMs + Math.max(0, delayMs), callback };
    const previousIndex = this.timers.findLastIndex(({ dueAtMs }) => dueAtMs <= timer.dueAtMs);
    this.timers.splice(previousIndex + 1, 0, timer);
    return () => {
      const index = this.timers.indexOf(timer);
      if (index >= 0) this.timers.splice(index, 1);
    };
  }

  /** Fires the timers due within `durationMs` in order. Promises settle before and after each. */
  async advance(durationMs: number): Promise<void> {
    if (!(durationMs >= 0)) throw new Error(`durationMs must be at least 0, got ${durationMs}`);
    const endMs = this.nowMs + durationMs;
    await flushPromises();
    for (let timer = this.timers[0]; timer && timer.dueAtMs <= endMs; timer = this.timers[0]) {
      this.timers.shift();
      this.nowMs = Math.max(this.nowMs, timer.dueAtMs);
      timer.callback();
      await flushPromises();
    }
    this.nowMs = Math.max(this.nowMs, endMs);
  }

  /** Changes the date and time as a user does. Timers keep their remaining delay; none fires. */
  setNowMs(nowMs: number): void {
    for (const timer of this.timers) timer.dueAtMs += nowMs - this.nowMs;
    this.nowMs = nowMs;
  }

  /** `name` is an IANA name such as `America/New_York`. */
  setTimeZone(name: string): void {
    if (name === this.timeZoneName) return;
    this.timeZone = createNamedTimeZone(name);
    this.timeZoneName = name;
  }
}
