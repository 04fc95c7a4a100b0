import type { CalendarEvent, CalendarInfo, CalendarSnapshot } from '../calendar';
import { hasSameFields } from '../has-same-fields';
import type { TimeZone } from '../local-time';
import type { Meeting } from '../meeting';
import { matchEvents } from './match-events';

export interface MergeInputs {
  calendar: CalendarInfo;
  snapshot: CalendarSnapshot;
  /** The stored rows of every calendar, deleted ones included. */
  storedRows: readonly Meeting[];
  timeZone: TimeZone;
  nowMs: number;
  createId: () => string;
}

export interface MergeResult {
  /** The rows to insert or replace. Empty if the snapshot changes nothing. */
  changedRows: Meeting[];
  /** Maps a series key to the earlier key of the same series, where a split has changed it. */
  previousSeriesKeys: Map<string, string>;
}

/**
 * On a shared calendar the response is that of its owner, not the user's. Only `needsAction` is
 * kept there, since a stranger can invite that calendar at night too.
 */
function removeForeignResponse(event: CalendarEvent): CalendarEvent {
  return event.ownResponse === 'needsAction' ? event : { ...event, ownResponse: null };
}

function createRow(event: CalendarEvent, match: Meeting | undefined, inputs: MergeInputs): Meeting {
  return {
    id: match?.id ?? inputs.createId(),
    source: 'google',
    calendarId: inputs.calendar.id,
    status: 'confirmed',
    alarmEnabled: match?.alarmEnabled ?? null,
    offsetMin: match?.offsetMin ?? null,
    snoozeCountOverride: match?.snoozeCountOverride ?? null,
    alarmGeneration: match?.alarmGeneration ?? 0,
    updatedAtMs: inputs.nowMs,
    deletedAtMs: null,
    ...event,
  };
}

/** Computes the writes that make one calendar's stored rows equal to its `snapshot`. */
export function mergeSnapshot(inputs: MergeInputs): MergeResult {
  const { calendar, snapshot, storedRows, timeZone, nowMs } = inputs;
  // An event that changes while the snapshot is paged can appear on two pages.
  const uniqueEvents = [
    ...new Map(snapshot.events.map((event) => [event.externalId, event])).values(),
  ];
  const events = calendar.isOwned ? uniqueEvents : uniqueEvents.map(removeForeignResponse);
  const ownRows = storedRows.filter((row) => row.calendarId === calendar.id);
  const otherRows = storedRows.filter((row) => row.calendarId !== calendar.id);
  const skippedEventIds = new Set(snapshot.skippedEventIds);
  for (const { externalId } of events) skippedEventIds.delete(externalId);
  const keptIds = new Set(
    ownRows.filter((row) => skippedEventIds.has(row.externalId)).map(({ id }) => id),
  );
  const matches = matchEvents({ events, ownRows, otherRows, reservedIds: keptIds, timeZone });

  const changedRows: Meeting[] = [];
  const previousSeriesKeys = new Map<string, string>();
  for (const event of events) {
    const match = matches.get(event);
    const isLiveOwnRow = match?.calendarId === calendar.id && match.deletedAtMs === null;
    if (!isLiveOwnRow || !hasSameFields(match, event)) {
      changedRows.push(createRow(event, match, inputs));
    }
    if (match === undefined) continue;
    keptIds.add(match.id);
    if (event.seriesKey && match.seriesKey && event.seriesKey !== match.seriesKey) {
      previousSeriesKeys.set(event.seriesKey, match.seriesKey);
    }
  }

  for (const row of ownRows) {
    if (row.deletedAtMs === null && !keptIds.has(row.id)) {
      changedRows.push({ ...row, status: 'cancelled', updatedAtMs: nowMs, deletedAtMs: nowMs });
    }
  }
  return { changedRows, previousSeriesKeys };
}
