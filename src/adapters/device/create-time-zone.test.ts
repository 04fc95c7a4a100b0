import { HOUR_MS } from '../../domain/duration';
import { createTimeZone, parseWallClockMs } from './create-time-zone';

test.each([
  ['Europe/Berlin', '2027-01-12T09:00:00.500Z', 1],
  ['Europe/Berlin', '2027-03-28T00:59:59.999Z', 1],
  ['Europe/Berlin', '2027-03-28T01:00:00.000Z', 2],
  ['America/St_Johns', '2027-01-12T03:30:00.000Z', -3.5],
  ['Asia/Kathmandu', '2027-07-01T00:00:00.000Z', 5.75],
  ['Pacific/Kiritimati', '2026-12-31T12:00:00.000Z', 14],
])('the offset of %s at %s is %d hours', (zoneName, instant, offsetHours) => {
  expect(createTimeZone(zoneName).getOffsetMs(Date.parse(instant))).toBe(offsetHours * HOUR_MS);
});

test.each([
  ['1/12/2027, 13:05:09', '2027-01-12T13:05:09Z'],
  ['01/12/2027 at 24:05:09', '2027-01-12T00:05:09Z'],
  ['1/12/2027, 1:05:09\u202fPM', '2027-01-12T13:05:09Z'],
  ['1/12/2027, 12:05:09 AM', '2027-01-12T00:05:09Z'],
])('parses the platform format %s', (text, wallClock) => {
  expect(parseWallClockMs(text)).toBe(Date.parse(wallClock));
});
