import { use, useState, type ReactElement } from 'react';

import type { DateTimePickerProps } from '../ports/native-controls';
import { Button } from './button';
import { ModalSuspensionContext } from './modal-suspension-context';
import { useNativeControls } from './native-controls-context';
import { Sheet } from './sheet';
import { useTheme } from './theme/theme-provider';

interface OpenPickerProps extends Omit<DateTimePickerProps, 'colorScheme' | 'onChange'> {
  title: string;
  onConfirm: (wallClockMs: number) => void;
}

/** Shows the platform's picker. The caller clears `isVisible` in `onConfirm` and `onCancel`. */
export function DateTimePickerSheet({
  isVisible,
  ...pickerProps
}: OpenPickerProps & { isVisible: boolean }): ReactElement | null {
  // Mounting on each opening resets the draft to `wallClockMs`.
  return isVisible ? <OpenPicker {...pickerProps} /> : null;
}

function OpenPicker({ title, onConfirm, ...pickerProps }: OpenPickerProps): ReactElement | null {
  const { DateTimePicker, dateTimePickerPresentation } = useNativeControls();
  const { colorScheme } = useTheme();
  const isSuspended = use(ModalSuspensionContext);
  const [draftWallClockMs, setDraftWallClockMs] = useState(pickerProps.wallClockMs);
  if (isSuspended) return null;
  if (dateTimePickerPresentation === 'dialog') {
    return <DateTimePicker {...pickerProps} colorScheme={colorScheme} onChange={onConfirm} />;
  }
  return (
    <Sheet
      isVisible
      title={title}
      closeLabel={pickerProps.cancelLabel}
      onClose={pickerProps.onCancel}
      footer={
        <Button label={pickerProps.confirmLabel} onPress={() => onConfirm(draftWallClockMs)} />
      }
    >
      <DateTimePicker
        {...pickerProps}
        colorScheme={colorScheme}
        wallClockMs={draftWallClockMs}
        onChange={setDraftWallClockMs}
      />
    </Sheet>
  );
}
