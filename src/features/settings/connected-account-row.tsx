import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { summarizeSync } from '../../domain/sync/sync-policy';
import { Banner } from '../../ui/banner';
import { SPACING } from '../../ui/theme/metrics';
import { useConnectCalendar } from '../account/use-connect-calendar';
import { useSyncErrorText } from '../account/use-sync-error-text';
import { useSyncNow } from '../account/use-sync-now';
import { useAppState } from '../app-state/use-app-state';
import { AccountAddressRow } from './account-address-row';
import { useLastSyncText } from './use-last-sync-text';

/** The address and the last sync, above whatever is wrong with the sync. */
export function ConnectedAccountRow({ email }: { email: string }): ReactElement {
  const { t } = useTranslation();
  const getSyncErrorText = useSyncErrorText();
  const { syncNow, isSyncing } = useSyncNow();
  const { connect, isConnecting } = useConnectCalendar();
  const isOnline = useAppState((state) => state.isOnline);
  const calendars = useAppState((state) => state.calendars);
  const { error, lastSyncAtMs, skippedEventCount } = summarizeSync(calendars);
  const lastSyncText = useLastSyncText(lastSyncAtMs);
  const needsReconnect = error === 'reconnect';
  const isErrorShown = error !== null && (isOnline || needsReconnect);
  return (
    <View>
      <AccountAddressRow
        email={email}
        lastSyncText={lastSyncText}
        action={{
          label: t(needsReconnect ? 'settings.account.reconnect' : 'settings.account.syncNow'),
          isLoading: needsReconnect ? isConnecting : isSyncing,
          onPress: () => void (needsReconnect ? connect() : syncNow()),
        }}
      />
      {(isErrorShown || !isOnline || skippedEventCount > 0) && (
        <View style={styles.notices}>
          {isErrorShown && (
            <Banner
              tone="danger"
              message={
                needsReconnect
                  ? t('readiness.problems.reconnect.explanation')
                  : getSyncErrorText(error)
              }
            />
          )}
          {!isOnline && (
            <Banner tone="neutral" icon={WifiOff} message={t('settings.sync.offline')} />
          )}
          {skippedEventCount > 0 && (
            <Banner
              tone="warning"
              message={t('settings.sync.skipped', { count: skippedEventCount })}
            />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
