import type { SyncErrorCode } from '../domain/calendar';

/** A classified failure of `CalendarSource` or `AuthClient`. Its message never holds a token. */
export class SyncError extends Error {
  readonly code: SyncErrorCode;
  /** The server's `Retry-After`, if it sent one. */
  readonly retryAfterMs: number | null;

  constructor(code: SyncErrorCode, message: string, retryAfterMs: number | null = null) {
    super(message);
    this.name = 'SyncError';
    this.code = code;
    this.retryAfterMs = retryAfterMs;
  }
}
