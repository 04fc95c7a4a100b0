import * as fc from 'fast-check';

import { parseEvent } from './parse-event';

const BASE_EVENT = {
  id: 'a1b2c3',
  status: 'confirmed',
  summary: 'Design review',
  start: { dateTime: '2026-09-01T10:00:00+02:00' },
  end: { dateTime: '2026-09-01T10:30:00+02:00' },
  hangoutLink: 'https://meet.google.com/abc-defg-hij',
};

const parseWith = (fields) => parseEvent({ ...BASE_EVENT, ...fields });
const buildAttendees = (responseStatus) => [
  { responseStatus: 'declined' },
  { self: true, responseStatus },
];

test('converts an event and keeps no description or attendees', () => {
  expect(parseWith({ description: 'Agenda', attendees: buildAttendees('accepted') }).event).toEqual(
    {
      externalId: 'a1b2c3',
      iCalUid: null,
      seriesKey: null,
      originalStartMs: null,
      title: 'Design review',
      startMs: Date.UTC(2026, 8, 1, 8, 0),
      endMs: Date.UTC(2026, 8, 1, 8, 30),
      allDay: false,
      joinUrl: 'https://meet.google.com/abc-defg-hij',
      location: null,
      ownResponse: 'accepted',
      eventType: 'default',
    },
  );
});

test('places an all-day event at midnight UTC', () => {
  const { event } = parseWith({ start: { date: '2028-02-29' }, end: { date: '2028-03-01' } });
  expect(event).toMatchObject({
    allDay: true,
    startMs: Date.UTC(2028, 1, 29),
    endMs: Date.UTC(2028, 2, 1),
  });
});

test.each([
  { status: 'cancelled', start: undefined, summary: 7 },
  { eventType: 'workingLocation' },
  { eventType: 'birthday' },
  { eventType: 'outOfOffice' },
])('does not list an event with %j', (fields) => {
  expect(parseWith(fields)).toEqual({ type: 'unlisted', id: 'a1b2c3' });
});

test.each([
  ['focusTime', 'focusTime'],
  ['fromGmail', 'fromGmail'],
  ['futureType', 'default'],
])('maps the event type %s to %s', (eventType, expected) => {
  expect(parseWith({ eventType }).event.eventType).toBe(expected);
});

test.each([
  { start: undefined },
  { start: {} },
  { start: { dateTime: '2026-09-01T10:00:00' } },
  { start: { dateTime: '2026-02-30T10:00:00Z' } },
  { start: { dateTime: '2026-09-01T25:00:00Z' } },
  { start: { date: '2027-02-29' } },
  { summary: 7 },
])('reports an event with %j as malformed', (fields) => {
  expect(parseWith(fields)).toEqual({ type: 'malformed', id: 'a1b2c3' });
});

test.each([null, 'text', {}, { id: '' }, { id: 7 }])('reports %j without an id', (item) => {
  expect(parseEvent(item)).toEqual({ type: 'malformed', id: null });
});

test.each([
  { endTimeUnspecified: true },
  { end: undefined },
  { end: { dateTime: 'later' } },
  { end: BASE_EVENT.start },
])('keeps an event with %j and gives it no end', (fields) => {
  expect(parseWith(fields).event.endMs).toBeNull();
});

test.each([
  [{}, null],
  [{ attendees: [{ responseStatus: 'declined' }] }, null],
  [{ attendees: buildAttendees('declined') }, 'declined'],
  [{ attendees: buildAttendees('tentative') }, 'tentative'],
  [{ attendees: buildAttendees('needsAction') }, 'needsAction'],
  [{ status: 'tentative' }, 'tentative'],
  [{ status: 'tentative', attendees: buildAttendees('accepted') }, 'accepted'],
  [{ status: 'tentative', attendees: buildAttendees('needsAction') }, 'needsAction'],
  [{ organizer: { self: true }, attendees: buildAttendees('needsAction') }, 'accepted'],
  [{ organizer: { self: true }, attendees: buildAttendees('declined') }, 'declined'],
])('gives an event with %j the own response %s', (fields, expected) => {
  expect(parseWith(fields).event.ownResponse).toBe(expected);
});

