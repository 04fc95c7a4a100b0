import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { AgendaEntry } from '../../domain/agenda/build-agenda';
import { setAlarmSwitch } from '../../services/meetings/set-alarm-switch';
import { Switch } from '../../ui/switch';
import { SPACING } from '../../ui/theme/metrics';
import { useRunWrite } from '../app-state/use-run-write';
import { useServices } from '../app-state/use-services';
import { useAgenda } from './agenda-context';
import { GroupCell } from './group-cell';
import { JoinButton } from './join-button';
import { MeetingSummary } from './meeting-summary';
import { useIsNarrow } from './use-is-narrow';
import { useMeetingTexts } from './use-meeting-texts';

interface MeetingRowProps {
  meetingId: string;
  isFirst: boolean;
  isLast: boolean;
}

/** It subscribes to its own entry, so a change to one meeting renders neither the list nor its other rows. */
export const MeetingRow = memo(function MeetingRow({
  meetingId,
  isFirst,
  isLast,
}: MeetingRowProps): ReactElement {
  const entry = useAgenda((agenda) => agenda.entriesByMeetingId.get(meetingId));
  return (
    <GroupCell testID="meeting-row" isFirst={isFirst} isLast={isLast}>
      {entry && <MeetingRowContent entry={entry} />}
    </GroupCell>
  );
});

function MeetingRowContent({ entry }: { entry: AgendaEntry }): ReactElement {
  const { meeting, status, isInProgress } = entry;
  const { t } = useTranslation();
  const services = useServices();
  const runWrite = useRunWrite();
  const isNarrow = useIsNarrow();
  const texts = useMeetingTexts(entry);
  return (
    <View style={styles.row}>
      <MeetingSummary entry={entry} texts={texts} />
      {isInProgress && <JoinButton meeting={meeting} variant="primary" isCompact={isNarrow} />}
      {!isInProgress && !meeting.allDay && (
        <Switch
          // A recycled row must not animate from the previous meeting's value.
          key={meeting.id}
          value={status.isSwitchOn}
          accessibilityLabel={t('home.row.alarmSwitch', { title: texts.title })}
          onChange={(isOn) => void runWrite(setAlarmSwitch(services, meeting, isOn))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingRight: SPACING.lg },
});
