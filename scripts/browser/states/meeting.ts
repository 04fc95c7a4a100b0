import type { Scenario } from '../../../dev/scenario';
import type { PreviewPage } from '../preview-page';
import type { ScreenState } from '../screen-state';

const SAMPLE: Scenario = { hasSampleCalendar: true };
const MANUAL: Scenario = {
  meetings: [
    {
      title: 'Piano lesson',
      startsInMin: 1800,
      durationMin: 45,
      offsetMin: 30,
      joinUrl: 'https://zoom.us/j/84512093377',
    },
  ],
};
const ALL_VARIANTS: ScreenState['variants'] = ['de', 'zh', 'small', 'large-text'];
const LONG_TITLE =
  'Quarterly review of the customer onboarding programme with sales, support and legal';

/** Returns steps that open the first meeting whose title is `title`, then run `nextSteps`. */
function openMeeting(title: string, nextSteps?: ScreenState['steps']): ScreenState['steps'] {
  return async (app) => {
    await app.run((preview, expectedTitle: string) => {
      const { meetings } = preview.context.store.getState();
      preview.navigate(`/meeting/${meetings.find((item) => item.title === expectedTitle)?.id}`);
    }, title);
    await nextSteps?.(app);
  };
}

function pressRow(app: PreviewPage, name: 'ring' | 'snoozes'): Promise<void> {
  return app.press(new RegExp(`^${app.t(`meeting.settings.${name}`)}, `));
}

async function overrideSeriesAndMeeting(app: PreviewPage): Promise<void> {
  await app.run(async ({ context, services }) => {
    const id = context.store.getState().meetings.find(({ seriesKey }) => seriesKey)?.id ?? '';
    await services.setAlarmOverrides(context, id, { offsetMin: 10 }, 'series');
    await services.setAlarmOverrides(context, id, { snoozeCountOverride: 1 });
  });
}

async function answerRingingAlarms(
  app: PreviewPage,
  answer: 'snoozeAlarms' | 'dismissAlarms',
): Promise<void> {
  await app.run(({ context, services }, serviceName: typeof answer) => {
    const meetingIds = context.store.getState().meetings.map(({ id }) => id);
    return services[serviceName](context, meetingIds);
  }, answer);
}

export const MEETING_STATES: ScreenState[] = [
  { name: 'synced', variants: ALL_VARIANTS, scenario: SAMPLE, steps: openMeeting('Design review') },
  {
    name: 'manual',
    variants: ['de', 'large-text'],
    scenario: MANUAL,
    steps: openMeeting('Piano lesson'),
  },
  { name: 'no-link', scenario: SAMPLE, steps: openMeeting('Team lunch') },
  { name: 'all-day', scenario: SAMPLE, steps: openMeeting('Release day') },
  {
    name: 'silent',
    variants: ['de', 'large-text'],
    scenario: SAMPLE,
    steps: openMeeting('Vendor demo'),
  },
  {
    name: 'all-alarms-off',
    scenario: { ...SAMPLE, settings: { allAlarmsEnabled: false } },
    steps: openMeeting('Design review'),
  },
  {
    name: 'too-soon',
    scenario: { meetings: [{ title: 'Call the bank', startsInMin: 3, offsetMin: 15 }] },
    steps: async (app) => {
      await app.run((preview) => preview.advance(1000));
      await answerRingingAlarms(app, 'dismissAlarms');
      await openMeeting('Call the bank')?.(app);
    },
  },
  {
    name: 'snoozed',
    variants: ['de', 'small'],
    scenario: { ...SAMPLE, settings: { defaultOffsetMin: 15, ringAgainAtStart: true } },
    setUp: (preview) => preview.advanceToNextAlarm(),
    steps: openMeeting('Design review', (app) => answerRingingAlarms(app, 'snoozeAlarms')),
  },
  {
    name: 'in-progress',
    scenario: {
      uses24HourClock: false,
      events: [
        {
          summary: LONG_TITLE,
          startsInMin: -10,
          hangoutLink: 'https://meet.google.com/abc-defg-hij',
        },
      ],
    },
    steps: openMeeting(LONG_TITLE),
  },
  {
    name: 'refused',
    scenario: MANUAL,
    setUp: ({ phone, context, services }) => {
      phone.alarmScheduler.refusesAlarms = true;
      const id = context.store.getState().meetings[0]?.id ?? '';
      return services.setAlarmOverrides(context, id, { offsetMin: 1440 });
    },
    steps: openMeeting('Piano lesson'),
  },
  {
    name: 'recurring',
    variants: ALL_VARIANTS,
    scenario: SAMPLE,
    steps: openMeeting('Team stand-up', overrideSeriesAndMeeting),
  },
  {
    name: 'whole-series',
    scenario: SAMPLE,
    steps: openMeeting('Team stand-up', async (app) => {
      await overrideSeriesAndMeeting(app);
      await app.press(app.t('meeting.scope.series'));
    }),
  },
  {
    name: 'offset-picker',
    variants: ['de', 'large-text'],
    scenario: SAMPLE,
    steps: openMeeting('Team stand-up', async (app) => {
      await overrideSeriesAndMeeting(app);
      await pressRow(app, 'ring');
    }),
  },
  {
    name: 'custom-offset',
    scenario: SAMPLE,
    steps: openMeeting('Team lunch', async (app) => {
      await pressRow(app, 'ring');
      await app.press(app.t('editor.offset.custom'));
      await app.page.getByLabel(app.t('editor.offset.customField')).fill('90');
    }),
  },
  {
    name: 'snooze-picker',
    scenario: SAMPLE,
    steps: openMeeting('Design review', (app) => pressRow(app, 'snoozes')),
  },
  {
    name: 'delete-confirmation',
    scenario: MANUAL,
    steps: openMeeting('Piano lesson', (app) => app.press(app.t('meeting.delete.action'))),
  },
  {
    name: 'deleted-while-open',
    scenario: SAMPLE,
    steps: openMeeting('Design review', (app) =>
      app.run(({ phone, context, services }) => {
        phone.google.cancelEvent('design-review');
        return services.syncCalendars(context);
      }),
    ),
  },
];
