import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { RADII } from '../../ui/theme/metrics';

const STROKE_WIDTH = 8;
const PULSE_DURATION_MS = 1600;
const PULSE_GROWTH = 0.22;
const PULSE_OPACITY = 0.3;

interface ProgressRingProps extends PropsWithChildren {
  size: number;
  /** The filled part of the circle, 0..1, clockwise from the top. */
  fraction: number;
  color: string;
}

function Pulse({ color }: { color: string }): ReactElement {
  const progress = useSharedValue(0);
  useEffect(() => {
    const timing = { duration: PULSE_DURATION_MS, easing: Easing.out(Easing.quad) };
    progress.set(withRepeat(withTiming(1, timing), -1));
    return () => cancelAnimation(progress);
  }, [progress]);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: PULSE_OPACITY * (1 - progress.get()),
    transform: [{ scale: 1 + PULSE_GROWTH * progress.get() }],
  }));
  return (
    <Animated.View
      style={[StyleSheet.absoluteFill, styles.pulse, { borderColor: color }, animatedStyle]}
    />
  );
}

export function ProgressRing({ size, fraction, color, children }: ProgressRingProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const center = size / 2;
  const radius = center - STROKE_WIDTH / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: center, cy: center, r: radius, fill: 'none', strokeWidth: STROKE_WIDTH };
  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      {!isMotionReduced && <Pulse color={color} />}
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.arc]}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={color} strokeOpacity={0.18} />
          <Circle
            {...circle}
            stroke={color}
            strokeLinecap="round"
            strokeDasharray={[circumference * fraction, circumference]}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: 2 * STROKE_WIDTH },
  arc: { transform: [{ rotate: '-90deg' }] },
  pulse: { borderWidth: STROKE_WIDTH, borderRadius: RADII.full },
});
