import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { summarizeSync } from '../../domain/sync/sync-policy';
import { useFormatters } from '../../i18n/i18n-provider';
import { IconButton } from '../../ui/icon-button';
import { Screen } from '../../ui/screen';
import { useAppState } from '../app-state/use-app-state';
import { AgendaSelectorContext, createAgendaSelector } from './agenda-context';
import { MeetingList } from './meeting-list';

function useSyncText(): string {
  const { t } = useTranslation();
  const { formatTimeAgo } = useFormatters();
  return useAppState(({ account, calendars, isSyncing, nowMs }) => {
    if (account === null) return t('home.sync.notConnected');
    if (isSyncing) return t('home.sync.syncing');
    const { lastSyncAtMs, error } = summarizeSync(calendars);
    if (lastSyncAtMs === null) return t('home.sync.never');
    const ago = formatTimeAgo(lastSyncAtMs, nowMs);
    return t(error === null ? 'home.sync.synced' : 'home.sync.failed', { ago });
  });
}

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const [selectAgenda] = useState(createAgendaSelector);
  return (
    <Screen
      testID="home-screen"
      title={t('home.title')}
      subtitle={useSyncText()}
      isScrollable={false}
      actions={
        <>
          <IconButton
            icon={Settings}
            accessibilityLabel={t('home.settings')}
            onPress={() => router.navigate('/settings')}
          />
          <IconButton
            icon={Plus}
            variant="primary"
            accessibilityLabel={t('home.addMeeting')}
            onPress={() => router.navigate('/meeting/new')}
          />
        </>
      }
    >
      <AgendaSelectorContext value={selectAgenda}>
        <MeetingList />
      </AgendaSelectorContext>
    </Screen>
  );
}
