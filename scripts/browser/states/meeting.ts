import type { ScreenState } from '../screen-state';

export const MEETING_STATES: ScreenState[] = [];
