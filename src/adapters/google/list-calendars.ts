import * as v from 'valibot';

import { PRIMARY_CALENDAR_ID, type CalendarInfo } from '../../domain/calendar';
import type { CalendarList } from '../../ports/calendar-source';
import { SyncError } from '../../ports/sync-error';
import type { CalendarApiClient } from './calendar-api-client';
import { toDisplayText } from './to-display-text';

const DEFAULT_COLOR = '#4285f4';

const CALENDAR_LIST_QUERY = {
  minAccessRole: 'reader',
  // Otherwise hiding an enabled calendar in Google would remove its alarms.
  showHidden: 'true',
  maxResults: '250',
  fields: 'kind,nextPageToken,items(id,summary,summaryOverride,backgroundColor,accessRole,primary)',
};

const entrySchema = v.object({
  id: v.pipe(v.string(), v.nonEmpty()),
  summary: v.optional(v.string()),
  summaryOverride: v.optional(v.string()),
  backgroundColor: v.fallback(v.pipe(v.string(), v.regex(/^#[0-9a-f]{6}$/i)), DEFAULT_COLOR),
  accessRole: v.optional(v.string()),
  primary: v.optional(v.boolean()),
});

// One malformed entry fails the listing: left out, it would look like a removed calendar.
const pageSchema = v.object({
  kind: v.literal('calendar#calendarList'),
  nextPageToken: v.optional(v.string()),
  items: v.optional(v.array(entrySchema), []),
});

type CalendarListEntry = v.InferOutput<typeof entrySchema>;

function toCalendarInfo(entry: CalendarListEntry): CalendarInfo {
  return {
    id: entry.primary ? PRIMARY_CALENDAR_ID : entry.id,
    name: toDisplayText(entry.summaryOverride) || toDisplayText(entry.summary) || entry.id,
    color: entry.backgroundColor.toLowerCase(),
    isOwned: entry.accessRole === 'owner',
  };
}

export async function listCalendars(client: CalendarApiClient): Promise<CalendarList> {
  const entriesById = new Map<string, CalendarListEntry>();
  await client.forEachPage('/users/me/calendarList', CALENDAR_LIST_QUERY, pageSchema, (page) => {
    for (const entry of page.items) entriesById.set(entry.id, entry);
  });
  const entries = [...entriesById.values()];
  const primaryEntry = entries.find((entry) => entry.primary);
  if (!primaryEntry) {
    throw new SyncError(
      'invalidResponse',
      `calendarList with entryCount=${entries.length} has no primary entry`,
    );
  }
  return {
    accountEmail: primaryEntry.id,
    calendars: [primaryEntry, ...entries.filter((entry) => !entry.primary)].map(toCalendarInfo),
  };
}
