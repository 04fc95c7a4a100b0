import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { useTheme } from '../../ui/theme/theme-provider';

export function RingGlow(): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <RadialGradient
            id="ringGlow"
            cx={50}
            cy={29}
            r={46}
            gradientUnits="userSpaceOnUse"
            gradientTransform="matrix(2.1 0 0 1 -55 0)"
          >
            <Stop offset={0} stopColor={colors.ringGlow} />
            <Stop offset={1} stopColor={colors.background} />
          </RadialGradient>
        </Defs>
        <Rect width={100} height={100} fill="url(#ringGlow)" />
      </Svg>
    </View>
  );
}
