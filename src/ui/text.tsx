import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from './theme/colors';
import { useTheme } from './theme/theme-provider';
import type { FontWeight, TextVariant } from './theme/typography';
import { useFont } from './theme/use-font';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: ColorName;
  weight?: FontWeight;
  align?: 'center' | 'right';
  /** Gives every digit the same width, so that times align and countdowns do not shift. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  tone = 'text',
  weight,
  align,
  isTabular = false,
  style,
  ...nativeProps
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const { fontStyle, scalingProps } = useFont(variant, weight);
  return (
    <NativeText
      {...scalingProps}
      {...nativeProps}
      style={[
        fontStyle,
        { color: colors[tone], textAlign: align },
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({ tabular: { fontVariant: ['tabular-nums'] } });
