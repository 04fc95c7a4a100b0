import type { CalendarEvent } from '../calendar';
import { groupBy } from '../group-by';
import type { TimeZone } from '../local-time';
import type { Meeting } from '../meeting';
import { getFirstDay } from '../meeting-time';

type Occurrence = CalendarEvent | Meeting;
type KeyFunction = (occurrence: Occurrence, timeZone: TimeZone) => string | null;

const getIdKey: KeyFunction = ({ externalId }) => externalId;

/** The keys that identify an occurrence when its event id differs, strongest first. */
const OCCURRENCE_KEY_FUNCTIONS: KeyFunction[] = [
  ({ iCalUid, startMs }) => iCalUid && `${iCalUid} ${startMs}`,
  ({ iCalUid, originalStartMs }) => iCalUid && `${iCalUid} ${originalStartMs}`,
  (occurrence, timeZone) =>
    occurrence.seriesKey && `${occurrence.seriesKey} ${getFirstDay(occurrence, timeZone)}`,
];

export interface MatchInputs {
  events: readonly CalendarEvent[];
  /** The stored rows of the events' calendar, deleted ones included. */
  ownRows: readonly Meeting[];
  /** The stored rows of the other calendars, deleted ones included. */
  otherRows: readonly Meeting[];
  /** The meeting ids that no event may take. */
  reservedIds: ReadonlySet<string>;
  timeZone: TimeZone;
}

/**
 * Finds the stored row whose id, alarm settings and alarm state each event continues. Every key is
 * tried on all events before the next, so a weak match never takes the row of a strong one.
 */
export function matchEvents(inputs: MatchInputs): Map<CalendarEvent, Meeting> {
  const { events, ownRows, otherRows, timeZone } = inputs;
  const matches = new Map<CalendarEvent, Meeting>();
  const claimedIds = new Set(inputs.reservedIds);

  function matchByKey(rows: readonly Meeting[], getKey: KeyFunction): void {
    const freeRows = rows.filter(({ id }) => !claimedIds.has(id));
    if (freeRows.length === 0 || matches.size === events.length) return;
    const rowsByKey = groupBy(freeRows, (row) => getKey(row, timeZone));
    for (const event of events) {
      const key = matches.has(event) ? null : getKey(event, timeZone);
      const row = key ? rowsByKey.get(key)?.find(({ id }) => !claimedIds.has(id)) : undefined;
      if (row === undefined) continue;
      matches.set(event, row);
      claimedIds.add(row.id);
    }
  }

  matchByKey(ownRows, getIdKey);
  // A live row is preferred to a deleted one with the same key.
  const rows = [...ownRows, ...otherRows];
  const liveRows = rows.filter(({ deletedAtMs }) => deletedAtMs === null);
  const deletedRows = rows.filter(({ deletedAtMs }) => deletedAtMs !== null);
  for (const getKey of OCCURRENCE_KEY_FUNCTIONS) {
    matchByKey([...liveRows, ...deletedRows], getKey);
  }
  return matches;
}
