import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { AlarmFilter } from '../../domain/agenda/search-agenda';
import { Button } from '../../ui/button';
import { IconHalo } from '../../ui/icon-halo';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme/metrics';

interface NoResultsProps {
  query: string;
  filter: AlarmFilter;
  onReset: () => void;
}

/** Smaller than an EmptyState, so that it fits between the chips and the keyboard. */
export function NoResults({ query, filter, onReset }: NoResultsProps): ReactElement {
  const { t } = useTranslation();
  const trimmedQuery = query.trim();
  return (
    <View style={styles.container}>
      <IconHalo icon={SearchX} tone="neutral" size={72} />
      <View accessible role="alert" style={styles.texts}>
        <Text variant="heading" align="center">
          {t('home.noResult.title')}
        </Text>
        <Text variant="label" tone="textMuted" align="center" numberOfLines={3}>
          {trimmedQuery === '' && filter !== 'all'
            ? t(`home.noResult.${filter}`)
            : t('home.noResult.query', { query: trimmedQuery })}
        </Text>
      </View>
      <Button variant="tonal" size="medium" label={t('home.noResult.showAll')} onPress={onReset} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.xl },
  texts: { alignSelf: 'stretch', gap: SPACING.xs },
});
