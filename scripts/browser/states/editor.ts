import type { ScreenState } from '../screen-state';

export const EDITOR_STATES: ScreenState[] = [];
