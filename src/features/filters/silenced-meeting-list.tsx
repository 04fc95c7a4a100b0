import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SilencedMeeting } from '../../domain/filters/summarize-filters';
import { groupBy } from '../../domain/group-by';
import { getLocalDay } from '../../domain/local-time';
import { useFormatters } from '../../i18n/i18n-provider';
import { Button } from '../../ui/button';
import { Group } from '../../ui/group';
import { ListRow } from '../../ui/list-row';
import { useAlarmStatusText } from '../alarm-status/use-alarm-status-text';
import { useAppState } from '../app-state/use-app-state';

/** A sheet's content is not virtualized, so a long list is rendered in pages. */
const PAGE_SIZE = 30;

interface SilencedMeetingListProps {
  silencedMeetings: SilencedMeeting[];
  onOpenMeeting: (meetingId: string) => void;
}

export function SilencedMeetingList({
  silencedMeetings,
  onOpenMeeting,
}: SilencedMeetingListProps): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDay, formatTime } = useFormatters();
  const getStatusText = useAlarmStatusText();
  const nowMs = useAppState((state) => state.nowMs);
  const timeZone = useAppState((state) => state.timeZone);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const meetingsByDay = groupBy(silencedMeetings.slice(0, visibleCount), ({ meeting }) =>
    getLocalDay(meeting.startMs, timeZone),
  );
  return (
    <>
      {[...meetingsByDay].map(([day, dayMeetings]) => (
        <Group key={day} title={formatRelativeDay(day, nowMs, 'long')}>
          {dayMeetings.map(({ meeting, status }) => (
            <ListRow
              key={meeting.id}
              title={meeting.title || t('shared.untitledMeeting')}
              explanation={getStatusText(meeting, status)}
              value={formatTime(meeting.startMs)}
              onPress={() => onOpenMeeting(meeting.id)}
            />
          ))}
        </Group>
      ))}
      {visibleCount < silencedMeetings.length && (
        <Button
          variant="tonal"
          size="medium"
          label={t('filters.summary.showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
