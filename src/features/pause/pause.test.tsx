import { renderApp } from '../../../tests/support/render-app';

import { screen } from '@testing-library/react-native';

import { getRow } from '../../../tests/support/query-home';
import { DAY_MS, HOUR_MS } from '../../domain/duration';

const EVENTS = [
  { summary: 'Stand-up', startsInMin: 30 },
  { summary: 'Review', startsInMin: 120 },
  { summary: 'Planning', startsInMin: 1440 },
  { summary: 'Retro', startsInMin: 3 * 1440 },
];
const PAUSED = { pausedUntilMs: Date.parse('2027-01-11T10:00+01:00') };

const getPlannedTitles = (app) => app.phone.alarmScheduler.getEntries().map(({ title }) => title);

async function openPauseSheet(scenario = {}) {
  const app = await renderApp({ events: EVENTS, ...scenario });
  await app.press('Pause alarms');
  return app;
}

test('pauses for an hour and says so on Home', async () => {
  const app = await openPauseSheet();

  await app.press('Pause');

  expect(getPlannedTitles(app)).toEqual(['Review', 'Planning', 'Retro']);
  expect(screen.getByTestId('next-alarm-card')).toHaveTextContent(/Resumes today at 10:00/);
  expect(getRow('Stand-up')).toHaveTextContent(/No alarm: paused/);
});

test('rings after the pause with the app closed', async () => {
  const app = await openPauseSheet();
  await app.press('Until tomorrow');
  await app.press('Pause');

  await app.restart({ whileStopped: () => app.phone.clock.advance(DAY_MS) });

  expect(app.phone.alarmScheduler.rings).toMatchObject([{ title: 'Planning' }]);
});

test('pauses until the start of a picked date', async () => {
  const app = await openPauseSheet();
  await app.press('Until a date');
  await app.pickDate('2027-01-14');

  await app.press('Pause');

  expect(getPlannedTitles(app)).toEqual(['Retro']);
});

test('keeps the previous choice when the date picker is cancelled', async () => {
  const app = await openPauseSheet();
  await app.press('Until a date');

  await app.cancelPicker();

  expect(screen.getByLabelText('For an hour')).toBeChecked();
});

test('changes nothing when the sheet is closed', async () => {
  const app = await openPauseSheet();

  await app.press('Close');

  expect(getPlannedTitles(app)).toHaveLength(4);
});

test('resumes from the card on Home', async () => {
  const app = await renderApp({ events: EVENTS, settings: PAUSED });

  await app.press('Resume now');

  expect(getPlannedTitles(app)).toHaveLength(4);
});

test('resumes from Settings', async () => {
  const app = await renderApp({ events: EVENTS, settings: PAUSED, initialUrl: '/settings' });
  await app.press('Alarms are paused, Resumes today at 10:00');

  await app.press('Resume now');

  expect(getPlannedTitles(app)).toHaveLength(4);
});

test('shows the countdown again when the pause ends', async () => {
  const app = await renderApp({ events: EVENTS, settings: PAUSED });

  await app.advance(HOUR_MS);

  expect(screen.getByTestId('countdown')).toHaveTextContent('55min00s');
});

test('gives the new ring time of an alarm that the pause defers', async () => {
  await renderApp({
    settings: PAUSED,
    meetings: [{ title: 'Flight', startsInMin: 150, offsetMin: 120 }],
  });

  expect(getRow('Flight')).toHaveTextContent(/Rings at 11:15, after the pause/);
});
