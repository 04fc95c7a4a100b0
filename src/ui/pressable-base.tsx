import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { MIN_TOUCH_SIZE } from './theme/metrics';

interface PressableBaseProps extends Omit<PressableProps, 'style' | 'aria-label'> {
  accessibilityLabel: string;
  style?: StyleProp<ViewStyle>;
  /** Replaces the default pressed feedback, which is a lower opacity. */
  pressedStyle?: StyleProp<ViewStyle>;
}

/** The base of every control: named, at least 44 pt in size, and with pressed feedback. */
export function PressableBase({
  accessibilityLabel,
  role = 'button',
  style,
  pressedStyle = styles.pressed,
  ...pressableProps
}: PressableBaseProps): ReactElement {
  return (
    <Pressable
      {...pressableProps}
      role={role}
      aria-label={accessibilityLabel}
      style={({ pressed }) => [
        styles.target,
        pressableProps.disabled === true && styles.disabled,
        style,
        pressed && pressedStyle,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
