import { router } from 'expo-router';
import Calendar from 'lucide-react-native/icons/calendar';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { AgendaEntry } from '../../domain/agenda/build-agenda';
import type { Calendar as CalendarRecord } from '../../domain/calendar';
import { useFormatters } from '../../i18n/i18n-provider';
import { Badge } from '../../ui/badge';
import { Icon } from '../../ui/icon';
import { PressableBase } from '../../ui/pressable-base';
import { Text } from '../../ui/text';
import type { ColorName } from '../../ui/theme/colors';
import { useFontScale, useIsLargeText } from '../../ui/theme/font-scale';
import { RADII, SPACING } from '../../ui/theme/metrics';
import { useAppState } from '../app-state/use-app-state';
import type { MeetingTexts } from './use-meeting-texts';

const SOURCE_ICONS = { google: Calendar, manual: Pencil };
const SOURCE_ICON_SIZE = 13;
const CAPTION_LINE_HEIGHT = 17;
const TIME_WIDTHS = { hour24: 52, hour12: 78 };

/** With one calendar on, its color and name would tell the user nothing. */
function findCalendarAmongSeveral(
  calendars: readonly CalendarRecord[],
  calendarId: string | null,
): CalendarRecord | undefined {
  const enabled = calendars.filter(({ isEnabled }) => isEnabled);
  return enabled.length > 1 ? enabled.find(({ id }) => id === calendarId) : undefined;
}

function getStatusTone({ phase, hasSchedulingError }: AgendaEntry['status']): ColorName {
  if (hasSchedulingError) return 'danger';
  if (phase.type === 'finished' && phase.outcome === 'missed') return 'warning';
  return phase.type === 'scheduled' && phase.kind !== 'primary' ? 'accent' : 'textMuted';
}

interface MeetingSummaryProps {
  entry: AgendaEntry;
  texts: MeetingTexts;
}

/** The part of a row that opens the meeting: its times, title and alarm status. */
export function MeetingSummary({ entry, texts }: MeetingSummaryProps): ReactElement {
  const { meeting, status, isInProgress } = entry;
  const { title, start, end, dateRange, badge } = texts;
  const { t } = useTranslation();
  const { uses24HourClock } = useFormatters();
  const fontScale = useFontScale();
  const isStacked = useIsLargeText();
  const calendarColor = useAppState(
    ({ calendars }) => findCalendarAmongSeveral(calendars, meeting.calendarId)?.color,
  );
  const calendarName = useAppState(
    ({ calendars }) => findCalendarAmongSeveral(calendars, meeting.calendarId)?.name,
  );
  const tone = status.phase.type === 'silent' && !isInProgress ? 'textMuted' : 'text';
  const timeWidth = TIME_WIDTHS[uses24HourClock ? 'hour24' : 'hour12'] * fontScale;
  const times = end === null ? start : `${start} – ${end}`;
  const source = calendarName ?? t(`home.row.source.${meeting.source}`);
  const labelParts = [title, times, dateRange, badge?.label, texts.status, source];

  return (
    <PressableBase
      accessibilityLabel={labelParts.filter(Boolean).join(', ')}
      onPress={() => router.navigate(`/meeting/${meeting.id}`)}
      style={[styles.summary, !isStacked && styles.columns]}
    >
      {calendarColor !== undefined && (
        <View testID="calendar-color" style={[styles.stripe, { backgroundColor: calendarColor }]} />
      )}
      {isStacked ? (
        <Text variant="caption" weight="semibold" tone={tone} isTabular>
          {times}
        </Text>
      ) : (
        <View style={[styles.lines, { width: timeWidth }]}>
          <Text
            variant={meeting.allDay ? 'caption' : 'label'}
            weight="semibold"
            tone={tone}
            isTabular
            style={meeting.allDay && styles.allDay}
          >
            {start}
          </Text>
          {end !== null && (
            <Text variant="caption" tone="textMuted" isTabular>
              {end}
            </Text>
          )}
        </View>
      )}
      <View style={[styles.lines, !isStacked && styles.fill]}>
        <Text
          testID="meeting-title"
          weight="semibold"
          tone={tone}
          numberOfLines={isStacked ? 3 : 2}
        >
          {title}
        </Text>
        {dateRange !== null && (
          <Text variant="caption" tone="textMuted">
            {dateRange}
          </Text>
        )}
        <View style={styles.statusLine}>
          <View
            style={[
              styles.source,
              { height: CAPTION_LINE_HEIGHT * fontScale },
              badge && styles.sourceBesideBadge,
            ]}
          >
            <Icon
              icon={SOURCE_ICONS[meeting.source]}
              size={SOURCE_ICON_SIZE * fontScale}
              tone="textMuted"
            />
          </View>
          <View style={styles.status}>
            {badge !== null && <Badge {...badge} />}
            {texts.status !== null && (
              <Text variant="caption" tone={getStatusTone(status)} style={styles.statusText}>
                {texts.status}
              </Text>
            )}
          </View>
        </View>
      </View>
    </PressableBase>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, minHeight: 64, paddingVertical: 10, paddingLeft: SPACING.lg },
  columns: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  stripe: {
    position: 'absolute',
    top: SPACING.lg,
    bottom: SPACING.lg,
    left: 6,
    width: SPACING.xs,
    borderRadius: RADII.full,
  },
  // Borrows part of the column gap, so that a long word such as "Journée" does not break.
  allDay: { marginRight: -SPACING.xs },
  lines: { gap: 2 },
  fill: { flex: 1 },
  statusLine: { flexDirection: 'row', gap: 5 },
  source: { justifyContent: 'center' },
  sourceBesideBadge: { marginTop: 1.5 },
  status: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 5 },
  statusText: { flexShrink: 1 },
});
