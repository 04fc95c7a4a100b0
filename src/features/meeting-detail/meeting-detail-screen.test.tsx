import { fireEvent, screen } from '@testing-library/react-native';

import { buildInvitationFields } from '../../../dev/google/sample-events';
import { renderApp } from '../../../tests/support/render-app';
import { dismissAlarms, snoozeAlarms } from '../../services/alarms/answer-alarms';
import { syncCalendars } from '../../services/sync/sync-calendars';

const MINUTE_MS = 60_000;
const MEET_URL = 'https://meet.google.com/abc-defg-hij';
const EVENT = { summary: 'Design review', startsInMin: 60, hangoutLink: MEET_URL };
const SERIES = [60, 120].map((startsInMin) => ({
  summary: 'Stand-up',
  startsInMin,
  recurringEventId: 'stand-up',
  originalStartTime: {
    dateTime: new Date(Date.parse('2027-01-11T08:00Z') + startsInMin * MINUTE_MS).toISOString(),
  },
}));

async function openFirstMeeting(scenario) {
  const app = await renderApp(scenario);
  await app.navigate(`/meeting/${app.context.store.getState().meetings[0].id}`);
  return app;
}

/** Returns the planned ring times as `HH:MM` in Berlin. */
function getRingTimes(app) {
  return app.phone.alarmScheduler
    .getEntries()
    .map(({ fireAtMs }) => new Date(fireAtMs + 60 * MINUTE_MS).toISOString().slice(11, 16));
}

function answerAlarm(app, service) {
  return app.run(() => service(app.context, [app.context.store.getState().meetings[0].id]));
}

function pressSwitch(app) {
  return app.press(screen.getByRole('switch', { name: 'Alarm' }));
}

async function selectOffset(app, label) {
  await app.press(/^Ring, /);
  await app.press(label);
}

describe('a synced meeting', () => {
  test('shows its time, location and ring time, without Edit or Delete', async () => {
    await openFirstMeeting({ events: [{ ...EVENT, location: 'Room 4B' }] });

    expect(screen.getByText('Today, 10:00 – 10:30 · Room 4B')).toBeOnTheScreen();
    expect(screen.getByLabelText('Rings 09:55. Starts 10:00')).toBeOnTheScreen();
    expect(screen.queryByText(/^(Edit|Delete meeting)$/)).toBeNull();
  });

  test('names both days if it rings on the day before its start', async () => {
    await openFirstMeeting({
      events: [{ ...EVENT, startsInMin: 1500 }],
      settings: { defaultOffsetMin: 1440 },
    });

    expect(screen.getByText('Rings · Today')).toBeOnTheScreen();
    expect(screen.getByText('Starts · Tomorrow')).toBeOnTheScreen();
  });

  test('opens its link with Join', async () => {
    const app = await openFirstMeeting({ events: [EVENT] });

    await app.press('Join Google Meet');

    expect(app.phone.linkOpener.openedUrls).toEqual([MEET_URL]);
  });

  test('says why it is silent, and rings once it is switched on', async () => {
    const app = await openFirstMeeting({
      events: [{ ...EVENT, ...buildInvitationFields('declined') }],
    });
    expect(screen.getByText('No alarm: you declined')).toBeOnTheScreen();

    await pressSwitch(app);

    expect(getRingTimes(app)).toEqual(['09:55']);
  });

  test('has no switch if it is all-day', async () => {
    await openFirstMeeting({ events: [{ ...EVENT, allDay: true }] });

    expect(screen.getByText('Today, all day')).toBeOnTheScreen();
    expect(screen.queryByRole('switch')).toBeNull();
  });

  test('says that it is gone after a sync removes it', async () => {
    const app = await openFirstMeeting({ events: [EVENT] });

    app.phone.google.cancelEvent('event-1');
    await app.run(() => syncCalendars(app.context));

    expect(screen.getByText('This meeting is gone')).toBeOnTheScreen();
  });
});

describe('alarm settings', () => {
  test('a custom offset applies on Save and not while it is typed', async () => {
    const app = await openFirstMeeting({ events: [EVENT] });
    await selectOffset(app, 'Custom');
    await app.run(() =>
      fireEvent.changeText(screen.getByLabelText('Minutes before the start'), '25'),
    );
    expect(getRingTimes(app)).toEqual(['09:55']);

    await app.press('Save');

    expect(getRingTimes(app)).toEqual(['09:35']);
  });

  test('the Default chip removes the offset', async () => {
    const app = await openFirstMeeting({
      meetings: [{ title: 'A', startsInMin: 60, offsetMin: 30 }],
    });

    await selectOffset(app, 'Default, 5 min before');

    expect(getRingTimes(app)).toEqual(['09:55']);
  });

  test('a snooze count of 0 removes Snooze from the ring screen', async () => {
    const app = await openFirstMeeting({ events: [EVENT] });
    await app.press(/^Snoozes, /);
    await app.press('None');

    await app.advance(55 * MINUTE_MS);

    expect(app.phone.alarmScheduler.getRingingEntries()).toHaveLength(1);
    expect(screen.queryByRole('button', { name: /^Snooze/ })).toBeNull();
  });

  test('the banner turns all alarms on', async () => {
    const app = await openFirstMeeting({ events: [EVENT], settings: { allAlarmsEnabled: false } });

    await app.press('Turn on');

    expect(getRingTimes(app)).toEqual(['09:55']);
  });
});

