import { useEffect } from 'react';

import type {
  ConfirmationRequest,
  DateTimePickerProps,
  HapticFeedback,
  NativeControls,
  SystemAppearance,
} from '../../src/ports/native-controls';

/** Draws nothing. It records what the app shows, so that a test can read it and answer. */
export class TestNativeControls implements NativeControls {
  /** The open confirmation dialog. */
  confirmation: ConfirmationRequest | null = null;
  /** The props of the mounted picker. */
  picker: DateTimePickerProps | null = null;
  appearance: SystemAppearance | null = null;
  isSplashScreenHidden = false;
  readonly haptics: HapticFeedback[] = [];
  private resolveConfirmation: (isConfirmed: boolean) => void = () => {};

  constructor(readonly dateTimePickerPresentation: 'dialog' | 'inline') {}

  DateTimePicker = createPicker((props) => (this.picker = props));

  confirm = (request: ConfirmationRequest) => {
    this.confirmation = request;
    return new Promise<boolean>((resolve) => (this.resolveConfirmation = resolve));
  };

  applyAppearance = (appearance: SystemAppearance) => {
    this.appearance = appearance;
  };

  playHaptic = (feedback: HapticFeedback) => {
    this.haptics.push(feedback);
  };

  hideSplashScreen = () => {
    this.isSplashScreenHidden = true;
  };

  answerConfirmation(isConfirmed: boolean) {
    if (this.confirmation === null) throw new Error('No confirmation dialog is open');
    this.confirmation = null;
    this.resolveConfirmation(isConfirmed);
  }

  getOpenPicker() {
    if (this.picker === null) throw new Error('No date or time picker is open');
    return this.picker;
  }

  /** `value` is `2027-01-12` for a date picker and `14:30` for a time picker. */
  pickValue(mode: 'date' | 'time', value: string) {
    const picker = this.getOpenPicker();
    if (picker.mode !== mode) throw new Error(`Expected picker mode ${mode}, got ${picker.mode}`);
    const [date, time] = new Date(picker.wallClockMs).toISOString().split('T');
    picker.onChange(Date.parse(mode === 'date' ? `${value}T${time}` : `${date}T${value}Z`));
  }
}

function createPicker(onPropsChange: (props: DateTimePickerProps | null) => void) {
  return function TestDateTimePicker(props: DateTimePickerProps) {
    useEffect(() => {
      onPropsChange(props);
      return () => onPropsChange(null);
    });
    return null;
  };
}
