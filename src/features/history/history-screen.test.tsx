import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../tests/support/render-app';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../domain/duration';

function renderHistory(meeting = { title: 'Dentist', startsInMin: 16, offsetMin: 15 }) {
  return renderApp({
    initialUrl: '/settings/history',
    settings: { dismissMode: 'tap' },
    meetings: [meeting],
  });
}

function restartAfter(app, durationMs) {
  const { alarmScheduler, clock } = app.phone;
  return app.restart({
    initialUrl: '/settings/history',
    whileStopped: async () => {
      alarmScheduler.powerOff();
      await clock.advance(durationMs);
      alarmScheduler.powerOn();
      await clock.advance(0);
    },
  });
}

test('is empty until an alarm has ended', async () => {
  await renderHistory();

  expect(screen.getByText('No alarms yet')).toBeOnTheScreen();
});

test('lists each ring with its times, kind and outcome, latest first', async () => {
  const app = await renderHistory();
  await app.advance(MINUTE_MS);
  await app.press(/^Snooze 5 min/);
  await app.advance(5 * MINUTE_MS);
  await app.press('Dismiss');

  // The list recycles its rows, so only a new list has them in the tree in visual order.
  await restartAfter(app, 0);

  expect(screen.getAllByLabelText(/Planned/).map(({ props }) => props['aria-label'])).toEqual([
    'Dentist. After a snooze. Planned at 09:06. Rang at 09:06. Dismissed',
    'Dentist. Planned at 09:01. Rang at 09:01. Snoozed',
  ]);
});

test('says how late an alarm rang', async () => {
  const app = await renderHistory();
  await restartAfter(app, 13 * MINUTE_MS);

  await app.press('Dismiss');

  expect(screen.getByText('Rang at 09:13, 12 min late')).toBeOnTheScreen();
});

test('says that an alarm did not ring, under the day for which it was planned', async () => {
  const app = await renderHistory();

  await restartAfter(app, 24 * HOUR_MS);

  expect(screen.getByText('Yesterday')).toBeOnTheScreen();
  expect(
    screen.getByLabelText('Dentist. Planned at 09:01. Did not ring. Missed'),
  ).toBeOnTheScreen();
});

test('omits an alarm that is older than 30 days', async () => {
  const app = await renderHistory();

  await restartAfter(app, 31 * DAY_MS);

  expect(screen.getByText('No alarms yet')).toBeOnTheScreen();
});