describe('a recurring meeting', () => {
  test('changes only itself by default', async () => {
    const app = await openFirstMeeting({ events: SERIES });

    await pressSwitch(app);

    expect(getRingTimes(app)).toEqual(['10:55']);
  });

  test('changes every occurrence in the series scope', async () => {
    const app = await openFirstMeeting({ events: SERIES });
    await app.press('Whole series');

    await selectOffset(app, '15 minutes before');

    expect(getRingTimes(app)).toEqual(['09:45', '10:45']);
    expect(screen.getByText('Set for the whole series')).toBeOnTheScreen();
  });

  test('shows its own differing value in the series scope', async () => {
    const app = await openFirstMeeting({ events: SERIES });
    await pressSwitch(app);

    await app.press('Whole series');

    expect(screen.getByRole('switch', { name: 'Alarm' })).toBeChecked();
    expect(screen.getByText('This meeting: Off')).toBeOnTheScreen();
  });

  test('returns from its own offset to that of the series', async () => {
    const app = await openFirstMeeting({ events: SERIES });
    await app.press('Whole series');
    await selectOffset(app, '15 minutes before');
    await app.press('This meeting');
    await selectOffset(app, '30 minutes before');
    expect(getRingTimes(app)).toEqual(['09:30', '10:45']);

    await app.press('Use the series’ settings');

    expect(getRingTimes(app)).toEqual(['09:45', '10:45']);
  });

  test('returns the series to the defaults', async () => {
    const app = await openFirstMeeting({ events: SERIES });
    await app.press('Whole series');
    await pressSwitch(app);
    expect(getRingTimes(app)).toEqual([]);

    await app.press('Use my defaults');

    expect(getRingTimes(app)).toEqual(['09:55', '10:55']);
  });

  test('keeps its own switch when the offset of the series is reset', async () => {
    const app = await openFirstMeeting({ events: SERIES });
    await pressSwitch(app);
    await app.press('Whole series');
    await selectOffset(app, '15 minutes before');

    await app.press('Use my defaults');

    expect(getRingTimes(app)).toEqual(['10:55']);
  });
});

describe('pending alarms', () => {
  test('a snooze can be cancelled', async () => {
    const app = await openFirstMeeting({ events: [EVENT], settings: { defaultOffsetMin: 15 } });
    await app.advance(45 * MINUTE_MS);
    await answerAlarm(app, snoozeAlarms);
    expect(getRingTimes(app)).toEqual(['09:50']);

    await app.press('Cancel: Snooze');

    expect(getRingTimes(app)).toEqual([]);
  });

  test('a ring at the start can be cancelled', async () => {
    const app = await openFirstMeeting({ events: [EVENT], settings: { ringAgainAtStart: true } });
    await app.advance(55 * MINUTE_MS);
    await answerAlarm(app, dismissAlarms);
    expect(getRingTimes(app)).toEqual(['10:00']);

    await app.press('Cancel: Again at the start');

    expect(getRingTimes(app)).toEqual([]);
  });

  test('a repeat can be cancelled only after the ring before it', async () => {
    const app = await openFirstMeeting({ events: [EVENT], settings: { defaultOffsetMin: 50 } });
    expect(screen.queryByLabelText('Cancel: Repeat')).toBeNull();
    await app.advance(30 * MINUTE_MS);

    await app.press('Cancel: Repeat');

    expect(getRingTimes(app)).toEqual([]);
  });
});

describe('deleting a manual meeting', () => {
  const scenario = { meetings: [{ title: 'Dentist', startsInMin: 60 }] };

  test('removes its alarm and returns to Home', async () => {
    const app = await openFirstMeeting(scenario);

    await app.press('Delete meeting');
    await app.answerConfirmation(true);

    expect(getRingTimes(app)).toEqual([]);
    expect(screen.getByText('No upcoming meetings')).toBeOnTheScreen();
  });

  test('keeps it if the user cancels', async () => {
    const app = await openFirstMeeting(scenario);

    await app.press('Delete meeting');
    await app.answerConfirmation(false);

    expect(getRingTimes(app)).toEqual(['09:55']);
  });
});
