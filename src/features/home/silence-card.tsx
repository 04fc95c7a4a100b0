import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { IconTile } from '../../ui/icon-tile';
import type { MessageAction } from '../../ui/message-bar';
import { Text } from '../../ui/text';
import { useIsLargeText } from '../../ui/theme/font-scale';
import { SPACING } from '../../ui/theme/metrics';

interface SilenceCardProps {
  icon: LucideIcon;
  title: string;
  message: string;
  /** Makes alarms ring again. */
  action?: MessageAction;
}

/** Replaces the countdown. It is not indigo, so that a glance shows that nothing will ring. */
export function SilenceCard({ icon, title, message, action }: SilenceCardProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <Card testID="next-alarm-card" style={[styles.card, action && styles.cardWithAction]}>
      <View style={styles.row}>
        {!isLargeText && <IconTile icon={icon} tone={action ? 'warning' : 'neutral'} />}
        <View accessible style={styles.texts}>
          <Text variant="heading">{title}</Text>
          <Text variant="label" tone="textMuted">
            {message}
          </Text>
        </View>
      </View>
      {action && <Button size="medium" label={action.label} onPress={action.onPress} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { justifyContent: 'space-between', gap: SPACING.md, paddingHorizontal: SPACING.lg },
  // The height of the countdown card, so that "All alarms" stays under the finger that switches it.
  cardWithAction: { minHeight: 158 },
  row: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1, gap: 2 },
});
