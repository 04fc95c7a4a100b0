import { useLayoutEffect, useRef, type ComponentProps, type ReactElement } from 'react';
import { View } from 'react-native';

/**
 * FlashList's `onLayout` holds the cell's index and throws if the list has since become shorter.
 * A layout event can arrive after a keystroke has removed or moved its cell, so this cell passes it
 * to the current handler, and to none after unmounting.
 */
export function ListCell({ onLayout, ...viewProps }: ComponentProps<typeof View>): ReactElement {
  const onLayoutRef = useRef(onLayout);
  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = undefined;
    };
  }, [onLayout]);
  return <View {...viewProps} onLayout={(event) => onLayoutRef.current?.(event)} />;
}
