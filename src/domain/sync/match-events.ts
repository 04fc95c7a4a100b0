import type { CalendarEvent } from '../calendar';
import { HOUR_MS } from '../duration';
import { groupBy } from '../group-by';
import type { TimeZone } from '../local-time';
import type { Meeting } from '../meeting';
import { getFirstDay } from '../meeting-time';

type Occurrence = CalendarEvent | Meeting;

/** Indexes `rows`. The result returns the rows that an event may continue, best first. */
type Matcher = (rows: readonly Meeting[]) => (event: CalendarEvent) => readonly Meeting[];

/** A series that moves by less than this keeps its occurrences' identity across midnight. */
const MAX_SERIES_SHIFT_MS = 6 * HOUR_MS;

/** The time that the series gave `occurrence`, which a move of that one occurrence keeps. */
function getOriginalStartMs({ originalStartMs, startMs }: Occurrence): number {
  return originalStartMs ?? startMs;
}

function createKeyMatcher(getKey: (occurrence: Occurrence) => string | null): Matcher {
  return (rows) => {
    const rowsByKey = groupBy(rows, getKey);
    return (event) => {
      const key = getKey(event);
      return (key ? rowsByKey.get(key) : undefined) ?? [];
    };
  };
}

const matchNearestInSeries: Matcher = (rows) => {
  const getKey = (occurrence: Occurrence, bucketOffset = 0): string =>
    `${occurrence.seriesKey} ${Math.floor(getOriginalStartMs(occurrence) / MAX_SERIES_SHIFT_MS) + bucketOffset}`;
  const rowsByKey = groupBy(rows, (row) => getKey(row));
  return (event) => {
    if (event.seriesKey === null) return [];
    const getShiftMs = (row: Meeting): number =>
      Math.abs(getOriginalStartMs(row) - getOriginalStartMs(event));
    return [-1, 0, 1]
      .flatMap((bucketOffset) => rowsByKey.get(getKey(event, bucketOffset)) ?? [])
      .filter((row) => getShiftMs(row) < MAX_SERIES_SHIFT_MS)
      .sort((first, second) => getShiftMs(first) - getShiftMs(second));
  };
};

/**
 * The ways to identify an occurrence when its event id differs, strongest first. The start comes
 * last, because a moved occurrence can have the start of another one in its series.
 */
function createOccurrenceMatchers(timeZone: TimeZone): Matcher[] {
  const getOriginalDay = (occurrence: Occurrence): number =>
    getFirstDay({ ...occurrence, startMs: getOriginalStartMs(occurrence) }, timeZone);
  return [
    createKeyMatcher((row) => row.iCalUid && `${row.iCalUid} ${getOriginalStartMs(row)}`),
    createKeyMatcher((row) => (row.seriesKey === null ? row.iCalUid : null)),
    matchNearestInSeries,
    createKeyMatcher((row) => row.seriesKey && `${row.seriesKey} ${getOriginalDay(row)}`),
    createKeyMatcher((row) => row.iCalUid && `${row.iCalUid} ${row.startMs}`),
  ];
}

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
 * Finds the stored row whose id, alarm settings and alarm state each event continues. Every matcher
 * is tried on all events before the next, so a weak match never takes the row of a strong one.
 */
export function matchEvents(inputs: MatchInputs): Map<CalendarEvent, Meeting> {
  const { events, ownRows, otherRows, timeZone } = inputs;
  const matches = new Map<CalendarEvent, Meeting>();
  const claimedIds = new Set(inputs.reservedIds);

  function applyMatcher(rows: readonly Meeting[], matcher: Matcher): void {
    const freeRows = rows.filter(({ id }) => !claimedIds.has(id));
    if (freeRows.length === 0 || matches.size === events.length) return;
    const getCandidates = matcher(freeRows);
    for (const event of events) {
      if (matches.has(event)) continue;
      const row = getCandidates(event).find(({ id }) => !claimedIds.has(id));
      if (row === undefined) continue;
      matches.set(event, row);
      claimedIds.add(row.id);
    }
  }

  applyMatcher(
    ownRows,
    createKeyMatcher(({ externalId }) => externalId),
  );
  // A live row is preferred to a deleted one with the same key.
  const rows = [...ownRows, ...otherRows];
  const liveRows = rows.filter(({ deletedAtMs }) => deletedAtMs === null);
  const deletedRows = rows.filter(({ deletedAtMs }) => deletedAtMs !== null);
  for (const matcher of createOccurrenceMatchers(timeZone)) {
    applyMatcher([...liveRows, ...deletedRows], matcher);
  }
  return matches;
}
