import {
  createContext,
  use,
  useLayoutEffect,
  useRef,
  type ComponentProps,
  type ReactElement,
} from 'react';
import type { ViewProps } from 'react-native';
import Animated, { FadeIn, FadeOut, LinearTransition } from 'react-native-reanimated';

import { TRANSITION_MS } from '../../ui/theme/metrics';

// Reanimated honours Reduce Motion. React Native's own LayoutAnimation is disabled on Android.
const MOVE = LinearTransition.duration(TRANSITION_MS);
const ENTER = FadeIn.duration(TRANSITION_MS);
const EXIT = FadeOut.duration(TRANSITION_MS / 2);

/** True while rows enter or leave. At other times a cell moves only to be recycled, and must jump. */
export const RowAnimationContext = createContext(false);

type ListCellProps = ViewProps & Pick<ComponentProps<typeof Animated.View>, 'ref'>;

/**
 * FlashList's `onLayout` holds the cell's index and throws if the list has since become shorter.
 * A layout event can arrive after a keystroke has removed or moved its cell, so this cell passes it
 * to the current handler, and to none after unmounting.
 */
export function ListCell({ onLayout, children, ...viewProps }: ListCellProps): ReactElement {
  const isAnimating = use(RowAnimationContext);
  const onLayoutRef = useRef(onLayout);
  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = undefined;
    };
  }, [onLayout]);
  return (
    <Animated.View
      {...viewProps}
      layout={isAnimating ? MOVE : undefined}
      onLayout={(event) => onLayoutRef.current?.(event)}
    >
      {/* A second view fades, because FlashList sets the opacity of the first. */}
      <Animated.View entering={isAnimating ? ENTER : undefined} exiting={EXIT}>
        {children}
      </Animated.View>
    </Animated.View>
  );
}
