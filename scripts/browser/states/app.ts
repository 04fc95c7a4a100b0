import type { ScreenState } from '../screen-state';

const DENTIST = { title: 'Dentist', startsInMin: 30 };

export const APP_STATES: ScreenState[] = [
  { name: 'not-found', path: '/no-such-page', variants: ['de', 'zh', 'small', 'large-text'] },
  {
    name: 'database-error',
    variants: ['de', 'zh'],
    scenario: { isDatabaseFailing: true },
    expectedErrors: [/getServiceContext failed/],
  },
  {
    name: 'database-error-ringing',
    variants: ['small', 'large-text'],
    scenario: { isDatabaseFailing: true, meetings: [DENTIST] },
    setUp: (preview) => preview.advanceToNextAlarm(),
    expectedErrors: [/getServiceContext failed/],
  },
  {
    name: 'crash',
    scenario: { meetings: [DENTIST], settings: { dismissMode: 'sum' } },
    // The ring screen throws while it draws its sum.
    setUp: (preview) => {
      preview.phone.randomSource.getInteger = () => {
        throw new Error('Simulated crash');
      };
      return preview.advanceToNextAlarm();
    },
    expectedErrors: [/Simulated crash/],
  },
];
