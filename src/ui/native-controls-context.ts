import { createContext, use } from 'react';

import type { NativeControls } from '../ports/native-controls';

export const NativeControlsContext = createContext<NativeControls | null>(null);

export function useNativeControls(): NativeControls {
  const nativeControls = use(NativeControlsContext);
  if (nativeControls === null) {
    throw new Error('useNativeControls requires a NativeControlsContext ancestor');
  }
  return nativeControls;
}
