import type { ScreenState } from '../screen-state';

export const APP_STATES: ScreenState[] = [
  { name: 'not-found', path: '/no-such-page', variants: ['de', 'zh', 'small', 'large-text'] },
  {
    name: 'database-error',
    scenario: { isDatabaseFailing: true },
    expectedErrors: [/getServiceContext failed/],
  },
];
