import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../../tests/support/render-app';
import { AppRoot } from '../../app-root';

const MINUTE_MS = 60_000;

function typeText(app, label, text) {
  return app.run(() => fireEvent.changeText(screen.getByLabelText(label), text));
}

function getMeetings(app) {
  return app.context.store.getState().meetings;
}

function getRingTimes(app) {
  return app.phone.alarmScheduler.getEntries().map(({ fireAtMs }) => fireAtMs);
}

async function openNewMeeting(scenario = {}) {
  const app = await renderApp(scenario);
  await app.navigate('/meeting/new');
  await typeText(app, 'Title', 'Dentist');
  return app;
}

async function openStoredMeeting() {
  const app = await renderApp({ meetings: [{ title: 'Dentist', startsInMin: 120 }] });
  await app.navigate(`/meeting/${getMeetings(app)[0].id}`);
  await app.press('Edit');
  return app;
}

describe('saving', () => {
  test('schedules the alarm at the previewed time', async () => {
    const app = await openNewMeeting();
    await app.press(/^Date, /);
    await app.pickDate('2027-01-12');
    await app.press(/^Starts, /);
    await app.pickTime('15:30');
    await app.press('30 minutes before');
    expect(screen.getByText('Rings tomorrow at 15:00')).toBeOnTheScreen();

    await app.press('Save');

    expect(getRingTimes(app)).toEqual([Date.parse('2027-01-12T15:00+01:00')]);
  });

  test('leads to Meeting detail, and Back from there to Home', async () => {
    const app = await openNewMeeting();

    await app.press('Save');
    expect(screen.getByText('Alarm for this meeting')).toBeOnTheScreen();
    await app.press('Back');

    expect(screen.getByRole('heading', { name: 'Meetings' })).toBeOnTheScreen();
  });

  test('returns from an edit to the one Meeting detail', async () => {
    const app = await openStoredMeeting();
    await typeText(app, 'Title', 'Orthodontist');

    await app.press('Save');
    expect(screen.getByRole('heading', { name: 'Orthodontist' })).toBeOnTheScreen();
    await app.press('Back');

    expect(screen.getByRole('heading', { name: 'Meetings' })).toBeOnTheScreen();
  });

  test('creates one meeting for two presses', async () => {
    const app = await openNewMeeting();
    const button = screen.getByLabelText('Save');

    await app.run(async () => {
      await fireEvent.press(button);
      await fireEvent.press(button);
    });

    expect(getMeetings(app)).toHaveLength(1);
  });

  test('keeps the input after a failed write, so that a retry saves it', async () => {
    const app = await openNewMeeting();
    app.phone.sqlite.run('PRAGMA query_only = ON');
    await app.press('Save');
    expect(screen.getByText('Couldn’t save that. Nothing was changed.')).toBeOnTheScreen();
    expect(app.phone.logger.takeErrors()).toHaveLength(1);

    app.phone.sqlite.run('PRAGMA query_only = OFF');
    await app.press('Save');

    expect(getMeetings(app)).toMatchObject([{ title: 'Dentist' }]);
  });
});

