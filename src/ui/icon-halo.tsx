import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './icon';
import { STATUS_TONES, type StatusTone } from './status-tone';
import { RADII } from './theme/metrics';
import { useTheme } from './theme/theme-provider';

interface IconHaloProps {
  icon: LucideIcon;
  tone?: StatusTone;
  /** The diameter of the outer circle. */
  size?: number;
}

export function IconHalo({ icon, tone = 'accent', size = 148 }: IconHaloProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = STATUS_TONES[tone];
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor: colors.surface }]}>
      <View style={[styles.circle, styles.innerCircle, { backgroundColor: colors[background] }]}>
        <Icon icon={icon} size={Math.round(size / 3)} tone={foreground} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    borderRadius: RADII.full,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  innerCircle: { width: '70%', height: '70%' },
});
