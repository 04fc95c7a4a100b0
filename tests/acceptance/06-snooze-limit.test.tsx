import { MINUTE_MS } from '../../src/domain/duration';
import { renderApp } from '../support/render-app';
import { getRingingTitles, getRingScreen } from '../support/ring-screen-driver';

test('hides Snooze on the ring that follows the only snooze', async () => {
  const app = await renderApp({
    settings: { snoozeMax: 1 },
    meetings: [{ title: 'Dentist', startsInMin: 16, offsetMin: 15 }],
  });
  await app.advance(MINUTE_MS);

  await app.press('Snooze 5 min, 1 left');
  await app.advance(5 * MINUTE_MS);

  expect(getRingingTitles(app)).toEqual(['Dentist']);
  expect(getRingScreen().queryByRole('button', { name: /Snooze/ })).toBeNull();
  expect(getRingScreen().getByText('No snoozes left')).toBeOnTheScreen();
});
