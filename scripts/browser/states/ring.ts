import type { ScreenState } from '../screen-state';

export const RING_STATES: ScreenState[] = [];
