import { getEventTimeMs, type GoogleEvent } from './google-event';

export interface FakeCalendarOptions {
  id: string;
  summary: string;
  summaryOverride?: string;
  backgroundColor?: string;
  /** Defaults to `owner`. */
  accessRole?: 'freeBusyReader' | 'reader' | 'writer' | 'owner';
}

export interface EventRecord {
  event: GoogleEvent;
  /** NaN if the event is malformed. */
  startMs: number;
  endMs: number;
  /** The calendar's version at the last write. */
  version: number;
}

/** One calendar's events. Cancelled ones stay, so a record's index is a stable page cursor. */
export class FakeCalendar {
  readonly options: FakeCalendarOptions;
  /** Unique in the account, so that a calendar that is added again rejects old sync tokens. */
  readonly serialNumber: number;
  readonly records: EventRecord[] = [];
  version = 0;
  private readonly indexesById = new Map<string, number>();

  constructor(options: FakeCalendarOptions, serialNumber: number) {
    this.serialNumber = serialNumber;
    this.options = options;
  }

  putEvent(event: GoogleEvent): void {
    const index = this.indexesById.get(event.id) ?? this.records.length;
    this.indexesById.set(event.id, index);
    this.version += 1;
    this.records[index] = {
      event,
      startMs: getEventTimeMs(event.start),
      endMs: getEventTimeMs(event.end),
      version: this.version,
    };
  }

  /** Also finds a cancelled event. */
  findEvent(id: string): GoogleEvent | undefined {
    const index = this.indexesById.get(id);
    return index === undefined ? undefined : this.records[index]?.event;
  }

  /** Returns the events that are not cancelled, earliest first. */
  getEvents(): GoogleEvent[] {
    return this.records
      .filter(({ event }) => event.status !== 'cancelled')
      .sort((first, second) => (first.startMs || 0) - (second.startMs || 0))
      .map(({ event }) => event);
  }
}
