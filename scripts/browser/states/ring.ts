import type { PreviewHandle } from '../../../dev/preview/preview-handle';
import type { ScenarioEvent } from '../../../dev/scenario';
import type { PreviewPage } from '../preview-page';
import type { ScreenState } from '../screen-state';

const ALL_VARIANTS: ScreenState['variants'] = ['de', 'zh', 'small', 'large-text'];

const DESIGN_REVIEW: ScenarioEvent = {
  summary: 'Design review',
  startsInMin: 30,
  location: 'Room 4B',
  hangoutLink: 'https://meet.google.com/abc-defg-hij',
};
const PLANNING: ScenarioEvent = {
  summary: 'Quarterly planning',
  startsInMin: 30,
  durationMin: 60,
  location: 'https://zoom.us/j/81234567890',
};
const DENTIST: ScenarioEvent = {
  summary: 'Dentist',
  startsInMin: 30,
  location: 'Lindenstraße 12, second floor',
};
const LONG_TITLE =
  'Cross-functional alignment on the third-quarter roadmap, hiring plan and vendor budget with product, design, engineering, finance and legal, including the open questions from last week’s planning day.';

/** Stops half a minute into the ring, so that the progress ring shows a gap. */
async function ringNextAlarm(preview: PreviewHandle): Promise<void> {
  await preview.advanceToNextAlarm();
  await preview.advance(30_000);
}

function createRingState(
  name: string,
  scenario: ScreenState['scenario'],
  options: Omit<ScreenState, 'name' | 'scenario'> = {},
): ScreenState {
  return { name, scenario, setUp: ringNextAlarm, ...options };
}

async function submitWrongAnswer({ press, t }: PreviewPage): Promise<void> {
  await press('8');
  await press(t('ring.sum.submit'));
}

const SUM_SETTINGS = { dismissMode: 'sum', defaultOffsetMin: 15 } as const;

export const RING_STATES: ScreenState[] = [
  createRingState('slide', { events: [DESIGN_REVIEW] }, { variants: ALL_VARIANTS }),
  createRingState(
    'dragging',
    { events: [DESIGN_REVIEW] },
    { steps: ({ drag, page }) => drag(page.getByTestId('dismiss-thumb'), 190) },
  ),
  createRingState('tap', {
    events: [PLANNING],
    settings: { dismissMode: 'tap', defaultOffsetMin: 15 },
  }),
  createRingState(
    'sum',
    { events: [PLANNING], settings: SUM_SETTINGS },
    { variants: ALL_VARIANTS, steps: ({ press }) => press('8') },
  ),
  createRingState(
    'wrong-sum',
    { events: [PLANNING], settings: SUM_SETTINGS },
    { steps: submitWrongAnswer },
  ),
  createRingState('no-snoozes-left', { events: [DESIGN_REVIEW], settings: { snoozeMax: 0 } }),
  createRingState('no-link', { events: [DENTIST] }, { variants: ['small'] }),
  createRingState('starting-now', { events: [DESIGN_REVIEW], settings: { defaultOffsetMin: 0 } }),
  createRingState(
    'already-started',
    { events: [DESIGN_REVIEW] },
    { variants: ['de'], setUp: (preview) => preview.advance(33 * 60_000) },
  ),
  createRingState('hours-away', {
    events: [{ ...PLANNING, startsInMin: 24 * 60 }],
    settings: { defaultOffsetMin: 23 * 60 + 30 },
  }),
  createRingState(
    'two-meetings',
    { events: [DESIGN_REVIEW, PLANNING] },
    { variants: ALL_VARIANTS },
  ),
  createRingState('three-meetings', { events: [DESIGN_REVIEW, PLANNING, DENTIST] }),
  createRingState(
    'two-meetings-sum',
    { events: [DESIGN_REVIEW, PLANNING], settings: SUM_SETTINGS },
    { variants: ['small'] },
  ),
  createRingState(
    'long-title',
    { events: [{ ...DESIGN_REVIEW, summary: LONG_TITLE }] },
    { variants: ['small', 'large-text'] },
  ),
  {
    name: 'test-alarm',
    setUp: async (preview) => {
      await preview.services.startTestAlarm(preview.context);
      await preview.advanceToNextAlarm();
    },
  },
  createRingState(
    'answer-failed',
    { events: [DESIGN_REVIEW] },
    {
      steps: async ({ run, press, t }) => {
        await run(({ phone }) => void phone.sqlite.run('PRAGMA query_only = ON'));
        await press(new RegExp(`^${t('ring.snooze.until', { untilTime: '' })}`));
      },
      expectedErrors: [/reconcileAlarms failed/],
    },
  ),
  createRingState(
    'link-failed',
    { events: [DESIGN_REVIEW] },
    {
      steps: async ({ run, page, t }) => {
        await run(({ phone }) => (phone.linkOpener.isFailing = true));
        const joinLabel = t('shared.joinService', { service: 'Google Meet' });
        await page.getByTestId('ring-screen').getByLabel(joinLabel).click();
      },
    },
  ),
];
