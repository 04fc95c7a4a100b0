import { DAY_MS, HOUR_MS, MINUTE_MS } from '../domain/duration';
import { createLocalization } from './create-localization';

const NOW_MS = Date.parse('2027-01-10T09:00:00+01:00');

function buildFormatters({ language = 'en', uses24HourClock = true } = {}) {
  return createLocalization({
    language,
    localePreferences: { languageTags: ['en-GB'], uses24HourClock },
    timeZone: { getOffsetMs: () => HOUR_MS },
  }).formatters;
}

test('shows the first hour of the day as 00 on a 24-hour clock', () => {
  expect(buildFormatters().formatTime(Date.parse('2027-01-10T23:05:00Z'))).toBe('00:05');
});

test('follows the 12-hour setting of the device', () => {
  const formatters = buildFormatters({ uses24HourClock: false });

  expect(formatters.formatTime(NOW_MS + 3 * HOUR_MS)).toMatch(/^12:00\spm$/);
});

test.each([
  [-1, 'yesterday at 09:00'],
  [0, 'today at 09:00'],
  [1, 'tomorrow at 09:00'],
  [2, 'on Tue 12 Jan at 09:00'],
])('names a time %i days away as "%s"', (dayCount, expected) => {
  expect(buildFormatters().formatDayAndTime(NOW_MS + dayCount * DAY_MS, NOW_MS)).toBe(expected);
});

test.each([
  ['2027-12-31', /^Fri,? 31 Dec$/],
  ['2028-01-01', /^Sat,? 1 Jan 2028$/],
])('names the year of %s only if it is not the current one', (date, expected) => {
  expect(buildFormatters().formatDate(Date.parse(date) / DAY_MS, NOW_MS)).toMatch(expected);
});

test('makes the Spanish preposition agree with the hour', () => {
  const formatters = buildFormatters({ language: 'es' });

  expect(formatters.formatAtTime(NOW_MS - 8 * HOUR_MS)).toBe('a la 01:00');
  expect(formatters.formatAtTime(NOW_MS)).toBe('a las 09:00');
});

test('makes the Spanish article after "until" agree with the hour', () => {
  const formatters = buildFormatters({ language: 'es' });

  expect(formatters.formatUntilTime(NOW_MS - 8 * HOUR_MS)).toBe('hasta la 01:00');
});

test.each([
  ['00:00', -9, 'à 00:00'],
  ['01:00', -8, 'à 01:00'],
  ['02:00', -7, 'às 02:00'],
])('makes the Portuguese preposition agree with %s', (_time, hourCount, expected) => {
  const formatters = buildFormatters({ language: 'pt' });

  expect(formatters.formatAtTime(NOW_MS + hourCount * HOUR_MS)).toBe(expected);
});

test.each([
  [0, 'At start time'],
  [5, '5 min before'],
  [90, '1 h 30 min before'],
  [1440, '1 day before'],
])('formats an offset of %i minutes as "%s"', (offsetMin, expected) => {
  expect(buildFormatters().formatOffset(offsetMin)).toBe(expected);
});

test('spells the units out in the long style', () => {
  expect(buildFormatters({ language: 'de' }).formatDuration(121, 'long')).toBe(
    '2 Stunden 1 Minute',
  );
});

test.each([
  [59_000, 'just now'],
  [2 * MINUTE_MS, '2 min ago'],
  [3 * HOUR_MS, '3 h ago'],
  [2 * DAY_MS, '2 days ago'],
])('formats %i elapsed milliseconds as "%s"', (elapsedMs, expected) => {
  expect(buildFormatters().formatTimeAgo(NOW_MS - elapsedMs, NOW_MS)).toBe(expected);
});
