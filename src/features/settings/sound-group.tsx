import AlarmClockPlus from 'lucide-react-native/icons/alarm-clock-plus';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Group } from '../../ui/group';
import { useAppState } from '../app-state/use-app-state';
import { DefaultOffsetRow } from './default-offset-row';
import { SettingSwitchRow } from './setting-switch-row';
import { ToneRow } from './tone-row';
import type { SettingsFormProps } from './use-settings-form';
import { VibrationRow } from './vibration-row';

export function SoundGroup({ form }: SettingsFormProps): ReactElement {
  const { t } = useTranslation();
  const supportsVibration = useAppState((state) => state.deviceStatus.supportsVibration);
  return (
    <Group title={t('settings.sound.title')}>
      <DefaultOffsetRow form={form} />
      <ToneRow form={form} />
      {supportsVibration && <VibrationRow form={form} />}
      <SettingSwitchRow
        form={form}
        name="repeatUntilDismissed"
        icon={Repeat}
        title={t('settings.repeat.label')}
        explanation={t('settings.repeat.explanation')}
      />
      <SettingSwitchRow
        form={form}
        name="ringAgainAtStart"
        icon={AlarmClockPlus}
        title={t('settings.ringAgain.label')}
        explanation={t('settings.ringAgain.explanation')}
      />
    </Group>
  );
}
