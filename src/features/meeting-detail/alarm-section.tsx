import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getAlarmStatus } from '../../domain/alarms/get-alarm-status';
import { getAlarmTimeline } from '../../domain/alarms/get-alarm-timeline';
import type { Meeting } from '../../domain/meeting';
import { EmptyState } from '../../ui/empty-state';
import { useAppState } from '../app-state/use-app-state';
import { AlarmBanner } from './alarm-banner';
import { AlarmSettings } from './alarm-settings';
import { FollowUpGroup } from './follow-up-group';
import { TimelineCard } from './timeline-card';

export function AlarmSection({ meeting }: { meeting: Meeting }): ReactElement {
  const { t } = useTranslation();
  const inputs = useAppState((state) => state);
  if (meeting.allDay) {
    return (
      <EmptyState
        icon={BellOff}
        title={t('meeting.allDay.title')}
        message={t('meeting.allDay.message')}
      />
    );
  }
  const status = getAlarmStatus(meeting, inputs);
  const { ringAtMs, followUps } = getAlarmTimeline(meeting, status, inputs);
  return (
    <>
      <TimelineCard meeting={meeting} status={status} ringAtMs={ringAtMs} />
      <AlarmBanner status={status} />
      {followUps.length > 0 && <FollowUpGroup alarms={followUps} />}
      <AlarmSettings meeting={meeting} inputs={inputs} />
    </>
  );
}
