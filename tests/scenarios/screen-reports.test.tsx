// Faults that users of similar apps have reported, restated with invented data.
import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/render-app';
import { MINUTE_MS } from '../../src/domain/duration';
import { getRingingTitles, getRingScreen } from '../support/ring-screen-driver';

const DENTIST = { title: 'Dentist', startsInMin: 6 };

test('an in-person meeting rings and shows its location, with no Join', async () => {
  const app = await renderApp({ events: [{ startsInMin: 6, location: 'Room 4B' }] });

  await app.advance(MINUTE_MS);

  expect(getRingScreen().getByText('Room 4B')).toBeOnTheScreen();
  expect(getRingScreen().queryByRole('button', { name: /Join/ })).toBeNull();
});

test('the next resume shows the banner after the full-screen permission is revoked', async () => {
  const app = await renderApp();
  app.phone.permissionManager.setPermission('fullScreen', 'denied');

  await app.run(() => app.phone.appLifecycle.reopen());

  expect(screen.getByText('Alarms can’t open full screen')).toBeOnTheScreen();
});

// The alarm's notification opens the app and carries no route, so its tap is a plain start.
test.each(['fullScreen', 'notifications'])(
  'opening the app leads to the ring screen with the %s permission denied',
  async (permissionId) => {
    const app = await renderApp({ meetings: [DENTIST], permissions: { [permissionId]: 'denied' } });
    await app.advance(MINUTE_MS);

    await app.restart();

    expect(getRingScreen().getByText('Dentist')).toBeOnTheScreen();
  },
);

test('acting on the notification in sum mode leads to the sum', async () => {
  const app = await renderApp({ meetings: [DENTIST], settings: { dismissMode: 'sum' } });
  await app.advance(MINUTE_MS);

  await app.run(() => app.phone.alarmScheduler.dismissFromNotification());
  await app.restart();

  expect(getRingingTitles(app)).toEqual(['Dentist']);
  expect(getRingScreen().getByText('Solve to dismiss')).toBeOnTheScreen();
});

test('Home warns while the alarm volume is at its minimum', async () => {
  await renderApp({ conditions: { alarmVolume: 'blocking' } });

  expect(screen.getByText('Alarm volume is at its lowest')).toBeOnTheScreen();
});

test('Home shows the banner after the refresh returns invalid_grant', async () => {
  const app = await renderApp({ events: [{ startsInMin: 60 }] });
  app.phone.google.revokeGrant();

  await app.run(() => app.phone.appLifecycle.reopen());

  expect(screen.getByText('Reconnect calendar')).toBeOnTheScreen();
});
