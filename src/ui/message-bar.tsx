import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './icon';
import { PressableBase } from './pressable-base';
import { Text } from './text';
import type { ColorName } from './theme/colors';
import { useIsLargeText } from './theme/font-scale';
import { MIN_TOUCH_SIZE, RADII, SPACING } from './theme/metrics';
import { useTheme } from './theme/theme-provider';

export interface MessageAction {
  label: string;
  onPress: () => void;
  accessibilityLabel?: string;
}

interface MessageBarProps {
  icon: LucideIcon;
  message: string;
  action: MessageAction | undefined;
  foreground: ColorName;
  background: ColorName;
}

/** The layout that Banner and the toast share. */
export function MessageBar({
  icon,
  message,
  action,
  foreground,
  background,
}: MessageBarProps): ReactElement {
  const { colors } = useTheme();
  const isStacked = useIsLargeText();
  return (
    <View style={[styles.bar, !isStacked && styles.row, { backgroundColor: colors[background] }]}>
      <View style={styles.content}>
        <Icon icon={icon} size={18} tone={foreground} />
        <Text role="alert" variant="label" tone={foreground} style={styles.message}>
          {message}
        </Text>
      </View>
      {action && (
        <PressableBase
          accessibilityLabel={action.accessibilityLabel ?? action.label}
          onPress={action.onPress}
          style={!isStacked && styles.inlineAction}
        >
          <Text variant="label" weight="semibold" tone={foreground} align="right">
            {action.label}
          </Text>
        </PressableBase>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: 14, columnGap: SPACING.md, borderRadius: RADII.field },
  row: { flexDirection: 'row' },
  content: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: 10,
  },
  message: { flexShrink: 1 },
  inlineAction: { maxWidth: '40%' },
});
