import { createNamedTimeZone } from '../../../dev/fakes/create-named-time-zone';
import { DAY_MS } from '../duration';
import { DEFAULT_SETTINGS } from '../settings';
import { getActivePauseEndMs, getPauseEndMs } from './pause';

const BERLIN = createNamedTimeZone('Europe/Berlin');

function getEnd(length, now, timeZone = BERLIN) {
  return new Date(getPauseEndMs(length, Date.parse(now), timeZone)).toISOString();
}

function toDateLength(date) {
  return { type: 'date', day: Date.parse(date) / DAY_MS };
}

test('ends an hour on the displayed minute', () => {
  expect(getEnd({ type: 'hour' }, '2027-01-11T08:30:42Z')).toBe('2027-01-11T09:30:00.000Z');
});

test('ends "until tomorrow" at the next local midnight', () => {
  expect(getEnd({ type: 'tomorrow' }, '2027-01-11T23:30:00Z')).toBe('2027-01-12T23:00:00.000Z');
});

test('ends a date at its local midnight, across a daylight-saving change', () => {
  expect(getEnd(toDateLength('2027-04-01'), '2027-03-20T08:00Z')).toBe('2027-03-31T22:00:00.000Z');
});

test('treats a date that has passed as tomorrow', () => {
  expect(getEnd(toDateLength('2027-01-05'), '2027-01-11T08:00Z')).toBe('2027-01-11T23:00:00.000Z');
});

test('reports a pause only before its end', () => {
  const settings = { ...DEFAULT_SETTINGS, pausedUntilMs: 1000 };

  expect([999, 1000].map((nowMs) => getActivePauseEndMs({ settings, nowMs }))).toEqual([
    1000,
    null,
  ]);
});
