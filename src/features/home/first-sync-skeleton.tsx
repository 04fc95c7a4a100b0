import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Group } from '../../ui/group';
import { Skeleton } from '../../ui/skeleton';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../ui/theme/metrics';

const TITLE_WIDTHS = ['70%', '55%', '85%', '60%'] as const;

export function FirstSyncSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('home.empty.loading')} style={styles.stack}>
      <Skeleton height={158} radius={RADII.card} />
      <Skeleton height={MIN_TOUCH_SIZE} radius={RADII.field} />
      <View style={styles.chips}>
        {[48, 88, 88].map((width, index) => (
          <Skeleton key={index} width={width} height={36} radius={RADII.full} />
        ))}
      </View>
      <Group>
        {TITLE_WIDTHS.map((titleWidth) => (
          <View key={titleWidth} style={styles.row}>
            <Skeleton width={44} height={32} />
            <View style={styles.lines}>
              <Skeleton width={titleWidth} height={14} />
              <Skeleton width="40%" height={10} />
            </View>
            <Skeleton width={48} height={28} radius={RADII.full} />
          </View>
        ))}
      </Group>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.md },
  chips: { flexDirection: 'row', gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg, padding: SPACING.lg },
  lines: { flex: 1, gap: SPACING.sm },
});
