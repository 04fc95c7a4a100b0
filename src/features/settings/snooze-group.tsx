import { useField } from '@tanstack/react-form';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SNOOZE_COUNT_RANGE, SNOOZE_LENGTH_RANGE_MIN } from '../../domain/limits';
import { DISMISS_MODES } from '../../domain/settings';
import { useFormatters } from '../../i18n/i18n-provider';
import { Group, GroupItem } from '../../ui/group';
import { ListRow } from '../../ui/list-row';
import { SegmentedControl } from '../../ui/segmented-control';
import { Stepper } from '../../ui/stepper';
import { Text } from '../../ui/text';
import { useAppState } from '../app-state/use-app-state';
import type { SettingsFormProps } from './use-settings-form';

export function SnoozeGroup({ form }: SettingsFormProps): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const hasSystemStopButton = useAppState(
    (state) => state.deviceStatus.permissions.alarmKit === 'granted',
  );
  const modeField = useField({ form, name: 'dismissMode' });
  const lengthField = useField({ form, name: 'snoozeMin' });
  const countField = useField({ form, name: 'snoozeMax' });
  return (
    <Group title={t('settings.dismiss.title')} footer={t('settings.snooze.note')}>
      <GroupItem>
        <SegmentedControl
          accessibilityLabel={t('settings.dismiss.label')}
          options={DISMISS_MODES.map((value) => ({ value, label: t(`settings.dismiss.${value}`) }))}
          value={modeField.state.value}
          onChange={modeField.handleChange}
        />
        {hasSystemStopButton && (
          <Text variant="caption" tone="textMuted">
            {t('settings.dismiss.systemStopNote')}
          </Text>
        )}
      </GroupItem>
      <ListRow
        title={t('settings.snooze.length')}
        trailing={
          <Stepper
            {...SNOOZE_LENGTH_RANGE_MIN}
            value={lengthField.state.value}
            valueText={formatDuration(lengthField.state.value)}
            onChange={lengthField.handleChange}
            decrementLabel={t('settings.snooze.shorter')}
            incrementLabel={t('settings.snooze.longer')}
          />
        }
      />
      <ListRow
        title={t('settings.snooze.count')}
        trailing={
          <Stepper
            {...SNOOZE_COUNT_RANGE}
            value={countField.state.value}
            onChange={countField.handleChange}
            decrementLabel={t('settings.snooze.fewer')}
            incrementLabel={t('settings.snooze.more')}
          />
        }
      />
    </Group>
  );
}
