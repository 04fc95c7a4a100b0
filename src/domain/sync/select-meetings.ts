import { PRIMARY_CALENDAR_ID } from '../calendar';
import type { Meeting } from '../meeting';

function isPreferredCopy(copy: Meeting, other: Meeting): boolean {
  if (other.calendarId === PRIMARY_CALENDAR_ID) return false;
  return copy.calendarId === PRIMARY_CALENDAR_ID || copy.updatedAtMs > other.updatedAtMs;
}

/**
 * Returns each meeting of the live `rows` once, ordered by start. Of several copies, the primary
 * calendar's wins because it holds the user's own response; otherwise the one changed last.
 */
export function selectMeetings(rows: readonly Meeting[]): Meeting[] {
  const meetingsById = new Map<string, Meeting>();
  for (const row of rows) {
    const selected = meetingsById.get(row.id);
    if (selected === undefined || isPreferredCopy(row, selected)) meetingsById.set(row.id, row);
  }
  return [...meetingsById.values()].sort(
    (first, second) => first.startMs - second.startMs || (first.id < second.id ? -1 : 1),
  );
}

/** Returns the meetings of `storedRows` once `changedRows` are written, without a second read. */
export function selectMeetingsAfterUpsert(
  storedRows: readonly Meeting[],
  changedRows: readonly Meeting[],
): Meeting[] {
  const rowsByKey = new Map(
    [...storedRows, ...changedRows].map((row) => [`${row.id} ${row.calendarId}`, row]),
  );
  return selectMeetings([...rowsByKey.values()].filter(({ deletedAtMs }) => deletedAtMs === null));
}
