import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { FollowUpAlarm } from '../../domain/alarms/get-alarm-timeline';
import { useFormatters } from '../../i18n/i18n-provider';
import { cancelAlarm } from '../../services/alarms/answer-alarms';
import { Button } from '../../ui/button';
import { Group } from '../../ui/group';
import { ListRow } from '../../ui/list-row';
import { showToast } from '../../ui/toast';
import { useServices } from '../app-state/use-services';

export function FollowUpGroup({ alarms }: { alarms: FollowUpAlarm[] }): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const services = useServices();

  async function cancelFollowUp(alarmId: string): Promise<void> {
    showToast(
      (await cancelAlarm(services, alarmId))
        ? { type: 'success', message: t('meeting.followUp.cancelled') }
        : { type: 'error', message: t('app.writeFailed') },
    );
  }

  return (
    <Group title={t('meeting.followUp.title')}>
      {alarms.map(({ id, kind, fireAtMs }) => (
        <ListRow
          key={id}
          icon={AlarmClock}
          title={t(`meeting.followUp.${kind}`)}
          explanation={formatTime(fireAtMs)}
          trailing={
            <Button
              variant="plain"
              size="small"
              label={t('shared.cancel')}
              accessibilityLabel={t('meeting.followUp.cancel', {
                alarm: t(`meeting.followUp.${kind}`),
              })}
              onPress={() => void cancelFollowUp(id)}
            />
          }
        />
      ))}
    </Group>
  );
}
