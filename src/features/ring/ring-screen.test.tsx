import { fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Keyboard, Platform } from 'react-native';

import { renderApp } from '../../../tests/support/render-app';
import {
  dragSlider,
  getRingingTitles,
  getRingScreen,
  queryRingScreen,
  readSum,
  submitSumAnswer,
} from '../../../tests/support/ring-screen-driver';
import { MINUTE_MS, SECOND_MS } from '../../domain/duration';
import { startTestAlarm } from '../../services/alarms/answer-alarms';

const MEET_URL = 'https://meet.google.com/abc-defg-hij';
const ZOOM_URL = 'https://zoom.us/j/81234567890';
const REVIEW = { title: 'Design review', startsInMin: 6, durationMin: 30, joinUrl: MEET_URL };
const PLANNING = { title: 'Planning', startsInMin: 16, offsetMin: 15, joinUrl: ZOOM_URL };

/** Renders the app at 09:01, when the alarms of the given meetings fire. */
async function renderRinging(scenario = {}) {
  const app = await renderApp({ meetings: [REVIEW], ...scenario });
  await app.advance(MINUTE_MS);
  return app;
}

afterEach(() => jest.restoreAllMocks());

describe('content', () => {
  test('keeps the title of a removed meeting until the OS has stopped its alarm', async () => {
    const app = await renderRinging();

    await app.run(() => app.context.store.setState({ meetings: [] }));

    expect(getRingScreen().getByText('Design review')).toBeOnTheScreen();
  });

  test('shows the title, the times and the minutes until the start', async () => {
    await renderRinging();

    expect(getRingScreen().getByText('Design review')).toBeOnTheScreen();
    expect(getRingScreen().getByText('09:06 – 09:36')).toBeOnTheScreen();
    expect(getRingScreen().getByLabelText('Starts in 5 minutes')).toBeOnTheScreen();
  });

  test('counts the minutes since the start and offers no snooze', async () => {
    const app = await renderRinging();

    await app.advance(7 * MINUTE_MS);

    expect(getRingScreen().getByLabelText('Started 2 minutes ago')).toBeOnTheScreen();
    expect(getRingScreen().queryByRole('button', { name: /Snooze/ })).toBeNull();
  });

  test('names the day of a start that is hours away', async () => {
    await renderRinging({ meetings: [{ title: 'Flight', startsInMin: 1411, offsetMin: 1410 }] });

    expect(getRingScreen().getByLabelText('Starts in 23 hours 30 minutes')).toBeOnTheScreen();
    expect(getRingScreen().getByText('Tomorrow, 08:31')).toBeOnTheScreen();
  });

  test('offers only Dismiss for the test alarm', async () => {
    const app = await renderApp();
    await app.run(() => startTestAlarm(app.context));

    await app.advance(10 * SECOND_MS);

    expect(getRingScreen().getByText('Test alarm')).toBeOnTheScreen();
    expect(getRingScreen().getByRole('button')).toHaveAccessibleName('Dismiss');
  });
});

