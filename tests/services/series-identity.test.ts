import { DAY_MS, HOUR_MS } from '../../src/domain/duration';
import { setAlarmOverrides } from '../../src/services/meetings/set-alarm-overrides';
import { formatTime, parseTime, startMeetingDay } from '../support/meeting-day';

/** Starts with a series on Monday to Wednesday at `time`, whose Tuesday is switched off. */
async function startWithSilentTuesday(time: string) {
  const day = await startMeetingDay({ events: [] });
  const startsMs = [0, 1, 2].map((dayIndex) => parseTime(time) + dayIndex * DAY_MS);
  const [, tuesday] = day.phone.google.addSeries({ id: 'daily', summary: 'Daily', startsMs });
  await day.sync();
  await setAlarmOverrides(day.context, day.getState().meetings[1].id, { alarmEnabled: false });
  return { day, tuesday };
}

function getSilentStarts(day) {
  return day
    .getState()
    .meetings.filter(({ alarmEnabled }) => alarmEnabled === false)
    .map(({ startMs }) => formatTime(startMs));
}

test('an occurrence keeps its choice when its series moves across midnight', async () => {
  const { day } = await startWithSilentTuesday('23:30');
  day.phone.google.moveSeries('daily', HOUR_MS);
  await day.sync();
  expect(getSilentStarts(day)).toEqual(['Wed 00:30']);
});

test('an occurrence keeps its choice when its series moves from morning to night', async () => {
  const { day } = await startWithSilentTuesday('10:00');
  day.phone.google.moveSeries('daily', 13 * HOUR_MS);
  await day.sync();
  expect(getSilentStarts(day)).toEqual(['Tue 23:00']);
});

test('an occurrence moved to another day does not pass its choice to that day', async () => {
  const { day, tuesday } = await startWithSilentTuesday('10:00');
  day.phone.google.moveEvent(tuesday.id, DAY_MS + HOUR_MS);
  await day.sync();
  day.phone.google.moveSeries('daily', HOUR_MS);
  await day.sync();
  expect(getSilentStarts(day)).toEqual(['Tue 11:00']);
});
