import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_TIMEOUT_MS = 400;

/**
 * Absorbs touches while `isActive` and briefly afterwards. The second tap of a double tap on Snooze
 * would otherwise reach the screen below, where it can switch a meeting's alarm off.
 */
export function TouchShield({ isActive }: { isActive: boolean }): ReactElement | null {
  const [isShielding, setIsShielding] = useState(isActive);
  if (isActive && !isShielding) setIsShielding(true);

  useEffect(() => {
    if (isActive || !isShielding) return undefined;
    const timeoutId = setTimeout(() => setIsShielding(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [isActive, isShielding]);

  if (!isShielding) return null;
  return <View testID="touch-shield" collapsable={false} style={StyleSheet.absoluteFill} />;
}
