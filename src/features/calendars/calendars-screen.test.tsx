import { screen, within } from '@testing-library/react-native';

import { buildGoogleEvent } from '../../../dev/google/google-event';
import { renderApp } from '../../../tests/support/render-app';

/** The Family calendar is created after sign-in, so only a list refresh can find it. */
async function renderCalendars({ scenario = {}, setUp = (_phone) => {} } = {}) {
  const app = await renderApp({ initialUrl: '/settings', events: [], ...scenario });
  const { google, clock } = app.phone;
  const startMs = clock.getNowMs() + 3_600_000;
  google.addCalendar({ id: 'family', summary: 'Family' });
  google.putEvent(buildGoogleEvent({ id: 'play', summary: 'School play', startMs }), 'family');
  setUp(app.phone);
  await app.press('Calendars, 1 of 1');
  return app;
}

function getSwitchNames() {
  return screen.getAllByRole('switch').map(({ props }) => props.accessibilityLabel);
}

test('a new calendar is listed on opening, switched off', async () => {
  await renderCalendars();

  expect(screen.getByRole('switch', { name: 'you@example.com' })).toBeChecked();
  expect(screen.getByRole('switch', { name: 'Family' })).not.toBeChecked();
});

test('the primary calendar comes first, then the others by name', async () => {
  await renderCalendars({
    setUp: ({ google }) => google.addCalendar({ id: 'z', summary: 'école' }),
  });

  expect(getSwitchNames()).toEqual(['you@example.com', 'école', 'Family']);
});

test('the switch of a calendar schedules and cancels its alarms', async () => {
  const app = await renderCalendars();
  await app.press('Family');
  expect(app.phone.alarmScheduler.getEntries()[0].title).toBe('School play');
  await app.press('Family');

  expect(app.phone.alarmScheduler.getEntries()).toEqual([]);
});

test('a sync error is shown only on the calendar that failed', async () => {
  const app = await renderCalendars();
  app.phone.google.queueFault('serverError', { calendarId: 'family', count: Infinity });
  await app.press('Family');

  expect(screen.getByLabelText('Family')).toHaveTextContent(/having trouble/);
  expect(within(screen.getByLabelText('you@example.com')).getByText(/^Synced/)).toBeOnTheScreen();
});

test('the stored list is shown while it is refreshed', async () => {
  await renderCalendars({ setUp: ({ google }) => google.holdResponses() });

  expect(screen.getByText('Looking for more calendars…')).toBeOnTheScreen();
  expect(getSwitchNames()).toEqual(['you@example.com']);
});

test('a failed refresh can be retried', async () => {
  const app = await renderCalendars({ setUp: ({ google }) => google.queueFault('serverError') });
  await app.press('Try again');

  expect(getSwitchNames()).toContain('Family');
  expect(screen.queryByText(/Couldn’t update this list/)).toBeNull();
});

test('Reconnect refreshes the list after a revoked grant', async () => {
  const app = await renderCalendars({ setUp: ({ google }) => google.revokeGrant() });
  await app.press('Reconnect');

  expect(getSwitchNames()).toContain('Family');
});

test('the list is refreshed when the connection returns', async () => {
  const app = await renderCalendars({ scenario: { isOnline: false } });
  expect(screen.getByText(/^You’re offline/)).toBeOnTheScreen();
  await app.run(() => app.phone.setOnline(true));

  expect(getSwitchNames()).toContain('Family');
});

test('switching off the last calendar shows a warning', async () => {
  const app = await renderCalendars();
  await app.press('you@example.com');

  expect(screen.getByText(/^No calendar is on/)).toBeOnTheScreen();
});

test('a signed-out user can connect from the page', async () => {
  const app = await renderApp({ initialUrl: '/settings/calendars' });
  await app.press('Connect calendar');

  expect(getSwitchNames()).toEqual(['you@example.com']);
});
