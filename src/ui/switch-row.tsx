import type { ReactElement } from 'react';

import { RowLayout, type RowProps } from './row-layout';
import { SwitchTrack } from './switch-track';
import { useSelectionHandler } from './use-selection-handler';

interface SwitchRowProps extends Omit<RowProps, 'value' | 'trailing'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is one switch, named by its title. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const selectValue = useSelectionHandler(onChange);
  return (
    <RowLayout
      {...rowProps}
      control={{
        role: 'switch',
        'aria-checked': value,
        accessibilityHint: rowProps.explanation,
        onPress: () => selectValue(!value),
      }}
      accessory={<SwitchTrack isOn={value} />}
    />
  );
}
