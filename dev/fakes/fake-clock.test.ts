import { HOUR_MS } from '../../src/domain/duration';
import { FakeClock } from './fake-clock';

afterEach(() => jest.useRealTimers());

test('settles promises between timers while the timers of Jest are fake', async () => {
  jest.useFakeTimers();
  const clock = new FakeClock(0);
  const firedAtMs: number[] = [];
  const recordTime = () => firedAtMs.push(clock.getNowMs());
  clock.startTimer(30, recordTime);
  clock.startTimer(10, () => void Promise.resolve().then(() => clock.startTimer(5, recordTime)));
  await clock.advance(100);
  expect(firedAtMs).toEqual([15, 30]);
});

test('keeps the remaining delay of a timer across a clock change', async () => {
  const clock = new FakeClock(0);
  const firedAtMs: number[] = [];
  clock.startTimer(10, () => firedAtMs.push(clock.getNowMs()));
  clock.setNowMs(1000);
  await clock.advance(100);
  expect(firedAtMs).toEqual([1010]);
});

test.each([
  ['Europe/Berlin', '2027-03-28T00:59:59Z', 1],
  ['Europe/Berlin', '2027-03-28T01:00:00Z', 2],
  ['America/St_Johns', '2027-01-11T12:00:00Z', -3.5],
  ['UTC', '2027-01-11T12:00:00Z', 0],
])('gives %s at %s an offset of %d hours', (name, instant, expectedHours) => {
  const timeZone = new FakeClock(0, name).getTimeZone();
  expect(timeZone.getOffsetMs(Date.parse(instant))).toBe(expectedHours * HOUR_MS);
});
