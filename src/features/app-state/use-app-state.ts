import { useStore } from 'zustand';

import type { AppState } from '../../services/app-state';
import { useServices } from './use-services';

/**
 * Renders again when the result of `selector` changes identity. A selector that builds an object
 * needs zustand's `useShallow`.
 */
export function useAppState<Selection>(selector: (state: AppState) => Selection): Selection {
  return useStore(useServices().store, selector);
}
