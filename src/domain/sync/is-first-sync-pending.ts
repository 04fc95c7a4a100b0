import type { Calendar } from '../calendar';

/** True if calendars are enabled and none of them has synced yet. */
export function isFirstSyncPending(calendars: readonly Calendar[]): boolean {
  const enabled = calendars.filter(({ isEnabled }) => isEnabled);
  return enabled.length > 0 && enabled.every(({ lastSyncAtMs }) => lastSyncAtMs === null);
}
