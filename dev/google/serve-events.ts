import type { EventRecord, FakeCalendar } from './fake-calendar';
import { buildErrorResponse, buildResourceResponse, type FakeResponse } from './fake-response';
import type { GoogleEvent } from './google-event';

export interface EventListOptions {
  pageSize: number;
  hasEmptyPages: boolean;
  /** A sync token is valid only if it was issued with the same prefix. */
  syncTokenPrefix: string;
}

interface PageCursor {
  recordIndex: number;
  /** The calendar's version at the first page, so that an edit during paging is a change. */
  version: number;
  followsEmptyPage: boolean;
}

const PARAMETERS_EXCLUDED_BY_SYNC_TOKEN = [
  'timeMin',
  'timeMax',
  'orderBy',
  'updatedMin',
  'q',
  'iCalUID',
  'privateExtendedProperty',
  'sharedExtendedProperty',
];

// Both kinds of token contain `+` and `=`, so a client that does not percent-encode them fails.

function formatPageToken({ recordIndex, version, followsEmptyPage }: PageCursor): string {
  return `page+${recordIndex}/${version}/${Number(followsEmptyPage)}==`;
}

function parsePageToken(pageToken: string): PageCursor | null {
  const match = /^page\+(\d+)\/(\d+)\/([01])==$/.exec(pageToken);
  if (!match) return null;
  const [, recordIndex, version, flag] = match;
  return {
    recordIndex: Number(recordIndex),
    version: Number(version),
    followsEmptyPage: flag === '1',
  };
}

function parseSyncTokenVersion(syncToken: string, prefix: string): number | null {
  const match = /^(.*)\+(\d+)==$/.exec(syncToken);
  return match?.[1] === prefix ? Number(match[2]) : null;
}

/** Returns NaN for a bound that is malformed or has no offset. */
function parseBoundMs(bound: string | null, defaultMs: number): number {
  if (bound === null) return defaultMs;
  return /T.*(Z|[+-]\d\d:\d\d)$/.test(bound) ? Date.parse(bound) : NaN;
}

type RecordFilter = (record: EventRecord) => boolean;

function createChangeFilter(
  query: URLSearchParams,
  syncToken: string,
  prefix: string,
): RecordFilter | FakeResponse {
  const hasRestriction =
    PARAMETERS_EXCLUDED_BY_SYNC_TOKEN.some((name) => query.has(name)) ||
    query.get('showDeleted') === 'false';
  if (hasRestriction) {
    return buildErrorResponse(400, 'invalid', 'syncToken excludes other request restrictions');
  }
  const version = parseSyncTokenVersion(syncToken, prefix);
  if (version === null) {
    return buildErrorResponse(410, 'fullSyncRequired', 'syncToken is not valid', 'calendar');
  }
  return (record) => record.version > version;
}

function createWindowFilter(query: URLSearchParams): RecordFilter | FakeResponse {
  const fromMs = parseBoundMs(query.get('timeMin'), -Infinity);
  const untilMs = parseBoundMs(query.get('timeMax'), Infinity);
  if (Number.isNaN(fromMs) || Number.isNaN(untilMs)) {
    return buildErrorResponse(400, 'badRequest', 'timeMin and timeMax must be RFC 3339');
  }
  if (fromMs >= untilMs) {
    return buildErrorResponse(400, 'timeRangeEmpty', 'timeMin must precede timeMax', 'calendar');
  }
  const showDeleted = query.get('showDeleted') === 'true';
  // Comparisons with NaN are false, so an event with a malformed time is in every window.
  return ({ event, startMs, endMs }) =>
    (showDeleted || event.status !== 'cancelled') && !(endMs <= fromMs || startMs >= untilMs);
}

function toResource(event: GoogleEvent, maxAttendees: number): object {
  const { id, status, recurringEventId, originalStartTime, attendees } = event;
  const kind = 'calendar#event';
  if (status === 'cancelled') return { kind, id, status, recurringEventId, originalStartTime };
  if (!attendees || attendees.length <= maxAttendees) return { kind, ...event };
  const ownEntries = attendees.filter((attendee) => attendee.self);
  return { kind, ...event, attendees: ownEntries, attendeesOmitted: true };
}

/** Serves `events.list`. Items are in order of creation, not of start. */
export function serveEvents(
  calendar: FakeCalendar,
  query: URLSearchParams,
  options: EventListOptions,
): FakeResponse {
  const syncToken = query.get('syncToken');
  const isIncluded =
    syncToken === null
      ? createWindowFilter(query)
      : createChangeFilter(query, syncToken, options.syncTokenPrefix);
  if (typeof isIncluded !== 'function') return isIncluded;

  const pageToken = query.get('pageToken');
  const cursor =
    pageToken === null
      ? { recordIndex: 0, version: calendar.version, followsEmptyPage: false }
      : parsePageToken(pageToken);
  if (!cursor) return buildErrorResponse(400, 'invalid', 'pageToken is not valid');

  const isEmptyPage = options.hasEmptyPages && !cursor.followsEmptyPage;
  const maxResults = Math.min(Number(query.get('maxResults') ?? 250), 2500, options.pageSize);
  const maxItemCount = isEmptyPage ? 0 : maxResults;
  const maxAttendees = Number(query.get('maxAttendees') ?? Infinity);
  const page = { kind: 'calendar#events', items: [] as object[] };

  for (let index = cursor.recordIndex; index < calendar.records.length; index += 1) {
    const record = calendar.records[index];
    if (!record || !isIncluded(record)) continue;
    if (page.items.length >= maxItemCount) {
      const nextCursor = { ...cursor, recordIndex: index, followsEmptyPage: isEmptyPage };
      return buildResourceResponse({ ...page, nextPageToken: formatPageToken(nextCursor) }, query);
    }
    page.items.push(toResource(record.event, maxAttendees));
  }
  const nextSyncToken = query.has('orderBy')
    ? undefined
    : `${options.syncTokenPrefix}+${cursor.version}==`;
  return buildResourceResponse({ ...page, nextSyncToken }, query);
}
