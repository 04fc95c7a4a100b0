import type { ScreenState } from '../screen-state';

export const HOME_STATES: ScreenState[] = [];
