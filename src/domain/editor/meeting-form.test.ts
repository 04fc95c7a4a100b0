import { createNamedTimeZone } from '../../../dev/fakes/create-named-time-zone';
import { createFormValues, moveEndToNextDay, setEndTime, setStartTime } from './meeting-form';

const BERLIN = createNamedTimeZone('Europe/Berlin');
const DAY = Date.parse('2027-01-11') / 86_400_000;

describe('createFormValues', () => {
  test.each([
    ['09:00', 5, DAY, 570],
    ['09:25', 5, DAY, 600],
    ['09:00', 60, DAY, 630],
    ['09:00', 1440, DAY, 690],
    ['23:55', 5, DAY + 1, 30],
  ])('at %s with an offset of %i, starts on a half hour', (time, offsetMin, day, startMinute) => {
    const { times } = createFormValues(Date.parse(`2027-01-11T${time}+01:00`), offsetMin, BERLIN);

    expect(times).toEqual({ day, startMinute, endMinute: null });
  });

  test('does not propose a time that daylight saving skips', () => {
    const { times } = createFormValues(Date.parse('2027-03-28T01:40+01:00'), 5, BERLIN);

    expect(times.startMinute).toBe(180);
  });
});

describe('setStartTime', () => {
  test('keeps the duration', () => {
    expect(setStartTime({ day: DAY, startMinute: 600, endMinute: 645 }, 1410).endMinute).toBe(1455);
  });

  test('leaves an end that is before the start', () => {
    expect(setStartTime({ day: DAY, startMinute: 600, endMinute: 540 }, 480).endMinute).toBe(540);
  });
});

describe('setEndTime', () => {
  const overnight = moveEndToNextDay({ day: DAY, startMinute: 1320, endMinute: 60 });

  test('keeps an end on the next day', () => {
    expect(setEndTime(overnight, 120).endMinute).toBe(1560);
  });

  test('returns to the same day for a time after the start', () => {
    expect(setEndTime(overnight, 1380).endMinute).toBe(1380);
  });
});
