import { DAY_MS } from '../../src/domain/duration';
import { updateSettings } from '../../src/services/update-settings';
import { parseTime, startMeetingDay } from '../support/meeting-day';

async function toggleAllAlarms(day) {
  await updateSettings(day.context, { allAlarmsEnabled: false });
  await updateSettings(day.context, { allAlarmsEnabled: true });
}

async function correctClockFromTomorrow(day) {
  const nowMs = day.phone.clock.getNowMs();
  day.phone.endProcess();
  day.phone.setNowMs(nowMs + DAY_MS);
  day.phone.setNowMs(nowMs);
  await day.restart();
}

describe('after alarms are switched off and on', () => {
  test('a dismissed early alarm keeps its ring at the start', async () => {
    const day = await startMeetingDay({ settings: { ringAgainAtStart: true } });
    await day.advanceTo('09:50');
    await day.dismiss();
    await toggleAllAlarms(day);
    expect(day.getPlannedTimes()).toEqual(['10:00']);
  });

  test('an unanswered early alarm keeps its repeat', async () => {
    const day = await startMeetingDay({ settings: { defaultOffsetMin: 50 } });
    await day.advanceTo('09:30');
    await toggleAllAlarms(day);
    expect(day.getPlannedTimes()).toEqual(['09:45']);
  });
});

test('turning repeat on does not revive a missed alarm', async () => {
  const day = await startMeetingDay({
    settings: { defaultOffsetMin: 50, repeatUntilDismissed: false },
  });
  await day.advanceTo('09:30');
  await updateSettings(day.context, { repeatUntilDismissed: true });
  expect(day.getPlannedTimes()).toEqual([]);
});

describe('after the clock was a day ahead', () => {
  test('an alarm that it skipped rings on time', async () => {
    const day = await startMeetingDay();
    await correctClockFromTomorrow(day);
    await day.advanceTo('09:51');
    expect(day.getRingTimes()).toEqual(['09:50']);
  });

  test('a snooze that it skipped rings on time', async () => {
    const day = await startMeetingDay();
    await day.advanceTo('09:50');
    await day.snooze();
    await correctClockFromTomorrow(day);
    await day.advanceTo('09:56');
    expect(day.getRingTimes()).toEqual(['09:50', '09:55']);
  });

  test('the answer to the skipped alarm is its outcome', async () => {
    const day = await startMeetingDay({ nowMs: parseTime('09:45') });
    await correctClockFromTomorrow(day);
    await day.advanceTo('09:50');
    await day.dismiss();
    expect(day.getStatus().phase).toEqual({ type: 'finished', outcome: 'dismissed' });
  });
});
