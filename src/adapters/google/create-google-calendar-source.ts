import * as v from 'valibot';

import type { CalendarEvent, CalendarSnapshot } from '../../domain/calendar';
import type { CalendarSource, ChangeCheck, SnapshotWindow } from '../../ports/calendar-source';
import { SyncError } from '../../ports/sync-error';
import { CalendarApiClient, type CalendarApiDependencies } from './calendar-api-client';
import { listCalendars } from './list-calendars';
import { EVENT_FIELDS, parseEvent } from './parse-event';

const MAX_EVENT_COUNT = 10_000;

/** Shared by both requests, because a sync token is valid only with its original parameters. */
const EVENTS_QUERY = {
  singleEvents: 'true',
  maxResults: '250',
  maxAttendees: '1',
  fields: `kind,nextPageToken,nextSyncToken,items(${EVENT_FIELDS})`,
};

const pageSchema = v.object({
  kind: v.literal('calendar#events'),
  nextPageToken: v.optional(v.string()),
  nextSyncToken: v.optional(v.string()),
  items: v.optional(v.array(v.unknown()), []),
});

function getEventsPath(calendarId: string): string {
  return `/calendars/${encodeURIComponent(calendarId)}/events`;
}

async function checkForChanges(
  client: CalendarApiClient,
  calendarId: string,
  syncToken: string,
): Promise<ChangeCheck> {
  const query = { ...EVENTS_QUERY, syncToken };
  const response = await client.sendRequest(getEventsPath(calendarId), query);
  if (response.status === 410 || response.status === 400) return { hasChanges: true };
  const { items, nextPageToken, nextSyncToken } = client.parseResponse(pageSchema, response);
  if (items.length > 0 || nextPageToken || !nextSyncToken) return { hasChanges: true };
  return { hasChanges: false, syncToken: nextSyncToken };
}

async function fetchSnapshot(
  client: CalendarApiClient,
  calendarId: string,
  window: SnapshotWindow,
): Promise<CalendarSnapshot> {
  const query = {
    ...EVENTS_QUERY,
    timeMin: new Date(window.fromMs).toISOString(),
    timeMax: new Date(window.untilMs).toISOString(),
  };
  // An event that is edited during paging can appear twice; the later version replaces the first.
  const eventsById = new Map<string, CalendarEvent>();
  const skippedEventIds: (string | null)[] = [];
  let itemCount = 0;
  let syncToken: string | null = null;

  await client.forEachPage(getEventsPath(calendarId), query, pageSchema, (page) => {
    itemCount += page.items.length;
    if (itemCount > MAX_EVENT_COUNT) {
      throw new SyncError(
        'tooManyEvents',
        `itemCount must be at most ${MAX_EVENT_COUNT}, got ${itemCount}`,
      );
    }
    for (const item of page.items) {
      const parsed = parseEvent(item);
      if (parsed.type === 'listed') eventsById.set(parsed.id, parsed.event);
      else if (parsed.type === 'unlisted') eventsById.delete(parsed.id);
      else skippedEventIds.push(parsed.id);
    }
    syncToken = page.nextSyncToken || null;
  });
  return { events: [...eventsById.values()], skippedEventIds, syncToken };
}

export function createGoogleCalendarSource(dependencies: CalendarApiDependencies): CalendarSource {
  const client = new CalendarApiClient(dependencies);
  return {
    listCalendars: () => listCalendars(client),
    checkForChanges: (calendarId, syncToken) => checkForChanges(client, calendarId, syncToken),
    fetchSnapshot: (calendarId, window) => fetchSnapshot(client, calendarId, window),
  };
}
