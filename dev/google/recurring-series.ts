import type { FakeCalendar } from './fake-calendar';
import {
  buildGoogleEvent,
  getEventTimeMs,
  shiftEventTime,
  toEventTime,
  type GoogleEvent,
  type GoogleEventInput,
} from './google-event';

export interface SeriesInput extends Omit<GoogleEventInput, 'startMs' | 'start' | 'end'> {
  /** The start of each occurrence. */
  startsMs: number[];
}

/** Formats `atMs` as `20270112T090000`. */
function formatIdTimestamp(atMs: number): string {
  return new Date(atMs).toISOString().slice(0, 19).replace(/[-:]/g, '');
}

/** Gives `event` the identity of the occurrence of `seriesId` that starts when `event` does. */
function toInstance(event: GoogleEvent, seriesId: string): GoogleEvent {
  const timestamp = formatIdTimestamp(getEventTimeMs(event.start));
  return {
    ...event,
    id: `${seriesId}_${event.start?.date ? timestamp.slice(0, 8) : `${timestamp}Z`}`,
    iCalUID: `${seriesId}@google.com`,
    recurringEventId: seriesId,
    originalStartTime: event.start,
  };
}

export function buildSeriesInstances({ startsMs, ...fields }: SeriesInput): GoogleEvent[] {
  return startsMs.map((startMs) => toInstance(buildGoogleEvent({ ...fields, startMs }), fields.id));
}

/** Returns the uncancelled occurrences of `seriesId` whose original start is `fromMs` or later. */
export function getSeriesInstances(
  calendar: FakeCalendar,
  seriesId: string,
  fromMs: number,
): GoogleEvent[] {
  return calendar
    .getEvents()
    .filter((event) => event.recurringEventId === seriesId)
    .filter((event) => getEventTimeMs(event.originalStartTime) >= fromMs);
}

export function getSplitSeriesId(seriesId: string, firstStartMs: number): string {
  return `${seriesId.replace(/_R\d{8}T\d{6}$/, '')}_R${formatIdTimestamp(firstStartMs)}`;
}

/**
 * Cancels `instances` and recreates them in `seriesId` at their original start plus `deltaMs`.
 * An occurrence that was moved on its own returns to the time of the series.
 */
export function replaceInstances(
  calendar: FakeCalendar,
  instances: GoogleEvent[],
  seriesId: string,
  deltaMs: number,
): void {
  for (const instance of instances) calendar.putEvent({ ...instance, status: 'cancelled' });
  for (const instance of instances) {
    const startMs = getEventTimeMs(instance.originalStartTime) + deltaMs;
    const start = toEventTime(startMs, instance.start?.date !== undefined);
    const end = shiftEventTime(instance.end, startMs - getEventTimeMs(instance.start));
    calendar.putEvent(toInstance({ ...instance, start, end }, seriesId));
  }
}
