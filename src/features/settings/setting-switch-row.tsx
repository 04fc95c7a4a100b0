import { useField, type DeepKeysOfType } from '@tanstack/react-form';
import type { ReactElement } from 'react';

import type { Settings } from '../../domain/settings';
import type { RowProps } from '../../ui/row-layout';
import { SwitchRow } from '../../ui/switch-row';
import type { SettingsFormProps } from './use-settings-form';

interface SettingSwitchRowProps
  extends SettingsFormProps, Pick<RowProps, 'icon' | 'title' | 'explanation' | 'isDisabled'> {
  name: DeepKeysOfType<Settings, boolean>;
}

/** A disabled setting has no effect, so it is drawn as off and keeps its stored value. */
export function SettingSwitchRow({ form, name, ...rowProps }: SettingSwitchRowProps): ReactElement {
  const field = useField({ form, name });
  return (
    <SwitchRow
      {...rowProps}
      value={field.state.value && !rowProps.isDisabled}
      onChange={field.handleChange}
    />
  );
}
