import { MINUTE_MS } from '../../src/domain/duration';
import { renderApp } from '../support/render-app';
import { getRingScreen, queryRingScreen } from '../support/ring-screen-driver';

test('rings full screen, with sound and vibration, at the start on a locked phone', async () => {
  const app = await renderApp({ meetings: [{ title: 'Dentist', startsInMin: 3, offsetMin: 0 }] });
  const { alarmScheduler, appLifecycle } = app.phone;
  alarmScheduler.isLocked = true;
  await app.run(() => appLifecycle.setForeground(false));

  await app.advance(3 * MINUTE_MS - 1);
  expect(alarmScheduler.rings).toEqual([]);
  expect(queryRingScreen()).toBeNull();

  await app.advance(1);
  // The full-screen intent brings the app to the foreground.
  await app.run(() => appLifecycle.setForeground(true));

  expect(alarmScheduler.getRingingEntries()).toMatchObject([
    { title: 'Dentist', toneId: 't1', vibration: 'med' },
  ]);
  expect(getRingScreen().getByText('Dentist')).toBeOnTheScreen();
  expect(getRingScreen().getByText('Starting now')).toBeOnTheScreen();
  expect(alarmScheduler.isRingScreenConfirmed).toBe(true);
});
