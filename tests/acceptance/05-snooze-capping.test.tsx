import { MINUTE_MS } from '../../src/domain/duration';
import { renderApp } from '../support/render-app';
import { getRingingTitles, getRingScreen, queryRingScreen } from '../support/ring-screen-driver';

test('rings again at the start when a 10-minute snooze begins 4 minutes before it', async () => {
  const app = await renderApp({
    settings: { snoozeMin: 10 },
    meetings: [{ title: 'Dentist', startsInMin: 5, offsetMin: 4 }],
  });
  await app.advance(MINUTE_MS);

  await app.press('Snooze until 09:05, 3 left');
  await app.advance(4 * MINUTE_MS - 1);
  expect(getRingingTitles(app)).toEqual([]);
  expect(queryRingScreen()).toBeNull();

  await app.advance(1);
  expect(getRingingTitles(app)).toEqual(['Dentist']);
  expect(getRingScreen().getByText('Starting now')).toBeOnTheScreen();
});
