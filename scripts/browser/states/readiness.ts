import type { ScreenState } from '../screen-state';

export const READINESS_STATES: ScreenState[] = [];