test.each(['series', 'series_R20270112T090000', 'series_R20270112'])(
  'gives recurringEventId %s the key of the original series',
  (recurringEventId) => {
    expect(parseWith({ recurringEventId }).event.seriesKey).toBe('series');
  },
);

test('trims the title and the location', () => {
  const { event } = parseWith({ summary: ' Review\n', location: '  ' });
  expect(event).toMatchObject({ title: 'Review', location: null });
});

test('truncates a long title between code points', () => {
  expect(parseWith({ summary: '📅'.repeat(500) }).event.title).toBe(`${'📅'.repeat(149)}…`);
});

test('finds a join link in the part of the location that is truncated', () => {
  const location = `${'Room '.repeat(100)}https://zoom.us/j/123456789`;
  const { event } = parseWith({ hangoutLink: undefined, location });
  expect(event.joinUrl).toBe('https://zoom.us/j/123456789');
});

describe('for arbitrary input', () => {
  const orAnyJson = (arbitrary) =>
    fc.oneof({ arbitrary, weight: 15 }, { arbitrary: fc.jsonValue(), weight: 1 });
  const text = fc.oneof(
    fc.string({ unit: 'grapheme' }),
    fc.string({ minLength: 290 }),
    fc.webUrl(),
  );
  const timestamp = fc
    .date({ min: new Date('1900-01-01'), max: new Date('2200-01-01'), noInvalidDate: true })
    .map((date) => date.toISOString());
  const time = fc.oneof(
    fc.record({ dateTime: timestamp }),
    fc.record({ date: timestamp.map((value) => value.slice(0, 10)) }),
    fc.record({ dateTime: fc.stringMatching(/^\d{4}-[01]\d-[0-3]\dT[0-2]\d:\d\d:00[+-]0\d:00$/) }),
  );
  const responseStatus = fc.constantFrom('accepted', 'declined', 'tentative', 'needsAction', '');
  const fields = {
    id: fc.string(),
    status: fc.constantFrom('confirmed', 'tentative', 'cancelled'),
    eventType: fc.constantFrom('default', 'focusTime', 'fromGmail', 'birthday'),
    summary: text,
    location: text,
    description: text,
    hangoutLink: fc.oneof(text, fc.constant('javascript:alert(1)')),
    start: time,
    end: time,
    originalStartTime: time,
    recurringEventId: fc.string(),
    attendees: fc.array(fc.record({ self: fc.boolean(), responseStatus })),
  };
  const eventLike = fc.record(
    Object.fromEntries(Object.entries(fields).map(([name, value]) => [name, orAnyJson(value)])),
    { requiredKeys: ['id', 'start'] },
  );

  test('never throws', () => {
    fc.assert(
      fc.property(fc.oneof(fc.anything(), eventLike), (item) => {
        expect(['listed', 'unlisted', 'malformed']).toContain(parseEvent(item).type);
      }),
      { numRuns: 1000 },
    );
  });

  test('yields only valid events', () => {
    fc.assert(
      fc.property(eventLike, (item) => {
        const { type, event } = parseEvent(item);
        fc.pre(type === 'listed');
        expect(event.externalId).not.toBe('');
        expect(Number.isSafeInteger(event.startMs)).toBe(true);
        expect(event.endMs ?? Infinity).toBeGreaterThan(event.startMs);
        expect(event.allDay ? Math.abs(event.startMs % 86_400_000) : 0).toBe(0);
        expect(event.originalStartMs === null).toBe(event.seriesKey === null);
        expect(event.title).toBe(event.title.trim().slice(0, 300));
        expect(event.location ?? 'none').toMatch(/^\S[^]{0,299}$/);
        expect(event.joinUrl ?? 'https://none').toMatch(/^https?:\/\//i);
        expect([null, 'accepted', 'tentative', 'declined', 'needsAction']).toContain(
          event.ownResponse,
        );
        expect(['default', 'focusTime', 'fromGmail']).toContain(event.eventType);
      }),
      { numRuns: 1000 },
    );
  });
});
