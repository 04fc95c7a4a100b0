import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { sortCalendars } from '../../domain/sync/sort-calendars';
import { summarizeSync } from '../../domain/sync/sync-policy';
import { useFormatters } from '../../i18n/i18n-provider';
import { Banner } from '../../ui/banner';
import { Group } from '../../ui/group';
import { Note } from '../../ui/note';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme/metrics';
import { useTheme } from '../../ui/theme/theme-provider';
import { useConnectCalendar } from '../account/use-connect-calendar';
import { useSyncErrorText } from '../account/use-sync-error-text';
import { useAppState } from '../app-state/use-app-state';
import { CalendarRow } from './calendar-row';
import { useCalendarListRefresh } from './use-calendar-list-refresh';

const SECTIONS = [
  { titleKey: 'settings.calendars.owned', isOwned: true },
  { titleKey: 'settings.calendars.shared', isOwned: false },
] as const;

/** The stored list stays usable while it is refreshed, and if the refresh fails. */
export function CalendarList(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { languageTag } = useFormatters();
  const getSyncErrorText = useSyncErrorText();
  const { connect } = useConnectCalendar();
  const { isLoading, error, refreshList } = useCalendarListRefresh();
  const isOnline = useAppState((state) => state.isOnline);
  const storedCalendars = useAppState((state) => state.calendars);
  const calendars = sortCalendars(storedCalendars, languageTag);
  const needsReconnect = error === 'reconnect' || summarizeSync(calendars).error === 'reconnect';

  async function reconnect(): Promise<void> {
    if (await connect()) refreshList();
  }

  return (
    <>
      <Note variant="label" text={t('settings.calendars.intro')} />
      {!isOnline && <Banner tone="neutral" icon={WifiOff} message={t('settings.sync.offline')} />}
      {needsReconnect && (
        <Banner
          tone="danger"
          message={t('readiness.problems.reconnect.explanation')}
          action={{ label: t('settings.account.reconnect'), onPress: () => void reconnect() }}
        />
      )}
      {error !== null && !needsReconnect && (
        <Banner
          tone="warning"
          message={`${t('settings.calendars.loadFailed')}\n${getSyncErrorText(error)}`}
          action={{ label: t('shared.retry'), onPress: refreshList }}
        />
      )}
      {SECTIONS.map(({ titleKey, isOwned }) => {
        const rows = calendars
          .filter((calendar) => calendar.isOwned === isOwned)
          .map((calendar) => <CalendarRow key={calendar.id} calendar={calendar} />);
        return (
          rows.length > 0 && (
            <Group key={titleKey} title={t(titleKey)}>
              {rows}
            </Group>
          )
        );
      })}
      {!calendars.some(({ isEnabled }) => isEnabled) && (
        <Banner tone="warning" message={t('settings.calendars.noneEnabled')} />
      )}
      {isLoading && (
        <View style={styles.loading}>
          <ActivityIndicator aria-hidden color={colors.textMuted} />
          <Text variant="label" tone="textMuted" style={styles.loadingText}>
            {t('settings.calendars.loading')}
          </Text>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  loading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.md,
  },
  loadingText: { flexShrink: 1 },
});
