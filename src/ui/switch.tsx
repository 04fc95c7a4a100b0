import type { ReactElement } from 'react';

import { PressableBase } from './pressable-base';
import { SwitchTrack } from './switch-track';
import { useSelectionHandler } from './use-selection-handler';

interface SwitchProps {
  value: boolean;
  onChange: (value: boolean) => void;
  accessibilityLabel: string;
  isDisabled?: boolean;
  testID?: string;
}

export function Switch({
  value,
  onChange,
  isDisabled,
  ...pressableProps
}: SwitchProps): ReactElement {
  const selectValue = useSelectionHandler(onChange);
  return (
    <PressableBase
      {...pressableProps}
      role="switch"
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => selectValue(!value)}
    >
      <SwitchTrack isOn={value} />
    </PressableBase>
  );
}
