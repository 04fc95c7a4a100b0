import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { memo, useCallback, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useShallow } from 'zustand/react/shallow';

import { buildListItems, type AgendaListItem } from '../../domain/agenda/build-list-items';
import { searchAgenda, type AlarmFilter } from '../../domain/agenda/search-agenda';
import type { AppState } from '../../services/app-state';
import { SPACING } from '../../ui/theme/metrics';
import { useTheme } from '../../ui/theme/theme-provider';
import { useSyncNow } from '../account/use-sync-now';
import { useAppState } from '../app-state/use-app-state';
import { useAgenda, useAgendaSelector } from './agenda-context';
import { DayHeading } from './day-heading';
import { HomeBanner } from './home-banner';
import { ListCell, RowAnimationContext } from './list-cell';
import { ListControls } from './list-controls';
import { MeetingRow } from './meeting-row';
import { NextAlarmCard } from './next-alarm-card';
import { NoMeetings } from './no-meetings';
import { NoResults } from './no-results';
import { useRowAnimation } from './use-row-animation';
import { useSearch } from './use-search';

/** The default anchors the first visible row, which would scroll the chips away on filtering. */
const NO_SCROLL_ANCHOR = { disabled: true };

function renderItem({ item }: ListRenderItemInfo<AgendaListItem>): ReactElement {
  if (item.type === 'day') return <DayHeading day={item.day} />;
  return <MeetingRow meetingId={item.meetingId} isFirst={item.isFirst} isLast={item.isLast} />;
}

const getItemKey = (item: AgendaListItem): string => item.key;
const getItemType = (item: AgendaListItem): string => item.type;

export const MeetingList = memo(function MeetingList(): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const listRef = useRef<FlashListRef<AgendaListItem>>(null);
  const search = useSearch();
  const { query, isOpen: isSearchOpen, closeSearch } = search;
  const [filter, setFilter] = useState<AlarmFilter>('all');
  const { syncNow, isSyncing } = useSyncNow();
  const hasMeetings = useAgenda((agenda) => agenda.entries.length > 0);

  const selectAgenda = useAgendaSelector();
  const selectPositions = useCallback(
    (state: AppState) => searchAgenda(selectAgenda(state), query, filter),
    [filter, query, selectAgenda],
  );
  const positions = useAppState(useShallow(selectPositions));
  const items = useMemo(() => buildListItems(positions), [positions]);
  const { isAnimating, animateNextRender } = useRowAnimation(listRef, selectPositions);

  // An open search replaces the cards above it, so the top of the list is clear of the keyboard.
  useEffect(() => {
    if (isSearchOpen) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [isSearchOpen]);

  function handleFilterChange(nextFilter: AlarmFilter): void {
    animateNextRender();
    setFilter(nextFilter);
  }

  function resetSearchAndFilter(): void {
    closeSearch();
    handleFilterChange('all');
  }

  return (
    <RowAnimationContext value={isAnimating}>
      <FlashList
        ref={listRef}
        testID="meeting-list"
        data={items}
        renderItem={renderItem}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        CellRendererComponent={ListCell}
        maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={[
          styles.content,
          !hasMeetings && styles.fill,
          { paddingBottom: insets.bottom + SPACING.lg },
        ]}
        refreshControl={
          <RefreshControl
            refreshing={isSyncing}
            onRefresh={() => void syncNow()}
            colors={[colors.accent]}
            tintColor={colors.textMuted}
            progressBackgroundColor={colors.surface}
          />
        }
        ListHeaderComponentStyle={hasMeetings ? undefined : styles.fill}
        ListHeaderComponent={
          <View style={styles.header}>
            {!isSearchOpen && <HomeBanner hasMeetings={hasMeetings} />}
            {!isSearchOpen && <NextAlarmCard />}
            {(hasMeetings || isSearchOpen) && (
              <ListControls search={search} filter={filter} onFilterChange={handleFilterChange} />
            )}
            {!hasMeetings && <NoMeetings />}
            {hasMeetings && items.length === 0 && (
              <NoResults query={query} filter={filter} onReset={resetSearchAndFilter} />
            )}
          </View>
        }
      />
    </RowAnimationContext>
  );
});

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg },
  header: { flexGrow: 1, gap: SPACING.md },
  fill: { flexGrow: 1 },
});
