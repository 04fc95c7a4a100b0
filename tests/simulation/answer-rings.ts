import { getAlarmStatus } from '../../src/domain/alarms/get-alarm-status';
import { getAlarmTimeline } from '../../src/domain/alarms/get-alarm-timeline';
import { getRingingMeetings } from '../../src/domain/alarms/get-ringing-meetings';
import { cancelAlarm, dismissAlarms, snoozeAlarms } from '../../src/services/alarms/answer-alarms';
import { joinMeeting } from '../../src/services/alarms/join-meeting';
import { cancelRecordRing, getRecordId, joinRecordEarly } from './oracle/alarm-record';
import { checkAnswer, checkSnoozeEnds, type Answer } from './oracle/check-answer';
import { getMeetingKey } from './oracle/known-data';
import { getEntryRecordId, JOIN_URL, type World } from './world';

/** Opens the app and answers on the ring screen. `target` selects the meeting to join. */
export async function answerInApp(world: World, type: Answer['type'], target = 0): Promise<void> {
  const { app, oracle, phone } = world;
  const { context } = await app.open();
  const listedIds = oracle.getSoundingIds();
  const entries = phone.alarmScheduler.getRingingEntries();
  const selected = entries[target % entries.length];
  if (selected === undefined) return;
  world.count(`answer.${type}`);
  const meetingIds = getRingingMeetings(context.store.getState()).map(({ meetingId }) => meetingId);
  if (type === 'dismiss') void dismissAlarms(context, meetingIds);
  if (type === 'snooze') void snoozeAlarms(context, meetingIds);
  if (type === 'join') {
    void joinMeeting(context, { id: selected.meetingId, joinUrl: JOIN_URL }, meetingIds);
  }
  await app.settle();

  // The user reopens an app that dies under their finger, and sees whether the answer counted.
  const wasKilled = app.process === null;
  await app.open();
  checkAnswer(oracle, { type, key: getMeetingKey(selected.title) }, listedIds, wasKilled);
  oracle.applyKnownData();
  const planned = phone.alarmScheduler.getEntries();
  checkSnoozeEnds(
    oracle,
    planned.map((entry) => ({ id: getEntryRecordId(entry), fireAtMs: entry.fireAtMs })),
  );
}

/** The notification has this action in tap mode only. JavaScript is stopped. */
export function dismissFromNotification({ app, count, oracle, phone }: World): void {
  const entries = phone.alarmScheduler.getRingingEntries();
  if (!entries.some(({ dismissMode }) => dismissMode === 'tap')) return;
  count('answer.dismissFromNotification');
  app.close();
  const listedIds = oracle.getSoundingIds();
  phone.alarmScheduler.dismissFromNotification();
  checkAnswer(oracle, { type: 'dismiss' }, listedIds, false);
}

/** Cancels a pending snooze, repeat or ring at the start on Meeting detail, or joins from there. */
export async function endFollowUp(world: World, target: number, isJoin: boolean): Promise<void> {
  const { app, count, oracle, phone } = world;
  // No sound would tell the user, or the oracle, whether a killed process had stored the action.
  app.setKill(null);
  const { context } = await app.open();
  const state = context.store.getState();
  const choices = state.meetings.flatMap((meeting) => {
    const status = getAlarmStatus(meeting, state);
    const alarms = isJoin ? status.alarms : getAlarmTimeline(meeting, status, state).followUps;
    return alarms.map((alarm) => ({ meeting, alarm }));
  });
  // Join has an effect only shortly before the start, so it goes to the next meeting.
  const choice = choices[isJoin ? 0 : target % choices.length];
  if (choice === undefined || oracle.getSoundingIds().size > 0) return;
  const { meeting, alarm } = choice;
  const record = oracle.records.get(getRecordId({ ...meeting, key: getMeetingKey(meeting.title) }));
  if (record === undefined) return;
  count(isJoin ? 'answer.joinFromDetail' : 'answer.cancelFollowUp');
  app.hasUnappliedChange = true;
  if (isJoin) {
    joinRecordEarly(record, phone.clock.getNowMs());
    void joinMeeting(context, { id: meeting.id, joinUrl: JOIN_URL });
  } else {
    cancelRecordRing(record, alarm.kind === 'snooze' ? 'lead' : alarm.kind);
    void cancelAlarm(context, alarm.id);
  }
  await app.settle();
}