describe('dismissal', () => {
  test('a tap dismisses in tap mode', async () => {
    const app = await renderRinging({ settings: { dismissMode: 'tap' } });

    await app.press('Dismiss');

    expect(getRingingTitles(app)).toEqual([]);
    expect(queryRingScreen()).toBeNull();
  });

  test('a tap does not dismiss in slide mode', async () => {
    const app = await renderRinging();

    await app.press('Dismiss');

    expect(getRingingTitles(app)).toEqual(['Design review']);
  });

  test('a drag of 79% keeps ringing', async () => {
    const app = await renderRinging();

    await dragSlider(app, 0.79);

    expect(getRingingTitles(app)).toEqual(['Design review']);
    expect(app.controls.haptics).toEqual([]);
  });

  test('a drag of 80% dismisses, with one haptic at the threshold', async () => {
    const app = await renderRinging();

    await dragSlider(app, 0.8);

    expect(getRingingTitles(app)).toEqual([]);
    expect(app.controls.haptics).toEqual(['impact']);
  });

  test.each(['accessibilityAction', 'accessibilityTap'])(
    'the screen reader event %s dismisses in slide mode',
    async (eventName) => {
      const app = await renderRinging();

      await app.run(() => fireEvent(screen.getByLabelText('Dismiss'), eventName));

      expect(getRingingTitles(app)).toEqual([]);
    },
  );

  test('a wrong answer empties the field and says so, with a haptic', async () => {
    const app = await renderRinging({ settings: { dismissMode: 'sum' } });

    await submitSumAnswer(app, 1);

    expect(screen.getByText('Not quite. Try this one.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Your answer:')).toBeOnTheScreen();
    expect(app.controls.haptics).toEqual(['error']);
  });

  test('a deleted digit is not part of the answer', async () => {
    const app = await renderRinging({ settings: { dismissMode: 'sum' } });
    await app.press('7');
    await app.press('Delete last digit');

    await submitSumAnswer(app, readSum().solution);

    expect(getRingingTitles(app)).toEqual([]);
  });

  test('a dismissal that cannot be stored still stops the sound', async () => {
    const app = await renderRinging({ settings: { dismissMode: 'tap' } });
    app.phone.sqlite.run('PRAGMA query_only = ON');

    await app.press('Dismiss');

    expect(getRingingTitles(app)).toEqual([]);
    expect(app.phone.logger.takeErrors()).not.toEqual([]);
  });

  test('a snooze that cannot be stored is reported and keeps ringing', async () => {
    const app = await renderRinging();
    app.phone.sqlite.run('PRAGMA query_only = ON');

    await app.press(/^Snooze/);

    expect(screen.getByText('Couldn’t save your answer. Try again.')).toBeOnTheScreen();
    expect(getRingingTitles(app)).toEqual(['Design review']);
    expect(app.phone.logger.takeErrors()).toMatchObject([{ message: 'reconcileAlarms failed' }]);
  });
});

describe('Join', () => {
  test('stops the alarm and opens the link, in sum mode too', async () => {
    const app = await renderRinging({ settings: { dismissMode: 'sum' } });

    await app.press('Join Google Meet');

    expect(app.phone.linkOpener.openedUrls).toEqual([MEET_URL]);
    expect(getRingingTitles(app)).toEqual([]);
  });

  test('names the host of an unknown service', async () => {
    await renderRinging({ meetings: [{ ...REVIEW, joinUrl: 'https://www.example.org/room' }] });

    expect(getRingScreen().getByText('Join example.org')).toBeOnTheScreen();
  });

  test('offers to copy a link that cannot be opened', async () => {
    const app = await renderRinging();
    app.phone.linkOpener.isFailing = true;
    await app.press('Join Google Meet');

    await app.press('Copy link');

    expect(app.phone.linkOpener.copiedUrls).toEqual([MEET_URL]);
    expect(screen.getByText('Link copied')).toBeOnTheScreen();
  });
});

describe('presentation', () => {
  test('closes the keyboard', async () => {
    const app = await renderApp({ meetings: [REVIEW] });
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

    await app.advance(MINUTE_MS);

    expect(dismissKeyboard).toHaveBeenCalled();
  });

  test('consumes Android’s Back and keeps ringing', async () => {
    const app = await renderApp({ meetings: [REVIEW] });
    jest.replaceProperty(Platform, 'OS', 'android');
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await app.advance(MINUTE_MS);

    const isConsumed = addListener.mock.lastCall[1]();

    expect(isConsumed).toBe(true);
    expect(getRingingTitles(app)).toEqual(['Design review']);
  });

  test.each([
    ['the app resumes', (app) => app.run(() => app.phone.appLifecycle.reopen())],
    ['another alarm fires', (app) => app.advance(MINUTE_MS)],
  ])('confirms that it is visible again when %s', async (_name, trigger) => {
    const app = await renderRinging({ meetings: [REVIEW, { ...PLANNING, offsetMin: 14 }] });
    app.phone.alarmScheduler.isRingScreenConfirmed = false;

    await trigger(app);

    expect(app.phone.alarmScheduler.isRingScreenConfirmed).toBe(true);
  });
});
