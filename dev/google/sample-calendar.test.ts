import * as fc from 'fast-check';

import { DAY_MS, MINUTE_MS } from '../../src/domain/duration';
import { getMinuteOfDay } from '../../src/domain/local-time';
import { createNamedTimeZone } from '../fakes/create-named-time-zone';
import { createSignedInFixture, NOW_MS, SNAPSHOT_WINDOW } from './create-google-fixture';
import { FakeAccount } from './fake-account';
import { getEventTimeMs } from './google-event';
import { FAMILY_CALENDAR_ID, loadSampleCalendar, TEAM_CALENDAR_ID } from './sample-calendar';

const ZONES = ['Europe/Berlin', 'America/Los_Angeles', 'Asia/Kolkata', 'Pacific/Kiritimati'];

/** Calls `assertEvents` with the timed events of all calendars, earliest first. */
function assertForAnyTime(assertEvents) {
  const timeZones = fc.constantFrom(...ZONES.map(createNamedTimeZone));
  const instants = fc.integer({ min: NOW_MS, max: NOW_MS + 365 * DAY_MS });
  fc.assert(
    fc.property(instants, timeZones, (nowMs, timeZone) => {
      const account = new FakeAccount();
      loadSampleCalendar(account, nowMs, timeZone);
      const events = account
        .getCalendars()
        .flatMap((calendar) => calendar.getEvents())
        .filter(({ start }) => start.dateTime)
        .map(({ id, start }) => ({ id, startMs: getEventTimeMs(start) }))
        .sort((first, second) => first.startMs - second.startMs);
      assertEvents(events, nowMs, timeZone);
    }),
    { numRuns: 300 },
  );
}

test('the first alarm rings on a whole minute, 30 to 90 seconds from now', () => {
  assertForAnyTime(([{ id, startMs }], nowMs) => {
    expect([id, startMs % MINUTE_MS]).toEqual(['design-review', 0]);
    expect(Math.abs(startMs - 5 * MINUTE_MS - nowMs - 60_000)).toBeLessThanOrEqual(30_000);
  });
});

test('the other events start on a quarter hour between 09:00 and 17:00', () => {
  assertForAnyTime(([, ...events], _nowMs, timeZone) => {
    const minutes = events.map(({ startMs }) => getMinuteOfDay(startMs, timeZone));
    expect(minutes.filter((minute) => minute % 15 || minute < 540 || minute > 1020)).toEqual([]);
  });
});

test('one invitation is on all three calendars', async () => {
  const { google, clock, calendarSource } = await createSignedInFixture();
  loadSampleCalendar(google, NOW_MS, clock.getTimeZone());
  const ownResponses = [];
  for (const calendarId of ['primary', FAMILY_CALENDAR_ID, TEAM_CALENDAR_ID]) {
    const { events } = await calendarSource.fetchSnapshot(calendarId, SNAPSHOT_WINDOW);
    ownResponses.push(events.find(({ title }) => title === 'Office open house').ownResponse);
  }
  expect(ownResponses).toEqual(['accepted', null, null]);
});

test('the HTML invitations yield their Zoom and Teams links', async () => {
  const { google, clock, calendarSource } = await createSignedInFixture();
  loadSampleCalendar(google, NOW_MS, clock.getTimeZone());
  const { events } = await calendarSource.fetchSnapshot('primary', SNAPSHOT_WINDOW);
  expect(Object.fromEntries(events.map(({ title, joinUrl }) => [title, joinUrl]))).toMatchObject({
    'Quarterly planning': 'https://example.zoom.us/j/91244708615?pwd=Qk5t.1&from=addon',
    'Customer onboarding call': 'https://teams.microsoft.com/meet/2841977305126?p=Xr4TqLm9',
  });
});
