import { useLayoutEffect, useRef, useState } from 'react';
import { Animated } from 'react-native';

import { useReducedMotion } from '../../ui/reduced-motion';
import { TRANSITION_MS } from '../../ui/theme/metrics';

/** Returns the translation that slides a view from its previous `top` while `isAnimating`. */
export function useMoveOffset(top: number, isAnimating: boolean): Animated.Value {
  const [offset] = useState(() => new Animated.Value(0));
  const previousTopRef = useRef(top);
  const isMotionReduced = useReducedMotion();
  useLayoutEffect(() => {
    const distance = previousTopRef.current - top;
    previousTopRef.current = top;
    if (distance === 0 || !isAnimating || isMotionReduced) return;
    offset.setValue(distance);
    Animated.timing(offset, { toValue: 0, duration: TRANSITION_MS, useNativeDriver: true }).start();
  }, [isAnimating, isMotionReduced, offset, top]);
  return offset;
}
