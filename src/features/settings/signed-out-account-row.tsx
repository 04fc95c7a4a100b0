import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../ui/button';
import { ListRow } from '../../ui/list-row';
import { useConnectCalendar } from '../account/use-connect-calendar';
import { useServices } from '../app-state/use-services';

export function SignedOutAccountRow(): ReactElement {
  const { t } = useTranslation();
  const { isConfigured } = useServices().authClient;
  const { connect, isConnecting } = useConnectCalendar();
  return (
    <ListRow
      icon={CircleUserRound}
      iconTone="neutral"
      title={t('settings.account.service')}
      explanation={t(
        isConfigured ? 'settings.account.notConnected' : 'account.errors.notConfigured',
      )}
      trailing={
        isConfigured && (
          <Button
            variant="plain"
            size="small"
            label={t('settings.account.connect')}
            accessibilityLabel={t('settings.calendars.connect')}
            isLoading={isConnecting}
            onPress={() => void connect()}
          />
        )
      }
    />
  );
}
