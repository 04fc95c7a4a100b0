import { useRef } from 'react';
import type { GestureResponderHandlers } from 'react-native';

/** Distances are in points to the right of where the drag began. */
interface DragCallbacks {
  onMove: (distance: number, previousDistance: number) => void;
  /** `distance` is 0 if the system cancelled the touch. */
  onEnd: (distance: number) => void;
}

/** Returns the props that make a view follow the first touch on it, also across renders. */
export function useHorizontalDrag({ onMove, onEnd }: DragCallbacks): GestureResponderHandlers {
  const dragRef = useRef({ identifier: 0, startX: 0, distance: 0 });
  return {
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant({ nativeEvent: { identifier, pageX } }) {
      dragRef.current = { identifier, startX: pageX, distance: 0 };
      // True stops a native scroll view from taking over the touch.
      return true;
    },
    onResponderMove({ nativeEvent: { identifier, pageX } }) {
      const drag = dragRef.current;
      if (identifier !== drag.identifier) return;
      dragRef.current = { ...drag, distance: pageX - drag.startX };
      onMove(dragRef.current.distance, drag.distance);
    },
    onResponderRelease: () => onEnd(dragRef.current.distance),
    onResponderTerminate: () => onEnd(0),
  };
}
