import type { PropsWithChildren, ReactElement } from 'react';
import { Animated, Easing, StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useReducedMotion } from '../../ui/reduced-motion';
import { RADII } from '../../ui/theme/metrics';
import { useLoopingProgress } from '../../ui/use-looping-progress';

const STROKE_WIDTH = 8;
const PULSE_DURATION_MS = 1600;
const PULSE_EASING = Easing.out(Easing.quad);
const PULSE_SCALE = { inputRange: [0, 1], outputRange: [1, 1.22] };
const PULSE_OPACITY = { inputRange: [0, 1], outputRange: [0.3, 0] };

interface ProgressRingProps extends PropsWithChildren {
  size: number;
  /** The filled part of the circle, 0..1, clockwise from the top. */
  fraction: number;
  color: string;
}

function Pulse({ color }: { color: string }): ReactElement {
  const progress = useLoopingProgress(PULSE_DURATION_MS, PULSE_EASING);
  const animatedStyle = {
    opacity: progress.interpolate(PULSE_OPACITY),
    transform: [{ scale: progress.interpolate(PULSE_SCALE) }],
  };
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
