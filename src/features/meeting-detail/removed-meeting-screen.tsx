import { router } from 'expo-router';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { useBackNavigation } from '../app-shell/use-back-navigation';

export function RemovedMeetingScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen navigation={useBackNavigation()}>
      <EmptyState
        icon={CalendarX}
        title={t('meeting.removed.title')}
        message={t('meeting.removed.message')}
      >
        <Button label={t('app.notFound.action')} onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Screen>
  );
}
