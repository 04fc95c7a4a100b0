import { SECOND_MS } from '../../domain/duration';
import type { Clock } from '../../ports/clock';
import { SyncError } from '../../ports/sync-error';

export const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;

/** Rejects with code `timeout` after `timeoutMs`, even if `operation` ignores its abort signal. */
export async function runWithTimeout<Result>(
  clock: Clock,
  timeoutMs: number,
  operation: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  let cancelTimer: (() => void) | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    cancelTimer = clock.startTimer(timeoutMs, () => {
      reject(new SyncError('timeout', `No complete response within timeoutMs=${timeoutMs}`));
      controller.abort();
    });
  });
  try {
    return await Promise.race([timeout, operation(controller.signal)]);
  } finally {
    cancelTimer?.();
  }
}
