import type { Scenario, ScenarioEvent } from '../../../dev/scenario';
import type { PreviewPage } from '../preview-page';
import type { ScreenState } from '../screen-state';

const ALL_VARIANTS: ScreenState['variants'] = ['de', 'zh', 'small', 'large-text'];
const MEET_URL = 'https://meet.google.com/abc-defg-hij';
const TODAY_MS = Date.parse('2027-01-11');
const SAMPLE: Scenario = { hasSampleCalendar: true };
const PAUSED: Scenario = {
  ...SAMPLE,
  settings: { pausedUntilMs: Date.parse('2027-01-12T00:00+01:00') },
};
const REVIEW: ScenarioEvent = { summary: 'Design review', startsInMin: 30, hangoutLink: MEET_URL };

function buildResponse(
  responseStatus: 'declined' | 'tentative' | 'needsAction',
): Pick<ScenarioEvent, 'attendees'> {
  return { attendees: [{ self: true, responseStatus }] };
}

async function scrollToRows({ find, t, waitUntilIdle }: PreviewPage): Promise<void> {
  await find(t('shared.day.today')).evaluate((heading) => heading.scrollIntoView());
  await waitUntilIdle();
}

async function typeQuery(
  { page, press, t, waitUntilIdle }: PreviewPage,
  query: string,
): Promise<void> {
  await press(t('home.search.label'));
  await page.keyboard.type(query);
  await waitUntilIdle();
}

const ROW_STATES: Scenario = {
  settings: { silencedKeywords: ['lunch'], ringTentative: false },
  events: [
    { summary: 'Berlin offsite', startMs: TODAY_MS, allDay: true, durationMin: 3 * 1440 },
    { summary: 'Weekly sync', startsInMin: -10, durationMin: 45, hangoutLink: MEET_URL },
    REVIEW,
    { summary: 'Team lunch', startsInMin: 150, durationMin: 60 },
    { summary: 'Deep work', startsInMin: 240, durationMin: 120, eventType: 'focusTime' },
    { summary: 'Vendor demo', startsInMin: 390, ...buildResponse('declined') },
    { summary: 'Book club', startsInMin: 510, ...buildResponse('tentative') },
    {
      summary: 'Release night with the platform and infrastructure teams',
      startsInMin: 750,
      durationMin: 240,
    },
    { summary: 'Call with Sydney', startsInMin: 810, ...buildResponse('needsAction') },
  ],
};

