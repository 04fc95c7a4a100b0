import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isFirstSyncPending } from '../../domain/sync/is-first-sync-pending';
import { summarizeSync } from '../../domain/sync/sync-policy';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { useConnectCalendar } from '../account/use-connect-calendar';
import { useSyncErrorText } from '../account/use-sync-error-text';
import { useSyncNow } from '../account/use-sync-now';
import { useAppState } from '../app-state/use-app-state';
import { FirstSyncSkeleton } from './first-sync-skeleton';

/** Says why no meeting is listed, and what to do next. */
export function NoMeetings(): ReactElement {
  const { t } = useTranslation();
  const { connect, isConnecting } = useConnectCalendar();
  const { syncNow, isSyncing } = useSyncNow();
  const getSyncErrorText = useSyncErrorText();
  const isConnected = useAppState((state) => state.account !== null);
  const isOnline = useAppState((state) => state.isOnline);
  const calendars = useAppState((state) => state.calendars);
  const { error } = summarizeSync(calendars);
  const addProps = { label: t('home.addMeeting'), onPress: () => router.navigate('/meeting/new') };
  const syncProps = { isLoading: isSyncing, onPress: () => void syncNow() };
  const connectButton = (
    <Button
      label={t('home.connectCalendar')}
      isLoading={isConnecting}
      onPress={() => void connect()}
    />
  );

  if (!isConnected) {
    return (
      <EmptyState
        icon={CalendarPlus}
        title={t('home.empty.title')}
        message={t('home.empty.signedOutMessage')}
      >
        {connectButton}
        <Button {...addProps} variant="tonal" />
      </EmptyState>
    );
  }
  if (!isFirstSyncPending(calendars)) {
    return (
      <EmptyState
        icon={CalendarCheck}
        title={t('home.empty.title')}
        message={t('home.empty.connectedMessage')}
      >
        <Button {...addProps} />
        <Button {...syncProps} variant="tonal" label={t('home.empty.syncNow')} />
      </EmptyState>
    );
  }
  if (!isOnline) {
    return (
      <EmptyState
        icon={CloudOff}
        tone="neutral"
        title={t('home.empty.offline')}
        message={t('home.empty.offlineMessage')}
      >
        <Button {...addProps} />
      </EmptyState>
    );
  }
  if (error === null) return <FirstSyncSkeleton />;
  return (
    <EmptyState
      icon={CloudAlert}
      tone="danger"
      title={t('home.empty.syncFailed')}
      message={getSyncErrorText(error)}
    >
      {error === 'reconnect' ? connectButton : <Button {...syncProps} label={t('shared.retry')} />}
      <Button {...addProps} variant="tonal" />
    </EmptyState>
  );
}
