import type { PreviewPage } from '../preview-page';
import type { ScreenState } from '../screen-state';

const PATH = '/settings/readiness';

function startTest({ press, t }: PreviewPage): Promise<void> {
  return press(t('readiness.test.start'));
}

export const READINESS_STATES: ScreenState[] = [
  {
    name: 'ready',
    variants: ['de', 'zh', 'small', 'large-text'],
    scenario: { hasSampleCalendar: true },
    path: PATH,
  },
  {
    name: 'schedule',
    variants: ['de'],
    scenario: { hasSampleCalendar: true },
    path: PATH,
    steps: ({ find, t }) =>
      find(t('readiness.schedule.footer', { days: 14 })).scrollIntoViewIfNeeded(),
  },
  {
    name: 'problems',
    variants: ['de', 'zh', 'small', 'large-text'],
    scenario: {
      hasSampleCalendar: true,
      permissions: { fullScreen: 'denied', doNotDisturb: 'denied' },
      conditions: { alarmVolume: 'blocking' },
    },
    path: PATH,
  },
  {
    name: 'blocked',
    scenario: {
      settings: { allAlarmsEnabled: false },
      conditions: { battery: 'blocking', doNotDisturbMode: 'blocking' },
    },
    path: PATH,
  },
  {
    name: 'paused',
    scenario: { settings: { pausedUntilMs: Date.parse('2027-01-12T00:00:00+01:00') } },
    path: PATH,
  },
  {
    name: 'refused-and-reconnect',
    scenario: { hasSampleCalendar: true },
    setUp: async ({ phone, services, context }) => {
      phone.alarmScheduler.refusesAlarms = true;
      phone.google.revokeGrant();
      await services.updateSettings(context, { defaultOffsetMin: 10 });
      await services.syncCalendars(context, { isUserRequested: true });
    },
    path: PATH,
  },
  {
    name: 'stale-sync',
    scenario: { events: [], isOnline: false },
    setUp: (preview) => preview.advance(50 * 60 * 60 * 1000),
    path: PATH,
  },
  { name: 'ios-fallback', scenario: { platform: 'legacyIos' }, path: PATH },
  { name: 'test-countdown', variants: ['de', 'small', 'large-text'], path: PATH, steps: startTest },
  {
    name: 'card-warning',
    variants: ['de', 'small'],
    scenario: { permissions: { doNotDisturb: 'denied' } },
    path: '/settings',
  },
  { name: 'card-ready', variants: ['de', 'small', 'large-text'], path: '/settings' },
  { name: 'card-countdown', path: '/settings', steps: startTest },
];
