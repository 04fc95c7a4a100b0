import { use } from 'react';
import type { TextStyle } from 'react-native';

import { FontScaleContext } from './font-scale';
import { useTheme } from './theme-provider';
import { getFontStyle, getMaxFontScale, type FontWeight, type TextVariant } from './typography';

interface Font {
  fontStyle: TextStyle;
  scalingProps: { allowFontScaling: boolean; maxFontSizeMultiplier: number };
}

/** Returns the style and props that set a native Text or TextInput in `variant`. */
export function useFont(variant: TextVariant, weight?: FontWeight): Font {
  const { usesSystemFont } = useTheme();
  const scaleOverride = use(FontScaleContext);
  const maxFontScale = getMaxFontScale(variant);
  const scale = Math.min(scaleOverride ?? 1, maxFontScale);
  return {
    fontStyle: getFontStyle(variant, { weight, scale, usesSystemFont }),
    scalingProps: { allowFontScaling: scaleOverride === null, maxFontSizeMultiplier: maxFontScale },
  };
}
