import type { ComponentType } from 'react';

import type { ThemeSetting } from '../domain/settings';

export interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  isDestructive: boolean;
}

/** Values are wall-clock timestamps (see `toWallClockMs`), so the picker runs in UTC. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  wallClockMs: number;
  minimumWallClockMs?: number;
  languageTag: string;
  uses24HourClock: boolean;
  colorScheme: 'light' | 'dark';
  confirmLabel: string;
  cancelLabel: string;
  /** A dialog calls it once, on confirmation. An inline picker calls it on every change. */
  onChange: (wallClockMs: number) => void;
  /** Only a dialog calls it. */
  onCancel: () => void;
}

export interface SystemAppearance {
  theme: ThemeSetting;
  colorScheme: 'light' | 'dark';
  backgroundColor: string;
}

export type HapticFeedback = 'selection' | 'impact' | 'success' | 'error';

/** The controls that have no browser form. The entry supplies them. */
export interface NativeControls {
  /** Shows the OS dialog. Resolves to true if the user confirms. */
  confirm(request: ConfirmationRequest): Promise<boolean>;
  /** A `dialog` picker presents itself while mounted. An `inline` picker is placed in a sheet. */
  dateTimePickerPresentation: 'dialog' | 'inline';
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** Applies the theme to the system bars, the root view and native dialogs. */
  applyAppearance(appearance: SystemAppearance): void;
  playHaptic(feedback: HapticFeedback): void;
  hideSplashScreen(): void;
}