describe('validation', () => {
  test('asks for a title on Save', async () => {
    const app = await renderApp({ initialUrl: '/meeting/new' });

    await app.press('Save');

    expect(screen.getByText('Give the meeting a title')).toBeOnTheScreen();
    expect(getMeetings(app)).toEqual([]);
  });

  test('saves once the invalid link is corrected', async () => {
    const app = await openNewMeeting();
    await typeText(app, 'Video link (optional)', 'ask reception');
    await app.press('Save');
    expect(screen.getByText('Enter a link that starts with https://')).toBeOnTheScreen();

    await typeText(app, 'Video link (optional)', 'meet.google.com/abc-defg-hij');
    await app.press('Save');

    expect(screen.getByLabelText('Join Google Meet')).toBeOnTheScreen();
  });

  test('rejects a start that has passed while the form was open', async () => {
    const app = await openNewMeeting();
    await app.advance(31 * MINUTE_MS);

    await app.press('Save');

    expect(screen.getByText('That time has passed. Pick a later one.')).toBeOnTheScreen();
  });

  test('moves an end before the start to the next day with one press', async () => {
    const app = await openNewMeeting();
    await app.press('Add end time');
    await app.pickTime('01:00');

    await app.press('Ends next day');
    await app.press('Save');

    expect(screen.getByText('Today, 09:30 – Tomorrow, 01:00')).toBeOnTheScreen();
  });

  test('does not save the valid prefix of a custom offset that is too large', async () => {
    const app = await openNewMeeting();
    await app.press('Custom');
    await typeText(app, 'Minutes before the start', '200');
    await typeText(app, 'Minutes before the start', '2000');

    await app.press('Save');

    expect(screen.getByText('The most is 1440 minutes, or one day')).toBeOnTheScreen();
    expect(getMeetings(app)).toEqual([]);
  });

  test('replaces a pasted invitation with its join URL', async () => {
    const app = await openNewMeeting();
    const invitation = 'Agenda: https://example.com/a Join: https://zoom.us/j/84512093377 ID: 845';
    await typeText(app, 'Video link (optional)', invitation);

    await app.run(() => fireEvent(screen.getByLabelText('Video link (optional)'), 'blur'));

    expect(screen.getByDisplayValue('https://zoom.us/j/84512093377')).toBeOnTheScreen();
  });
});

test('shows the year of a date in another year', async () => {
  const app = await openNewMeeting();

  await app.press(/^Date, /);
  await app.pickDate('2028-01-12');

  expect(screen.getByLabelText(/^Date, .*2028$/)).toBeOnTheScreen();
  expect(screen.getByText(/^Rings on .*2028 at 09:25$/)).toBeOnTheScreen();
});

test('keeps the input while an alarm interrupts it', async () => {
  const app = await openNewMeeting({
    meetings: [{ title: 'Stand-up', startsInMin: 6 }],
    settings: { dismissMode: 'tap' },
  });
  await app.advance(MINUTE_MS);

  await app.press('Dismiss');

  expect(screen.getByDisplayValue('Dentist')).toBeOnTheScreen();
});

test('keeps the input when the entry renders the app again', async () => {
  const app = await openNewMeeting();

  await screen.rerender(<AppRoot dependencies={app.dependencies} />);

  expect(screen.getByDisplayValue('Dentist')).toBeOnTheScreen();
});

test('the preview says that all alarms are off', async () => {
  await openNewMeeting({ settings: { allAlarmsEnabled: false } });

  expect(screen.getByText('Won’t ring while all alarms are off')).toBeOnTheScreen();
});

describe('leaving', () => {
  test('keeps the input if the user declines to discard it', async () => {
    const app = await openNewMeeting();

    await app.goBack();
    await app.answerConfirmation(false);

    expect(screen.getByDisplayValue('Dentist')).toBeOnTheScreen();
  });

  test('closes without saving if the user discards', async () => {
    const app = await openNewMeeting();

    await app.press('Close');
    await app.answerConfirmation(true);

    expect(screen.queryByText('New meeting')).toBeNull();
    expect(getMeetings(app)).toEqual([]);
  });

  test('asks first in an editor that a deep link opened', async () => {
    const app = await renderApp({ initialUrl: '/meeting/new' });
    await typeText(app, 'Title', 'Dentist');

    await app.press('Close');
    await app.answerConfirmation(true);

    expect(screen.getByRole('heading', { name: 'Meetings' })).toBeOnTheScreen();
  });

  test('does not ask after a change was reverted', async () => {
    const app = await openStoredMeeting();
    await typeText(app, 'Title', 'Dentist!');
    await typeText(app, 'Title', 'Dentist');

    await app.press('Close');

    expect(screen.queryByText('Edit meeting')).toBeNull();
  });
});

test('a deep link cannot open a synced meeting in the editor', async () => {
  const app = await renderApp({ events: [{ summary: 'Design review', startsInMin: 60 }] });

  await app.openDeepLink(`/meeting/edit/${getMeetings(app)[0].id}`);

  expect(screen.getByText('Change the time or title in Google Calendar.')).toBeOnTheScreen();
});
