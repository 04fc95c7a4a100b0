import Lock from 'lucide-react-native/icons/lock';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SECOND_MS } from '../../domain/duration';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { PressableBase } from '../../ui/pressable-base';
import { Text } from '../../ui/text';
import { useIsLargeText } from '../../ui/theme/font-scale';
import { RADII, SPACING } from '../../ui/theme/metrics';
import { useCurrentSecond } from '../app-state/use-current-second';

interface TestAlarmCountdownProps {
  fireAtMs: number;
  onCancel: () => void;
}

export function TestAlarmCountdown({ fireAtMs, onCancel }: TestAlarmCountdownProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const remainingSec = Math.ceil((fireAtMs - useCurrentSecond()) / SECOND_MS);
  return (
    <Card tone="nextAlarmCard" style={styles.card}>
      {!isLargeText && <Icon icon={Lock} size={24} tone="onCardMuted" />}
      <View accessible style={styles.texts}>
        <Text variant="heading" tone="onCard" isTabular>
          {remainingSec > 0
            ? t('readiness.test.countdown', { count: remainingSec })
            : t('readiness.test.waiting')}
        </Text>
        <Text variant="caption" tone="onCardMuted">
          {t('readiness.test.lockHint')}
        </Text>
      </View>
      <PressableBase
        accessibilityLabel={t('readiness.test.cancel')}
        onPress={onCancel}
        style={styles.cancel}
      >
        <Icon icon={X} tone="onCard" />
      </PressableBase>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingRight: SPACING.xs,
    paddingVertical: SPACING.md,
    borderRadius: RADII.group,
  },
  texts: { flex: 1 },
  cancel: { alignItems: 'center', marginLeft: -SPACING.md },
});
