import { FakeLogger } from '../../../dev/fakes/fake-logger';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../domain/duration';
import { createClock } from './create-clock';

const mockCalendar = { timeZone: 'Europe/Berlin' };
jest.mock('expo-localization', () => ({ getCalendars: () => [mockCalendar] }));

beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
  mockCalendar.timeZone = 'Europe/Berlin';
});

function startTimer(delayMs: number) {
  const firedAtMs: number[] = [];
  const cancel = createClock(new FakeLogger()).startTimer(delayMs, () =>
    firedAtMs.push(Date.now()),
  );
  return { firedAtMs, cancel };
}

test('returns the same object while the zone is unchanged', () => {
  const clock = createClock(new FakeLogger());
  expect(clock.getTimeZone()).toBe(clock.getTimeZone());
});

test('follows a zone change without a restart', () => {
  const clock = createClock(new FakeLogger());
  clock.getTimeZone();
  mockCalendar.timeZone = 'Asia/Tokyo';
  expect(clock.getTimeZone().getOffsetMs(0)).toBe(9 * HOUR_MS);
});

test('uses the zone of Date for a name that Intl rejects', () => {
  mockCalendar.timeZone = 'GMT+02:00';
  expect(createClock(new FakeLogger()).getTimeZone().getOffsetMs(0)).toBeCloseTo(
    -new Date(0).getTimezoneOffset() * MINUTE_MS,
  );
});

test('uses the zone of Date if the text of Intl cannot be parsed', () => {
  const dateTimeFormat = jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockReturnValueOnce({ format: () => '1/1/45 Showa' });
  const timeZone = createClock(new FakeLogger()).getTimeZone();
  dateTimeFormat.mockRestore();
  expect(timeZone.getOffsetMs(0)).toBeCloseTo(-new Date(0).getTimezoneOffset() * MINUTE_MS);
});

test('fires on time after a delay that overflows setTimeout', () => {
  const { firedAtMs } = startTimer(30 * DAY_MS);
  jest.advanceTimersByTime(31 * DAY_MS);
  expect(firedAtMs).toEqual([30 * DAY_MS]);
});

test('counts the time that the phone slept', () => {
  const { firedAtMs } = startTimer(HOUR_MS);
  jest.setSystemTime(2 * HOUR_MS);
  jest.advanceTimersByTime(MINUTE_MS + 1);
  expect(firedAtMs).toHaveLength(1);
});

test('cancels a long timer after its first step', () => {
  const { firedAtMs, cancel } = startTimer(HOUR_MS);
  jest.advanceTimersByTime(5 * MINUTE_MS);
  cancel();
  jest.advanceTimersByTime(HOUR_MS);
  expect(firedAtMs).toEqual([]);
});
