import { useEffect, useRef, useState } from 'react';
import { Animated } from 'react-native';

import { useReducedMotion } from './reduced-motion';
import { TRANSITION_MS } from './theme/metrics';

/** Returns a value that moves to `toValue` on the UI thread, or jumps to it under Reduce Motion. */
export function useTransitionValue(toValue: number, initialValue = toValue): Animated.Value {
  const [value] = useState(() => new Animated.Value(initialValue));
  const targetRef = useRef(initialValue);
  const duration = useReducedMotion() ? 0 : TRANSITION_MS;
  useEffect(() => {
    if (targetRef.current === toValue) return;
    targetRef.current = toValue;
    Animated.timing(value, { toValue, duration, useNativeDriver: true }).start();
  }, [duration, toValue, value]);
  return value;
}
