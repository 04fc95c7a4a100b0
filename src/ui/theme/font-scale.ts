import { createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.4;

/** Replaces the OS text scale for a subtree. With null, the OS scales text itself. */
export const FontScaleContext = createContext<number | null>(null);

export function useFontScale(): number {
  const { fontScale } = useWindowDimensions();
  return use(FontScaleContext) ?? fontScale;
}

/** Returns true from the text scale at which side-by-side content should be stacked. */
export function useIsLargeText(): boolean {
  return useFontScale() >= LARGE_FONT_SCALE;
}
