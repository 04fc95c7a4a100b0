import type { Logger } from '../../src/ports/logger';
import { ListenerSet } from './listener-set';

export interface LoggedError {
  message: string;
  error: unknown;
}

export class FakeLogger implements Logger {
  readonly errors: LoggedError[] = [];
  readonly listeners = new ListenerSet<LoggedError>();

  logError(message: string, error: unknown): void {
    this.errors.push({ message, error });
    this.listeners.emit({ message, error });
  }

  /** Returns the logged errors and removes them, which marks them as expected in a test. */
  takeErrors(): LoggedError[] {
    return this.errors.splice(0);
  }
}
