import { useWindowDimensions } from 'react-native';

import { useFontScale } from '../../ui/theme/font-scale';

/** At 100% text, the least width at which a labelled Join fits beside the countdown or a title. */
const MIN_REGULAR_WIDTH = 384;

export function useIsNarrow(): boolean {
  return useWindowDimensions().width / useFontScale() < MIN_REGULAR_WIDTH;
}
