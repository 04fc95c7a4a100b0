import {
  createContext,
  use,
  useLayoutEffect,
  useRef,
  type ComponentProps,
  type ReactElement,
} from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import { useTransitionValue } from '../../ui/use-transition-value';
import { useMoveOffset } from './use-move-offset';

/** True while rows enter or leave. At other times a cell moves only to be recycled, and must jump. */
export const RowAnimationContext = createContext(false);

type ListCellProps = ComponentProps<typeof View>;

/**
 * FlashList's `onLayout` holds the cell's index and throws if the list has since become shorter.
 * A layout event can arrive after a keystroke has removed or moved its cell, so this cell passes it
 * to the current handler, and to none after unmounting.
 */
export function ListCell({ onLayout, children, ...viewProps }: ListCellProps): ReactElement {
  const isAnimating = use(RowAnimationContext);
  // React Native's LayoutAnimation is disabled on Android, so each cell animates itself.
  const opacity = useTransitionValue(1, isAnimating ? 0 : 1);
  const translateY = useMoveOffset(
    Number(StyleSheet.flatten(viewProps.style)?.top ?? 0),
    isAnimating,
  );
  const onLayoutRef = useRef(onLayout);
  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = undefined;
    };
  }, [onLayout]);
  return (
    <View {...viewProps} onLayout={(event) => onLayoutRef.current?.(event)}>
      {/* A second view animates, because FlashList measures the first and sets its opacity. */}
      <Animated.View style={{ opacity, transform: [{ translateY }] }}>{children}</Animated.View>
    </View>
  );
}
