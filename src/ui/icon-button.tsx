import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from './icon';
import { PressableBase } from './pressable-base';
import type { ColorName } from './theme/colors';
import { MIN_TOUCH_SIZE, RADII } from './theme/metrics';
import { useTheme } from './theme/theme-provider';

const VARIANTS = {
  surface: { foreground: 'text', background: 'surface' },
  primary: { foreground: 'onAccent', background: 'accent' },
  tonal: { foreground: 'accent', background: 'accentContainer' },
  onCard: { foreground: 'nextAlarmCard', background: 'onCard' },
  plain: { foreground: 'textMuted', background: null },
} satisfies Record<string, { foreground: ColorName; background: ColorName | null }>;

interface IconButtonProps {
  icon: LucideIcon;
  accessibilityLabel: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  isDisabled?: boolean;
  testID?: string;
}

export function IconButton({
  icon,
  variant = 'surface',
  isDisabled,
  ...pressableProps
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = VARIANTS[variant];
  return (
    <PressableBase
      {...pressableProps}
      disabled={isDisabled}
      style={[styles.button, background !== null && { backgroundColor: colors[background] }]}
    >
      <Icon icon={icon} tone={foreground} />
    </PressableBase>
  );
}

const styles = StyleSheet.create({
  button: { width: MIN_TOUCH_SIZE, borderRadius: RADII.full, alignItems: 'center' },
});
