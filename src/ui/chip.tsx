import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './icon';
import { PressableBase } from './pressable-base';
import { Text } from './text';
import { SPACING } from './theme/metrics';
import { useTheme } from './theme/theme-provider';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** With it the chip is a radio button; without it, a plain button. */
  isSelected?: boolean;
  /** Set it inside a Group or Card, where the default fill would be invisible. */
  isOnSurface?: boolean;
  trailingIcon?: LucideIcon;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  isSelected,
  isOnSurface = false,
  trailingIcon,
  accessibilityLabel = label,
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  const unselectedColor = isOnSurface ? colors.background : colors.surface;
  const tone = isSelected ? 'onInverse' : 'text';
  return (
    <PressableBase
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      accessibilityLabel={accessibilityLabel}
      onPress={onPress}
      style={styles.target}
    >
      <View
        style={[
          styles.chip,
          { backgroundColor: isSelected ? colors.inverseSurface : unselectedColor },
        ]}
      >
        <Text variant="label" weight="medium" tone={tone} style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} size={16} tone={tone} />}
      </View>
    </PressableBase>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: '100%', paddingVertical: SPACING.xs },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: SPACING.xs,
    borderRadius: SPACING.xl,
  },
  label: { flexShrink: 1 },
});
