import { useNativeControls } from './native-controls-context';

/** Returns `onChange` preceded by the selection haptic. */
export function useSelectionHandler<Value>(
  onChange: (value: Value) => void,
): (value: Value) => void {
  const nativeControls = useNativeControls();
  return (value) => {
    nativeControls.playHaptic('selection');
    onChange(value);
  };
}
