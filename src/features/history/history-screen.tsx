import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import History from 'lucide-react-native/icons/history';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { AlarmInstance } from '../../domain/alarms/alarm-instance';
import {
  getHistoryDays,
  type HistoryDay,
  type HistoryEntry,
} from '../../domain/alarms/get-history-days';
import type { LocalDay } from '../../domain/local-time';
import { getAlarmHistory, HISTORY_DAYS } from '../../services/alarms/alarm-history';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { SPACING } from '../../ui/theme/metrics';
import { useBackNavigation } from '../app-shell/use-back-navigation';
import { useAppState } from '../app-state/use-app-state';
import { useServices } from '../app-state/use-services';
import { DayHeading } from '../home/day-heading';
import { HistoryRow } from './history-row';

type HistoryItem =
  | { type: 'day'; day: LocalDay }
  | { type: 'entry'; entry: HistoryEntry; isFirst: boolean; isLast: boolean };

function toItems({ day, entries }: HistoryDay): HistoryItem[] {
  const entryItems = entries.map((entry, index): HistoryItem => ({
    type: 'entry',
    entry,
    isFirst: index === 0,
    isLast: index === entries.length - 1,
  }));
  return [{ type: 'day', day }, ...entryItems];
}

/** The state holds only recent alarms, so this reads the database again whenever they change. */
function useAlarmHistory(): AlarmInstance[] {
  const context = useServices();
  const [alarms, setAlarms] = useState(() => getAlarmHistory(context));
  useEffect(
    () =>
      context.store.subscribe((state, previousState) => {
        if (state.alarmInstances !== previousState.alarmInstances) {
          setAlarms(getAlarmHistory(context));
        }
      }),
    [context],
  );
  return alarms;
}

function renderItem({ item }: { item: HistoryItem }): ReactElement {
  return item.type === 'day' ? <DayHeading day={item.day} /> : <HistoryRow {...item} />;
}

export function HistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const navigation = useBackNavigation();
  const timeZone = useAppState((state) => state.timeZone);
  const alarms = useAlarmHistory();
  const items = useMemo(
    () => getHistoryDays(alarms, timeZone).flatMap(toItems),
    [alarms, timeZone],
  );
  const isEmpty = items.length === 0;
  return (
    <Screen
      title={t('history.title')}
      subtitle={t('history.subtitle', { dayCount: HISTORY_DAYS })}
      navigation={navigation}
      isScrollable={isEmpty}
    >
      {isEmpty ? (
        <EmptyState
          icon={History}
          title={t('history.empty.title')}
          message={t('history.empty.message')}
        >
          <Button
            variant="tonal"
            label={t('history.empty.action')}
            onPress={() => router.navigate('/settings/readiness')}
          />
        </EmptyState>
      ) : (
        <FlashList
          data={items}
          renderItem={renderItem}
          keyExtractor={(item) => (item.type === 'day' ? String(item.day) : item.entry.id)}
          maintainVisibleContentPosition={{ disabled: true }}
          getItemType={({ type }) => type}
          contentContainerStyle={{
            paddingHorizontal: SPACING.lg,
            paddingBottom: insets.bottom + SPACING.lg,
          }}
        />
      )}
    </Screen>
  );
}
