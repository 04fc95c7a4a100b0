import type { ScreenState } from '../screen-state';

export const HISTORY_STATES: ScreenState[] = [];
