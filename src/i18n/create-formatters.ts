import type { TFunction } from 'i18next';

import { DAY_MS, MINUTE_MS } from '../domain/duration';
import { getLocalDay, getMinuteOfDay, type LocalDay, type TimeZone } from '../domain/local-time';
import type { Language } from '../domain/settings';
import type { LocalePreferences } from '../ports/device-locale';
import { createDurationFormatters, type DurationFormatters } from './create-duration-formatters';
import { resolveLanguageTag } from './resolve-language';

interface FormatterOptions {
  t: TFunction;
  language: Language;
  localePreferences: LocalePreferences;
  timeZone: TimeZone;
}

const DATE_OPTIONS = {
  short: { weekday: 'short', day: 'numeric', month: 'short' },
  long: { weekday: 'long', day: 'numeric', month: 'long' },
} as const;

type DateStyle = keyof typeof DATE_OPTIONS;

/** `...Ms` parameters are instants. They are converted to wall-clock values and read in UTC. */
export interface Formatters extends DurationFormatters {
  languageTag: string;
  uses24HourClock: boolean;
  /** "15:00" or "3:00 PM". */
  formatTime(atMs: number): string;
  /** As `formatTime`, for minutes since local midnight. */
  formatMinuteOfDay(minuteOfDay: number): string;
  /** "10:00 – 10:30", or the start alone if `endMs` is null. */
  formatTimeRange(startMs: number, endMs: number | null): string;
  /** "Tue 12 Jan". */
  formatShortDate(day: LocalDay): string;
  /** "Tue 12 Jan" or "Tuesday 12 January", with the year if it is not that of `nowMs`. */
  formatDate(day: LocalDay, nowMs: number, dateStyle?: DateStyle): string;
  /** "Today", "Tomorrow", "Yesterday", or else the capitalized result of `formatDate`. */
  formatRelativeDay(day: LocalDay, nowMs: number, dateStyle?: DateStyle): string;
  /** "at 15:00", for use inside a sentence. */
  formatAtTime(atMs: number): string;
  /** "until 15:00", for use after the verb "snooze". */
  formatUntilTime(atMs: number): string;
  /** "on Tue 12 Jan at 15:00", for use inside a sentence. */
  formatDateAndTime(atMs: number): string;
  /** "today at 15:00", "tomorrow at 15:00", "yesterday at 15:00", or "on" and `formatDate`. */
  formatDayAndTime(atMs: number, nowMs: number): string;
}

const DAY_NAMES_BY_DISTANCE = new Map<number, 'yesterday' | 'today' | 'tomorrow'>([
  [-1, 'yesterday'],
  [0, 'today'],
  [1, 'tomorrow'],
]);

/** Builds the Intl.DateTimeFormat on first use, because its construction takes milliseconds. */
function createWallClockFormat(
  languageTag: string,
  options: Intl.DateTimeFormatOptions,
): (wallClockMs: number) => string {
  let dateTimeFormat: Intl.DateTimeFormat | undefined;
  return (wallClockMs) => {
    dateTimeFormat ??= new Intl.DateTimeFormat(languageTag, { ...options, timeZone: 'UTC' });
    return dateTimeFormat.format(wallClockMs);
  };
}

function getYear(day: LocalDay): number {
  return new Date(day * DAY_MS).getUTCFullYear();
}

export function createFormatters(options: FormatterOptions): Formatters {
  const { t, language, localePreferences, timeZone } = options;
  const { uses24HourClock } = localePreferences;
  const languageTag = resolveLanguageTag(language, localePreferences.languageTags);
  const formatWallClockTime = createWallClockFormat(languageTag, {
    hour: uses24HourClock ? '2-digit' : 'numeric',
    minute: '2-digit',
    hourCycle: uses24HourClock ? 'h23' : 'h12',
  });
  const dateFormats = {
    short: createWallClockFormat(languageTag, DATE_OPTIONS.short),
    long: createWallClockFormat(languageTag, DATE_OPTIONS.long),
  };
  const dateFormatsWithYear = {
    short: createWallClockFormat(languageTag, { ...DATE_OPTIONS.short, year: 'numeric' }),
    long: createWallClockFormat(languageTag, { ...DATE_OPTIONS.long, year: 'numeric' }),
  };

  function formatMinuteOfDay(minuteOfDay: number): string {
    return formatWallClockTime(minuteOfDay * MINUTE_MS);
  }

  function formatTime(atMs: number): string {
    return formatMinuteOfDay(getMinuteOfDay(atMs, timeZone));
  }

  function formatShortDate(day: LocalDay): string {
    return dateFormats.short(day * DAY_MS);
  }

  function formatDate(day: LocalDay, nowMs: number, dateStyle: DateStyle = 'short'): string {
    const isCurrentYear = getYear(day) === getYear(getLocalDay(nowMs, timeZone));
    return (isCurrentYear ? dateFormats : dateFormatsWithYear)[dateStyle](day * DAY_MS);
  }

  function formatTimePhrase(phrase: 'atTime' | 'untilTime', atMs: number): string {
    const hour = Math.floor(getMinuteOfDay(atMs, timeZone) / 60);
    // The preposition agrees with the spoken hour: Spanish "a la 1:00", but "a las 2:00".
    const count = uses24HourClock ? hour : hour % 12 || 12;
    return t(`shared.${phrase}`, { count, time: formatTime(atMs) });
  }

  function formatAtTime(atMs: number): string {
    return formatTimePhrase('atTime', atMs);
  }

  function joinDateAndTime(date: string, atMs: number): string {
    return t('shared.dayAndTime.date', { date, atTime: formatAtTime(atMs) });
  }

  return {
    ...createDurationFormatters(t),
    languageTag,
    uses24HourClock,
    formatTime,
    formatMinuteOfDay,
    formatShortDate,
    formatAtTime,
    formatUntilTime: (atMs) => formatTimePhrase('untilTime', atMs),
    formatDate,
    formatDateAndTime: (atMs) =>
      joinDateAndTime(formatShortDate(getLocalDay(atMs, timeZone)), atMs),
    formatTimeRange: (startMs, endMs) =>
      endMs === null ? formatTime(startMs) : `${formatTime(startMs)} – ${formatTime(endMs)}`,
    formatRelativeDay(day, nowMs, dateStyle) {
      const dayName = DAY_NAMES_BY_DISTANCE.get(day - getLocalDay(nowMs, timeZone));
      if (dayName !== undefined) return t(`shared.day.${dayName}`);
      const date = formatDate(day, nowMs, dateStyle);
      return date.charAt(0).toUpperCase() + date.slice(1);
    },
    formatDayAndTime(atMs, nowMs) {
      const day = getLocalDay(atMs, timeZone);
      const dayName = DAY_NAMES_BY_DISTANCE.get(day - getLocalDay(nowMs, timeZone));
      if (dayName === undefined) return joinDateAndTime(formatDate(day, nowMs), atMs);
      return t(`shared.dayAndTime.${dayName}`, { atTime: formatAtTime(atMs) });
    },
  };
}
