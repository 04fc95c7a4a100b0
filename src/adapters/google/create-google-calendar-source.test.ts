import {
  createSignedInFixture,
  NOW_MS,
  SNAPSHOT_WINDOW,
} from '../../../dev/google/create-google-fixture';
import { buildGoogleEvent } from '../../../dev/google/google-event';
import { FakeClock } from '../../../dev/fakes/fake-clock';
import { createGoogleCalendarSource } from './create-google-calendar-source';

const fetchPrimary = (source) => source.fetchSnapshot('primary', SNAPSHOT_WINDOW);
const getIds = (snapshot) => snapshot.events.map((event) => event.externalId);

/** Serves `getPage(pageIndex)`, for responses that the fake never produces. */
function createScriptedSource(getPage) {
  let pageIndex = 0;
  const fetch = async () => {
    const body = JSON.stringify({ kind: 'calendar#events', ...getPage(pageIndex++) });
    return new Response(body);
  };
  const authClient = { getAccessToken: async () => 'token' };
  return createGoogleCalendarSource({ fetch, authClient, clock: new FakeClock(NOW_MS) });
}

describe('fetchSnapshot', () => {
  test('sends the window and the common parameters, without orderBy or showDeleted', async () => {
    const { google, calendarSource } = await createSignedInFixture();
    await fetchPrimary(calendarSource);
    expect(google.requests[0].query).toEqual({
      singleEvents: 'true',
      maxResults: '250',
      maxAttendees: '1',
      timeMin: '2027-01-10T08:00:00.000Z',
      timeMax: '2027-02-10T08:00:00.000Z',
      fields: expect.stringMatching(/^kind,nextPageToken,nextSyncToken,items\(/),
    });
  });

  test('requests every field that the parser reads', async () => {
    const { google, calendarSource } = await createSignedInFixture();
    const [{ id }] = google.addSeries({
      id: 'series',
      summary: 'Review',
      startsMs: [NOW_MS],
      location: 'Room 4B',
      eventType: 'focusTime',
      endTimeUnspecified: true,
      organizer: { self: true },
      attendees: [{ responseStatus: 'declined' }, { self: true, responseStatus: 'needsAction' }],
      conferenceData: { entryPoints: [{ entryPointType: 'video', uri: 'https://zoom.us/j/123' }] },
    });
    google.moveEvent(id, 60_000);
    expect((await fetchPrimary(calendarSource)).events).toEqual([
      {
        externalId: 'series_20270111T080000Z',
        iCalUid: 'series@google.com',
        seriesKey: 'series',
        originalStartMs: NOW_MS,
        title: 'Review',
        startMs: NOW_MS + 60_000,
        endMs: null,
        allDay: false,
        joinUrl: 'https://zoom.us/j/123',
        location: 'Room 4B',
        ownResponse: 'accepted',
        eventType: 'focusTime',
      },
    ]);
  });

  test('follows short and empty pages to the end', async () => {
    const { google, calendarSource } = await createSignedInFixture(3);
    google.pageSize = 2;
    google.hasEmptyPages = true;
    expect(getIds(await fetchPrimary(calendarSource))).toEqual(['event-0', 'event-1', 'event-2']);
  });

  test('escapes the calendar id', async () => {
    const { google, calendarSource } = await createSignedInFixture();
    const calendarId = 'en.usa#holiday@group.v.calendar.google.com';
    google.addCalendar({ id: calendarId, summary: 'Holidays' });
    google.putEvent(buildGoogleEvent({ id: 'holiday', startMs: NOW_MS }), calendarId);
    expect(getIds(await calendarSource.fetchSnapshot(calendarId, SNAPSHOT_WINDOW))).toEqual([
      'holiday',
    ]);
  });

  test('reports a malformed event and keeps the others', async () => {
    const { google, calendarSource } = await createSignedInFixture(2);
    google.updateEvent('event-0', { start: { dateTime: 'tomorrow' } });
    expect(await fetchPrimary(calendarSource)).toMatchObject({
      events: [{ externalId: 'event-1' }],
      skippedEventIds: ['event-0'],
    });
  });

  test('accepts a page without items or a sync token', async () => {
    expect(await fetchPrimary(createScriptedSource(() => ({})))).toEqual({
      events: [],
      skippedEventIds: [],
      syncToken: null,
    });
  });

  test.each([
    ['edited', { summary: 'New' }, ['New']],
    ['cancelled', { status: 'cancelled' }, []],
  ])(
    'uses the later version of an event that is %s during paging',
    async (_name, patch, titles) => {
      const event = buildGoogleEvent({ id: 'a', summary: 'Old', startMs: NOW_MS });
      const pages = [
        { items: [event], nextPageToken: 'next' },
        { items: [{ ...event, ...patch }] },
      ];
      const { events } = await fetchPrimary(createScriptedSource((index) => pages[index]));
      expect(events.map(({ title }) => title)).toEqual(titles);
    },
  );

  test('fails as a whole if a later page fails', async () => {
    const { google, calendarSource } = await createSignedInFixture(3);
    google.pageSize = 1;
    google.queueFault('serverError', { afterRequests: 2 });
    await expect(fetchPrimary(calendarSource)).rejects.toMatchObject({ code: 'server' });
  });

  test('rejects a repeated page token', async () => {
    const source = createScriptedSource((index) => ({ nextPageToken: `page-${index % 2}` }));
    await expect(fetchPrimary(source)).rejects.toMatchObject({
      code: 'invalidResponse',
      message: 'nextPageToken repeats at pageIndex=2',
    });
  });

  test('rejects an endless sequence of empty pages', async () => {
    const source = createScriptedSource((index) => ({ nextPageToken: `page-${index}` }));
    await expect(fetchPrimary(source)).rejects.toMatchObject({ code: 'invalidResponse' });
  });

  test('accepts exactly 10,000 events', async () => {
    const { calendarSource } = await createSignedInFixture(10_000);
    expect((await fetchPrimary(calendarSource)).events).toHaveLength(10_000);
  });

  test('stops at the page that passes 10,000 events', async () => {
    const { google, calendarSource } = await createSignedInFixture(11_000);
    await expect(fetchPrimary(calendarSource)).rejects.toMatchObject({ code: 'tooManyEvents' });
    expect(google.requests).toHaveLength(41);
  });
});

describe('checkForChanges', () => {
  async function createSyncedFixture() {
    const fixture = await createSignedInFixture(3);
    const { syncToken } = await fetchPrimary(fixture.calendarSource);
    fixture.google.requests = [];
    const checkForChanges = () => fixture.calendarSource.checkForChanges('primary', syncToken);
    return { google: fixture.google, checkForChanges };
  }

  test('returns the next sync token for an unchanged calendar', async () => {
    const { checkForChanges } = await createSyncedFixture();
    expect(await checkForChanges()).toEqual({ hasChanges: false, syncToken: expect.any(String) });
  });

  test('never sends a time bound with the sync token', async () => {
    const { google, checkForChanges } = await createSyncedFixture();
    await checkForChanges();
    expect(Object.keys(google.requests[0].query).sort()).toEqual([
      'fields',
      'maxAttendees',
      'maxResults',
      'singleEvents',
      'syncToken',
    ]);
  });

  test.each([
    ['a cancellation', (google) => google.cancelEvent('event-0')],
    ['an event moved out of the window', (google) => google.moveEvent('event-0', 1e10)],
    ['an expired sync token', (google) => google.expireSyncTokens()],
    ['HTTP 400', (google) => google.queueFault('badRequest')],
  ])('counts %s as a change', async (_name, applyChange) => {
    const { google, checkForChanges } = await createSyncedFixture();
    applyChange(google);
    expect(await checkForChanges()).toEqual({ hasChanges: true });
  });

  test('counts an empty page with a next page as a change, without paging', async () => {
    const { google, checkForChanges } = await createSyncedFixture();
    google.hasEmptyPages = true;
    google.cancelEvent('event-0');
    expect(await checkForChanges()).toEqual({ hasChanges: true });
    expect(google.requests).toHaveLength(1);
  });

  test('counts a response without a sync token as a change', async () => {
    const source = createScriptedSource(() => ({ items: [] }));
    expect(await source.checkForChanges('primary', 'token')).toEqual({ hasChanges: true });
  });

  test('does not take an HTML response for an unchanged calendar', async () => {
    const { google, checkForChanges } = await createSyncedFixture();
    google.queueFault('html');
    await expect(checkForChanges()).rejects.toMatchObject({ code: 'invalidResponse' });
  });
});
