import type { ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import { RADII } from './theme/metrics';
import { useTheme } from './theme/theme-provider';
import { useTransitionValue } from './use-transition-value';

const THUMB_TRAVEL = 20;
const OFF_THUMB_SCALE = 18 / 22;

/** The drawing of a switch, without its behaviour. */
export function SwitchTrack({ isOn }: { isOn: boolean }): ReactElement {
  const { colors } = useTheme();
  const progress = useTransitionValue(Number(isOn));
  const thumbStyle = {
    transform: [
      { translateX: Animated.multiply(progress, THUMB_TRAVEL) },
      { scale: progress.interpolate({ inputRange: [0, 1], outputRange: [OFF_THUMB_SCALE, 1] }) },
    ],
  };
  return (
    <View style={[styles.track, { backgroundColor: isOn ? colors.accent : colors.surfaceVariant }]}>
      <Animated.View
        style={[
          styles.thumb,
          { backgroundColor: isOn ? colors.onAccent : colors.textMuted },
          thumbStyle,
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: 48, height: 28, padding: 3, borderRadius: RADII.full },
  thumb: { width: 22, height: 22, borderRadius: RADII.full },
});
