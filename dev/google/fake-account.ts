import { PRIMARY_CALENDAR_ID } from '../../src/domain/calendar';
import { FakeCalendar, type FakeCalendarOptions } from './fake-calendar';
import { getEventTimeMs, shiftEventTime, type GoogleEvent } from './google-event';
import {
  buildSeriesInstances,
  getSeriesInstances,
  getSplitSeriesId,
  replaceInstances,
  type SeriesInput,
} from './recurring-series';

/**
 * The calendars of a Google account and the edits that its users make. Without a `calendarId`,
 * an addition goes to the primary calendar and an edit applies to every copy of the event.
 */
export class FakeAccount {
  accountEmail = 'you@example.com';
  private readonly calendarsById = new Map<string, FakeCalendar>();
  private nextSerialNumber = 0;

  constructor() {
    this.addCalendar({ id: PRIMARY_CALENDAR_ID, summary: '', backgroundColor: '#4285f4' });
  }

  addCalendar(options: FakeCalendarOptions): void {
    this.calendarsById.set(options.id, new FakeCalendar(options, this.nextSerialNumber));
    this.nextSerialNumber += 1;
  }

  removeCalendar(calendarId: string): void {
    this.calendarsById.delete(this.getCalendar(calendarId).options.id);
  }

  getCalendars(): FakeCalendar[] {
    return [...this.calendarsById.values()];
  }

  findCalendar(calendarId: string): FakeCalendar | undefined {
    const isPrimary = calendarId === this.accountEmail;
    return this.calendarsById.get(isPrimary ? PRIMARY_CALENDAR_ID : calendarId);
  }

  /** Returns the events that are not cancelled, earliest first. */
  getEvents(calendarId = PRIMARY_CALENDAR_ID): GoogleEvent[] {
    return this.getCalendar(calendarId).getEvents();
  }

  /** Adds `event`, or replaces the one with the same id. */
  putEvent(event: GoogleEvent, calendarId = PRIMARY_CALENDAR_ID): void {
    this.getCalendar(calendarId).putEvent(event);
  }

  updateEvent(id: string, patch: Partial<Omit<GoogleEvent, 'id'>>, calendarId?: string): void {
    this.editEvent(id, calendarId, (event) => ({ ...event, ...patch }));
  }

  /** An occurrence keeps its id and its `originalStartTime`. */
  moveEvent(id: string, deltaMs: number, calendarId?: string): void {
    this.editEvent(id, calendarId, (event) => ({
      ...event,
      start: shiftEventTime(event.start, deltaMs),
      end: shiftEventTime(event.end, deltaMs),
    }));
  }

  cancelEvent(id: string, calendarId?: string): void {
    this.updateEvent(id, { status: 'cancelled' }, calendarId);
  }

  /** Returns the occurrences, whose ids look like `<input.id>_20270112T090000Z`. */
  addSeries(input: SeriesInput, calendarId = PRIMARY_CALENDAR_ID): GoogleEvent[] {
    const instances = buildSeriesInstances(input);
    for (const instance of instances) this.putEvent(instance, calendarId);
    return instances;
  }

  /** Changes the time of the whole series, which changes the id of every occurrence. */
  moveSeries(seriesId: string, deltaMs: number): void {
    for (const { calendar, instances } of this.getSeriesCopies(seriesId, -Infinity)) {
      replaceInstances(calendar, instances, seriesId, deltaMs);
    }
  }

  /**
   * Applies "this and following" to the occurrences from `fromMs` on. They get new ids and a new
   * `iCalUID` even if `deltaMs` is 0. Returns the id of the new series.
   */
  splitSeries(seriesId: string, fromMs: number, deltaMs = 0): string {
    const copies = this.getSeriesCopies(seriesId, fromMs);
    const firstStartMs = getEventTimeMs(copies[0]?.instances[0]?.originalStartTime);
    const splitSeriesId = getSplitSeriesId(seriesId, firstStartMs + deltaMs);
    for (const { calendar, instances } of copies) {
      replaceInstances(calendar, instances, splitSeriesId, deltaMs);
    }
    return splitSeriesId;
  }

  private getCalendar(calendarId: string): FakeCalendar {
    const calendar = this.findCalendar(calendarId);
    if (!calendar) throw new Error(`No calendar has calendarId=${calendarId}`);
    return calendar;
  }

  private editEvent(
    id: string,
    calendarId: string | undefined,
    applyEdit: (event: GoogleEvent) => GoogleEvent,
  ): void {
    const calendars = calendarId ? [this.getCalendar(calendarId)] : this.getCalendars();
    let copyCount = 0;
    for (const calendar of calendars) {
      const event = calendar.findEvent(id);
      if (!event) continue;
      calendar.putEvent(applyEdit(event));
      copyCount += 1;
    }
    if (copyCount === 0) throw new Error(`No event has id=${id}`);
  }

  private getSeriesCopies(
    seriesId: string,
    fromMs: number,
  ): { calendar: FakeCalendar; instances: GoogleEvent[] }[] {
    const copies = this.getCalendars()
      .map((calendar) => ({ calendar, instances: getSeriesInstances(calendar, seriesId, fromMs) }))
      .filter(({ instances }) => instances.length > 0);
    if (copies.length === 0) {
      throw new Error(`seriesId=${seriesId} has no occurrence at or after fromMs=${fromMs}`);
    }
    return copies;
  }
}
