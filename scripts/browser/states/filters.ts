import type { ScreenState } from '../screen-state';

export const FILTERS_STATES: ScreenState[] = [];
