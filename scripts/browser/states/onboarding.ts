import type { ScreenState } from '../screen-state';

export const ONBOARDING_STATES: ScreenState[] = [];
