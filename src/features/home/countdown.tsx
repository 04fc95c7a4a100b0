import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { splitCountdown } from '../../domain/agenda/split-countdown';
import { MINUTE_MS } from '../../domain/duration';
import { useFormatters } from '../../i18n/i18n-provider';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme/metrics';
import { useCurrentSecond } from '../app-state/use-current-second';
import { useIsNarrow } from './use-is-narrow';

const LARGE_PART_COUNT = 2;

/** The only component that renders each second. A screen reader gets whole minutes instead. */
export function Countdown({ fireAtMs }: { fireAtMs: number }): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const remainingMs = Math.max(0, fireAtMs - useCurrentSecond());
  const parts = splitCountdown(remainingMs);
  const hasDays = parts[0]?.unit === 'days';
  const largeVariant = useIsNarrow() && hasDays ? 'title' : 'display';
  return (
    <View
      accessible
      role="timer"
      aria-label={formatDuration(Math.ceil(remainingMs / MINUTE_MS), 'long')}
      testID="countdown"
    >
      <View aria-hidden style={styles.parts}>
        {parts.map(({ unit, count }, index) => {
          const isLarge = index < LARGE_PART_COUNT;
          return (
            <View key={unit} style={styles.part}>
              <Text
                variant={isLarge ? largeVariant : 'figure'}
                tone={isLarge ? 'onCard' : 'onCardMuted'}
                isTabular
              >
                {String(count).padStart(index === 0 ? 1 : 2, '0')}
              </Text>
              <Text variant={isLarge ? 'button' : 'label'} weight="medium" tone="onCardMuted">
                {t(`home.card.units.${unit}`)}
              </Text>
            </View>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  parts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.sm },
  part: { flexDirection: 'row', alignItems: 'baseline', gap: 2 },
});
