import { FakeAlarmScheduler } from '../../../../dev/fakes/fake-alarm-scheduler';
import {
  buildEntry,
  createNotificationPhone,
} from '../../../../tests/support/create-notification-phone';
import { MINUTE_MS } from '../../../domain/duration';
import { createSwitchingScheduler } from './create-switching-scheduler';

const ENTRY = buildEntry('a', MINUTE_MS);

async function startWithPlan(isGranted: boolean, entries = [ENTRY]) {
  const phone = createNotificationPhone();
  const alarmKit = new FakeAlarmScheduler(phone.clock);
  const permission = { isGranted };
  const startProcess = () =>
    createSwitchingScheduler({
      ...phone,
      alarmKitScheduler: alarmKit,
      notificationScheduler: phone.startProcess(),
      isAlarmKitGranted: async () => permission.isGranted,
    });
  const scheduler = startProcess();
  await scheduler.replaceAlarms(entries);
  return { phone, alarmKit, permission, scheduler, startProcess };
}

test('moves the plan to AlarmKit when the permission is granted', async () => {
  const { phone, alarmKit, permission, scheduler } = await startWithPlan(false);
  permission.isGranted = true;
  await scheduler.replaceAlarms([ENTRY]);
  expect([alarmKit.getOsAlarmIds(), phone.notificationCenter.getPending()]).toEqual([['a'], []]);
});

test('moves the plan to notifications when the permission is revoked', async () => {
  const { phone, alarmKit, permission, scheduler } = await startWithPlan(true);
  permission.isGranted = false;
  await scheduler.replaceAlarms([ENTRY]);
  expect(alarmKit.getOsAlarmIds()).toEqual([]);
  expect(await phone.notificationCenter.getPendingIds()).toContain('ring:a:60000');
});

test('leaves a ringing entry where it is', async () => {
  const { phone, alarmKit, permission, scheduler } = await startWithPlan(false);
  await phone.clock.advance(MINUTE_MS);
  permission.isGranted = true;
  await scheduler.replaceAlarms([ENTRY]);
  await phone.clock.advance(MINUTE_MS);
  expect([await scheduler.getRingingAlarms(), alarmKit.rings]).toEqual([[ENTRY], []]);
});

test('keeps the events of the previous scheduler', async () => {
  const { phone, permission, scheduler } = await startWithPlan(true);
  await phone.clock.advance(MINUTE_MS);
  permission.isGranted = false;
  await scheduler.replaceAlarms([ENTRY]);
  await scheduler.stopAlarm('a');
  expect(await scheduler.getPendingEvents()).toMatchObject([
    { type: 'fired' },
    { type: 'dismissed' },
  ]);
});

test('does not ring an ended entry again after a switch and a restart', async () => {
  const { phone, alarmKit, permission, scheduler, startProcess } = await startWithPlan(false);
  await phone.clock.advance(5 * MINUTE_MS);
  await scheduler.acknowledgeEvents(
    (await scheduler.getPendingEvents()).map(({ eventId }) => eventId),
  );
  permission.isGranted = true;
  await startProcess().replaceAlarms([ENTRY]);
  await phone.clock.advance(MINUTE_MS);
  expect(alarmKit.rings).toEqual([]);
});

test('does not move the rest of a dismissed group', async () => {
  const entries = [ENTRY, buildEntry('b', 20 * MINUTE_MS, { groupId: 'a' })];
  const { phone, alarmKit, permission, scheduler } = await startWithPlan(true, entries);
  await phone.clock.advance(MINUTE_MS);
  await alarmKit.stopAlarm('a');
  permission.isGranted = false;
  await scheduler.replaceAlarms(entries);
  expect(phone.notificationCenter.getPending()).toEqual([]);
});

test('returns the ids that the active scheduler refused', async () => {
  const { alarmKit, scheduler } = await startWithPlan(true, []);
  alarmKit.refusesAlarms = true;
  expect(await scheduler.replaceAlarms([ENTRY])).toEqual(['a']);
});
