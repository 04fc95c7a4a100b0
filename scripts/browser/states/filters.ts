import type { PreviewPage } from '../preview-page';
import type { ScreenState } from '../screen-state';

const SAMPLE = { scenario: { hasSampleCalendar: true }, path: '/settings/filters' };
const ALL_VARIANTS: ScreenState['variants'] = ['de', 'zh', 'small', 'large-text'];
const LONG_KEYWORD = 'Quarterly business review with the whole leadership team';

async function submitKeywords(app: PreviewPage, text: string): Promise<void> {
  const input = app.page.getByRole('textbox', { name: app.t('filters.keywords.label') });
  await input.fill(text);
  await input.press('Enter');
  await app.waitUntilIdle();
}

export const FILTERS_STATES: ScreenState[] = [
  { ...SAMPLE, name: 'default', variants: ALL_VARIANTS },
  { ...SAMPLE, name: 'no-meetings', scenario: { settings: { ringUnanswered: false } } },
  {
    ...SAMPLE,
    name: 'keywords',
    variants: ALL_VARIANTS,
    steps: (app) => submitKeywords(app, 'lunch, stand-up, optional, office hours, 午餐'),
  },
  {
    ...SAMPLE,
    name: 'keyword-too-long',
    steps: (app) => submitKeywords(app, `lunch, ${LONG_KEYWORD}`),
  },
  {
    ...SAMPLE,
    name: 'discard-confirmation',
    steps: async (app) => {
      await submitKeywords(app, LONG_KEYWORD);
      await app.press(app.t('shared.back'));
    },
  },
  {
    ...SAMPLE,
    name: 'silenced-list',
    variants: ['de', 'small', 'large-text'],
    steps: (app) => app.press(app.t('filters.summary.show')),
  },
];
