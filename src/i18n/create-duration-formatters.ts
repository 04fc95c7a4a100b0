import type { TFunction } from 'i18next';

import { DAY_MS, HOUR_MS, MINUTE_MS, MINUTES_PER_DAY, MINUTES_PER_HOUR } from '../domain/duration';

const UNIT_KEYS = {
  short: { hours: 'shared.duration.hours', minutes: 'shared.duration.minutes' },
  long: { hours: 'shared.duration.hoursLong', minutes: 'shared.duration.minutesLong' },
} as const;

/** `long` spells the units out, for screen readers. */
type UnitStyle = keyof typeof UNIT_KEYS;

export interface DurationFormatters {
  /** "5 min", "1 h 30 min", "1 day"; in the long style "1 hour 30 minutes". */
  formatDuration(durationMin: number, unitStyle?: UnitStyle): string;
  /** "At start time", "5 min before". */
  formatOffset(offsetMin: number, unitStyle?: UnitStyle): string;
  /** "just now", "2 min ago", "3 h ago", "2 days ago". */
  formatTimeAgo(atMs: number, nowMs: number): string;
}

export function createDurationFormatters(t: TFunction): DurationFormatters {
  function formatDuration(durationMin: number, unitStyle: UnitStyle = 'short'): string {
    const keys = UNIT_KEYS[unitStyle];
    const dayCount = Math.floor(durationMin / MINUTES_PER_DAY);
    const hourCount = Math.floor((durationMin % MINUTES_PER_DAY) / MINUTES_PER_HOUR);
    const minuteCount = durationMin % MINUTES_PER_HOUR;
    const parts: string[] = [];
    if (dayCount > 0) parts.push(t('shared.duration.days', { count: dayCount }));
    if (hourCount > 0) parts.push(t(keys.hours, { count: hourCount }));
    if (minuteCount > 0 || parts.length === 0) parts.push(t(keys.minutes, { count: minuteCount }));
    return parts.join(' ');
  }

  return {
    formatDuration,
    formatOffset: (offsetMin, unitStyle) =>
      offsetMin === 0
        ? t('shared.offset.atStart')
        : t('shared.offset.before', { duration: formatDuration(offsetMin, unitStyle) }),
    formatTimeAgo(atMs, nowMs) {
      const elapsedMs = nowMs - atMs;
      const getCount = (unitMs: number): number => Math.floor(elapsedMs / unitMs);
      if (elapsedMs < MINUTE_MS) return t('shared.ago.justNow');
      if (elapsedMs < HOUR_MS) return t('shared.ago.minutes', { count: getCount(MINUTE_MS) });
      if (elapsedMs < DAY_MS) return t('shared.ago.hours', { count: getCount(HOUR_MS) });
      return t('shared.ago.days', { count: getCount(DAY_MS) });
    },
  };
}
