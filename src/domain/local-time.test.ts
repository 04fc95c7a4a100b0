import { createNamedTimeZone } from '../../dev/fakes/create-named-time-zone';
import { DAY_MS } from './duration';
import { getDayStartMs, getLocalDay, toInstantMs } from './local-time';

const berlin = createNamedTimeZone('Europe/Berlin');

function parseDay(date: string) {
  return Date.parse(date) / DAY_MS;
}

test('gives the local date, not the UTC date', () => {
  expect(getLocalDay(Date.parse('2027-01-11T23:30Z'), berlin)).toBe(parseDay('2027-01-12'));
});

test('has no instant for a time that daylight saving skips', () => {
  expect(toInstantMs(parseDay('2027-03-28'), 150, berlin)).toBeNull();
});

test('takes the first occurrence of a time that occurs twice', () => {
  expect(toInstantMs(parseDay('2027-10-31'), 150, berlin)).toBe(Date.parse('2027-10-31T00:30Z'));
});

test('starts a day at 01:00 where midnight is skipped', () => {
  const havana = createNamedTimeZone('America/Havana');
  expect(getDayStartMs(parseDay('2027-03-14'), havana)).toBe(Date.parse('2027-03-14T01:00-04:00'));
});
