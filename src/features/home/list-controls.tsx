import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ALARM_FILTERS, type AlarmFilter } from '../../domain/agenda/search-agenda';
import { Button } from '../../ui/button';
import { ChipGroup } from '../../ui/chip-group';
import { SearchField } from '../../ui/search-field';
import { SPACING } from '../../ui/theme/metrics';
import { AllAlarmsRow } from './all-alarms-row';
import type { Search } from './use-search';

interface ListControlsProps {
  search: Search;
  filter: AlarmFilter;
  onFilterChange: (filter: AlarmFilter) => void;
}

export function ListControls({ search, filter, onFilterChange }: ListControlsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.controls}>
      <View style={styles.searchRow}>
        <View style={styles.field}>
          <SearchField
            label={t('home.search.label')}
            clearLabel={t('home.search.clear')}
            value={search.query}
            onChangeText={search.setQuery}
            onFocus={search.openSearch}
          />
        </View>
        {search.isOpen && (
          <Button
            variant="plain"
            size="medium"
            label={t('shared.cancel')}
            onPress={search.closeSearch}
          />
        )}
      </View>
      <ChipGroup
        accessibilityLabel={t('home.filter.label')}
        options={ALARM_FILTERS.map((value) => ({ value, label: t(`home.filter.${value}`) }))}
        value={filter}
        onChange={onFilterChange}
      />
      {!search.isOpen && <AllAlarmsRow />}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.sm },
  searchRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  field: { flex: 1 },
});
