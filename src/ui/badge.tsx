import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { STATUS_TONES, type StatusTone } from './status-tone';
import { Text } from './text';
import { RADII } from './theme/metrics';
import { useTheme } from './theme/theme-provider';

export function Badge({ label, tone }: { label: string; tone: StatusTone }): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = STATUS_TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      <Text variant="caption" weight="semibold" tone={foreground}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: 6,
    paddingVertical: 1.5,
    borderRadius: RADII.badge,
  },
});
