import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Settings } from '../../domain/settings';
import { useFormatters } from '../../i18n/i18n-provider';
import { Card } from '../../ui/card';
import { Text } from '../../ui/text';
import { SAMPLE_START_MINUTE } from './sample-meeting';

/** Shows when the sample meeting rings with the chosen settings. */
export function OffsetPreview({
  defaultOffsetMin,
  ringAgainAtStart,
}: Pick<Settings, 'defaultOffsetMin' | 'ringAgainAtStart'>): ReactElement {
  const { t } = useTranslation();
  const { formatMinuteOfDay, formatOffset } = useFormatters();
  const time = formatMinuteOfDay(SAMPLE_START_MINUTE);
  const ringMinute = SAMPLE_START_MINUTE - defaultOffsetMin;
  const details = [
    ringMinute < 0 ? t('onboarding.offset.dayBefore') : formatOffset(defaultOffsetMin),
  ];
  if (ringAgainAtStart && defaultOffsetMin > 0) {
    details.push(t('onboarding.offset.ringsAgain', { time }));
  }
  return (
    <Card tone="nextAlarmCard" accessible style={styles.card}>
      <Text variant="label" tone="onCardMuted" align="center">
        {t('onboarding.offset.example', { time })}
      </Text>
      <Text variant="display" tone="onCard" isTabular>
        {formatMinuteOfDay(ringMinute)}
      </Text>
      <Text variant="label" tone="onCardMuted" align="center">
        {details.join(' · ')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { alignItems: 'center' } });
