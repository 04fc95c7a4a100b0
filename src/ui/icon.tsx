import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from './theme/colors';
import { useTheme } from './theme/theme-provider';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  tone?: ColorName;
}

/** A decorative icon. The control or text beside it carries the accessible name. */
export function Icon({ icon: Glyph, size = 20, tone = 'text' }: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[tone]} />
    </View>
  );
}
