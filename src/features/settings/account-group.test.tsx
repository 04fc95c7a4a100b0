import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../tests/support/render-app';

function renderSettings(scenario = {}) {
  return renderApp({
    initialUrl: '/settings',
    events: [{ summary: 'Design review', startsInMin: 60 }],
    meetings: [{ title: 'Dentist', startsInMin: 120 }],
    ...scenario,
  });
}

function getScheduledMeetingCount(app) {
  return new Set(app.phone.alarmScheduler.getEntries().map(({ meetingId }) => meetingId)).size;
}

describe('sync', () => {
  test('Sync now shows its progress, then the new sync time', async () => {
    const app = await renderSettings();
    await app.advance(3 * 60_000);
    app.phone.google.holdResponses();
    await app.press('Sync now');
    expect(screen.getByText('Syncing…')).toBeOnTheScreen();
    await app.run(() => app.phone.google.releaseResponses());

    expect(screen.getByText('Synced today at 09:03')).toBeOnTheScreen();
  });

  test('a sync error stays visible after its toast', async () => {
    const app = await renderSettings();
    app.phone.google.queueFault('serverError', { count: Infinity });
    await app.press('Sync now');
    await app.advance(10_000);

    expect(screen.getByText(/Google Calendar is having trouble/)).toBeOnTheScreen();
  });

  test('Reconnect restores a revoked grant', async () => {
    const app = await renderSettings();
    app.phone.google.revokeGrant();
    await app.press('Sync now');
    await app.press('Reconnect');

    expect(screen.getByText('Synced today at 09:00')).toBeOnTheScreen();
  });

  test('a malformed event is reported', async () => {
    await renderSettings({ events: [{ startsInMin: 60, start: { dateTime: 'soon' } }] });

    expect(screen.getByText(/^1 event couldn’t be read/)).toBeOnTheScreen();
  });

  test('being offline is explained', async () => {
    await renderSettings({ isOnline: false });

    expect(screen.getByText(/^You’re offline/)).toBeOnTheScreen();
  });
});

describe('signed out', () => {
  test('Connect signs in', async () => {
    const app = await renderSettings({ isSignedIn: false });
    await app.press('Connect calendar');

    expect(screen.getByText('you@example.com')).toBeOnTheScreen();
  });

  test('a build without a client id says so and offers no sign-in', async () => {
    await renderSettings({ isSignedIn: false, isSignInConfigured: false });

    expect(screen.getByText(/^Sign-in is not configured/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Connect calendar')).toBeNull();
  });
});

describe('removal', () => {
  test.each(['Disconnect', 'Delete all data'])('a cancelled %s removes nothing', async (label) => {
    const app = await renderSettings();
    await app.press(label);
    await app.answerConfirmation(false);

    expect(screen.getByText('you@example.com')).toBeOnTheScreen();
    expect(getScheduledMeetingCount(app)).toBe(2);
  });

  test('Disconnect keeps only the manual meeting', async () => {
    const app = await renderSettings();
    await app.press('Disconnect');
    await app.answerConfirmation(true);

    expect(screen.getByText('Not connected')).toBeOnTheScreen();
    expect(getScheduledMeetingCount(app)).toBe(1);
  });

  test('Delete all data cancels every alarm and returns to onboarding', async () => {
    const app = await renderSettings();
    await app.press('Delete all data');
    await app.answerConfirmation(true);

    expect(screen.getByText('Skip sign-in')).toBeOnTheScreen();
    expect(getScheduledMeetingCount(app)).toBe(0);
  });

  test('a failed removal is reported and keeps the alarms', async () => {
    const app = await renderSettings();
    app.phone.sqlite.run(
      "CREATE TRIGGER fail BEFORE DELETE ON account BEGIN SELECT RAISE(ABORT, 'I/O error'); END",
    );
    await app.press('Disconnect');
    await app.answerConfirmation(true);

    expect(screen.getByText(/^Couldn’t finish removing/)).toBeOnTheScreen();
    expect(getScheduledMeetingCount(app)).toBe(2);
    expect(app.phone.logger.takeErrors()).toHaveLength(1);
  });
});
