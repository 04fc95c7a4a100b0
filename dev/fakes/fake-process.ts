import type { Clock } from '../../src/ports/clock';
import { flushPromises } from './flush-promises';

/** The lifetime of the app's JavaScript. After `end`, none of its timers, listeners or awaits run. */
export class FakeProcess {
  private isAlive = true;
  private activityCount = 0;
  private readonly cleanups = new Set<() => void>();
  /** The callbacks of the timers that came due during `suspendDuring`; null while running. */
  private deferredCallbacks: Set<() => void> | null = null;

  end(): void {
    this.isAlive = false;
    for (const cleanup of this.cleanups) cleanup();
    this.cleanups.clear();
  }

  /** Resolves when no port call starts or settles any more without the clock moving. */
  async waitUntilIdle(): Promise<void> {
    let previousCount;
    do {
      previousCount = this.activityCount;
      await flushPromises();
    } while (previousCount !== this.activityCount);
  }

  /** Defers this process's timers until `action` ends, as an OS does for a background app. */
  async suspendDuring(action: () => Promise<void>): Promise<void> {
    const callbacks = new Set<() => void>();
    this.deferredCallbacks = callbacks;
    try {
      await action();
    } finally {
      this.deferredCallbacks = null;
    }
    for (const callback of callbacks) callback();
  }

  bindClock(clock: Clock): Clock {
    return {
      getNowMs: () => clock.getNowMs(),
      getTimeZone: () => clock.getTimeZone(),
      startTimer: (delayMs, callback) => {
        let isCancelled = false;
        const runCallback = (): void => {
          if (this.isAlive && !isCancelled) callback();
        };
        const cancelTimer = clock.startTimer(delayMs, () => {
          if (this.deferredCallbacks) this.deferredCallbacks.add(runCallback);
          else runCallback();
        });
        return () => {
          isCancelled = true;
          cancelTimer();
        };
      },
    };
  }

  /**
   * Returns a view of `port` whose calls neither start nor settle after `end`. A method that returns
   * a function is a subscription, which `end` cancels.
   */
  bindPort<Port extends object>(port: Port): Port {
    return new Proxy(port, {
      get: (target, key) => {
        const member: unknown = Reflect.get(target, key);
        if (typeof member !== 'function') return member;
        return (...parameters: unknown[]) =>
          this.isAlive ? this.bindResult(member.apply(target, parameters)) : new Promise(() => {});
      },
    });
  }

  private bindResult(result: unknown): unknown {
    if (typeof result === 'function') this.cleanups.add(result as () => void);
    if (!(result instanceof Promise)) return result;
    this.activityCount += 1;
    return new Promise((resolve) => {
      const settle = (): void => {
        this.activityCount += 1;
        if (this.isAlive) resolve(result);
      };
      result.then(settle, settle);
    });
  }
}
