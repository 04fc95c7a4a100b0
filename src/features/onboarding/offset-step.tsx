import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Settings } from '../../domain/settings';
import { updateSettings } from '../../services/update-settings';
import { Button } from '../../ui/button';
import { Group, GroupItem } from '../../ui/group';
import { IconHalo } from '../../ui/icon-halo';
import { SwitchRow } from '../../ui/switch-row';
import { useAppState } from '../app-state/use-app-state';
import { useRunWrite } from '../app-state/use-run-write';
import { useServices } from '../app-state/use-services';
import { OffsetPicker } from '../offset-picker/offset-picker';
import { OffsetPreview } from './offset-preview';
import { StepLayout } from './step-layout';

export function OffsetStep(): ReactElement {
  const services = useServices();
  const { t } = useTranslation();
  const runWrite = useRunWrite();
  const { defaultOffsetMin, ringAgainAtStart } = useAppState((state) => state.settings);

  function saveSettings(patch: Partial<Settings>): void {
    void runWrite(updateSettings(services, patch));
  }

  return (
    <StepLayout
      step="offset"
      illustration={<IconHalo icon={AlarmClock} size={112} />}
      title={t('onboarding.offset.title')}
      message={t('onboarding.offset.message')}
      footer={
        <Button
          label={t('onboarding.offset.finish')}
          onPress={() => saveSettings({ isOnboarded: true })}
        />
      }
    >
      <OffsetPreview defaultOffsetMin={defaultOffsetMin} ringAgainAtStart={ringAgainAtStart} />
      <Group>
        <GroupItem>
          <OffsetPicker
            value={defaultOffsetMin}
            isOnSurface
            onChange={(offsetMin) =>
              saveSettings({ defaultOffsetMin: offsetMin ?? defaultOffsetMin })
            }
          />
        </GroupItem>
        <SwitchRow
          title={t('settings.ringAgain.label')}
          explanation={t('settings.ringAgain.explanation')}
          value={ringAgainAtStart}
          onChange={(isOn) => saveSettings({ ringAgainAtStart: isOn })}
        />
      </Group>
    </StepLayout>
  );
}
