import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADII, SPACING } from './theme/metrics';
import { useTheme } from './theme/theme-provider';

interface CardProps extends ViewProps {
  tone?: 'surface' | 'nextAlarmCard';
}

export function Card({ tone = 'surface', style, ...viewProps }: CardProps): ReactElement {
  const { colors } = useTheme();
  return <View {...viewProps} style={[styles.card, { backgroundColor: colors[tone] }, style]} />;
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 20, paddingVertical: SPACING.lg, borderRadius: RADII.card },
});
