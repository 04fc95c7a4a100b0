import type { Scenario } from '../../../dev/scenario';
import type { PreviewPage } from '../preview-page';
import type { ScreenState } from '../screen-state';

const NEW_PATH = '/meeting/new';
const KEYBOARD_HEIGHT_RATIO = 0.4;
const STORED: Scenario = {
  meetings: [
    {
      title: 'Dentist',
      startsInMin: 1800,
      durationMin: 45,
      offsetMin: 30,
      joinUrl: 'https://zoom.us/j/84512093377',
    },
  ],
};

async function fillField(
  app: PreviewPage,
  labelKey: 'editor.title' | 'editor.link' | 'editor.offset.customField',
  text: string,
): Promise<void> {
  await app.page.getByRole('textbox', { name: app.t(labelKey), exact: true }).fill(text);
  await app.waitUntilIdle();
}

async function openStoredMeeting(app: PreviewPage): Promise<void> {
  await app.run((preview) =>
    preview.navigate(`/meeting/edit/${preview.context.store.getState().meetings[0]?.id}`),
  );
}

function openPicker(app: PreviewPage, name: 'date' | 'starts' | 'ends'): Promise<void> {
  return app.press(new RegExp(`^${app.t(`editor.${name}`)}, `));
}

/** Selects the hour in Android's time picker and keeps the minute. */
async function pickHour(app: PreviewPage, name: 'starts' | 'ends', hour: number): Promise<void> {
  await openPicker(app, name);
  await app.page.getByTestId(`picker-hour-${hour}`).click();
  await app.answerDialog(true);
}

/** The browser has no keyboard, so a shorter viewport stands for the space that one leaves. */
async function shrinkViewport(app: PreviewPage): Promise<void> {
  const size = app.page.viewportSize();
  if (size === null) throw new Error('The page has no viewport');
  const height = Math.round(size.height * (1 - KEYBOARD_HEIGHT_RATIO));
  await app.page.setViewportSize({ width: size.width, height });
  await app.waitUntilIdle();
}

export const EDITOR_STATES: ScreenState[] = [
  { name: 'new', variants: ['de', 'zh', 'small', 'large-text'], path: NEW_PATH },
  { name: 'edit', variants: ['de', 'large-text'], scenario: STORED, steps: openStoredMeeting },
  { name: 'title-required', path: NEW_PATH, steps: (app) => app.press(app.t('shared.save')) },
  {
    name: 'title-too-long',
    path: NEW_PATH,
    steps: (app) => fillField(app, 'editor.title', 'Quarterly planning '.repeat(11)),
  },
  { name: 'start-in-past', path: NEW_PATH, steps: (app) => pickHour(app, 'starts', 8) },
  {
    name: 'time-skipped',
    scenario: { nowMs: Date.parse('2027-03-27T23:40:00+01:00') },
    path: NEW_PATH,
    steps: (app) => pickHour(app, 'starts', 2),
  },
  {
    name: 'end-before-start',
    variants: ['de', 'small'],
    scenario: STORED,
    steps: async (app) => {
      await openStoredMeeting(app);
      await pickHour(app, 'ends', 1);
    },
  },
  {
    name: 'ends-next-day',
    scenario: STORED,
    steps: async (app) => {
      await openStoredMeeting(app);
      await pickHour(app, 'ends', 1);
      await app.press(app.t('editor.endsNextDay'));
    },
  },
  {
    name: 'link-invalid',
    variants: ['small'],
    path: NEW_PATH,
    steps: async (app) => {
      await fillField(app, 'editor.title', 'Dentist');
      await fillField(app, 'editor.link', 'ask reception');
      await app.press(app.t('shared.save'));
    },
  },
  {
    name: 'custom-offset',
    scenario: STORED,
    steps: async (app) => {
      await openStoredMeeting(app);
      await app.press(app.t('editor.offset.custom'));
      await fillField(app, 'editor.offset.customField', '90');
    },
  },
  {
    name: 'too-soon',
    variants: ['de'],
    scenario: { settings: { defaultOffsetMin: 240 } },
    path: NEW_PATH,
    steps: (app) => fillField(app, 'editor.title', 'Call the bank'),
  },
  { name: 'all-alarms-off', scenario: { settings: { allAlarmsEnabled: false } }, path: NEW_PATH },
  {
    name: 'date-picker',
    scenario: { platform: 'ios' },
    path: NEW_PATH,
    steps: (app) => openPicker(app, 'date'),
  },
  { name: 'time-picker', path: NEW_PATH, steps: (app) => openPicker(app, 'starts') },
  {
    name: 'discard-confirmation',
    path: NEW_PATH,
    steps: async (app) => {
      await fillField(app, 'editor.title', 'Dentist');
      await app.press(app.t('shared.close'));
    },
  },
  {
    name: 'keyboard-link',
    variants: ['small'],
    path: NEW_PATH,
    steps: async (app) => {
      await shrinkViewport(app);
      await fillField(app, 'editor.link', 'meet.google.com/abc-defg-hij');
    },
  },
  {
    name: 'keyboard-offset-error',
    variants: ['small'],
    path: NEW_PATH,
    steps: async (app) => {
      await shrinkViewport(app);
      await app.press(app.t('editor.offset.custom'));
      await fillField(app, 'editor.offset.customField', '2000');
    },
  },
];
