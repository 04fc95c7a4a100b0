import { DAY_MS, HOUR_MS } from '../../src/domain/duration';
import { flushPromises } from '../fakes/flush-promises';
import { createSignedInFixture, NOW_MS, SNAPSHOT_WINDOW } from './create-google-fixture';

const EVENTS_PATH = '/calendars/primary/events';

async function createRequestFixture(eventCount = 1) {
  const fixture = await createSignedInFixture(eventCount);
  const headers = { Authorization: `Bearer ${await fixture.authClient.getAccessToken()}` };
  async function sendRequest(path) {
    const url = `https://www.googleapis.com/calendar/v3${path}`;
    const response = await fixture.google.fetch(url, {
      headers,
      signal: new AbortController().signal,
    });
    return { status: response.status, body: JSON.parse(await response.text()) };
  }
  return { ...fixture, sendRequest };
}

describe('requests', () => {
  test.each([
    [`${EVENTS_PATH}?syncToken=x&timeMin=2027-01-01T00:00:00Z`, 400],
    [`${EVENTS_PATH}?syncToken=unknown`, 410],
    [`${EVENTS_PATH}?pageToken=unknown`, 400],
    [`${EVENTS_PATH}?timeMin=2027-01-01T00:00:00`, 400],
    [`${EVENTS_PATH}?timeMin=2027-01-01T00:00:00+01:00`, 400],
    [`${EVENTS_PATH}?timeMin=2027-01-02T00:00:00Z&timeMax=2027-01-01T00:00:00Z`, 400],
    [`${EVENTS_PATH}?fields=items(id`, 400],
    ['/calendars/team#events/events', 404],
    ['/calendars/team%23events/events', 200],
  ])('answers %s with %i', async (path, status) => {
    const { google, sendRequest } = await createRequestFixture();
    google.addCalendar({ id: 'team#events', summary: 'Team' });
    expect((await sendRequest(path)).status).toBe(status);
  });

  test('rejects a sync token that is not percent-encoded', async () => {
    const { sendRequest } = await createRequestFixture();
    const { nextSyncToken } = (await sendRequest(EVENTS_PATH)).body;
    expect((await sendRequest(`${EVENTS_PATH}?syncToken=${nextSyncToken}`)).status).toBe(410);
  });

  test('rejects an access token after an hour', async () => {
    const { clock, sendRequest } = await createRequestFixture();
    await clock.advance(HOUR_MS);
    expect((await sendRequest(EVENTS_PATH)).status).toBe(401);
  });

  test('returns only the fields of the mask', async () => {
    const { sendRequest } = await createRequestFixture();
    expect((await sendRequest(`${EVENTS_PATH}?fields=items(id,start(dateTime))`)).body).toEqual({
      items: [{ id: 'event-0', start: { dateTime: '2027-01-11T09:00:00Z' } }],
    });
  });

  test.each([
    ['timeMin=2027-01-11T09:29:59Z', 1],
    ['timeMin=2027-01-11T09:30:00Z', 0],
    ['timeMax=2027-01-11T09:00:01Z', 1],
    ['timeMax=2027-01-11T09:00:00Z', 0],
  ])('with %s lists %i events of 09:00 to 09:30', async (bound, eventCount) => {
    const { sendRequest } = await createRequestFixture();
    expect((await sendRequest(`${EVENTS_PATH}?${bound}`)).body.items).toHaveLength(eventCount);
  });

  test('applies a calendar fault to that calendar only, once', async () => {
    const { google, sendRequest } = await createRequestFixture();
    google.addCalendar({ id: 'team', summary: 'Team' });
    google.queueFault('serverError', { calendarId: 'team' });
    for (const id of ['primary', 'team', 'team']) await sendRequest(`/calendars/${id}/events`);
    expect(google.requests.map(({ status }) => status)).toEqual([200, 500, 200]);
  });

  test('reports an edit between two pages at the next change check', async () => {
    const { google, calendarSource } = await createRequestFixture(2);
    google.pageSize = 1;
    google.holdResponses();
    const pendingSnapshot = calendarSource.fetchSnapshot('primary', SNAPSHOT_WINDOW);
    await flushPromises();
    google.cancelEvent('event-0');
    google.releaseResponses();
    const { events, syncToken } = await pendingSnapshot;
    expect(events).toHaveLength(2);
    expect(await calendarSource.checkForChanges('primary', syncToken)).toEqual({
      hasChanges: true,
    });
  });
});

describe('series', () => {
  async function createSeriesAccount() {
    const { google } = await createSignedInFixture();
    google.addSeries({ id: 'daily', startsMs: [NOW_MS, NOW_MS + DAY_MS] });
    return { google, getIds: () => google.getEvents().map(({ id }) => id) };
  }

  test('moving one occurrence keeps its id', async () => {
    const { google, getIds } = await createSeriesAccount();
    google.moveEvent('daily_20270111T080000Z', HOUR_MS);
    expect(getIds()).toEqual(['daily_20270111T080000Z', 'daily_20270112T080000Z']);
  });

  test('moving the series changes every id', async () => {
    const { google, getIds } = await createSeriesAccount();
    google.moveSeries('daily', HOUR_MS);
    expect(getIds()).toEqual(['daily_20270111T090000Z', 'daily_20270112T090000Z']);
  });

  test('splitting the series changes the following ids although the time is the same', async () => {
    const { google, getIds } = await createSeriesAccount();
    expect(google.splitSeries('daily', NOW_MS + DAY_MS)).toBe('daily_R20270112T080000');
    expect(getIds()).toEqual(['daily_20270111T080000Z', 'daily_R20270112T080000_20270112T080000Z']);
  });
});
