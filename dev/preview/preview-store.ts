import { createStore } from 'zustand';

import type { ConfirmationRequest } from '../../src/ports/native-controls';
import type { AppDependencies } from '../../src/services/app-dependencies';
import { REGULAR_SCREEN, type SafeAreaInsets } from './screen-size';

export interface DisplayOptions {
  insets: SafeAreaInsets;
  fontScale: number;
}

interface PreviewState extends DisplayOptions {
  /** Null while the app is not running. */
  dependencies: AppDependencies | null;
  /** The scheme that the app last applied to the system bars and dialogs. */
  colorScheme: 'light' | 'dark';
  confirmation: { request: ConfirmationRequest; onAnswer: (isConfirmed: boolean) => void } | null;
}

export const previewStore = createStore<PreviewState>(() => ({
  // Outside the frame, the browser already keeps the page clear of the system bars.
  insets: window.parent === window ? { top: 0, bottom: 0 } : REGULAR_SCREEN.insets,
  fontScale: 1,
  dependencies: null,
  colorScheme: 'light',
  confirmation: null,
}));
