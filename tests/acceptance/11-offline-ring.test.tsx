import { MINUTE_MS } from '../../src/domain/duration';
import { renderApp } from '../support/render-app';
import { getRingScreen } from '../support/ring-screen-driver';

test('rings a synced meeting on time in airplane mode', async () => {
  const app = await renderApp({ events: [{ summary: 'Design review', startsInMin: 25 }] });
  await app.run(() => app.phone.setOnline(false));

  await app.advance(20 * MINUTE_MS);

  expect(app.phone.alarmScheduler.rings).toMatchObject([
    { title: 'Design review', atMs: Date.parse('2027-01-11T09:20:00+01:00') },
  ]);
  expect(getRingScreen().getByText('Design review')).toBeOnTheScreen();
});
