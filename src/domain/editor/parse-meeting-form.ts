import { parseLinkInput } from '../join-url/parse-link-input';
import { countCharacters, TITLE_LENGTH_RANGE } from '../limits';
import { toInstantMs, type TimeZone } from '../local-time';
import type { ManualMeetingFields } from '../manual-meeting';
import type { Meeting } from '../meeting';
import { normalizeText } from '../normalize-text';
import { splitMinute, toFormTimes, type FormTimes, type MeetingFormValues } from './meeting-form';
import { parseOffsetInput, type OffsetErrorKey } from './offset-input';

const LINK_ERROR_KEYS = {
  invalid: 'editor.errors.linkInvalid',
  tooLong: 'editor.errors.linkTooLong',
} as const;

/** The translation key of each invalid field. */
export interface MeetingFormErrors {
  title?: 'editor.errors.titleRequired' | 'editor.errors.titleTooLong';
  start?: 'editor.errors.startInPast' | 'editor.errors.timeSkipped';
  end?: 'editor.errors.endNotAfterStart' | 'editor.errors.timeSkipped';
  link?: (typeof LINK_ERROR_KEYS)[keyof typeof LINK_ERROR_KEYS];
  offset?: OffsetErrorKey;
}

export interface MeetingFormContext {
  /** The meeting that is being edited; null for a new one. */
  stored: Meeting | null;
  nowMs: number;
  timeZone: TimeZone;
}

export interface MeetingFormResult {
  errors: MeetingFormErrors;
  /** Null if there is an error. */
  fields: ManualMeetingFields | null;
  /** What decides when the alarm rings; null if the start or the offset has an error. */
  alarmFields: Pick<ManualMeetingFields, 'startMs' | 'offsetMin' | 'alarmEnabled'> | null;
}

function getTitleError(title: string): MeetingFormErrors['title'] {
  if (countCharacters(title) > TITLE_LENGTH_RANGE.max) return 'editor.errors.titleTooLong';
  return normalizeText(title) === '' ? 'editor.errors.titleRequired' : undefined;
}

/** Null is a skipped time. An unchanged time keeps its instant, even in an hour that occurs twice. */
function resolveInstantMs(
  times: FormTimes,
  minute: number,
  storedMs: number | null | undefined,
  timeZone: TimeZone,
): number | null {
  const { day, minuteOfDay } = splitMinute(times.day, minute);
  if (typeof storedMs === 'number') {
    const storedTimes = toFormTimes({ startMs: storedMs, endMs: null }, timeZone);
    if (storedTimes.day === day && storedTimes.startMinute === minuteOfDay) return storedMs;
  }
  return toInstantMs(day, minuteOfDay, timeZone);
}

function getStartError(
  startMs: number | null,
  { stored, nowMs }: MeetingFormContext,
): MeetingFormErrors['start'] {
  if (startMs === null) return 'editor.errors.timeSkipped';
  return startMs <= nowMs && startMs !== stored?.startMs ? 'editor.errors.startInPast' : undefined;
}

function getEndError(startMs: number | null, endMs: number | null): MeetingFormErrors['end'] {
  if (endMs === null) return 'editor.errors.timeSkipped';
  return startMs !== null && endMs <= startMs ? 'editor.errors.endNotAfterStart' : undefined;
}

export function parseMeetingForm(
  values: MeetingFormValues,
  context: MeetingFormContext,
): MeetingFormResult {
  const { times, alarmEnabled } = values;
  const { stored, timeZone } = context;
  const title = values.title.trim();
  const startMs = resolveInstantMs(times, times.startMinute, stored?.startMs, timeZone);
  const endMs =
    times.endMinute === null
      ? null
      : resolveInstantMs(times, times.endMinute, stored?.endMs, timeZone);
  const link = parseLinkInput(values.link);
  const offset = parseOffsetInput(values.offset);
  const errors: MeetingFormErrors = {
    title: getTitleError(title),
    start: getStartError(startMs, context),
    end: times.endMinute === null ? undefined : getEndError(startMs, endMs),
    link: 'error' in link ? LINK_ERROR_KEYS[link.error] : undefined,
    offset: 'errorKey' in offset ? offset.errorKey : undefined,
  };

  if (startMs === null || errors.start || 'errorKey' in offset) {
    return { errors, fields: null, alarmFields: null };
  }
  const alarmFields = { startMs, offsetMin: offset.offsetMin, alarmEnabled };
  if (errors.title || errors.end || 'error' in link) return { errors, fields: null, alarmFields };
  return { errors, fields: { ...alarmFields, title, endMs, joinUrl: link.url }, alarmFields };
}
