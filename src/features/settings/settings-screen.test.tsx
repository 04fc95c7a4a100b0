import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../tests/support/render-app';
import { updateSettings } from '../../services/update-settings';

function renderSettings(scenario = {}) {
  const meetings = [{ title: 'Dentist', startsInMin: 120 }];
  return renderApp({ initialUrl: '/settings', meetings, ...scenario });
}

function getFirstEntry(app) {
  return app.phone.alarmScheduler.getEntries()[0];
}

describe('alarm defaults', () => {
  test('a new default offset moves the alarm', async () => {
    const app = await renderSettings();
    await app.press('Ring, 5 min before');
    await app.press('30 minutes before');

    expect(getFirstEntry(app).fireAtMs).toBe(Date.parse('2027-01-11T10:30+01:00'));
    expect(screen.getByLabelText('Ring, 30 min before')).toBeOnTheScreen();
  });

  test.each([
    ['Medium', 'Off', 'off', {}],
    ['Medium', 'High', 'high', {}],
    ['Off', 'Low', 'low', { vibrate: false }],
  ])('vibration changes from %s to %s', async (previous, next, expected, settings) => {
    const app = await renderSettings({ settings });
    await app.press(`Vibration, ${previous}`);
    await app.press(screen.getByRole('radio', { name: next }));

    expect(getFirstEntry(app).vibration).toBe(expected);
    expect(screen.getByLabelText(`Vibration, ${next}`)).toBeOnTheScreen();
  });

  test('the dismiss mode reaches the scheduled alarm', async () => {
    const app = await renderSettings();
    await app.press('Solve a sum');

    expect(getFirstEntry(app).dismissMode).toBe('sum');
  });

  test('the snooze steppers stop at their limits', async () => {
    const app = await renderSettings({ settings: { snoozeMin: 29, snoozeMax: 1 } });
    await app.press('Longer snooze');
    await app.press('Fewer snoozes');

    expect(screen.getByLabelText('Longer snooze')).toBeDisabled();
    expect(screen.getByLabelText('Fewer snoozes')).toBeDisabled();
  });

  test('iOS offers no vibration and explains the system Stop button', async () => {
    await renderSettings({ platform: 'ios' });

    expect(screen.queryByText('Vibration')).toBeNull();
    expect(screen.getByText(/Stop button always works/)).toBeOnTheScreen();
  });
});

describe('saving', () => {
  test('changes survive a restart', async () => {
    const app = await renderSettings();
    await app.press('Repeat until dismissed');
    await app.press('Ring again at start');
    await app.restart({ initialUrl: '/settings' });

    expect(screen.getByLabelText('Repeat until dismissed')).not.toBeChecked();
    expect(screen.getByLabelText('Ring again at start')).toBeChecked();
  });

  test('a failed write is reported and the control returns to its stored value', async () => {
    const app = await renderSettings();
    app.phone.sqlite.run('PRAGMA query_only = ON');
    await app.press('Repeat until dismissed');

    expect(screen.getByText('Couldn’t save that. Nothing was changed.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Repeat until dismissed')).toBeChecked();
    expect(app.phone.logger.takeErrors()).toHaveLength(1);
  });

  test('an edited form follows a change from another screen', async () => {
    const app = await renderSettings();
    await app.press('Solve a sum');
    await app.run(() => updateSettings(app.context, { toneId: 't5' }));

    expect(screen.getByLabelText('Tone, Beacon')).toBeOnTheScreen();
  });
});

describe('tones', () => {
  async function renderToneList() {
    const app = await renderSettings();
    await app.press('Tone, Marimba');
    return app;
  }

  test('the selected tone reaches the scheduled alarm', async () => {
    const app = await renderToneList();
    await app.press('Sunrise');

    expect(getFirstEntry(app).toneId).toBe('t4');
  });

  test('a preview plays a tone without selecting it', async () => {
    const app = await renderToneList();
    await app.press('Preview Chime');

    expect(app.phone.tonePlayer.playingToneId).toBe('t2');
    expect(screen.getByRole('radio', { name: 'Marimba' })).toBeChecked();
  });

  test.each([
    ['Stop is pressed', (app) => app.press('Stop Chime')],
    ['the list is closed', (app) => app.press('Close')],
    ['another screen opens', (app) => app.navigate('/settings/history')],
    [
      'the app goes to the background',
      (app) => app.run(() => app.phone.appLifecycle.setForeground(false)),
    ],
    ['an alarm rings', (app) => app.advance(115 * 60_000)],
  ])('a preview stops when %s', async (_trigger, runTrigger) => {
    const app = await renderToneList();
    await app.press('Preview Chime');
    await runTrigger(app);

    expect(app.phone.tonePlayer.playingToneId).toBeNull();
  });

  test('a failed preview is reported', async () => {
    const app = await renderToneList();
    app.phone.tonePlayer.isFailing = true;
    await app.press('Preview Chime');

    expect(screen.getByText(/Couldn’t play the preview/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Stop Chime')).toBeNull();
    expect(app.phone.logger.takeErrors()).toHaveLength(1);
  });

  test('a failed write is reported and keeps the stored tone', async () => {
    const app = await renderToneList();
    app.phone.sqlite.run('PRAGMA query_only = ON');
    await app.press('Sunrise');

    expect(screen.getByText(/Couldn’t save that/)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Marimba' })).toBeChecked();
    expect(app.phone.logger.takeErrors()).toHaveLength(1);
  });
});
