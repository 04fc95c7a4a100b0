/** Google's `EventDateTime`: `date` for an all-day event, otherwise `dateTime`. */
export interface EventTime {
  date?: string;
  dateTime?: string;
}

const DATE_PATTERN = /^\d{4}-\d\d-\d\d$/;

/** The offset is required: without it `Date.parse` would assume the device's zone. */
const DATE_TIME_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(?:\.\d{1,9})?(?:Z|[+-]\d\d:\d\d)$/;

/** `Date.parse` may roll a date such as February 30 over into the next month. */
function isExistingDate(timestamp: string): boolean {
  const dayOfMonth = Number(timestamp.slice(8, 10));
  return dayOfMonth <= 28 || new Date(timestamp.slice(0, 10)).getUTCDate() === dayOfMonth;
}

function parseTimestampMs(timestamp: string | undefined, pattern: RegExp): number | null {
  if (timestamp === undefined || !pattern.test(timestamp)) return null;
  const atMs = Date.parse(timestamp);
  return Number.isNaN(atMs) || !isExistingDate(timestamp) ? null : atMs;
}

/** Returns the instant of `dateTime`, midnight UTC of `date`, or null if `time` is invalid. */
export function parseEventTimeMs(time: EventTime | undefined): number | null {
  return time?.dateTime === undefined
    ? parseTimestampMs(time?.date, DATE_PATTERN)
    : parseTimestampMs(time.dateTime, DATE_TIME_PATTERN);
}
