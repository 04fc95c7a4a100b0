import type { PreviewPage } from '../preview-page';
import type { ScreenState } from '../screen-state';

const CONNECTED = { scenario: { hasSampleCalendar: true }, path: '/settings' };
const CALENDARS = { ...CONNECTED, path: '/settings/calendars' };
const ALL_VARIANTS: ScreenState['variants'] = ['de', 'zh', 'small', 'large-text'];

async function scrollToTop(app: PreviewPage, name: string): Promise<void> {
  await app.find(name).evaluate((element) => element.scrollIntoView());
  await app.waitUntilIdle();
}

async function previewChime(app: PreviewPage): Promise<void> {
  await app.press(app.t('settings.tone.label'));
  await app.press(app.t('settings.tone.previewTone', { tone: app.t('settings.tone.t2.name') }));
}

const CALENDAR_STATES: ScreenState[] = [
  { ...CALENDARS, name: 'calendars', steps: (app) => app.press('Family') },
  {
    ...CALENDARS,
    name: 'calendars-long-names-and-error',
    variants: ALL_VARIANTS,
    setUp: ({ phone: { google } }) => {
      google.addCalendar({
        id: 'steering',
        summary: 'Platform infrastructure steering committee (Europe, Middle East and Africa)',
        backgroundColor: '#8e24aa',
        accessRole: 'reader',
      });
      google.addCalendar({
        id: 'colleague',
        summary: 'alexandra.konstantinopoulou@engineering.example.com',
        backgroundColor: '#f6bf26',
        accessRole: 'reader',
      });
      google.queueFault('serverError', { calendarId: 'steering', count: Infinity });
    },
    steps: (app) => app.press(/^Platform infrastructure/),
  },
  { ...CALENDARS, name: 'calendars-loading', setUp: ({ phone }) => phone.google.holdResponses() },
  {
    ...CALENDARS,
    name: 'calendars-list-error',
    setUp: ({ phone }) => phone.google.queueFault('serverError', { count: Infinity }),
  },
  { ...CALENDARS, name: 'calendars-reconnect', setUp: ({ phone }) => phone.google.revokeGrant() },
  { ...CALENDARS, name: 'calendars-offline', setUp: ({ phone }) => phone.setOnline(false) },
  { ...CALENDARS, name: 'calendars-none-enabled', steps: (app) => app.press('you@example.com') },
  { ...CALENDARS, name: 'calendars-signed-out', scenario: {} },
];

export const SETTINGS_STATES: ScreenState[] = [
  { ...CONNECTED, name: 'connected', variants: ALL_VARIANTS },
  {
    ...CONNECTED,
    name: 'middle',
    variants: ALL_VARIANTS,
    steps: (app) => scrollToTop(app, app.t('settings.dismiss.title')),
  },
  {
    ...CONNECTED,
    name: 'permission-warning',
    variants: ['de'],
    scenario: { hasSampleCalendar: true, permissions: { doNotDisturb: 'denied' } },
    steps: (app) => scrollToTop(app, app.t('settings.appearance.title')),
  },
  {
    ...CONNECTED,
    name: 'ios',
    scenario: { hasSampleCalendar: true, platform: 'ios', settings: { dismissMode: 'sum' } },
    steps: (app) => scrollToTop(app, app.t('settings.sound.title')),
  },
  {
    ...CONNECTED,
    name: 'long-address',
    setUp: ({ context }) =>
      context.store.setState(({ account }) => ({
        account: account && { ...account, email: 'alexandra.meyer@corp.example.com' },
      })),
  },
  { ...CONNECTED, name: 'signed-out', scenario: {} },
  { ...CONNECTED, name: 'not-configured', scenario: { isSignInConfigured: false } },
  {
    ...CONNECTED,
    name: 'syncing',
    setUp: ({ phone }) => phone.google.holdResponses(),
    steps: (app) => app.press(app.t('settings.account.syncNow')),
  },
  {
    ...CONNECTED,
    name: 'sync-error',
    setUp: ({ phone, services, context }) => {
      phone.google.queueFault('serverError', { count: Infinity });
      return services.syncCalendars(context);
    },
  },
  {
    ...CONNECTED,
    name: 'reconnect',
    variants: ['de', 'small'],
    setUp: ({ phone, services, context }) => {
      phone.google.revokeGrant();
      return services.syncCalendars(context);
    },
  },
  {
    ...CONNECTED,
    name: 'replace-account-confirmation',
    setUp: ({ phone, services, context }) => {
      phone.google.revokeGrant();
      phone.google.accountEmail = 'private@example.com';
      return services.syncCalendars(context);
    },
    steps: ({ press, t }) => press(t('settings.account.reconnect')),
  },
  {
    ...CONNECTED,
    name: 'offline-with-skipped-event',
    scenario: {
      events: [{ summary: 'Malformed', startsInMin: 60, start: { dateTime: 'soon' } }],
      isOnline: false,
    },
  },
  { ...CONNECTED, name: 'offset', steps: (app) => app.press(app.t('settings.offset.label')) },
  { ...CONNECTED, name: 'tone-previewing', variants: ALL_VARIANTS, steps: previewChime },
  {
    ...CONNECTED,
    name: 'tone-preview-failed',
    setUp: ({ phone }) => (phone.tonePlayer.isFailing = true),
    steps: previewChime,
    expectedErrors: [/Preview of toneId t2 failed/],
  },
  {
    ...CONNECTED,
    name: 'tone-save-failed',
    setUp: ({ phone }) => void phone.sqlite.run('PRAGMA query_only = ON'),
    steps: async (app) => {
      await app.press(app.t('settings.tone.label'));
      await app.press(app.t('settings.tone.t2.name'));
    },
    expectedErrors: [/Write failed/],
  },
  { ...CONNECTED, name: 'vibration', steps: (app) => app.press(app.t('settings.vibration.label')) },
  { ...CONNECTED, name: 'theme', steps: (app) => app.press(app.t('settings.theme.label')) },
  {
    ...CONNECTED,
    name: 'language',
    variants: ['zh', 'small'],
    steps: (app) => app.press(app.t('settings.language.label')),
  },
  {
    ...CONNECTED,
    name: 'disconnect-confirmation',
    steps: (app) => app.press(app.t('settings.disconnect.label')),
  },
  {
    ...CONNECTED,
    name: 'delete-confirmation',
    steps: (app) => app.press(app.t('settings.deleteAll.label')),
  },
  ...CALENDAR_STATES,
];
