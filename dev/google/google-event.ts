import { DAY_MS, MINUTE_MS } from '../../src/domain/duration';

export interface GoogleEventTime {
  date?: string;
  dateTime?: string;
  timeZone?: string;
}

export interface GoogleAttendee {
  email?: string;
  self?: boolean;
  organizer?: boolean;
  responseStatus?: 'needsAction' | 'declined' | 'tentative' | 'accepted';
}

/** The Calendar API's event resource. */
export interface GoogleEvent {
  id: string;
  status?: 'confirmed' | 'tentative' | 'cancelled';
  eventType?:
    'default' | 'focusTime' | 'fromGmail' | 'outOfOffice' | 'workingLocation' | 'birthday';
  summary?: string;
  location?: string;
  description?: string;
  start?: GoogleEventTime;
  end?: GoogleEventTime;
  endTimeUnspecified?: boolean;
  iCalUID?: string;
  recurringEventId?: string;
  originalStartTime?: GoogleEventTime;
  organizer?: { email?: string; self?: boolean };
  attendees?: GoogleAttendee[];
  hangoutLink?: string;
  conferenceData?: { entryPoints?: { entryPointType: string; uri: string }[] };
}

export interface GoogleEventInput extends GoogleEvent {
  startMs: number;
  /** Defaults to 30, or to one day if `allDay` is set. */
  durationMin?: number;
  /** Uses the UTC date of `startMs`. */
  allDay?: boolean;
}

export function toEventTime(atMs: number, allDay: boolean): GoogleEventTime {
  const timestamp = new Date(atMs).toISOString();
  return allDay ? { date: timestamp.slice(0, 10) } : { dateTime: timestamp.replace('.000Z', 'Z') };
}

/** Returns NaN if `time` is absent or malformed. */
export function getEventTimeMs(time: GoogleEventTime | undefined): number {
  return Date.parse(time?.dateTime ?? time?.date ?? '');
}

export function shiftEventTime(
  time: GoogleEventTime | undefined,
  deltaMs: number,
): GoogleEventTime | undefined {
  return time && toEventTime(getEventTimeMs(time) + deltaMs, time.dateTime === undefined);
}

/** Builds a confirmed event. Any field of the resource in `input` overrides the derived value. */
export function buildGoogleEvent(input: GoogleEventInput): GoogleEvent {
  const { startMs, allDay = false, durationMin, ...fields } = input;
  const defaultDurationMs = allDay ? DAY_MS : 30 * MINUTE_MS;
  const durationMs = durationMin === undefined ? defaultDurationMs : durationMin * MINUTE_MS;
  return {
    status: 'confirmed',
    eventType: 'default',
    iCalUID: `${fields.id}@google.com`,
    start: toEventTime(startMs, allDay),
    end: toEventTime(startMs + durationMs, allDay),
    ...fields,
  };
}
