import type { ReactElement } from 'react';
import { Animated, Easing, type DimensionValue } from 'react-native';

import { RADII } from './theme/metrics';
import { useTheme } from './theme/theme-provider';
import { useLoopingProgress } from './use-looping-progress';

const PULSE_MS = 1800;
const PULSE_OPACITY = { inputRange: [0, 0.5, 1], outputRange: [1, 0.5, 1] };

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  radius?: number;
}

/** A pulsing block in the shape of content that is loading. It is still under Reduce Motion. */
export function Skeleton({
  height,
  width = '100%',
  radius = RADII.badge,
}: SkeletonProps): ReactElement {
  const { colors } = useTheme();
  const opacity = useLoopingProgress(PULSE_MS, Easing.linear).interpolate(PULSE_OPACITY);
  return (
    <Animated.View
      aria-hidden
      style={{
        width,
        height,
        opacity,
        borderRadius: radius,
        backgroundColor: colors.surfaceVariant,
      }}
    />
  );
}
