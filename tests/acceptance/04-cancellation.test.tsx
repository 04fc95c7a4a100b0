import { screen } from '@testing-library/react-native';

import { HOUR_MS } from '../../src/domain/duration';
import { renderApp } from '../support/render-app';

/** Cancels a meeting that starts in ten minutes, then reopens the app, which syncs. */
async function syncCancelledMeeting() {
  const app = await renderApp({
    events: [{ id: 'review', summary: 'Design review', startsInMin: 10 }],
  });
  expect(screen.getByLabelText('Alarm for Design review')).toBeChecked();
  app.phone.google.cancelEvent('review');
  await app.run(() => app.phone.appLifecycle.reopen());
  return app;
}

test('a cancelled meeting is gone from Home after a sync', async () => {
  await syncCancelledMeeting();

  expect(screen.queryByText('Design review')).toBeNull();
  expect(screen.getByText('No upcoming meetings')).toBeOnTheScreen();
});

test('a cancelled meeting does not ring', async () => {
  const app = await syncCancelledMeeting();
  await app.advance(HOUR_MS);

  expect(app.phone.alarmScheduler.rings).toEqual([]);
});
