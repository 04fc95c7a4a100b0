import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from './icon';
import { PressableBase } from './pressable-base';
import { Text } from './text';
import type { ColorName } from './theme/colors';
import { MIN_TOUCH_SIZE, SPACING } from './theme/metrics';
import { useTheme } from './theme/theme-provider';

const VARIANTS = {
  primary: { foreground: 'onAccent', background: 'accent' },
  tonal: { foreground: 'accent', background: 'accentContainer' },
  destructive: { foreground: 'danger', background: 'dangerContainer' },
  onCard: { foreground: 'nextAlarmCard', background: 'onCard' },
  inverse: { foreground: 'onInverse', background: 'inverseSurface' },
  plain: { foreground: 'accent', background: null },
  plainDestructive: { foreground: 'danger', background: null },
} satisfies Record<string, { foreground: ColorName; background: ColorName | null }>;

const SIZES = {
  small: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 18, iconSize: 18, textVariant: 'label' },
  medium: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 18, iconSize: 18, textVariant: 'body' },
  large: { minHeight: 56, paddingHorizontal: SPACING.lg, iconSize: 22, textVariant: 'button' },
  ring: { minHeight: 64, paddingHorizontal: SPACING.lg, iconSize: 22, textVariant: 'button' },
} as const;

/** Makes a `detail` wrap as a whole. */
const NO_BREAK_SPACE = '\u00A0';

interface ButtonProps {
  label: string;
  onPress: () => void;
  /** Follows the label in regular weight: "Snooze 5 min · 2 left". */
  detail?: string;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZES;
  icon?: LucideIcon;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Defaults to the visible text. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Button({
  label,
  detail,
  variant = 'primary',
  size = 'large',
  icon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = detail === undefined ? label : `${label}, ${detail}`,
  style,
  ...pressableProps
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = VARIANTS[variant];
  const { minHeight, paddingHorizontal, iconSize, textVariant } = SIZES[size];
  return (
    <PressableBase
      {...pressableProps}
      accessibilityLabel={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      style={[
        styles.button,
        { minHeight, borderRadius: minHeight / 2 },
        background !== null && { paddingHorizontal, backgroundColor: colors[background] },
        isLoading && styles.loading,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {!isLoading && icon && <Icon icon={icon} size={iconSize} tone={foreground} />}
      <Text
        variant={textVariant}
        weight="semibold"
        tone={foreground}
        align="center"
        style={styles.label}
      >
        {label}
        {detail !== undefined && (
          <Text
            variant={textVariant}
            weight="regular"
            tone={foreground}
          >{` · ${detail.replaceAll(' ', NO_BREAK_SPACE)}`}</Text>
        )}
      </Text>
    </PressableBase>
  );
}

const styles = StyleSheet.create({
  button: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  loading: { opacity: 1 },
  label: { flexShrink: 1, minWidth: 0 },
});
