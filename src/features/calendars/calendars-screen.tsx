import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { useConnectCalendar } from '../account/use-connect-calendar';
import { useBackNavigation } from '../app-shell/use-back-navigation';
import { useAppState } from '../app-state/use-app-state';
import { useServices } from '../app-state/use-services';
import { CalendarList } from './calendar-list';

export function CalendarsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useBackNavigation();
  const isSignedIn = useAppState((state) => state.account !== null);
  return (
    <Screen title={t('settings.calendars.title')} navigation={navigation}>
      {isSignedIn ? <CalendarList /> : <SignedOutState />}
    </Screen>
  );
}

function SignedOutState(): ReactElement {
  const { t } = useTranslation();
  const { isConfigured } = useServices().authClient;
  const { connect, isConnecting } = useConnectCalendar();
  return (
    <EmptyState
      icon={CalendarDays}
      title={t('settings.calendars.signedOutTitle')}
      message={t(
        isConfigured ? 'settings.calendars.signedOutMessage' : 'account.errors.notConfigured',
      )}
    >
      {isConfigured && (
        <Button
          label={t('settings.calendars.connect')}
          isLoading={isConnecting}
          onPress={() => void connect()}
        />
      )}
    </EmptyState>
  );
}
