import {
  buildEntry,
  createNotificationPhone,
} from '../../../../tests/support/create-notification-phone';
import { HOUR_MS, MINUTE_MS } from '../../../domain/duration';

const ENTRY = buildEntry('a', MINUTE_MS);

async function startWithPlan(entries = [ENTRY]) {
  const phone = createNotificationPhone();
  const scheduler = phone.startProcess();
  await scheduler.replaceAlarms(entries);
  return { phone, scheduler };
}

test('loops the tone while an entry rings in the foreground', async () => {
  const { phone } = await startWithPlan();
  await phone.clock.advance(MINUTE_MS);
  expect(phone.tonePlayer.playingToneId).toBe('t2');
});

test('stops the tone in the background and keeps the repeats', async () => {
  const { phone } = await startWithPlan();
  await phone.clock.advance(MINUTE_MS);
  phone.appLifecycle.setForeground(false);
  await phone.clock.advance(0);
  expect(phone.tonePlayer.playingToneId).toBeNull();
  expect(phone.notificationCenter.getPending().map(({ atMs }) => atMs / MINUTE_MS)).toEqual([
    2, 3, 4,
  ]);
});

test('resumes the tone when the user returns', async () => {
  const { phone } = await startWithPlan();
  phone.appLifecycle.setForeground(false);
  await phone.clock.advance(MINUTE_MS);
  phone.appLifecycle.setForeground(true);
  await phone.clock.advance(0);
  expect(phone.tonePlayer.playingToneId).toBe('t2');
});

test('leaves no tone and no notification after a dismissal', async () => {
  const { phone, scheduler } = await startWithPlan();
  await phone.clock.advance(2 * MINUTE_MS);
  await scheduler.stopAlarm('a');
  const { notificationCenter, tonePlayer } = phone;
  expect([
    tonePlayer.playingToneId,
    notificationCenter.getPending(),
    notificationCenter.getDelivered(),
  ]).toEqual([null, [], []]);
});

test('logs afterwards a ring that happened with the app stopped', async () => {
  const { phone } = await startWithPlan();
  phone.endProcess();
  await phone.clock.advance(HOUR_MS);
  expect(await phone.startProcess().getPendingEvents()).toMatchObject([
    { type: 'fired', occurredAtMs: 60_000 },
    { type: 'timedOut', occurredAtMs: 240_000 },
  ]);
});

test('leaves only the missed notification after a timeout', async () => {
  const { phone } = await startWithPlan();
  await phone.clock.advance(HOUR_MS);
  expect(phone.notificationCenter.getDelivered().map(({ body }) => body)).toEqual(['Missed']);
});

test('keeps an event across a restart until it is acknowledged', async () => {
  const { phone, scheduler } = await startWithPlan();
  await phone.clock.advance(MINUTE_MS);
  const firedEvents = await scheduler.getPendingEvents();
  await scheduler.stopAlarm('a');
  await scheduler.acknowledgeEvents(firedEvents.map(({ eventId }) => eventId));
  expect(await phone.startProcess().getPendingEvents()).toMatchObject([{ type: 'dismissed' }]);
});

test('notifies at once for an overdue entry', async () => {
  const { phone } = await startWithPlan([buildEntry('a', -MINUTE_MS)]);
  expect(phone.notificationCenter.getDelivered()).toMatchObject([{ atMs: 0, toneId: 't2' }]);
});

test('applies a changed title to the pending notifications', async () => {
  const { phone, scheduler } = await startWithPlan();
  await scheduler.replaceAlarms([{ ...ENTRY, title: 'Retro' }]);
  expect(new Set(phone.notificationCenter.getPending().map(({ title }) => title))).toEqual(
    new Set(['Retro']),
  );
});

test('finds a slot for a snooze when all are taken', async () => {
  const entries = Array.from({ length: 50 }, (_, index) =>
    buildEntry(`a${index}`, (index + 1) * HOUR_MS),
  );
  const { phone, scheduler } = await startWithPlan(entries);
  expect(await scheduler.replaceAlarms([...entries, buildEntry('snooze', MINUTE_MS)])).toEqual([]);
  expect(phone.notificationCenter.getPending()).toHaveLength(63);
});

test('reports every entry while notifications are denied', async () => {
  const { phone, scheduler } = await startWithPlan([]);
  phone.notificationCenter.isGranted = false;
  expect(await scheduler.replaceAlarms([ENTRY])).toEqual(['a']);
});

test('logs an entry that had no notification as expired', async () => {
  const { phone, scheduler } = await startWithPlan([]);
  phone.notificationCenter.isGranted = false;
  await scheduler.replaceAlarms([ENTRY]);
  phone.endProcess();
  await phone.clock.advance(HOUR_MS);
  expect(await phone.startProcess().getPendingEvents()).toMatchObject([{ type: 'expired' }]);
});

test('restores at start a notification that iOS has lost', async () => {
  const { phone } = await startWithPlan();
  await phone.notificationCenter.remove('ring:a:60000');
  await phone.startProcess().replaceAlarms([ENTRY]);
  expect(await phone.notificationCenter.getPendingIds()).toContain('ring:a:60000');
});

test('removes at start the notifications that the store does not know', async () => {
  const { phone } = await startWithPlan();
  phone.storedValues.clear();
  await phone.startProcess().replaceAlarms([]);
  expect(phone.notificationCenter.getPending()).toEqual([]);
});
