import type { PropsWithChildren, ReactElement } from 'react';

import { FontScaleContext, useFontScale } from '../../ui/theme/font-scale';

const MAX_FONT_SCALE = 1.4;

/** Caps the labels of ring controls, which would wrap and push the meeting off the screen. */
export function ControlFontScale({ children }: PropsWithChildren): ReactElement {
  const fontScale = Math.min(useFontScale(), MAX_FONT_SCALE);
  return <FontScaleContext value={fontScale}>{children}</FontScaleContext>;
}
