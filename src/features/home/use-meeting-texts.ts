import { useTranslation } from 'react-i18next';

import type { AgendaEntry } from '../../domain/agenda/build-agenda';
import { getDayRange } from '../../domain/agenda/get-day-range';
import { useFormatters } from '../../i18n/i18n-provider';
import type { StatusTone } from '../../ui/status-tone';
import { useAlarmStatusText } from '../alarm-status/use-alarm-status-text';
import { useAppState } from '../app-state/use-app-state';

export interface MeetingTexts {
  title: string;
  /** "10:00", or "All day". */
  start: string;
  end: string | null;
  /** Null unless the meeting spans several days. */
  dateRange: string | null;
  badge: { label: string; tone: StatusTone } | null;
  /** Null if the badge says it all. */
  status: string | null;
}

export function useMeetingTexts({ meeting, status, isInProgress }: AgendaEntry): MeetingTexts {
  const { t } = useTranslation();
  const { formatShortDate, formatTime } = useFormatters();
  const getStatusText = useAlarmStatusText();
  const timeZone = useAppState((state) => state.timeZone);
  const { allDay, startMs, endMs } = meeting;
  const { firstDay, lastDay } = getDayRange(meeting, timeZone);
  const isStartedOnly = status.phase.type === 'silent' && status.phase.reason === 'started';

  function getBadge(): MeetingTexts['badge'] {
    if (isInProgress) return { label: t('home.row.now'), tone: 'accent' };
    return status.isTooSoon ? { label: t('home.row.tooSoon'), tone: 'warning' } : null;
  }

  return {
    title: meeting.title || t('shared.untitledMeeting'),
    start: allDay ? t('home.row.allDay') : formatTime(startMs),
    end: allDay || endMs === null ? null : formatTime(endMs),
    dateRange:
      firstDay === lastDay ? null : `${formatShortDate(firstDay)} – ${formatShortDate(lastDay)}`,
    badge: getBadge(),
    status: isInProgress && isStartedOnly ? null : getStatusText(meeting, status),
  };
}
