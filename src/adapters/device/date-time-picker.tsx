import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { StyleSheet } from 'react-native';

import type { DateTimePickerProps } from '../../ports/native-controls';
import { logger } from './logger';

function getSharedProps({ mode, wallClockMs, minimumWallClockMs }: DateTimePickerProps): {
  mode: 'date' | 'time';
  timeZoneName: string;
  value: Date;
  minimumDate: Date | undefined;
} {
  return {
    mode,
    timeZoneName: 'UTC',
    value: new Date(wallClockMs),
    minimumDate: minimumWallClockMs === undefined ? undefined : new Date(minimumWallClockMs),
  };
}

/**
 * Android's dialog. The library's component reopens it whenever a callback changes identity, which
 * discards the user's selection, so it is opened here once for each `mode`.
 */
export function DialogDateTimePicker(props: DateTimePickerProps): null {
  const handleChange = useEffectEvent((date: Date) => props.onChange(date.getTime()));
  const handleCancel = useEffectEvent(() => props.onCancel());
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...getSharedProps(props),
      is24Hour: props.uses24HourClock,
      positiveButton: { label: props.confirmLabel },
      negativeButton: { label: props.cancelLabel },
      onValueChange: (_event, date) => handleChange(date),
      onDismiss: () => handleCancel(),
      // Without this callback the library drops the error, and the field could not open it again.
      onError(error) {
        logger.logError(`Opening the picker of mode ${props.mode} failed`, error);
        handleCancel();
      },
    }),
  );
  const { mode } = props;
  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss(mode).catch((error: unknown) =>
        logger.logError(`Dismissing the picker of mode ${mode} failed`, error),
      );
    };
  }, [mode]);
  return null;
}

/** iOS's calendar or wheels. iOS has no 24-hour option, so the locale carries the hour cycle. */
export function InlineDateTimePicker(props: DateTimePickerProps): ReactElement {
  return (
    <NativeDateTimePicker
      {...getSharedProps(props)}
      display={props.mode === 'date' ? 'inline' : 'spinner'}
      locale={`${props.languageTag}@hours=${props.uses24HourClock ? 'h23' : 'h12'}`}
      themeVariant={props.colorScheme}
      onValueChange={(_event, date) => props.onChange(date.getTime())}
      style={styles.picker}
    />
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
