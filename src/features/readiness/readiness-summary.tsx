import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { useIsLargeText } from '../../ui/theme/font-scale';
import { SPACING } from '../../ui/theme/metrics';
import type { Readiness } from './use-readiness';

/** The Group row that gives the overall result above the problems. */
export function ReadinessSummary({ problems, tone, icon }: Readiness): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <View accessible style={styles.row}>
      {!isLargeText && <Icon icon={icon} size={34} tone={tone} />}
      <View style={styles.texts}>
        <Text variant="heading" tone={tone}>
          {t(`readiness.summary.${tone === 'success' ? 'ready' : tone}`)}
        </Text>
        <Text variant="label" tone="textMuted">
          {tone === 'success'
            ? t('readiness.summary.readyExplanation')
            : t('readiness.summary.problemCount', { count: problems.length })}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.lg },
  texts: { flex: 1, gap: 2 },
});
