import { getHorizonEndMs } from '../alarms/apply-horizon';
import type { Account, Calendar, SyncErrorCode } from '../calendar';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../duration';

export const SYNC_INTERVAL_MS = 15 * MINUTE_MS;

const SNAPSHOT_PAST_MS = DAY_MS;
const SNAPSHOT_FUTURE_MS = 30 * DAY_MS;
const MAX_SNAPSHOT_FUTURE_MS = 180 * DAY_MS;
const MAX_SNAPSHOT_AGE_MS = 6 * HOUR_MS;
const FAILURE_NOTICE_DELAY_MS = DAY_MS;
const DEFAULT_BACKOFF_MS = MINUTE_MS;
const MAX_BACKOFF_MS = HOUR_MS;

/** True if the alarms that follow the pause reach beyond the usual window. */
export function isLongPause(pausedUntilMs: number | null, nowMs: number): boolean {
  return getHorizonEndMs(pausedUntilMs, nowMs) > nowMs + SNAPSHOT_FUTURE_MS;
}

export function getSnapshotWindow(
  pausedUntilMs: number | null,
  nowMs: number,
): { fromMs: number; untilMs: number } {
  const untilMs = isLongPause(pausedUntilMs, nowMs)
    ? Math.min(getHorizonEndMs(pausedUntilMs, nowMs), nowMs + MAX_SNAPSHOT_FUTURE_MS)
    : nowMs + SNAPSHOT_FUTURE_MS;
  return { fromMs: nowMs - SNAPSHOT_PAST_MS, untilMs };
}

/** The passage of time is not a change, so only a new snapshot moves the window forward. */
export function isSnapshotDue({ lastSnapshotAtMs }: Calendar, nowMs: number): boolean {
  if (lastSnapshotAtMs === null) return true;
  return lastSnapshotAtMs > nowMs || nowMs - lastSnapshotAtMs > MAX_SNAPSHOT_AGE_MS;
}

/** A `retryAtMs` further ahead than any backoff means that the clock was set back. */
export function isBackingOff({ retryAtMs }: Calendar, nowMs: number): boolean {
  return retryAtMs !== null && retryAtMs > nowMs && retryAtMs - nowMs <= MAX_BACKOFF_MS;
}

export function getSuccessPatch(syncToken: string | null, nowMs: number): Partial<Calendar> {
  return { syncToken, lastSyncAtMs: nowMs, lastError: null, failingSinceMs: null, retryAtMs: null };
}

export function getFailurePatch(
  calendar: Calendar,
  failure: { code: SyncErrorCode; retryAfterMs: number | null },
  nowMs: number,
): Partial<Calendar> {
  const backoffMs = Math.min(failure.retryAfterMs ?? DEFAULT_BACKOFF_MS, MAX_BACKOFF_MS);
  return {
    // A timeout does not show that a rejected grant is valid again. Only a success does.
    lastError: calendar.lastError === 'reconnect' ? 'reconnect' : failure.code,
    failingSinceMs: calendar.failingSinceMs ?? nowMs,
    retryAtMs: failure.code === 'rateLimited' ? nowMs + backoffMs : null,
  };
}

export interface SyncSummary {
  /** The oldest last success among the enabled calendars that have had one. */
  lastSyncAtMs: number | null;
  /** `reconnect` if any enabled calendar has it, else the first error. */
  error: SyncErrorCode | null;
  skippedEventCount: number;
}

export function summarizeSync(calendars: readonly Calendar[]): SyncSummary {
  const enabled = calendars.filter(({ isEnabled }) => isEnabled);
  const syncTimesMs = enabled.flatMap(({ lastSyncAtMs }) => lastSyncAtMs ?? []);
  const errors = enabled.flatMap(({ lastError }) => lastError ?? []);
  return {
    lastSyncAtMs: syncTimesMs.length === 0 ? null : Math.min(...syncTimesMs),
    error: errors.includes('reconnect') ? 'reconnect' : (errors[0] ?? null),
    skippedEventCount: enabled.reduce((sum, calendar) => sum + calendar.skippedEventCount, 0),
  };
}

/** Returns the sync problem that deserves a notification, if any. */
export function getNotifiableProblem(
  calendars: readonly Calendar[],
  nowMs: number,
): Account['notifiedProblem'] {
  if (summarizeSync(calendars).error === 'reconnect') return 'reconnect';
  const isFailing = calendars.some(
    ({ isEnabled, failingSinceMs }) =>
      isEnabled && failingSinceMs !== null && nowMs - failingSinceMs >= FAILURE_NOTICE_DELAY_MS,
  );
  return isFailing ? 'failing' : null;
}
