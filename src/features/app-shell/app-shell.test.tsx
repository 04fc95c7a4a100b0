import { screen } from '@testing-library/react-native';

import { createTestPhone } from '../../../tests/support/create-test-phone';
import { renderApp } from '../../../tests/support/render-app';
import {
  getRingingTitles,
  getRingScreen,
  queryRingScreen,
} from '../../../tests/support/ring-screen-driver';
import { MINUTE_MS, SECOND_MS } from '../../domain/duration';

const DENTIST = { title: 'Dentist', startsInMin: 6 };

describe('ring overlay', () => {
  test('a cold start into an alarm renders it before any request', async () => {
    const phone = await createTestPhone({ events: [{ summary: 'Dentist', startsInMin: 6 }] });
    await phone.clock.advance(MINUTE_MS);
    // `screen` can be queried only once the first render has returned, so start-up waits for that.
    const status = phone.permissionManager.getCurrentStatus();
    jest
      .spyOn(phone.permissionManager, 'getStatus')
      .mockImplementationOnce(() => new Promise((resolve) => setTimeout(() => resolve(status), 1)));
    const visibilityAtRequests = [];
    jest
      .spyOn(phone.google.requests, 'push')
      .mockImplementation(() => visibilityAtRequests.push(queryRingScreen() !== null));

    await renderApp({ phone });

    expect(visibilityAtRequests[0]).toBe(true);
  });

  test('an alarm that fired in the background shows it on return', async () => {
    const app = await renderApp({ meetings: [DENTIST], permissions: { notifications: 'denied' } });
    await app.run(() => app.phone.appLifecycle.setForeground(false));
    app.phone.alarmScheduler.removeListeners();
    await app.advance(MINUTE_MS);

    await app.run(() => app.phone.appLifecycle.setForeground(true));

    expect(getRingScreen().getByText('Dentist')).toBeOnTheScreen();
  });

  test.each(['/', '/settings/history', '/dismiss'])('the deep link %s leaves it', async (url) => {
    const app = await renderApp({ meetings: [DENTIST] });
    await app.advance(MINUTE_MS);

    await app.openDeepLink(url);

    expect(queryRingScreen()).toBeOnTheScreen();
    expect(getRingingTitles(app)).toEqual(['Dentist']);
  });

  test('it hides the screen below from screen readers', async () => {
    const app = await renderApp({ meetings: [DENTIST], initialUrl: '/settings/history' });

    await app.advance(MINUTE_MS);

    expect(screen.queryByText('No alarms yet')).toBeNull();
  });

  test('the screen below takes no touch until a double tap is over', async () => {
    const app = await renderApp({ meetings: [DENTIST], settings: { dismissMode: 'tap' } });
    await app.advance(MINUTE_MS);

    await app.press('Dismiss');

    expect(screen.getByTestId('touch-shield')).toBeOnTheScreen();
    await app.advance(SECOND_MS);
    expect(screen.queryByTestId('touch-shield')).toBeNull();
  });
});

describe('database error', () => {
  async function renderDatabaseError() {
    const app = await renderApp({ meetings: [DENTIST], isDatabaseFailing: true });
    expect(app.phone.logger.takeErrors()).toMatchObject([{ message: 'getServiceContext failed' }]);
    return app;
  }

  test('keeps the scheduled alarms', async () => {
    const app = await renderDatabaseError();

    expect(screen.getByText('Can’t open your meetings')).toBeOnTheScreen();
    expect(app.phone.alarmScheduler.getEntries()).toMatchObject([{ title: 'Dentist' }]);
  });

  test('Try again opens the app with its meetings', async () => {
    const app = await renderDatabaseError();
    app.phone.isDatabaseFailing = false;

    await app.press('Try again');

    expect(screen.getAllByText('Dentist')[0]).toBeOnTheScreen();
  });

  test('Stop alarm silences a ringing alarm', async () => {
    const app = await renderDatabaseError();
    await app.advance(MINUTE_MS);

    await app.press('Stop alarm');

    expect(getRingingTitles(app)).toEqual([]);
    expect(screen.queryByText('Stop alarm')).toBeNull();
  });

  test('removes the lock screen cover that would hide Stop alarm', async () => {
    const app = await renderDatabaseError();

    await app.advance(MINUTE_MS);

    expect(app.phone.alarmScheduler.isRingScreenConfirmed).toBe(true);
  });

  test('removes the lock screen cover again on a return to the foreground', async () => {
    const app = await renderDatabaseError();
    await app.advance(MINUTE_MS);
    await app.run(() => app.phone.appLifecycle.setForeground(false));
    app.phone.alarmScheduler.isRingScreenConfirmed = false;

    await app.run(() => app.phone.appLifecycle.setForeground(true));

    expect(app.phone.alarmScheduler.isRingScreenConfirmed).toBe(true);
  });
});

describe('error boundary', () => {
  afterEach(() => jest.restoreAllMocks());

  /** The ring screen throws while it renders, because its sum cannot be drawn. */
  async function renderCrashedRingScreen() {
    const app = await renderApp({ meetings: [DENTIST], settings: { dismissMode: 'sum' } });
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const getInteger = jest.spyOn(app.phone.randomSource, 'getInteger').mockImplementation(() => {
      throw new Error('getInteger failed');
    });
    await app.advance(MINUTE_MS);
    expect(app.phone.logger.takeErrors()).toMatchObject([{ message: 'Rendering failed' }]);
    getInteger.mockRestore();
    return app;
  }

  test('Stop alarm silences an alarm whose screen crashed', async () => {
    const app = await renderCrashedRingScreen();

    await app.press('Stop alarm');

    expect(getRingingTitles(app)).toEqual([]);
    expect(screen.queryByText('Something went wrong')).toBeNull();
  });

  test('Try again renders the screen again', async () => {
    const app = await renderCrashedRingScreen();

    await app.press('Try again');

    expect(getRingScreen().getByText('Solve to dismiss')).toBeOnTheScreen();
  });
});

test('an unknown link leads to a page with a way to Home', async () => {
  const app = await renderApp({ meetings: [DENTIST], initialUrl: '/no-such-page' });

  await app.press('Go to my meetings');

  expect(screen.queryByText('Nothing here')).toBeNull();
  expect(screen.getAllByText('Dentist')[0]).toBeOnTheScreen();
});
