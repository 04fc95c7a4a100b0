import { router } from 'expo-router';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { AlarmStatus } from '../../domain/alarms/get-alarm-status';
import { useFormatters } from '../../i18n/i18n-provider';
import { updateSettings } from '../../services/update-settings';
import { Banner } from '../../ui/banner';
import { useRunWrite } from '../app-state/use-run-write';
import { useServices } from '../app-state/use-services';

/** Explains a status that the meeting's own settings do not account for. */
export function AlarmBanner({ status }: { status: AlarmStatus }): ReactElement | null {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const services = useServices();
  const runWrite = useRunWrite();
  const { phase } = status;

  if (status.hasSchedulingError) {
    return (
      <Banner
        tone="danger"
        message={t('meeting.schedulingError.message')}
        action={{
          label: t('meeting.schedulingError.action'),
          onPress: () => router.navigate('/settings/readiness'),
        }}
      />
    );
  }
  if (phase.type === 'silent' && phase.reason === 'allAlarmsOff') {
    return (
      <Banner
        tone="warning"
        icon={BellOff}
        message={t('meeting.allAlarmsOff.message')}
        action={{
          label: t('meeting.allAlarmsOff.action'),
          onPress: () => void runWrite(updateSettings(services, { allAlarmsEnabled: true })),
        }}
      />
    );
  }
  if (!status.isTooSoon) return null;
  const duration = formatDuration(status.offsetMin);
  return <Banner tone="warning" message={t('meeting.tooSoon', { duration })} />;
}
