import { useTranslation } from 'react-i18next';

import { findKeyword } from '../../domain/alarms/find-keyword';
import type { AlarmStatus } from '../../domain/alarms/get-alarm-status';
import { MINUTE_MS } from '../../domain/duration';
import type { Meeting } from '../../domain/meeting';
import { useFormatters } from '../../i18n/i18n-provider';
import { useAppState } from '../app-state/use-app-state';

type DescribedStatus = Pick<
  AlarmStatus,
  'phase' | 'offsetMin' | 'isTooSoon' | 'hasSchedulingError'
>;

/** Returns a function that says in one line when a meeting rings, or why it does not. */
export function useAlarmStatusText(): (meeting: Meeting, status: DescribedStatus) => string {
  const { t } = useTranslation();
  const { formatAtTime, formatOffset, formatUntilTime } = useFormatters();
  const silencedKeywords = useAppState((state) => state.settings.silencedKeywords);

  return (meeting, { phase, offsetMin, isTooSoon, hasSchedulingError }) => {
    if (hasSchedulingError) return t('alarmStatus.refused');
    switch (phase.type) {
      case 'ringing':
        return t('alarmStatus.ringing');
      case 'finished':
        return t(`alarmStatus.outcome.${phase.outcome}`);
      case 'silent':
        return phase.reason === 'keyword'
          ? t('alarmStatus.silent.keyword', {
              keyword: findKeyword(meeting.title, silencedKeywords) ?? '',
            })
          : t(`alarmStatus.silent.${phase.reason}`);
      case 'scheduled': {
        const { kind, fireAtMs } = phase;
        if (kind === 'snooze')
          return t('alarmStatus.snoozedUntil', { untilTime: formatUntilTime(fireAtMs) });
        if (kind !== 'primary') {
          return t('alarmStatus.ringsAgain', { atTime: formatAtTime(fireAtMs) });
        }
        const isDeferred = !isTooSoon && fireAtMs > meeting.startMs - offsetMin * MINUTE_MS;
        return isDeferred
          ? t('alarmStatus.ringsAfterPause', { atTime: formatAtTime(fireAtMs) })
          : formatOffset(offsetMin);
      }
    }
  };
}
