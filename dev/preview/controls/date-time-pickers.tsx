import { useState, type ReactNode } from 'react';

import type { DateTimePickerProps } from '../../../src/ports/native-controls';
import { DIALOG_COLORS } from './dialog-colors';
import { MonthGrid } from './month-grid';
import { SystemDialog } from './system-dialog';
import { TimeWheels } from './time-wheels';

/** The stand-in for iOS's picker. */
export function InlineDateTimePicker(props: DateTimePickerProps): ReactNode {
  return props.mode === 'date' ? <MonthGrid {...props} /> : <TimeWheels {...props} />;
}

/** The stand-in for Android's picker. */
export function DialogDateTimePicker(props: DateTimePickerProps): ReactNode {
  const [draftMs, setDraftMs] = useState(props.wallClockMs);
  return (
    <SystemDialog
      colors={DIALOG_COLORS[props.colorScheme]}
      confirmLabel={props.confirmLabel}
      cancelLabel={props.cancelLabel}
      onConfirm={() => props.onChange(draftMs)}
      onCancel={props.onCancel}
    >
      <InlineDateTimePicker {...props} wallClockMs={draftMs} onChange={setDraftMs} />
    </SystemDialog>
  );
}
