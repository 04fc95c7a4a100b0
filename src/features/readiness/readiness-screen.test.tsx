import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../tests/support/render-app';
import { DAY_MS, SECOND_MS } from '../../domain/duration';

const EVENTS = [
  { summary: 'Review', startsInMin: 60 },
  { summary: 'Planning', startsInMin: 25 * 60 },
];

function renderReadiness(scenario = {}) {
  return renderApp({ initialUrl: '/settings/readiness', ...scenario });
}

describe('checks', () => {
  test('says how far ahead alarms are scheduled', async () => {
    await renderReadiness({ events: EVENTS });

    expect(
      screen.getByLabelText('Set on this phone, 2 alarms, The last one rings tomorrow at 09:55.'),
    ).toBeOnTheScreen();
  });

  test('opens the system settings of each device condition', async () => {
    const app = await renderReadiness({
      conditions: { alarmVolume: 'blocking', doNotDisturbMode: 'blocking', battery: 'blocking' },
    });

    for (const button of screen.getAllByLabelText(/^Open settings: /)) await app.press(button);

    expect(app.phone.permissionManager.openedSettings).toEqual([
      'battery',
      'doNotDisturbMode',
      'alarmVolume',
    ]);
  });

  test('says so if system settings cannot be opened', async () => {
    const app = await renderReadiness({ permissions: { fullScreen: 'denied' } });
    app.phone.permissionManager.openSettings = () => Promise.reject(new Error('No activity'));

    await app.press(/^Open settings: /);

    expect(screen.getByText(/^That didn’t open/)).toBeOnTheScreen();
    expect(app.phone.logger.takeErrors()).toHaveLength(1);
  });

  test('switches all alarms back on', async () => {
    const app = await renderReadiness({ events: EVENTS, settings: { allAlarmsEnabled: false } });

    await app.press('Turn on: All alarms are off');

    expect(app.phone.alarmScheduler.getEntries()).toHaveLength(2);
  });

  test('ends a pause', async () => {
    const pausedUntilMs = Date.parse('2027-01-13T00:00:00+01:00');
    const app = await renderReadiness({ events: EVENTS, settings: { pausedUntilMs } });

    await app.press('Resume now: Alarms are paused');

    expect(app.phone.alarmScheduler.getEntries()).toHaveLength(2);
  });

  test('fixes a stale sync', async () => {
    const app = await renderReadiness({ events: [] });
    app.phone.google.queueFault('serverError', { count: Infinity });
    await app.restart({
      initialUrl: '/settings/readiness',
      whileStopped: () => app.phone.clock.advance(2 * DAY_MS),
    });
    expect(screen.getByLabelText('Last sync, 2 days ago')).toBeOnTheScreen();
    app.phone.google.clearFaults();

    await app.press('Sync now: Calendar may be out of date');

    expect(screen.getByText('Everything is set')).toBeOnTheScreen();
  });
});

describe('test alarm', () => {
  test('rings through the scheduler after ten seconds', async () => {
    const app = await renderReadiness();
    const expectedAtMs = app.phone.clock.getNowMs() + 10 * SECOND_MS;
    await app.press('Test alarm');

    await app.advance(10 * SECOND_MS);

    expect(app.phone.alarmScheduler.rings).toMatchObject([
      { title: 'Test alarm', atMs: expectedAtMs },
    ]);
  });

  test('counts down with a hint to lock the phone', async () => {
    const app = await renderReadiness();
    await app.press('Test alarm');

    await app.advance(3 * SECOND_MS);

    expect(screen.getByText('Rings in 7 seconds')).toBeOnTheScreen();
    expect(screen.getByText(/^Lock your phone/)).toBeOnTheScreen();
  });

  test('does not ring once cancelled', async () => {
    const app = await renderReadiness();
    await app.press('Test alarm');

    await app.press('Cancel the test alarm');
    await app.advance(20 * SECOND_MS);

    expect(app.phone.alarmScheduler.rings).toEqual([]);
  });

  test('is reported and withdrawn if the OS refuses it', async () => {
    const app = await renderReadiness();
    app.phone.alarmScheduler.refusesAlarms = true;

    await app.press('Test alarm');

    expect(screen.getByText('Your phone refused the test alarm.')).toBeOnTheScreen();
    expect(app.phone.alarmScheduler.getEntries()).toEqual([]);
  });
});

describe('card in Settings', () => {
  test('warns of missing Do Not Disturb access and leads to its fix', async () => {
    const app = await renderApp({
      initialUrl: '/settings',
      permissions: { doNotDisturb: 'denied' },
    });

    await app.press('Almost ready, No Do Not Disturb access');

    expect(screen.getByLabelText('Open settings: No Do Not Disturb access')).toBeOnTheScreen();
  });
});
