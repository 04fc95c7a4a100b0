import { renderApp } from '../../../tests/support/render-app';

import { screen, within } from '@testing-library/react-native';

import { getRow, getRowTitles } from '../../../tests/support/query-home';
import { MINUTE_MS } from '../../domain/duration';
import { dismissAlarms, snoozeAlarms } from '../../services/alarms/answer-alarms';
import { setCalendarEnabled } from '../../services/sync/set-calendar-enabled';

const MEET_URL = 'https://meet.google.com/abc-defg-hij';
const REVIEW = { summary: 'Review', startsInMin: 60 };
const buildResponse = (responseStatus) => ({ attendees: [{ self: true, responseStatus }] });

async function renderRingingMeeting(settings = {}) {
  const app = await renderApp({
    settings,
    meetings: [{ title: 'Review', startsInMin: 16, offsetMin: 15 }],
  });
  await app.advance(MINUTE_MS);
  return { app, meetingIds: app.context.store.getState().meetings.map(({ id }) => id) };
}

test.each([
  ['No alarm: you declined', buildResponse('declined'), {}],
  ['No alarm: focus time', { eventType: 'focusTime' }, {}],
  ['No alarm: added from Gmail', { eventType: 'fromGmail' }, {}],
  ['No alarm: you said maybe', buildResponse('tentative'), { ringTentative: false }],
  ['No alarm: not answered', buildResponse('needsAction'), { ringUnanswered: false }],
  ['No alarm: unanswered, at night', { ...buildResponse('needsAction'), startsInMin: 840 }, {}],
  ['No alarm: no video link', {}, { requireJoinUrl: true }],
  ['No alarm: title has “review”', {}, { silencedKeywords: ['lunch', 'review'] }],
])('gives the reason "%s" beside a switch that is off', async (reason, event, settings) => {
  await renderApp({ settings, events: [{ ...REVIEW, ...event }] });

  expect(within(getRow('Review')).getByText(reason)).toBeOnTheScreen();
  expect(screen.getByLabelText('Alarm for Review')).not.toBeChecked();
});

test('removes the alarm of a meeting that is switched off', async () => {
  const app = await renderApp({ events: [REVIEW] });

  await app.press('Alarm for Review');

  expect(app.phone.alarmScheduler.getEntries()).toEqual([]);
  expect(getRow('Review')).toHaveTextContent(/No alarm: switched off/);
});

test('lists a multi-day all-day event once, with its dates and no switch', async () => {
  const startMs = Date.parse('2027-01-10');
  await renderApp({ events: [{ summary: 'Offsite', startMs, allDay: true, durationMin: 4320 }] });

  expect(getRow('Offsite')).toHaveTextContent(/All day.*Sun 10 Jan – Tue 12 Jan/);
  expect(screen.getByText('Today')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Alarm for Offsite')).toBeNull();
});

test('marks a meeting in progress "Now" and joins it', async () => {
  const app = await renderApp({ events: [{ ...REVIEW, startsInMin: -10, hangoutLink: MEET_URL }] });

  await app.press('Join Google Meet, Review');

  expect(getRow('Review')).toHaveTextContent(/Now/);
  expect(app.phone.linkOpener.openedUrls).toEqual([MEET_URL]);
});

test('drops a meeting when it ends', async () => {
  const app = await renderApp({ events: [{ ...REVIEW, startsInMin: -29 }] });

  await app.advance(MINUTE_MS);

  expect(getRowTitles()).toEqual([]);
});

test('shows a snooze in the row and counts down to it', async () => {
  const { app, meetingIds } = await renderRingingMeeting();

  await app.run(() => snoozeAlarms(app.context, meetingIds));

  expect(getRow('Review')).toHaveTextContent(/Snoozed until 09:06/);
  expect(screen.getByTestId('next-alarm-card')).toHaveTextContent(/Snoozed, rings again in5min00s/);
});

test('says that an alarm was dismissed', async () => {
  const { app, meetingIds } = await renderRingingMeeting();

  await app.run(() => dismissAlarms(app.context, meetingIds));

  expect(getRow('Review')).toHaveTextContent(/Dismissed/);
});

test('announces the ring at the start after a dismissal', async () => {
  const { app, meetingIds } = await renderRingingMeeting({ ringAgainAtStart: true });

  await app.run(() => dismissAlarms(app.context, meetingIds));

  expect(getRow('Review')).toHaveTextContent(/Rings again at 09:16/);
});

test('says that an alarm was missed', async () => {
  const { app } = await renderRingingMeeting({ repeatUntilDismissed: false });

  await app.advance(MINUTE_MS);

  expect(getRow('Review')).toHaveTextContent(/Missed/);
});

test('flags an alarm that the OS refused and does not count down to it', async () => {
  const app = await renderApp({
    meetings: [{ title: 'Review', startsInMin: 60, alarmEnabled: false }],
  });
  app.phone.alarmScheduler.refusesAlarms = true;

  await app.press('Alarm for Review');

  expect(getRow('Review')).toHaveTextContent(/Alarm couldn’t be set/);
  expect(screen.queryByTestId('countdown')).toBeNull();
});

test('shows calendar colors only while several calendars are on', async () => {
  const app = await renderApp({ hasSampleCalendar: true });
  const other = app.context.store.getState().calendars.find(({ isEnabled }) => !isEnabled);
  expect(within(getRow('Design review')).queryByTestId('calendar-color')).toBeNull();

  await app.run(() => setCalendarEnabled(app.context, other.id, true));

  expect(within(getRow('Design review')).getByTestId('calendar-color')).toBeOnTheScreen();
});

test('opens the meeting of a pressed row', async () => {
  const app = await renderApp({ events: [{ ...REVIEW, location: 'Room 4B' }] });

  await app.press('Review, 10:00 – 10:30, 5 min before, From Google Calendar');

  expect(screen.getByText(/Room 4B/)).toBeOnTheScreen();
});
