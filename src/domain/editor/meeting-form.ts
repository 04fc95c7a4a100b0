import { MINUTE_MS, MINUTES_PER_DAY } from '../duration';
import { getLocalDay, getMinuteOfDay, type LocalDay, type TimeZone } from '../local-time';
import type { Meeting } from '../meeting';
import { toOffsetInput, type OffsetInput } from './offset-input';

const START_STEP_MIN = 30;
/** The time that the user has to fill in the form before the default start becomes too soon. */
const ENTRY_TIME_MIN = 5;
const MAX_DEFAULT_LEAD_MIN = 120;
const DEFAULT_DURATION_MIN = 30;

export interface FormTimes {
  day: LocalDay;
  /** Minutes since the midnight that starts `day`. */
  startMinute: number;
  /** Minutes since the same midnight, so 1440 and above is a later day. */
  endMinute: number | null;
}

/** The editor's input, unparsed. */
export interface MeetingFormValues {
  title: string;
  times: FormTimes;
  link: string;
  alarmEnabled: boolean;
  offset: OffsetInput;
}

export function toFormTimes(
  { startMs, endMs }: Pick<Meeting, 'startMs' | 'endMs'>,
  timeZone: TimeZone,
): FormTimes {
  const day = getLocalDay(startMs, timeZone);
  const endMinute =
    endMs === null
      ? null
      : (getLocalDay(endMs, timeZone) - day) * MINUTES_PER_DAY + getMinuteOfDay(endMs, timeZone);
  return { day, startMinute: getMinuteOfDay(startMs, timeZone), endMinute };
}

/** The start is the first half hour that is not too soon for a default offset of up to 2 hours. */
export function createFormValues(
  nowMs: number,
  defaultOffsetMin: number,
  timeZone: TimeZone,
): MeetingFormValues {
  const leadMin = Math.min(defaultOffsetMin, MAX_DEFAULT_LEAD_MIN) + ENTRY_TIME_MIN;
  const earliestMs = (Math.floor(nowMs / MINUTE_MS) + leadMin) * MINUTE_MS;
  const remainderMin = START_STEP_MIN - (getMinuteOfDay(earliestMs, timeZone) % START_STEP_MIN);
  const startMs = earliestMs + remainderMin * MINUTE_MS;
  const times = toFormTimes({ startMs, endMs: null }, timeZone);
  return { title: '', times, link: '', alarmEnabled: true, offset: null };
}

export function toFormValues(meeting: Meeting, timeZone: TimeZone): MeetingFormValues {
  return {
    title: meeting.title,
    times: toFormTimes(meeting, timeZone),
    link: meeting.joinUrl ?? '',
    alarmEnabled: meeting.alarmEnabled ?? true,
    offset: toOffsetInput(meeting.offsetMin),
  };
}

/** Converts minutes since the start of `day`, which may exceed one day, to a date and time. */
export function splitMinute(day: LocalDay, minute: number): { day: LocalDay; minuteOfDay: number } {
  return { day: day + Math.floor(minute / MINUTES_PER_DAY), minuteOfDay: minute % MINUTES_PER_DAY };
}

/** A valid end moves with the start. An invalid one stays, because the user is correcting it. */
export function setStartTime(times: FormTimes, startMinute: number): FormTimes {
  const { endMinute } = times;
  const keepsDuration = endMinute !== null && endMinute > times.startMinute;
  return {
    ...times,
    startMinute,
    endMinute: keepsDuration ? endMinute + startMinute - times.startMinute : endMinute,
  };
}

/** An end on the next day stays there, unless `minuteOfDay` is after the start on the same day. */
export function setEndTime(times: FormTimes, minuteOfDay: number): FormTimes {
  const isNextDay = (times.endMinute ?? 0) >= MINUTES_PER_DAY && minuteOfDay <= times.startMinute;
  return { ...times, endMinute: minuteOfDay + (isNextDay ? MINUTES_PER_DAY : 0) };
}

export function moveEndToNextDay(times: FormTimes): FormTimes {
  return { ...times, endMinute: getProposedEndMinute(times) + MINUTES_PER_DAY };
}

/** Returns the end, or the one that the picker opens with if there is none. */
export function getProposedEndMinute({ startMinute, endMinute }: FormTimes): number {
  return endMinute ?? startMinute + DEFAULT_DURATION_MIN;
}
