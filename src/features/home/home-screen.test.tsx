import { renderApp } from '../../../tests/support/render-app';

import { fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { getRowTitles } from '../../../tests/support/query-home';
import { MINUTE_MS, SECOND_MS } from '../../domain/duration';

const REVIEW = { summary: 'Review', startsInMin: 30 };
const DEMO = { summary: 'Demo', startsInMin: 90 };
const getCard = () => screen.getByTestId('next-alarm-card');

async function searchFor(query) {
  await fireEvent(screen.getByLabelText('Search meetings'), 'focus');
  await fireEvent.changeText(screen.getByLabelText('Search meetings'), query);
}

async function connectWithFault(faultType) {
  const app = await renderApp({ isSignedIn: false, events: [REVIEW] });
  app.phone.google.queueFault(faultType, { calendarId: 'primary', count: Infinity });
  await app.press('Connect calendar');
  return app;
}

describe('next-alarm card', () => {
  test('shows the earliest ring, not the earliest start', async () => {
    await renderApp({
      events: [REVIEW],
      meetings: [{ title: 'Flight', startsInMin: 130, offsetMin: 120 }],
    });

    expect(getCard()).toHaveTextContent(/10min00sFlightRings 09:10\W+Starts 11:10/);
  });

  test('counts seconds and names the day when the alarm is days away', async () => {
    const app = await renderApp({ events: [{ ...REVIEW, startsInMin: 3 * 1440 }] });

    await app.advance(SECOND_MS);

    expect(getCard()).toHaveTextContent(/2d23h54min59sReviewRings on Thu 14 Jan at 08:55/);
  });

  test('keeps the spoken countdown unchanged within a minute', async () => {
    const app = await renderApp({ events: [REVIEW] });

    await app.advance(30 * SECOND_MS);

    expect(screen.getByRole('timer')).toHaveAccessibleName('25 minutes');
  });

  test('says so when no meeting will ring', async () => {
    await renderApp({ events: [{ ...REVIEW, eventType: 'focusTime' }] });

    expect(getCard()).toHaveTextContent(/No upcoming alarm/);
  });

  test('turns all alarms back on', async () => {
    const app = await renderApp({ events: [REVIEW], settings: { allAlarmsEnabled: false } });

    await app.press('Turn alarms on');

    expect(app.phone.alarmScheduler.getEntries()).toMatchObject([{ title: 'Review' }]);
  });
});

describe('search', () => {
  test('keeps the same field mounted while the results change', async () => {
    await renderApp({ events: [REVIEW, DEMO] });
    const field = screen.getByLabelText('Search meetings');

    await searchFor('zebra');

    expect(screen.getByLabelText('Search meetings')).toBe(field);
  });

  test('replaces the card while open and restores it on Cancel', async () => {
    const app = await renderApp({ events: [REVIEW, DEMO] });
    await searchFor('demo');
    expect(screen.queryByTestId('next-alarm-card')).toBeNull();

    await app.press('Cancel');

    expect(getCard()).toBeOnTheScreen();
    expect(getRowTitles()).toEqual(['Demo', 'Review']);
  });

  test('closes on Android Back', async () => {
    const platform = jest.replaceProperty(Platform, 'OS', 'android');
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    const app = await renderApp({ events: [REVIEW, DEMO] });
    await searchFor('demo');

    await app.run(addListener.mock.lastCall[1]);

    platform.restore();
    expect(getRowTitles()).toEqual(['Demo', 'Review']);
  });

  test('clears the text and the filter from the no-result state', async () => {
    const app = await renderApp({ events: [REVIEW, DEMO] });
    await app.press('Alarm off');
    await searchFor(' zebra ');
    expect(screen.getByText('Nothing here matches “zebra”.')).toBeOnTheScreen();

    await app.press('Show all meetings');

    expect(getRowTitles()).toEqual(['Demo', 'Review']);
  });
});

describe('sync', () => {
  test('gives the age of the last sync', async () => {
    const app = await renderApp({ events: [REVIEW] });

    await app.advance(2 * MINUTE_MS);

    expect(screen.getByText('Synced 2 min ago')).toBeOnTheScreen();
  });

  test('syncs on pull to refresh', async () => {
    const app = await renderApp({ events: [REVIEW, DEMO] });
    app.phone.google.cancelEvent('event-2');

    await app.run(() => screen.getByTestId('meeting-list').props.refreshControl.props.onRefresh());

    expect(getRowTitles()).toEqual(['Review']);
  });

  test('gives the time of the last sync while offline', async () => {
    await renderApp({ events: [REVIEW], isOnline: false });

    expect(screen.getByRole('alert')).toHaveTextContent('Offline, showing last sync at 09:00');
  });

  test('shows a missing permission instead of the offline banner', async () => {
    await renderApp({ events: [REVIEW], isOnline: false, permissions: { fullScreen: 'denied' } });

    expect(screen.getByRole('alert')).toHaveTextContent(/full screen/);
  });
});

describe('without meetings', () => {
  test('connects the calendar from the empty state', async () => {
    const app = await renderApp({ isSignedIn: false, events: [REVIEW] });
    expect(screen.getByText('No upcoming meetings')).toBeOnTheScreen();

    await app.press('Connect calendar');

    expect(getRowTitles()).toEqual(['Review']);
  });

  test('does not offer to connect a connected calendar', async () => {
    await renderApp({ events: [] });

    expect(screen.getByText('No upcoming meetings')).toBeOnTheScreen();
    expect(screen.queryByText('Connect calendar')).toBeNull();
  });

  test('shows a skeleton during the first sync', async () => {
    await connectWithFault('timeout');

    expect(screen.getByLabelText('Loading your meetings')).toBeOnTheScreen();
  });

  test('retries a failed first sync', async () => {
    const app = await connectWithFault('serverError');
    expect(screen.getByText('Couldn’t load your meetings')).toBeOnTheScreen();
    app.phone.google.clearFaults();

    await app.press('Try again');

    expect(getRowTitles()).toEqual(['Review']);
  });
});
