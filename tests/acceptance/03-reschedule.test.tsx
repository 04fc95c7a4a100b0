import { screen } from '@testing-library/react-native';

import { HOUR_MS, MINUTE_MS } from '../../src/domain/duration';
import { renderApp } from '../support/render-app';

/** At 09:00, moves a meeting from 10:00 to 11:00, presses Sync now and returns to Home. */
async function syncMovedMeeting() {
  const app = await renderApp({
    events: [{ id: 'review', summary: 'Design review', startsInMin: 60 }],
  });
  expect(screen.getByText(/Rings 09:55/)).toBeOnTheScreen();
  app.phone.google.moveEvent('review', HOUR_MS);
  await app.press('Settings');
  await app.press('Sync now');
  await app.press('Back');
  return app;
}

test('the ring time of a meeting moved by an hour shifts by an hour', async () => {
  await syncMovedMeeting();

  expect(screen.getByText(/Rings 10:55/)).toBeOnTheScreen();
});

test('a moved meeting rings at its new ring time and not at the old one', async () => {
  const app = await syncMovedMeeting();
  await app.advance(115 * MINUTE_MS);

  expect(app.phone.alarmScheduler.rings.map(({ atMs }) => atMs)).toEqual([
    Date.parse('2027-01-11T10:55+01:00'),
  ]);
  expect(screen.getByText('Slide to dismiss', { includeHiddenElements: true })).toBeOnTheScreen();
});
