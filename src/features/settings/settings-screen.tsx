import { router } from 'expo-router';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Group } from '../../ui/group';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { useBackNavigation } from '../app-shell/use-back-navigation';
import { PauseRow } from '../pause/pause-row';
import { PermissionGroup } from '../readiness/permission-group';
import { ReadinessCard } from '../readiness/readiness-card';
import { AccountGroup } from './account-group';
import { AppearanceGroup } from './appearance-group';
import { RemovalRow } from './removal-row';
import { SnoozeGroup } from './snooze-group';
import { SoundGroup } from './sound-group';
import { useSettingsForm } from './use-settings-form';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useBackNavigation();
  const form = useSettingsForm();
  return (
    <Screen title={t('settings.title')} navigation={navigation}>
      <ReadinessCard />
      <AccountGroup />
      <SoundGroup form={form} />
      <SnoozeGroup form={form} />
      <Group title={t('settings.alarms.title')}>
        <PauseRow />
        <ListRow
          icon={RotateCcwClock}
          title={t('settings.alarms.history')}
          onPress={() => router.navigate('/settings/history')}
        />
      </Group>
      <AppearanceGroup form={form} />
      <PermissionGroup title={t('settings.permissions')} />
      <Group title={t('settings.data.title')} footer={t('settings.data.privacy')}>
        <RemovalRow kind="deleteAll" />
      </Group>
    </Screen>
  );
}
