import { useTranslation } from 'react-i18next';

import type { RingingMeeting } from '../../domain/alarms/get-ringing-meetings';
import { getStartCountdown } from '../../domain/alarms/get-start-countdown';
import { getLocalDay } from '../../domain/local-time';
import { useFormatters } from '../../i18n/i18n-provider';
import { useAppState } from '../app-state/use-app-state';

export interface RingTexts {
  title: string;
  /** "Starts in 5 minutes". Null for the test alarm. */
  status: string | null;
  statusTone: 'accent' | 'warning';
  /** "10:00 – 10:30", after the day if that is not today. The test alarm explains itself here. */
  schedule: string;
  /** Null if it is absent, or is only a link. */
  location: string | null;
}

const LINK_PATTERN = /^https?:\/\/\S+$/i;

export function useRingTexts({ meeting, alarm }: RingingMeeting, nowMs: number): RingTexts {
  const { t } = useTranslation();
  const { formatDuration, formatRelativeDay, formatTimeRange } = useFormatters();
  const timeZone = useAppState((state) => state.timeZone);
  if (alarm.kind === 'test') {
    const [title, schedule] = [t('notifications.test.title'), t('notifications.test.body')];
    return { title, schedule, status: null, statusTone: 'accent', location: null };
  }

  // A cancelled meeting leaves the state before the OS has stopped its alarm.
  const { title, startMs, endMs, location } = meeting ?? {
    title: alarm.title,
    startMs: alarm.meetingStartMs,
    endMs: null,
    location: null,
  };
  const { phase, minuteCount } = getStartCountdown(alarm, nowMs);
  const day = getLocalDay(startMs, timeZone);
  const timeRange = formatTimeRange(startMs, endMs);
  const isToday = day === getLocalDay(nowMs, timeZone);
  return {
    title: title || t('shared.untitledMeeting'),
    status: t(`ring.status.${phase}`, { duration: formatDuration(minuteCount, 'long') }),
    statusTone: phase === 'started' ? 'warning' : 'accent',
    schedule: isToday ? timeRange : `${formatRelativeDay(day, nowMs)}, ${timeRange}`,
    location: LINK_PATTERN.test(location ?? '') ? null : location,
  };
}
