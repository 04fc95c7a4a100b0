import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../tests/support/render-app';
import { MINUTE_MS } from '../../domain/duration';

function launchApp(scenario = {}) {
  return renderApp({ isOnboarded: false, ...scenario });
}

async function openPermissions(scenario = {}) {
  const app = await launchApp(scenario);
  await app.press('Skip sign-in');
  return app;
}

async function openOffset() {
  const app = await openPermissions();
  await app.press('Continue');
  return app;
}

describe('sign-in step', () => {
  test('leads to the permissions after a sign-in', async () => {
    const app = await launchApp();

    await app.press('Sign in with Google');

    expect(screen.getByLabelText('Step 2 of 3')).toBeOnTheScreen();
  });

  test('opens the permissions once on a double tap', async () => {
    const app = await launchApp();
    const skipButton = screen.getByLabelText('Skip sign-in');
    await app.run(() => [skipButton, skipButton].forEach((button) => button.props.onClick({})));

    await app.press('Back');

    expect(screen.getByLabelText('Step 1 of 3')).toBeOnTheScreen();
  });

  test('is busy until the account is known', async () => {
    const app = await launchApp();
    app.phone.google.holdResponses();

    await app.press('Sign in with Google');

    expect(screen.getByRole('button', { name: 'Signing in…' })).toBeBusy();
  });

  test.each(['accessDenied', 'scopeMissing'])('explains the outcome %s', async (outcome) => {
    const app = await launchApp();
    app.phone.google.setNextSignInOutcome(outcome);

    await app.press('Sign in with Google');

    expect(screen.getByText(/^Calendar access wasn’t allowed/)).toBeOnTheScreen();
  });

  test('shows no error after a cancelled sign-in', async () => {
    const app = await launchApp();
    app.phone.google.setNextSignInOutcome('cancelled');

    await app.press('Sign in with Google');

    expect(screen.queryByRole('alert')).toBeNull();
    expect(screen.getByRole('button', { name: 'Sign in with Google' })).toBeEnabled();
  });

  test('offers no sign-in in a build without a client id', async () => {
    await launchApp({ isSignInConfigured: false });

    expect(screen.getByText(/^Sign-in is not configured/)).toBeOnTheScreen();
    expect(screen.queryByText('Sign in with Google')).toBeNull();
  });

  test('does not ask a connected user to sign in after a restart', async () => {
    const app = await launchApp();
    await app.press('Sign in with Google');

    await app.restart();

    expect(screen.getByText(/^Connected as /)).toBeOnTheScreen();
    expect(screen.queryByText('Sign in with Google')).toBeNull();
  });
});

describe('permissions step', () => {
  test('asks in the app where the OS allows it', async () => {
    const app = await openPermissions();

    await app.press('Allow: Notifications');

    expect(screen.getByLabelText(/^Notifications, Granted/)).toBeOnTheScreen();
    expect(app.phone.permissionManager.openedSettings).toEqual([]);
  });

  test('shows the unanswered prompts on Continue', async () => {
    const app = await openPermissions({ platform: 'ios' });

    await app.press('Continue');

    expect(app.phone.permissionManager.getCurrentStatus().permissions).toEqual({
      notifications: 'granted',
      alarmKit: 'granted',
    });
  });

  test('opens system settings after the prompt is refused', async () => {
    const app = await openPermissions();
    app.phone.permissionManager.promptAnswer = 'denied';
    await app.press('Allow: Notifications');

    await app.press('Open settings: Notifications');

    expect(app.phone.permissionManager.openedSettings).toEqual(['notifications']);
  });

  test('refreshes on the return from system settings', async () => {
    const app = await openPermissions();
    app.phone.permissionManager.setPermission('doNotDisturb', 'granted');

    await app.run(() => app.phone.appLifecycle.reopen());

    expect(screen.getByLabelText(/^Do Not Disturb, Granted/)).toBeOnTheScreen();
  });

  test('lists only the permissions of this OS', async () => {
    await openPermissions({ platform: 'ios' });

    expect(screen.getByText('Alarms')).toBeOnTheScreen();
    expect(screen.queryByText('Full-screen alarms')).toBeNull();
  });
});

describe('offset step', () => {
  test('previews the ring time of the chosen offset', async () => {
    const app = await openOffset();

    await app.press('15 minutes before');

    expect(screen.getByText('09:45')).toBeOnTheScreen();
  });

  test('has "Ring again at start" off by default', async () => {
    await openOffset();

    expect(screen.getByRole('switch', { name: 'Ring again at start' })).not.toBeChecked();
  });

  test('applies the chosen offset to the first alarms', async () => {
    const app = await launchApp({ events: [{ summary: 'Review', startsInMin: 60 }] });
    await app.press('Sign in with Google');
    await app.press('Continue');
    await app.press('15 minutes before');

    await app.press('Get started');

    expect(app.phone.alarmScheduler.getEntries()).toMatchObject([
      { fireAtMs: app.phone.clock.getNowMs() + 45 * MINUTE_MS },
    ]);
  });

  test('reaches Home without an account after "Skip sign-in"', async () => {
    const app = await openOffset();

    await app.press('Get started');

    expect(screen.getByText('No upcoming meetings')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Step \d of 3/, { includeHiddenElements: true })).toBeNull();
  });
});

describe('Back', () => {
  test('leads to the previous step from the button', async () => {
    const app = await openOffset();

    await app.press('Back');

    expect(screen.getByLabelText('Step 2 of 3')).toBeOnTheScreen();
  });

  test('leads to the previous step from the system', async () => {
    const app = await openPermissions();

    await app.goBack();

    expect(screen.getByLabelText('Step 1 of 3')).toBeOnTheScreen();
  });
});
