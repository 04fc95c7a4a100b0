import type { GoogleEvent } from '../../../dev/google/google-event';
import { PRIMARY_CALENDAR_ID } from '../../../src/domain/calendar';
import { DAY_MS, MINUTE_MS } from '../../../src/domain/duration';
import { NO_OVERRIDES, type AlarmOverrides } from '../../../src/domain/meeting';
import { DEFAULT_SETTINGS, type Settings } from '../../../src/domain/settings';

export interface KnownMeeting {
  key: string;
  title: string;
  startMs: number;
  response: string | null;
  eventType: string;
  hasLink: boolean;
}

/** A title starts with its meeting's key: `e3` (event), `m3` (manual), `s3.0` (occurrence). */
export function getMeetingKey(title: string): string {
  return title.split(' ')[0] ?? title;
}

export function getSeriesKey(meetingKey: string): string | null {
  return meetingKey.includes('.') ? meetingKey.slice(0, meetingKey.indexOf('.')) : null;
}

function toKnownMeeting(event: GoogleEvent, calendarId: string): KnownMeeting {
  const title = event.summary ?? '';
  const response = event.attendees?.find(({ self }) => self)?.responseStatus ?? null;
  const isOwnResponse = calendarId === PRIMARY_CALENDAR_ID || response === 'needsAction';
  return {
    key: getMeetingKey(title),
    title,
    startMs: Date.parse(event.start?.dateTime ?? ''),
    response: isOwnResponse ? response : null,
    eventType: event.eventType ?? 'default',
    hasLink: event.hangoutLink !== undefined,
  };
}

/** What the app has been told: the user's input, and the listings that Google has completed. */
export class KnownData {
  settings: Settings = { ...DEFAULT_SETTINGS, isOnboarded: true };
  readonly manualMeetings = new Map<string, KnownMeeting>();
  /** Keyed by meeting key or series key. */
  readonly overrides = new Map<string, AlarmOverrides>();
  /** How often a new offset has re-armed each meeting. */
  readonly rearmCounts = new Map<string, number>();
  /** The latest listing of each enabled calendar. Empty while no account is connected. */
  readonly listings = new Map<string, KnownMeeting[]>();

  /** Returns each meeting once. The primary calendar's copy takes precedence. */
  getMeetings(): Map<string, KnownMeeting> {
    const copies = [
      ...[...this.listings.values()].flat(),
      ...(this.listings.get(PRIMARY_CALENDAR_ID) ?? []),
      ...this.manualMeetings.values(),
    ];
    return new Map(copies.map((meeting) => [meeting.key, meeting]));
  }

  getOverrides(key: string | null): AlarmOverrides {
    return (key === null ? null : this.overrides.get(key)) ?? NO_OVERRIDES;
  }

  getChoices(key: string) {
    const own = this.getOverrides(key);
    const series = this.getOverrides(getSeriesKey(key));
    return {
      isSwitchOn: own.alarmEnabled ?? series.alarmEnabled,
      offsetMs: (own.offsetMin ?? series.offsetMin ?? this.settings.defaultOffsetMin) * MINUTE_MS,
      snoozeMax: own.snoozeCountOverride ?? series.snoozeCountOverride ?? this.settings.snoozeMax,
    };
  }

  /** A series choice replaces the same choice of the occurrence on which it is made. */
  setOverrides(key: string, patch: Partial<AlarmOverrides>, scope: string, nowMs: number): void {
    const meetings = [...this.getMeetings().values()];
    const previousOffsetsMs = meetings.map((meeting) => this.getChoices(meeting.key).offsetMs);
    const cleared = Object.fromEntries(Object.keys(patch).map((name) => [name, null]));
    const targetKey = (scope === 'series' && getSeriesKey(key)) || key;
    this.overrides.set(key, { ...this.getOverrides(key), ...cleared });
    this.overrides.set(targetKey, { ...this.getOverrides(targetKey), ...patch });
    meetings.forEach((meeting, index) => {
      const { offsetMs } = this.getChoices(meeting.key);
      if (offsetMs === previousOffsetsMs[index] || meeting.startMs - offsetMs <= nowMs) return;
      this.rearmCounts.set(meeting.key, (this.rearmCounts.get(meeting.key) ?? 0) + 1);
    });
  }

  /** Ignores the listing of a calendar that is not enabled. */
  setListing(calendarId: string, events: GoogleEvent[]): void {
    if (!this.listings.has(calendarId)) return;
    this.listings.set(
      calendarId,
      events.map((event) => toKnownMeeting(event, calendarId)),
    );
  }

  /** Like `setListing` for a whole calendar. The app need not learn of events that are a day old. */
  updateListing(calendarId: string, events: GoogleEvent[], nowMs: number): void {
    const knownKeys = new Set(this.listings.get(calendarId)?.map(({ key }) => key));
    const isIncluded = ({ summary = '', end }: GoogleEvent) =>
      Date.parse(end?.dateTime ?? '') > nowMs - DAY_MS || knownKeys.has(getMeetingKey(summary));
    this.setListing(calendarId, events.filter(isIncluded));
  }

  enableCalendar(calendarId: string): void {
    if (!this.listings.has(calendarId)) this.listings.set(calendarId, []);
  }

  disconnectAccount(): void {
    this.listings.clear();
    for (const key of this.overrides.keys()) {
      if (!this.manualMeetings.has(key)) this.overrides.delete(key);
    }
  }
}
