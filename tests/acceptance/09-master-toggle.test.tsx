import { renderApp } from '../support/render-app';

import { screen } from '@testing-library/react-native';

import { MINUTE_MS } from '../../src/domain/duration';

async function passFirstMeetingWithAlarmsOff() {
  const app = await renderApp({
    events: [
      { summary: 'Stand-up', startsInMin: 10 },
      { summary: 'Design review', startsInMin: 20 },
    ],
  });
  await app.press('All alarms');
  await app.advance(11 * MINUTE_MS);
  return app;
}

test('rings nothing while "All alarms" is off', async () => {
  const app = await passFirstMeetingWithAlarmsOff();

  expect(app.phone.alarmScheduler.rings).toEqual([]);
  expect(app.phone.alarmScheduler.getEntries()).toEqual([]);
  expect(screen.getByTestId('next-alarm-card')).toHaveTextContent(/All alarms are off/);
});

test('rings only the future meetings once "All alarms" is on again', async () => {
  const app = await passFirstMeetingWithAlarmsOff();

  await app.press('All alarms');
  await app.advance(4 * MINUTE_MS);

  expect(app.phone.alarmScheduler.rings).toMatchObject([
    { title: 'Design review', atMs: Date.parse('2027-01-11T09:15+01:00') },
  ]);
});
