import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../tests/support/render-app';
import { updateSettings } from '../../services/update-settings';

const EVENTS = [{ summary: 'Review', startsInMin: 60 }];

async function renderWithRefusedAlarm() {
  const app = await renderApp({ events: EVENTS });
  app.phone.alarmScheduler.refusesAlarms = true;
  await app.run(() => updateSettings(app.context, { defaultOffsetMin: 10 }));
  return app;
}

test('opens the system settings of the problem on "Fix"', async () => {
  const app = await renderApp({ permissions: { fullScreen: 'denied' } });

  await app.press('Fix');

  expect(app.phone.permissionManager.openedSettings).toEqual(['fullScreen']);
});

test('shows only the most serious problem', async () => {
  await renderApp({ permissions: { fullScreen: 'denied', exactAlarms: 'denied' } });

  expect(screen.getByText('Alarms may ring late')).toBeOnTheScreen();
  expect(screen.queryByText('Alarms can’t open full screen')).toBeNull();
});

test('does not show missing Do Not Disturb access', async () => {
  await renderApp({ permissions: { doNotDisturb: 'denied' } });

  expect(screen.getByText('No upcoming meetings')).toBeOnTheScreen();
  expect(screen.queryByText(/Do Not Disturb/)).toBeNull();
});

test('reports an alarm that the OS refused', async () => {
  await renderWithRefusedAlarm();

  expect(screen.getByText('Some alarms couldn’t be set')).toBeOnTheScreen();
});

test('disappears once the OS accepts the retried alarm', async () => {
  const app = await renderWithRefusedAlarm();
  app.phone.alarmScheduler.refusesAlarms = false;

  await app.press('Try again');

  expect(screen.queryByText('Some alarms couldn’t be set')).toBeNull();
  expect(screen.getByText('All alarms are set')).toBeOnTheScreen();
});

test('reconnects a revoked calendar', async () => {
  const app = await renderApp({ events: EVENTS });
  app.phone.google.revokeGrant();
  await app.run(() => app.phone.appLifecycle.reopen());
  expect(screen.getByText('Reconnect calendar')).toBeOnTheScreen();

  await app.press('Sign in');

  expect(screen.queryByText('Reconnect calendar')).toBeNull();
});

test('leads to the explanation of the iOS notification fallback', async () => {
  const app = await renderApp({ platform: 'legacyIos' });

  await app.press('Details');

  expect(screen.getByText(/^Before iOS 26.1/)).toBeOnTheScreen();
});

test('asks before another account replaces the connected one', async () => {
  const app = await renderApp({ events: EVENTS });
  app.phone.google.revokeGrant();
  await app.run(() => app.phone.appLifecycle.reopen());
  app.phone.google.accountEmail = 'other@example.com';

  await app.press('Sign in');

  expect(app.controls.confirmation?.title).toBe('Switch to other@example.com?');
});