export const HOME_STATES: ScreenState[] = [
  { name: 'filled', variants: ALL_VARIANTS, scenario: SAMPLE },
  {
    name: 'twelve-hour',
    variants: ['small'],
    scenario: { ...ROW_STATES, uses24HourClock: false },
    steps: scrollToRows,
  },
  {
    name: 'rows',
    variants: ALL_VARIANTS,
    scenario: ROW_STATES,
    steps: scrollToRows,
  },
  {
    name: 'now',
    scenario: {
      events: [
        { ...REVIEW, startsInMin: -10 },
        { summary: 'Interview', startsInMin: 210 },
      ],
    },
  },
  {
    name: 'too-soon',
    variants: ['de', 'small'],
    scenario: {
      ...SAMPLE,
      meetings: [{ title: 'Call the landlord', startsInMin: 10, durationMin: 15, offsetMin: 15 }],
    },
    setUp: async ({ context, services, phone }) => {
      await phone.clock.advance(0);
      const meetingIds = phone.alarmScheduler.getRingingEntries().map(({ meetingId }) => meetingId);
      await services.dismissAlarms(context, meetingIds);
    },
  },
  {
    name: 'snoozed',
    variants: ['de'],
    scenario: {
      settings: { repeatUntilDismissed: false },
      meetings: [
        { title: 'Call the landlord', startsInMin: 20, offsetMin: 15 },
        { title: 'Interview', startsInMin: 25, offsetMin: 15 },
        { title: 'Design review', startsInMin: 30, offsetMin: 15, joinUrl: MEET_URL },
      ],
    },
    setUp: async (preview) => {
      const { context, services } = preview;
      const meetingIds = context.store.getState().meetings.map(({ id }) => id);
      await preview.advanceToNextAlarm();
      await services.dismissAlarms(context, meetingIds);
      await preview.advanceToNextAlarm();
      await preview.advanceToNextAlarm();
      await services.snoozeAlarms(context, meetingIds);
    },
  },
  {
    name: 'hours-away',
    variants: ['de', 'small'],
    scenario: { events: [{ ...REVIEW, startsInMin: 1420 }] },
  },
  {
    name: 'days-away',
    variants: ALL_VARIANTS,
    scenario: { events: [{ ...REVIEW, startsInMin: 12 * 1440 + 1380 }] },
  },
  {
    name: 'no-alarm',
    scenario: { events: [{ ...REVIEW, ...buildResponse('declined') }] },
  },
  {
    name: 'all-off',
    variants: ALL_VARIANTS,
    scenario: { ...SAMPLE, settings: { allAlarmsEnabled: false } },
  },
  {
    name: 'pause-sheet',
    variants: ALL_VARIANTS,
    scenario: SAMPLE,
    steps: ({ press, t }) => press(t('pause.title')),
  },
  {
    name: 'pause-date',
    scenario: { ...SAMPLE, platform: 'ios' },
    steps: async ({ press, t }) => {
      await press(t('pause.title'));
      await press(t('pause.untilDate'));
    },
  },
  { name: 'paused', variants: ['de'], scenario: PAUSED },
  { name: 'pause-change', scenario: PAUSED, steps: ({ press, t }) => press(t('pause.title')) },
  {
    name: 'several-calendars',
    scenario: SAMPLE,
    setUp: async ({ context, services }) => {
      for (const { id } of context.store.getState().calendars) {
        await services.setCalendarEnabled(context, id, true);
      }
    },
    steps: scrollToRows,
  },
  {
    name: 'refused',
    scenario: { events: [REVIEW] },
    setUp: ({ context, services, phone }) => {
      phone.alarmScheduler.refusesAlarms = true;
      const meeting = { title: 'Dentist', startMs: phone.clock.getNowMs() + 7_158_000 };
      const choices = { endMs: null, joinUrl: null, offsetMin: null, alarmEnabled: true };
      return services.saveMeeting(context, { ...meeting, ...choices });
    },
  },
  {
    name: 'search',
    variants: ['de', 'large-text'],
    scenario: SAMPLE,
    steps: (app) => typeQuery(app, 'review'),
  },
  {
    name: 'no-search-result',
    variants: ['small'],
    scenario: SAMPLE,
    steps: (app) => typeQuery(app, 'zebra'),
  },
  {
    name: 'no-filter-result',
    scenario: { events: [REVIEW] },
    steps: ({ press, t }) => press(t('home.filter.alarmOff')),
  },
  { name: 'offline', variants: ['de'], scenario: { ...SAMPLE, isOnline: false } },
  { name: 'permission', scenario: { ...SAMPLE, permissions: { fullScreen: 'denied' } } },
  {
    name: 'reconnect',
    variants: ['de'],
    scenario: SAMPLE,
    setUp: ({ context, services, phone }) => {
      phone.google.revokeGrant();
      return services.syncCalendars(context, { isUserRequested: true });
    },
  },
  { name: 'empty-signed-out', variants: ALL_VARIANTS },
  { name: 'empty-connected', scenario: { events: [] } },
  {
    name: 'first-sync',
    setUp: ({ context, services, phone }) => {
      phone.google.queueFault('timeout', { calendarId: 'primary' });
      return services.connectCalendar(context);
    },
  },
  {
    name: 'first-sync-failed',
    setUp: ({ context, services, phone }) => {
      phone.google.queueFault('serverError', { calendarId: 'primary', count: Infinity });
      return services.connectCalendar(context);
    },
  },
  {
    name: 'first-sync-offline',
    setUp: async ({ context, services, phone }) => {
      phone.google.queueFault('network', { calendarId: 'primary', count: Infinity });
      await services.connectCalendar(context);
      await phone.process.waitUntilIdle();
      phone.setOnline(false);
    },
  },
];
