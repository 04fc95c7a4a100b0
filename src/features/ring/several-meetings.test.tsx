import { renderApp } from '../../../tests/support/render-app';
import {
  dragSlider,
  getRingingTitles,
  getRingScreen,
} from '../../../tests/support/ring-screen-driver';
import { MINUTE_MS, SECOND_MS } from '../../domain/duration';

const ZOOM_URL = 'https://zoom.us/j/81234567890';
const REVIEW = { title: 'Design review', startsInMin: 6, joinUrl: 'https://example.org/review' };
const PLANNING = { title: 'Planning', startsInMin: 16, offsetMin: 15, joinUrl: ZOOM_URL };

async function renderRinging(scenario) {
  const app = await renderApp(scenario);
  await app.advance(MINUTE_MS);
  return app;
}

test('each meeting has its own Join', async () => {
  const app = await renderRinging({ meetings: [REVIEW, PLANNING] });

  await app.press('Join Zoom, Planning');

  expect(app.phone.linkOpener.openedUrls).toEqual([ZOOM_URL]);
  expect(getRingingTitles(app)).toEqual([]);
});

test('a dense list names the host of an unknown link', async () => {
  await renderRinging({ meetings: [REVIEW, PLANNING], settings: { dismissMode: 'sum' } });

  expect(getRingScreen().getByText('09:06 · example.org')).toBeOnTheScreen();
});

test('one drag dismisses all listed meetings', async () => {
  const app = await renderRinging({ meetings: [REVIEW, PLANNING] });

  await dragSlider(app, 1);

  expect(getRingingTitles(app)).toEqual([]);
});

test('a meeting that cannot be snoozed keeps ringing, as the label says', async () => {
  const startingNow = { title: 'Stand-up', startsInMin: 1, offsetMin: 0 };
  const app = await renderRinging({ meetings: [startingNow, PLANNING] });

  await app.press('Snooze 5 min, 1 of 2 meetings');

  expect(getRingingTitles(app)).toEqual(['Stand-up']);
});

test('a tap just after another alarm appears is ignored, and a later one is not', async () => {
  const meetings = [REVIEW, { ...PLANNING, offsetMin: 14 }];
  const app = await renderRinging({ meetings, settings: { dismissMode: 'tap' } });
  await app.advance(MINUTE_MS);

  await app.press('Dismiss');
  expect(getRingingTitles(app)).toEqual(['Design review', 'Planning']);

  await app.advance(SECOND_MS);
  await app.press('Dismiss');
  expect(getRingingTitles(app)).toEqual([]);
});

test('a double tap does not dismiss an alarm that fires between its taps', async () => {
  const meetings = [REVIEW, { ...PLANNING, offsetMin: 14 }];
  const app = await renderRinging({ meetings, settings: { dismissMode: 'tap' } });
  await app.advance(MINUTE_MS - 100);
  await app.press('Dismiss');
  await app.advance(200);

  await app.press('Dismiss');

  expect(getRingingTitles(app)).toEqual(['Planning']);
});
