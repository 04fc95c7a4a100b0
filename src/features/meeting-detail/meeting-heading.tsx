import Calendar from 'lucide-react-native/icons/calendar';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getDayRange } from '../../domain/agenda/get-day-range';
import { getLocalDay } from '../../domain/local-time';
import type { Meeting } from '../../domain/meeting';
import { isInProgress } from '../../domain/meeting-time';
import { useFormatters } from '../../i18n/i18n-provider';
import { Badge } from '../../ui/badge';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { useIsLargeText } from '../../ui/theme/font-scale';
import { SPACING } from '../../ui/theme/metrics';
import { useAppState } from '../app-state/use-app-state';

/** A longer title would push the alarm off the screen at the full size. */
const MAX_FULL_SIZE_TITLE_LENGTH = 48;
/** A longer location gets its own line instead of wrapping after the time. */
const MAX_INLINE_LOCATION_LENGTH = 12;

function useTimeText(meeting: Meeting): string {
  const { t } = useTranslation();
  const { formatRelativeDay, formatTime, formatTimeRange } = useFormatters();
  const nowMs = useAppState((state) => state.nowMs);
  const timeZone = useAppState((state) => state.timeZone);
  const { startMs, endMs } = meeting;
  const { firstDay, lastDay } = getDayRange(meeting, timeZone);
  const formatDay = (day: number, time: string): string =>
    t('meeting.dayAndTime', { day: formatRelativeDay(day, nowMs), time });

  if (meeting.allDay) {
    return lastDay > firstDay
      ? `${formatRelativeDay(firstDay, nowMs)} – ${formatDay(lastDay, t('meeting.allDay.label'))}`
      : formatDay(firstDay, t('meeting.allDay.label'));
  }
  if (endMs === null || lastDay === firstDay) {
    return formatDay(firstDay, formatTimeRange(startMs, endMs));
  }
  return [startMs, endMs]
    .map((atMs) => formatDay(getLocalDay(atMs, timeZone), formatTime(atMs)))
    .join(' – ');
}

function joinParts(parts: (string | false | null | undefined)[], separator = ' · '): string {
  return parts.filter(Boolean).join(separator);
}

export function MeetingHeading({ meeting }: { meeting: Meeting }): ReactElement {
  const { t } = useTranslation();
  const calendarName = useAppState(
    (state) => state.calendars.find(({ id }) => id === meeting.calendarId)?.name,
  );
  const isNow = useAppState((state) => isInProgress(meeting, state.nowMs, state.timeZone));
  const timeText = useTimeText(meeting);
  const { source, seriesKey, title, location, joinUrl } = meeting;
  const isLocationStacked =
    useIsLargeText() || (location?.length ?? 0) > MAX_INLINE_LOCATION_LENGTH;
  return (
    <View style={styles.heading}>
      <View style={styles.source}>
        <Icon icon={source === 'manual' ? Pencil : Calendar} size={14} tone="textMuted" />
        <Text variant="caption" tone="textMuted" style={styles.sourceText}>
          {joinParts([
            t(`meeting.source.${source}`),
            calendarName,
            seriesKey !== null && t('meeting.recurring'),
          ])}
        </Text>
        {isNow && <Badge label={t('meeting.now')} tone="accent" />}
      </View>
      <Text
        role="heading"
        variant={title.length > MAX_FULL_SIZE_TITLE_LENGTH ? 'heading' : 'title'}
        selectable
      >
        {title || t('shared.untitledMeeting')}
      </Text>
      <Text tone="textMuted" selectable>
        {joinParts(
          [timeText, location !== joinUrl && location],
          isLocationStacked ? '\n' : undefined,
        )}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 6, paddingHorizontal: SPACING.xs, paddingVertical: SPACING.xs },
  source: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  sourceText: { flexShrink: 1 },
});
