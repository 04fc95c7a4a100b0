// Faults that users of similar apps have reported, restated with invented data.
import { buildGoogleEvent } from '../../dev/google/google-event';
import { MINUTE_MS } from '../../src/domain/duration';
import { deleteMeeting } from '../../src/services/meetings/save-meeting';
import { setAlarmOverrides } from '../../src/services/meetings/set-alarm-overrides';
import { deleteAllData, disconnectCalendar } from '../../src/services/remove-data';
import { updateSettings } from '../../src/services/update-settings';
import { parseTime, REVIEW, startMeetingDay } from '../support/meeting-day';

test('does not ring again after a dismissal, an edit, a sync and a restart', async () => {
  const day = await startMeetingDay();
  await day.advanceTo('09:50');
  await day.dismiss();
  day.phone.google.updateEvent('review', { description: 'New agenda' });
  await day.advanceTo('09:53');
  await day.sync();
  await day.advanceTo('09:55');
  await day.restart();
  await day.advanceTo('11:00');
  expect(day.getRingTimes()).toEqual(['09:50']);
});

test('rings once when the OS delivers a dismissed alarm again', async () => {
  const day = await startMeetingDay();
  await day.advanceTo('09:50');
  await day.phone.clock.advance(300);
  await day.dismiss();
  day.phone.alarmScheduler.redeliver(day.phone.alarmScheduler.rings[0].alarmId);
  await day.advanceTo('11:00');
  expect(day.getRingTimes()).toEqual(['09:50']);
});

test('cancels an OS alarm that has no database row', async () => {
  const day = await startMeetingDay();
  const { alarmScheduler } = day.phone;
  const [entry] = alarmScheduler.getEntries();
  const orphan = { ...entry, alarmId: 'orphan', fireAtMs: entry.fireAtMs - 20 * MINUTE_MS };
  await alarmScheduler.replaceAlarms([orphan, entry]);
  await day.restart();
  expect(day.getPlannedTimes()).toEqual(['09:50']);
});

test('lists a call before a lunch block that starts at the same time', async () => {
  const startMs = parseTime('12:00');
  const day = await startMeetingDay({ events: [{ summary: 'Lunch', startMs }] });
  day.phone.google.putEvent(buildGoogleEvent({ ...REVIEW, summary: 'Call', startMs }));
  await day.advanceTo('11:50');
  expect(day.getRinging().map(({ meeting }) => meeting?.title)).toEqual(['Call', 'Lunch']);
});

test('keeps a snooze and its count through a sync and the death of the process', async () => {
  const day = await startMeetingDay();
  await day.advanceTo('09:50');
  await day.snooze();
  await day.sync();
  day.phone.endProcess();
  await day.advanceTo('09:55');
  await day.restart();
  expect(day.getRingTimes()).toEqual(['09:50', '09:55']);
  expect(day.getRinging()[0].alarm.snoozesUsed).toBe(1);
});

describe('leaves no OS alarm for a snoozed meeting', () => {
  const manualReview = { events: undefined, meetings: [{ title: 'Review', startsInMin: 60 }] };

  test.each([
    ['switched off', {}, (context, id) => setAlarmOverrides(context, id, { alarmEnabled: false })],
    ['deleted', manualReview, deleteMeeting],
    ['after all alarms off', {}, (context) => updateSettings(context, { allAlarmsEnabled: false })],
    ['after Disconnect', {}, (context) => disconnectCalendar(context)],
    ['after Delete all data', {}, (context) => deleteAllData(context)],
  ])('%s', async (_name, scenario, performAction) => {
    const day = await startMeetingDay(scenario);
    await day.advanceTo('09:50');
    await day.snooze();
    await performAction(day.context, day.getMeeting().id);
    expect(day.phone.alarmScheduler.getOsAlarmIds()).toEqual([]);
  });
});
