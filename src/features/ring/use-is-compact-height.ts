import { useWindowDimensions } from 'react-native';

const COMPACT_WINDOW_HEIGHT = 700;

/** Returns true on a phone so short that the gaps and keys must shrink. */
export function useIsCompactHeight(): boolean {
  return useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
}
