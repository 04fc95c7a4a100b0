import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './icon';
import { STATUS_TONES, type StatusTone } from './status-tone';
import { RADII } from './theme/metrics';
import { useTheme } from './theme/theme-provider';

interface IconTileProps {
  icon: LucideIcon;
  tone?: StatusTone;
}

export function IconTile({ icon, tone = 'accent' }: IconTileProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = STATUS_TONES[tone];
  return (
    <View style={[styles.tile, { backgroundColor: colors[background] }]}>
      <Icon icon={icon} size={18} tone={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 34,
    height: 34,
    borderRadius: RADII.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
