import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ListFilter from 'lucide-react-native/icons/list-filter';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Group } from '../../ui/group';
import { ListRow } from '../../ui/list-row';
import { useAppState } from '../app-state/use-app-state';
import { ConnectedAccountRow } from './connected-account-row';
import { RemovalRow } from './removal-row';
import { SignedOutAccountRow } from './signed-out-account-row';

export function AccountGroup(): ReactElement {
  const { t } = useTranslation();
  const account = useAppState((state) => state.account);
  const calendars = useAppState((state) => state.calendars);
  return (
    <Group title={t('settings.account.title')}>
      {account ? <ConnectedAccountRow email={account.email} /> : <SignedOutAccountRow />}
      {account && (
        <ListRow
          icon={CalendarDays}
          title={t('settings.calendars.title')}
          value={t('settings.calendars.enabledCount', {
            enabledCount: calendars.filter(({ isEnabled }) => isEnabled).length,
            totalCount: calendars.length,
          })}
          onPress={() => router.navigate('/settings/calendars')}
        />
      )}
      <ListRow
        icon={ListFilter}
        title={t('filters.title')}
        onPress={() => router.navigate('/settings/filters')}
      />
      {account && <RemovalRow kind="disconnect" />}
    </Group>
  );
}
