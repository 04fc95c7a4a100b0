/** The id of the account's own calendar. Google accepts it in place of the address. */
export const PRIMARY_CALENDAR_ID = 'primary';

export type OwnResponse = 'accepted' | 'tentative' | 'declined' | 'needsAction';

/** The listed event types. Working location, birthday and out-of-office events are not listed. */
export type EventType = 'default' | 'focusTime' | 'fromGmail';

/** One confirmed, listed event of a calendar snapshot. */
export interface CalendarEvent {
  externalId: string;
  iCalUid: string | null;
  /** `recurringEventId` without a trailing `_R<timestamp>`; null for a single event. */
  seriesKey: string | null;
  /** The start that the series gave this occurrence; null for a single event. */
  originalStartMs: number | null;
  /** Empty if the event has no title. */
  title: string;
  /** For an all-day event, midnight UTC of its first date. */
  startMs: number;
  /** For an all-day event, midnight UTC after its last date. Null if unspecified. */
  endMs: number | null;
  allDay: boolean;
  joinUrl: string | null;
  location: string | null;
  /** The response of the calendar's owner; null if the event has no attendees. */
  ownResponse: OwnResponse | null;
  eventType: EventType;
}

export interface CalendarSnapshot {
  events: CalendarEvent[];
  /** One entry for each malformed event: its id, or null if it has none. */
  skippedEventIds: (string | null)[];
  syncToken: string | null;
}

export interface CalendarInfo {
  id: string;
  name: string;
  /** `#rrggbb`. */
  color: string;
  /** False for a calendar that someone else shares with the user. */
  isOwned: boolean;
}

export type SyncErrorCode =
  /** The grant is revoked, expired or lacks the scope. The only code that asks to reconnect. */
  | 'reconnect'
  | 'network'
  | 'timeout'
  | 'rateLimited'
  | 'server'
  | 'notFound'
  | 'invalidResponse'
  | 'tooManyEvents'
  | 'apiDisabled'
  | 'noCalendarService'
  /** Secure storage could not be read or written. */
  | 'tokenStorage'
  | 'unknown';

/** A calendar of the connected account, with its own sync state. */
export interface Calendar extends CalendarInfo {
  isEnabled: boolean;
  syncToken: string | null;
  lastSyncAtMs: number | null;
  lastSnapshotAtMs: number | null;
  lastError: SyncErrorCode | null;
  /** The first failure while online since the last success. */
  failingSinceMs: number | null;
  /** Automatic syncs wait until this instant after a rate limit. */
  retryAtMs: number | null;
  skippedEventCount: number;
}

export interface Account {
  email: string;
  /** The sync problem that the user has been notified of, so that each is notified once. */
  notifiedProblem: 'reconnect' | 'failing' | null;
}

/** Returns a calendar that has never synced. Only the primary one is enabled by default. */
export function createCalendar({ id, name, color, isOwned }: CalendarInfo): Calendar {
  return {
    id,
    name,
    color,
    isOwned,
    isEnabled: id === PRIMARY_CALENDAR_ID,
    syncToken: null,
    lastSyncAtMs: null,
    lastSnapshotAtMs: null,
    lastError: null,
    failingSinceMs: null,
    retryAtMs: null,
    skippedEventCount: 0,
  };
}
