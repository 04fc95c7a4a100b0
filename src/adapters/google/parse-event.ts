import * as v from 'valibot';

import type { CalendarEvent, EventType, OwnResponse } from '../../domain/calendar';
import { extractJoinUrl } from '../../domain/join-url/extract-join-url';
import { toDisplayText } from './to-display-text';
import { parseEventTimeMs } from './parse-event-time';

/** The `fields` selector for every property that `parseEvent` reads. */
export const EVENT_FIELDS = [
  'id,status,eventType,summary,location,description,start,end,endTimeUnspecified',
  'iCalUID,recurringEventId,originalStartTime,organizer(self),attendees(self,responseStatus)',
  'hangoutLink,conferenceData(entryPoints(entryPointType,uri))',
].join(',');

export type ParsedEvent =
  | { type: 'listed'; id: string; event: CalendarEvent }
  /** Cancelled, or of a type that the app does not list. */
  | { type: 'unlisted'; id: string }
  | { type: 'malformed'; id: string | null };

const UNLISTED_EVENT_TYPES = new Set<unknown>(['workingLocation', 'birthday', 'outOfOffice']);

/** "This and following" appends `_R` and the date or time of the split to the series id. */
const SERIES_SPLIT_SUFFIX = /_R\d{8}(?:T\d{6}Z?)?$/;

const optionalString = v.optional(v.string());
const optionalBoolean = v.optional(v.boolean());
const timeSchema = v.object({ date: optionalString, dateTime: optionalString });

/** A cancelled event guarantees nothing but these, so they are checked before the details. */
const headerSchema = v.object({
  id: v.pipe(v.string(), v.nonEmpty()),
  status: v.optional(v.unknown()),
  eventType: v.optional(v.unknown()),
});

const detailsSchema = v.object({
  summary: optionalString,
  location: optionalString,
  description: optionalString,
  start: timeSchema,
  end: v.optional(timeSchema),
  endTimeUnspecified: optionalBoolean,
  iCalUID: optionalString,
  recurringEventId: optionalString,
  originalStartTime: v.optional(timeSchema),
  organizer: v.optional(v.object({ self: optionalBoolean })),
  attendees: v.optional(
    v.array(v.object({ self: optionalBoolean, responseStatus: optionalString })),
  ),
  hangoutLink: optionalString,
  conferenceData: v.optional(
    v.object({
      entryPoints: v.optional(
        v.array(v.object({ entryPointType: optionalString, uri: optionalString })),
      ),
    }),
  ),
});

type EventDetails = v.InferOutput<typeof detailsSchema>;

function getOwnResponse(details: EventDetails, isTentative: boolean): OwnResponse | null {
  const ownEntry = details.attendees?.find((attendee) => attendee.self);
  if (!ownEntry) return isTentative ? 'tentative' : null;
  const response = ownEntry.responseStatus;
  if (response === 'accepted' || response === 'tentative' || response === 'declined') {
    return response;
  }
  // The sender controls `status`, so it must not make an unanswered invitation look answered.
  if (!details.organizer?.self) return 'needsAction';
  return isTentative ? 'tentative' : 'accepted';
}

/** The alarm depends only on the start, so an unusable end is dropped and the event is kept. */
function getEndMs(details: EventDetails, startMs: number): number | null {
  const endMs = details.endTimeUnspecified ? null : parseEventTimeMs(details.end);
  return endMs !== null && endMs > startMs ? endMs : null;
}

function toEventType(eventType: unknown): EventType {
  return eventType === 'focusTime' || eventType === 'fromGmail' ? eventType : 'default';
}

/** Converts one item of an `events.list` response. Never throws. */
export function parseEvent(item: unknown): ParsedEvent {
  const header = v.safeParse(headerSchema, item);
  if (!header.success) return { type: 'malformed', id: null };
  const { id, status, eventType } = header.output;
  if (status === 'cancelled' || UNLISTED_EVENT_TYPES.has(eventType)) {
    return { type: 'unlisted', id };
  }

  const result = v.safeParse(detailsSchema, item);
  if (!result.success) return { type: 'malformed', id };
  const details = result.output;
  const startMs = parseEventTimeMs(details.start);
  if (startMs === null) return { type: 'malformed', id };

  const seriesKey = details.recurringEventId?.replace(SERIES_SPLIT_SUFFIX, '') || null;
  const event: CalendarEvent = {
    externalId: id,
    iCalUid: details.iCalUID || null,
    seriesKey,
    originalStartMs: seriesKey ? (parseEventTimeMs(details.originalStartTime) ?? startMs) : null,
    title: toDisplayText(details.summary),
    startMs,
    endMs: getEndMs(details, startMs),
    allDay: details.start.dateTime === undefined,
    joinUrl: extractJoinUrl(details),
    location: toDisplayText(details.location) || null,
    ownResponse: getOwnResponse(details, status === 'tentative'),
    eventType: toEventType(eventType),
  };
  return { type: 'listed', id, event };
}
