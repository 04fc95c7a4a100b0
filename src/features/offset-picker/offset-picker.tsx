import { useState, type ReactElement } from 'react';

import {
  parseOffsetInput,
  toOffsetInput,
  type OffsetInput,
} from '../../domain/editor/offset-input';
import { OffsetField, type OffsetFieldProps } from './offset-field';

interface OffsetPickerProps extends Pick<OffsetFieldProps, 'defaultOffsetMin' | 'isOnSurface'> {
  value: number | null;
  /** Called on each keystroke too. Invalid text restores the value from before the custom field. */
  onChange: (offsetMin: number | null) => void;
}

/** Where a new offset can ring an alarm at once, use OffsetSheet, which waits for a confirmation. */
export function OffsetPicker({ value, onChange, ...fieldProps }: OffsetPickerProps): ReactElement {
  const [custom, setCustom] = useState<{ text: string; previousValue: number | null } | null>(null);

  function changeInput(input: OffsetInput): void {
    const previousValue = custom === null ? value : custom.previousValue;
    setCustom(typeof input === 'string' ? { text: input, previousValue } : null);
    const result = parseOffsetInput(input);
    onChange('offsetMin' in result ? result.offsetMin : previousValue);
  }

  return (
    <OffsetField
      {...fieldProps}
      input={custom?.text ?? toOffsetInput(value)}
      onChange={changeInput}
    />
  );
}
