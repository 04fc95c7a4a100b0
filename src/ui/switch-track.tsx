import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { RADII, TRANSITION_MS } from './theme/metrics';
import { useTheme } from './theme/theme-provider';

const THUMB_TRAVEL = 20;
const OFF_THUMB_SCALE = 18 / 22;

/** The drawing of a switch, without its behaviour. Reanimated skips the motion under Reduce Motion. */
export function SwitchTrack({ isOn }: { isOn: boolean }): ReactElement {
  const { colors } = useTheme();
  const progress = useSharedValue(Number(isOn));
  useEffect(() => {
    progress.set(withTiming(Number(isOn), { duration: TRANSITION_MS }));
  }, [isOn, progress]);
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: progress.get() * THUMB_TRAVEL },
      { scale: interpolate(progress.get(), [0, 1], [OFF_THUMB_SCALE, 1]) },
    ],
  }));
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
